import logging
from datetime import timedelta

from anymail.exceptions import AnymailError
from django.conf import settings
from django.core.mail import send_mail

from dvorik.common.jobs import claim_due_row
from dvorik.common.models import StaffMail

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)


def queue_staff_mail(*, subject: str, body: str) -> None:
    """Mail STAFF_EMAILS in plain text after the commit. Pass no personal data: mail outlives it."""
    StaffMail.objects.create(subject=subject, body=body)


def send_due_staff_mail() -> None:
    while mail := claim_due_row(StaffMail.objects.all(), retry_delay=RETRY_DELAY):
        try:
            send_mail(
                f"[Dvorik] {mail.subject}",
                f"{mail.body}\n\n{settings.PUBLIC_URL}/staff/",
                from_email=None,
                recipient_list=settings.STAFF_EMAILS,
            )
        # SMTPException is an OSError.
        except (AnymailError, OSError):
            logger.exception("The mail backend failed for staff_mail_id=%s", mail.id)
            return
        mail.delete()
