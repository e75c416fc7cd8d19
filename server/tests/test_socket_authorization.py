import pytest

import config.asgi  # noqa: F401 (registers the socket handlers)
from dvorik.notifications.socket_server import socket_server
from tests.scenario import DISQUALIFIED_CALLERS, USER_ROLES, Scenario

pytestmark = pytest.mark.django_db(transaction=True)

MEMBERS = ("driver", "owner")
# For each event that a client sends: who may send it, and its payload for a thread ID.
EVENTS = {
    "join": (MEMBERS, lambda thread_id: thread_id),
    "leave": (USER_ROLES, lambda thread_id: None),
    "message:send": (MEMBERS, lambda thread_id: {"threadId": thread_id, "text": "Hello"}),
}


def test_every_event_has_a_row():
    assert set(socket_server.handlers["/"]) == {"connect", "disconnect", *EVENTS}


@pytest.mark.parametrize("caller", ["anonymous", *DISQUALIFIED_CALLERS])
def test_caller_without_an_active_session_cannot_connect(connect_socket, caller):
    token = Scenario(caller=caller, permitted_role="driver").issue_token()

    event_name, _data = connect_socket(token).receive_event()

    assert event_name == "connect_error"


@pytest.mark.parametrize("caller", USER_ROLES)
@pytest.mark.parametrize("event_name", EVENTS)
def test_event_is_accepted_only_from_permitted_users(connect_socket, event_name, caller):
    permitted_callers, build_payload = EVENTS[event_name]
    scenario = Scenario(caller=caller, permitted_role="driver")
    payload = build_payload(str(scenario.thread.id))
    socket = connect_socket(scenario.issue_token())

    acknowledgement = socket.run_coroutine(socket.client.call(event_name, payload))

    assert acknowledgement["ok"] == (caller in permitted_callers)
