from typing import Any

from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import BASE_DIR, env, require_variables

S3_VARIABLE_NAMES = ("S3_PUBLIC_BUCKET", "S3_PRIVATE_BUCKET", "S3_PUBLIC_URL")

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
if any(env.str(name, default="") for name in S3_VARIABLE_NAMES):
    require_variables(*S3_VARIABLE_NAMES)
    if env.str("S3_PUBLIC_BUCKET") == env.str("S3_PRIVATE_BUCKET"):
        raise ImproperlyConfigured("S3_PRIVATE_BUCKET must differ from S3_PUBLIC_BUCKET")
    AWS_S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default=None)
    AWS_S3_CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=10, retries={"max_attempts": 1})
    public_files_url = env.url("S3_PUBLIC_URL")
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_PUBLIC_BUCKET"),
            # Without custom_domain, url() builds a boto3 client in the new thread of each request.
            "custom_domain": public_files_url.netloc + public_files_url.path.rstrip("/"),
            "url_protocol": f"{public_files_url.scheme}:",
            "querystring_auth": False,
            "object_parameters": {"CacheControl": "public, max-age=86400, immutable"},
        },
    }
    STORAGES["private"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": env.str("S3_PRIVATE_BUCKET")},
    }
