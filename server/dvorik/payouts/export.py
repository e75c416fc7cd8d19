"""The CSV export of an owner's earnings, and the signed link that a phone's browser opens."""

import codecs
import csv
from collections.abc import AsyncIterator, Iterable, Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from django.core import signing
from django.urls import reverse
from django.utils import translation
from django.utils.formats import get_format
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import Session, User
from dvorik.common.errors import NotFoundError
from dvorik.payouts.selectors import EarningState, get_earnings

LINK_LIFETIME = timedelta(minutes=5)
SIGNING_SALT = "dvorik.payouts.export"
BATCH_SIZE = 1_000

# Excel splits a UTF-16 file with a byte order mark at tabs in every region. It splits a UTF-8 file
# at the region's list separator, which the server does not know.
ENCODING = "utf-16-le"

COLUMN_TITLES = [
    *(_("Booking ID"), _("Space"), _("Address"), _("Starts"), _("Ends")),
    *(_("Paid, RUB"), _("Refunded, RUB"), _("Earned, RUB"), _("Earnings status")),
]
STATE_LABELS = {
    EarningState.UPCOMING: _("Upcoming"),
    EarningState.DISPUTED: _("Held for a dispute"),
    EarningState.RELEASED: _("Released for payout"),
}
EXPORTED_FIELDS = [
    *("id", "space__title", "address", "start", "end", "time_zone"),
    *("payment__amount", "refunded_amount", "earned_amount", "earning_state"),
]


def build_export_path(*, session: Session) -> str:
    """Return a path that serves the export for `LINK_LIFETIME`, unless `session` is revoked."""
    token = signing.dumps(str(session.id), salt=SIGNING_SALT)
    return reverse("earnings_export", kwargs={"token": token})


def get_export_owner(*, token: str) -> User:
    try:
        session_id = signing.loads(token, salt=SIGNING_SALT, max_age=LINK_LIFETIME)
        return User.objects.get(sessions=session_id)
    except (signing.BadSignature, User.DoesNotExist) as error:
        raise NotFoundError("The token is invalid or expired, or its session is revoked") from error


def escape_text(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet could read a formula, a number or a date."""
    return text if text[:1].isalpha() else f"'{text}"


def format_amount(kopecks: int, *, decimal_separator: str) -> str:
    """A whole amount has no decimal separator, so it is a number in every region."""
    return str(Decimal(kopecks) / 100).replace(".", decimal_separator)


def build_rows(earnings: Iterable[dict[str, Any]]) -> Iterator[list[str]]:
    # Looking the active language up for each cell would take most of the export's time.
    separator = get_format("DECIMAL_SEPARATOR")
    state_labels = {state: str(label) for state, label in STATE_LABELS.items()}
    for earning in earnings:
        zone = ZoneInfo(earning["time_zone"])
        amounts = (earning["payment__amount"], earning["refunded_amount"], earning["earned_amount"])
        yield [
            str(earning["id"]),
            escape_text(earning["space__title"]),
            escape_text(earning["address"]),
            *(f"{earning[name].astimezone(zone):%Y-%m-%d %H:%M}" for name in ("start", "end")),
            *(format_amount(amount, decimal_separator=separator) for amount in amounts),
            state_labels[earning["earning_state"]],
        ]


def render_rows(*, rows: Iterable[Iterable[object]], language: str) -> bytes:
    """Return CSV lines. Lazy `rows` and cells are evaluated in `language`."""
    buffer = StringIO()
    with translation.override(language):
        # The quotes keep a cell whole in a spreadsheet that also splits at commas or semicolons.
        csv.writer(buffer, dialect=csv.excel_tab, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode(ENCODING)


async def stream_export(*, owner: User, now: datetime) -> AsyncIterator[bytes]:
    """Yield the file in batches. Under ASGI, Django would read a sync iterator into memory."""
    yield codecs.BOM_UTF16_LE + render_rows(rows=[COLUMN_TITLES], language=owner.language)

    earnings = get_earnings(owner_id=owner.id, now=now).order_by("-start").values(*EXPORTED_FIELDS)
    batch = []
    async for earning in earnings.aiterator(chunk_size=BATCH_SIZE):
        batch.append(earning)
        if len(batch) == BATCH_SIZE:
            yield render_rows(rows=build_rows(batch), language=owner.language)
            batch = []
    yield render_rows(rows=build_rows(batch), language=owner.language)
