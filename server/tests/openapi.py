import schemathesis
from django.conf import settings
from rest_framework.test import APIClient

from tests.operations import OPERATIONS
from tests.scenario import USER_ROLES, Scenario

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")

DEFINITIONS = {
    definition["operationId"]: {**definition, "path": path, "method": method}
    for path, definitions_by_method in SCHEMA.raw_schema["paths"].items()
    for method, definition in definitions_by_method.items()
}


def create_scenario(operation_id, caller):
    permitted_callers = OPERATIONS[operation_id].permitted_callers
    permitted_role = next((role for role in USER_ROLES if role in permitted_callers), "driver")
    return Scenario(caller=caller, permitted_role=permitted_role)


def select_parameters(definition, values, *, location):
    parameters = definition.get("parameters", [])
    names = {parameter["name"] for parameter in parameters if parameter["in"] == location}
    return {name: value for name, value in values.items() if name in names}


def call_operation(operation_id, scenario):
    """Send the operation's valid request as the scenario's caller."""
    definition = DEFINITIONS[operation_id]
    values = OPERATIONS[operation_id].build_values(scenario)
    token = scenario.issue_token()
    client = APIClient(headers={"Authorization": f"Bearer {token}"} if token else {})
    path = definition["path"].format(**values)
    if definition["method"] == "get":
        return client.get(path, select_parameters(definition, values, location="query"))
    body_format = "multipart" if "file" in values else "json"
    return getattr(client, definition["method"])(path, values, format=body_format)
