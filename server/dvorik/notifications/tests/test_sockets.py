import pytest
from django.db import connection, transaction
from rest_framework.test import APIClient

from dvorik.accounts.models import UserStatus
from dvorik.accounts.services.sessions import revoke_user_sessions
from dvorik.accounts.tests.factories import UserFactory, create_session_token
from dvorik.common.events import publish_event
from dvorik.notifications.services import emit_to_users
from dvorik.notifications.sockets import MAX_SOCKETS_PER_SESSION
from dvorik.notifications.tests.socket_fixtures import run_server

pytestmark = pytest.mark.django_db(transaction=True)

EXPECTED_EVENT = ("booking:updated", {"id": "expected"})


@pytest.fixture
def user():
    return UserFactory()


def emit_booking_update(user, booking_id="expected"):
    emit_to_users(user_ids=[user.id], event="booking:updated", data={"id": booking_id})


def sign_out(token):
    APIClient(headers={"Authorization": f"Bearer {token}"}).post("/auth/sign-out")


def terminate_listener_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )


def test_event_reaches_the_users_sockets_on_every_process(connect_socket, user):
    with run_server() as second_url:
        first_socket = connect_socket(create_session_token(user))
        second_socket = connect_socket(create_session_token(user), url=second_url)

        emit_booking_update(user)

        assert first_socket.receive_event() == second_socket.receive_event() == EXPECTED_EVENT


def test_event_for_another_user_does_not_arrive(connect_socket, user):
    socket = connect_socket(create_session_token(user))

    emit_booking_update(UserFactory(), "other")
    emit_booking_update(user)

    assert socket.receive_event() == EXPECTED_EVENT


def test_rolled_back_event_does_not_arrive(connect_socket, user):
    socket = connect_socket(create_session_token(user))

    with transaction.atomic():
        emit_booking_update(user, "rolled-back")
        transaction.set_rollback(True)
    emit_booking_update(user)

    assert socket.receive_event() == EXPECTED_EVENT


def test_failing_handler_does_not_stop_later_events(connect_socket, user):
    socket = connect_socket(create_session_token(user))

    publish_event(name="unknown", payload={})
    emit_booking_update(user)

    assert socket.receive_event() == EXPECTED_EVENT


@pytest.mark.parametrize("token", [None, "", "not-a-token", {"nested": 1}])
def test_handshake_without_a_valid_token_is_refused(connect_socket, token):
    name, error = connect_socket(token).receive_event()

    assert (name, error["data"]["code"]) == ("connect_error", "invalid_token")


def test_handshake_of_a_suspended_user_states_the_reason(connect_socket):
    token = create_session_token(UserFactory(status=UserStatus.SUSPENDED))

    _name, error = connect_socket(token).receive_event()

    assert error["data"]["code"] == "account_suspended"


@pytest.mark.parametrize(
    ("origin", "is_accepted"),
    [("{server}", True), ("{preview}", True), ("https://other.example", False)],
)
def test_handshake_checks_the_origin(
    connect_socket, server_url, settings, user, origin, is_accepted
):
    origin = origin.format(server=server_url, preview=settings.SOCKET_ALLOWED_ORIGINS[0])

    socket = connect_socket(create_session_token(user), headers={"Origin": origin})

    assert socket.client.connected == is_accepted


def test_sign_out_disconnects_only_that_session(connect_socket, user):
    token = create_session_token(user)
    socket = connect_socket(token)
    other_socket = connect_socket(create_session_token(user))

    sign_out(token)
    emit_booking_update(user)

    assert socket.receive_event() == ("disconnect", "server disconnect")
    assert other_socket.receive_event() == EXPECTED_EVENT


def test_revoking_a_users_sessions_disconnects_before_later_events(connect_socket, user):
    sockets = [connect_socket(create_session_token(user)) for _ in range(2)]

    revoke_user_sessions(user=user)
    emit_booking_update(user)

    assert [socket.receive_event()[0] for socket in sockets] == ["disconnect"] * 2


def test_lost_listener_connection_makes_clients_reconnect(connect_socket, user):
    token = create_session_token(user)
    socket = connect_socket(token)

    terminate_listener_connection()
    event_after_loss, _reason = socket.receive_event()
    reconnected_socket = connect_socket(token)
    emit_booking_update(user)

    assert event_after_loss == "disconnect"
    assert reconnected_socket.receive_event() == EXPECTED_EVENT


def test_socket_past_the_session_limit_is_refused(connect_socket, user):
    token = create_session_token(user)
    for _ in range(MAX_SOCKETS_PER_SESSION):
        connect_socket(token)

    name, refusal = connect_socket(token).receive_event()

    assert (name, refusal["data"]["code"]) == ("connect_error", "rate_limited")
