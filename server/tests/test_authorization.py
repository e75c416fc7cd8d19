import pytest

from tests.openapi import DEFINITIONS, call_operation, create_scenario
from tests.operations import OPERATIONS
from tests.scenario import CALLERS, USER_ROLES

pytestmark = pytest.mark.usefixtures("clock")

CELLS = [(operation_id, caller) for operation_id in OPERATIONS for caller in CALLERS]
PERMITTED_CELLS = [cell for cell in CELLS if cell[1] in OPERATIONS[cell[0]].permitted_callers]
REFUSED_CELLS = [cell for cell in CELLS if cell not in PERMITTED_CELLS]
UNRELATED_USER_CELLS = [cell for cell in PERMITTED_CELLS if cell[1] == "stranger"]


def get_refusal_status(operation_id, caller):
    return OPERATIONS[operation_id].refusals.get(caller, 404 if caller in USER_ROLES else 401)


def test_every_operation_has_a_row():
    assert set(OPERATIONS) == set(DEFINITIONS)


@pytest.mark.parametrize(("operation_id", "caller"), PERMITTED_CELLS)
def test_permitted_caller_gets_the_documented_success(operation_id, caller):
    response = call_operation(operation_id, create_scenario(operation_id, caller))

    assert str(response.status_code) in DEFINITIONS[operation_id]["responses"]


@pytest.mark.parametrize(("operation_id", "caller"), REFUSED_CELLS)
def test_other_caller_is_refused(operation_id, caller):
    response = call_operation(operation_id, create_scenario(operation_id, caller))

    assert response.status_code == get_refusal_status(operation_id, caller)


@pytest.mark.parametrize(("operation_id", "caller"), UNRELATED_USER_CELLS)
def test_stranger_sees_no_phone_plate_or_access_instruction_of_others(operation_id, caller):
    scenario = create_scenario(operation_id, caller)
    scenario.space.access_info = "Gate code 9031"
    scenario.space.save()
    secrets = [scenario.driver.phone, scenario.owner.phone, "А482КМ797", "Gate code 9031"]

    content = str(getattr(call_operation(operation_id, scenario), "data", ""))

    assert [secret for secret in secrets if secret in content] == []
