REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["dvorik.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["dvorik.common.write_limit.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "dvorik.common.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "dvorik.common.exception_handler.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Dvorik API",
    "VERSION": "0.2.0",
    "SERVE_URLCONF": "config.urls",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    # Without hooks, enums stay inline, so the many `status` and `reason` fields need no names.
    "POSTPROCESSING_HOOKS": [],
}

DEFAULT_BODY_SIZE_LIMIT = 64 * 1024
# The largest document is 15 MB; the remainder allows for multipart framing.
BODY_SIZE_LIMITS_BY_PATH = {"/media": 15 * 1024 * 1024 + 64 * 1024}
