from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from celery import current_app
from kombu.exceptions import OperationalError

from dev.messaging.models import SentPush
from dev.messaging.push import FakePushGateway
from dvorik.accounts.models import Session
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.gateway import PushUnavailableError
from dvorik.notifications.models import Notification
from dvorik.notifications.services import create_notification
from dvorik.notifications.tasks import delete_expired_notifications, deliver_notifications


@pytest.fixture
def user():
    return UserFactory()


def notify_user(user):
    return create_notification(user=user, title="Paid", body="See you", link="dvorik://bookings/1")


def register_device(user, token="device-1"):
    client = create_api_client(user)
    client.put("/me/push-token", {"token": token})
    return client


def test_push_goes_to_every_device_of_the_user(user):
    register_device(user, "device-1")
    register_device(user, "device-2")
    notify_user(user)

    deliver_notifications()

    assert sorted(SentPush.objects.get().push_tokens) == ["device-1", "device-2"]


def test_sent_push_is_listed_with_its_link(user, client):
    notify_user(user)
    deliver_notifications()

    (push,) = client.get("/dev/pushes", {"phone": user.phone}).json()["results"]

    assert (push["title"], push["link"]) == ("Paid", "dvorik://bookings/1")


def test_push_does_not_reach_a_device_after_sign_out(user):
    notify_user(user)
    register_device(user).post("/auth/sign-out")

    deliver_notifications()

    assert SentPush.objects.get().push_tokens == []


def test_push_does_not_reach_a_device_on_which_another_user_signed_in(user):
    register_device(user)
    register_device(UserFactory())
    notify_user(user)

    deliver_notifications()

    assert SentPush.objects.get().push_tokens == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_leave_the_token_with_one_session():
    run_concurrently(*[partial(register_device, user) for user in UserFactory.create_batch(5)])

    assert Session.objects.filter(push_token="device-1").count() == 1


@pytest.mark.django_db(transaction=True)
def test_commit_queues_the_delivery_task(user):
    with patch.object(current_app, "send_task") as send_task:
        notify_user(user)

    assert send_task.call_args.args == (deliver_notifications.name,)


@pytest.mark.django_db(transaction=True)
def test_broker_outage_neither_fails_the_caller_nor_loses_the_push(user):
    with patch.object(current_app, "send_task", side_effect=OperationalError):
        notify_user(user)

    deliver_notifications()

    assert SentPush.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_two_workers_send_each_push_once(user):
    for _ in range(10):
        notify_user(user)

    run_concurrently(deliver_notifications, deliver_notifications)

    assert SentPush.objects.count() == 10


def test_sent_push_is_not_sent_again(clock, user):
    notify_user(user)
    deliver_notifications()
    clock.shift(timedelta(hours=1))

    deliver_notifications()

    assert SentPush.objects.count() == 1


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_failed_push_is_retried_after_a_minute(clock, user, delay_seconds, expected_count):
    notify_user(user)
    with patch.object(FakePushGateway, "send", side_effect=PushUnavailableError("timeout")):
        deliver_notifications()
    clock.shift(timedelta(seconds=delay_seconds))

    deliver_notifications()

    assert SentPush.objects.count() == expected_count


def test_notifications_are_deleted_after_two_days(clock, user):
    notify_user(user)
    clock.shift(timedelta(days=2))
    recent_notification = notify_user(user)

    delete_expired_notifications()

    assert Notification.objects.get() == recent_notification
