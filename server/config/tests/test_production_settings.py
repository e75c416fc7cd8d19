"""Runs `manage.py check --deploy` with the environment that `.env.example` describes."""

import subprocess
import sys

import pytest
from dotenv import dotenv_values

from config.settings.environment import BASE_DIR

EXAMPLE_ENVIRONMENT = dotenv_values(BASE_DIR / ".env.example")
OPERATOR_VALUES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "SMS_SENDER": "unittest.mock.Mock",
    "PUSH_GATEWAY": "unittest.mock.Mock",
    "PAYMENT_PROVIDER": "unittest.mock.Mock",
}
COMPLETE_ENVIRONMENT = EXAMPLE_ENVIRONMENT | OPERATOR_VALUES


def run_deploy_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    return subprocess.run(command, cwd=BASE_DIR, env=environment, capture_output=True, text=True)


def get_startup_error(environment):
    return run_deploy_check(environment).stderr.splitlines()[-1]


def test_completed_example_environment_passes_the_deploy_check():
    result = run_deploy_check(COMPLETE_ENVIRONMENT)

    assert (result.returncode, result.stderr) == (0, "")


def test_startup_names_every_unset_variable():
    error = get_startup_error({})

    assert [name for name in EXAMPLE_ENVIRONMENT if name not in error] == []


@pytest.mark.parametrize(
    ("variables", "expected_text"),
    [
        ({"OPERATOR_NAME": ""}, "OPERATOR_NAME"),
        ({"SECRET_KEY": "short"}, "SECRET_KEY has length=5"),
        ({"PUBLIC_URL": "api.dvorik.example"}, "must start with https://"),
        ({"PAYMENT_PROVIDER": "absent.Provider"}, "PAYMENT_PROVIDER=absent.Provider"),
        ({"EMAIL_BACKEND": "anymail.backends.mailgun.EmailBackend"}, "MAILGUN_API_KEY"),
        ({"S3_PRIVATE_BUCKET": "private"}, "S3_PUBLIC_BUCKET, S3_PUBLIC_URL"),
        (
            {"S3_PUBLIC_BUCKET": "all", "S3_PRIVATE_BUCKET": "all", "S3_PUBLIC_URL": "https://s3"},
            "S3_PRIVATE_BUCKET must differ",
        ),
    ],
)
def test_startup_names_the_invalid_variable(variables, expected_text):
    assert expected_text in get_startup_error(COMPLETE_ENVIRONMENT | variables)
