from functools import partial
from smtplib import SMTPException

from anymail.exceptions import AnymailAPIError
from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction


@shared_task(autoretry_for=(AnymailAPIError, SMTPException, OSError), retry_backoff=60)
def send_staff_mail(subject: str, body: str) -> None:
    send_mail(f"[Dvorik] {subject}", body, from_email=None, recipient_list=settings.STAFF_EMAILS)


def queue_staff_mail(*, subject: str, body: str) -> None:
    """Mail STAFF_EMAILS in plain text after the commit. Pass no personal data: mail outlives it."""
    arguments = (subject, f"{body}\n\n{settings.PUBLIC_URL}/staff/")
    transaction.on_commit(partial(send_staff_mail.apply_async, arguments, retry=False), robust=True)
