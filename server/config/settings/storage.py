from config.settings.environment import BASE_DIR, env

DATA_DIRECTORY = BASE_DIR / env.str("DATA_DIRECTORY", default="data")

# `/media` is the upload endpoint, so public files are served under another path.
MEDIA_URL = "/files/"
MEDIA_ROOT = DATA_DIRECTORY / "public"
STATIC_URL = "/static/"
STATIC_ROOT = DATA_DIRECTORY / "static"

STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "private"},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
