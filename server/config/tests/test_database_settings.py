import pytest
from django.db import connection

from config.settings.database import PLANNER_SETTINGS, TunedConnection, build_database_settings


@pytest.mark.parametrize(("name", "expected_value"), PLANNER_SETTINGS.items())
def test_connection_has_planner_setting(name, expected_value):
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting(%s)", [name])

        assert cursor.fetchone() == (expected_value,)


def test_planner_setting_of_the_operator_is_kept():
    parameters = {**connection.get_connection_params(), "options": "-c random_page_cost=2"}

    with TunedConnection.connect(**parameters, autocommit=True) as tuned_connection:
        assert tuned_connection.execute("SHOW random_page_cost").fetchone() == ("2",)


def test_options_startup_parameter_is_not_sent():
    databases = build_database_settings("postgresql:///dvorik")

    assert "options" not in databases["default"]["OPTIONS"]
