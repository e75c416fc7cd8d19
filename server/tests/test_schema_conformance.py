"""Generated requests, valid and invalid, get no 500 and no response outside the schema."""

import pytest
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.openapi import SCHEMA, create_scenario
from tests.operations import OPERATIONS

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

SCHEMA.app = get_wsgi_application()
SCHEMA.config.phases.update(phases=["fuzzing"])


@pytest.fixture(autouse=True)
def keep_test_transaction():
    """A WSGI request closes the database connection, which would end the test's transaction."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture
def get_valid_request(clock):
    """Return the headers and values of an operation's valid request, created once per test."""
    requests = {}

    def get_request(operation_id):
        if operation_id not in requests:
            operation = OPERATIONS[operation_id]
            scenario = create_scenario(operation_id, (*operation.permitted_callers, "driver")[0])
            values = operation.build_values(scenario)
            requests[operation_id] = {"Authorization": f"Bearer {scenario.issue_token()}"}, values
        return requests[operation_id]

    return get_request


def replace_ids(generated_values, valid_values):
    """Use existing rows, because a random ID would stop every request at 404."""
    if not isinstance(generated_values, dict):
        return
    for name in generated_values.keys() & valid_values.keys():
        if name.endswith("Id"):
            generated_values[name] = str(valid_values[name])
        elif name.endswith("Ids"):
            generated_values[name] = valid_values[name]


@SCHEMA.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, get_valid_request):
    headers, valid_values = get_valid_request(case.operation.definition.raw["operationId"])
    for generated_values in (case.path_parameters, case.query, case.body):
        replace_ids(generated_values, valid_values)

    # Unlike an HTTP client, the WSGI transport does not decompress a response.
    response = case.call(headers={**headers, "Accept-Encoding": "identity"})

    case.validate_response(response, checks=CHECKS)
