from typing import Any

from config.settings.environment import BASE_DIR, env

DATA_DIRECTORY = BASE_DIR / env.str("DATA_DIRECTORY", default="data")

# `/media` is the upload endpoint, so public files are served under another path.
MEDIA_URL = "/files/"
MEDIA_ROOT = DATA_DIRECTORY / "public"
STATIC_URL = "/static/"
STATIC_ROOT = DATA_DIRECTORY / "static"

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "private"},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# boto3 reads AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY and AWS_DEFAULT_REGION from the environment.
if env.str("S3_PUBLIC_BUCKET", default=""):
    AWS_S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default=None)
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_PUBLIC_BUCKET"),
            "custom_domain": env.str("S3_PUBLIC_DOMAIN", default=None),
            "querystring_auth": False,
            "object_parameters": {"CacheControl": "public, max-age=86400, immutable"},
        },
    }
    STORAGES["private"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": env.str("S3_PRIVATE_BUCKET")},
    }
