from django.templatetags.static import static

from config.settings.environment import env

# dvorik.staff precedes unfold so that its templates take priority. SimpleAdminConfig registers no
# models: the console has no generic change forms.
STAFF_CONSOLE_APPS = [
    "dvorik.staff",
    "unfold.apps.BasicAppConfig",
    "django.contrib.admin.apps.SimpleAdminConfig",
]

# Password attempts in 15 minutes.
STAFF_SIGN_IN_LIMIT_PER_PHONE = env.int("STAFF_SIGN_IN_LIMIT_PER_PHONE", default=10)
STAFF_SIGN_IN_LIMIT_PER_IP = env.int("STAFF_SIGN_IN_LIMIT_PER_IP", default=50)

# Only the console uses cookie sessions and passwords.
SESSION_COOKIE_PATH = "/staff/"
SESSION_COOKIE_AGE = 12 * 60 * 60
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "dvorik.staff.password_validation.PasswordLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

UNFOLD = {
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": lambda request: static("staff/logo.svg")}
    ],
    "BORDER_RADIUS": "12px",
    "COLORS": {
        "base": {
            "50": "#F5F8FB",
            "100": "#ECF1F6",
            "200": "#E0E7EF",
            "300": "#CBD5E1",
            "400": "#A9B7CA",
            "500": "#536175",
            "600": "#334155",
            "700": "#334155",
            "800": "#1E293B",
            "900": "#0F172A",
            "950": "#06263A",
        },
        "primary": {"100": "#E0F2FE", "500": "#62C6FF", "600": "#0868B2", "900": "#123A5A"},
    },
}
