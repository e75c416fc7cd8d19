from config.settings.environment import env

AUTH_USER_MODEL = "accounts.User"

DAILY_CODE_LIMIT_PER_PHONE = env.int("DAILY_CODE_LIMIT_PER_PHONE", default=10)
DAILY_CODE_LIMIT_PER_IP = env.int("DAILY_CODE_LIMIT_PER_IP", default=100)
DAILY_CODE_LIMIT_FOR_NEW_PHONES = env.int("DAILY_CODE_LIMIT_FOR_NEW_PHONES", default=2_000)

# Browser origins that may open a socket, in addition to the server's own.
SOCKET_ALLOWED_ORIGINS = env.list("SOCKET_ALLOWED_ORIGINS", default=[])
