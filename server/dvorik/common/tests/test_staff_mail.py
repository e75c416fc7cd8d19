from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.db import transaction

from dvorik.common.staff_mail import queue_staff_mail
from dvorik.common.tasks import deliver_staff_mail
from dvorik.common.tests.concurrency import run_concurrently


def queue_mail():
    queue_staff_mail(subject="New dispute", body="Dispute 1 was opened.")


def test_periodic_task_sends_queued_mail_to_staff(settings, mailoutbox):
    queue_mail()

    deliver_staff_mail()

    assert [(mail.subject, mail.to) for mail in mailoutbox] == [
        ("[Dvorik] New dispute", settings.STAFF_EMAILS)
    ]


def test_sent_mail_is_not_sent_again(clock, mailoutbox):
    queue_mail()
    deliver_staff_mail()
    clock.shift(timedelta(hours=1))

    deliver_staff_mail()

    assert len(mailoutbox) == 1


def test_mail_of_a_rolled_back_transaction_is_not_sent(mailoutbox):
    with transaction.atomic():
        queue_mail()
        transaction.set_rollback(True)

    deliver_staff_mail()

    assert mailoutbox == []


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_failed_mail_is_retried_after_a_minute(clock, mailoutbox, delay_seconds, expected_count):
    queue_mail()
    with patch("dvorik.common.staff_mail.send_mail", side_effect=SMTPException):
        deliver_staff_mail()
    clock.shift(timedelta(seconds=delay_seconds))

    deliver_staff_mail()

    assert len(mailoutbox) == expected_count


@pytest.mark.django_db(transaction=True)
def test_two_workers_send_each_mail_once(mailoutbox):
    for _ in range(10):
        queue_mail()

    run_concurrently(deliver_staff_mail, deliver_staff_mail)

    assert len(mailoutbox) == 10
