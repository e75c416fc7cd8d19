import pytest
from django.db import connection

from config.settings.database import PLANNER_SETTINGS, build_database_settings


@pytest.mark.parametrize(("name", "expected_value"), PLANNER_SETTINGS.items())
def test_connection_has_planner_setting(name, expected_value):
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting(%s)", [name])

        assert cursor.fetchone() == (expected_value,)


def test_options_in_the_url_replace_the_planner_settings():
    databases = build_database_settings("postgresql:///dvorik?options=-c%20jit%3Don")

    assert databases["default"]["OPTIONS"]["options"] == "-c jit=on"
