from django.utils import translation
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User
from dvorik.common.money import format_money
from dvorik.notifications.services import create_notification

EARNINGS_LINK = "dvorik://earnings"


def notify_payout_sent(*, owner: User, amount: int) -> None:
    with translation.override(owner.language):
        body = _("%(amount)s is on its way to your bank account.") % {
            "amount": format_money(amount)
        }
    create_notification(user=owner, title=_("Payout sent"), body=body, link=EARNINGS_LINK)


def notify_payout_account_changed(*, owner: User) -> None:
    create_notification(
        user=owner,
        title=_("Payout account changed"),
        body=_("If you didn't change it, write to support."),
        link=EARNINGS_LINK,
    )
