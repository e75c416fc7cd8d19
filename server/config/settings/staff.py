STAFF_CONSOLE_APPS = ["unfold", "django.contrib.admin", "dvorik.staff"]
