from dev.settings import *

DEBUG = False

# pg_trgm ignores Cyrillic unless the database has a UTF-8 locale; the dev database has one.
DATABASES["default"]["TEST"] = {"TEMPLATE": "template0", "CHARSET": "UTF8"}

CELERY_BROKER_URL = "memory://"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
