MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "dvorik.common.middleware.ApiDispatchMiddleware",
    # The rest runs for pages only: the staff console, the public pages and the checkout stand-in.
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
