from django.utils.translation import gettext_lazy as _

from dvorik.common.errors import DomainError


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    http_status = 403


# The placeholders name keys of `DomainError.details`.
MESSAGES_BY_ERROR_CODE = {
    "invalid_credentials": _("The phone number or password is wrong."),
    "rate_limited": _("Too many attempts. Try again in %(retryAfterSeconds)s s."),
    "resend_too_soon": _("You can ask for a new code in %(retryAfterSeconds)s s."),
    "invalid_code": _("The code is wrong. Attempts left: %(remainingAttempts)s."),
    "code_expired": _("The code has expired. Ask for a new one."),
    "sms_unavailable": _("The SMS could not be sent. Try again."),
    "self_moderation": _("You are involved in this, so another moderator has to decide."),
    "review_outdated": _("Nothing was saved: this was decided or edited after you opened it."),
    "address_locked": _("The address can't change while the space has paid or active bookings."),
    "invalid_transition": _("Nothing was saved: the booking's status has changed."),
    "invalid_refund_amount": _("The refund amount has changed. Check it and confirm again."),
    "thread_read_only": _("This conversation is read-only."),
    "refund_changed": _("The refund amount has changed. Check it and confirm again."),
    "payout_already_recorded": _(
        "Nothing was saved: a payout was recorded after you opened this page. Check the list."
    ),
    "invalid_payout_amount": _("Nothing was saved: the amount is more than is due."),
    "payout_account_missing": _("The owner has no payout account."),
}
DEFAULT_ERROR_MESSAGE = _("Nothing was saved. Check the page and try again.")


def describe_error(error: DomainError) -> str:
    """Return the text that the console shows for `error`, in the active language."""
    return MESSAGES_BY_ERROR_CODE.get(error.code, DEFAULT_ERROR_MESSAGE) % error.details
