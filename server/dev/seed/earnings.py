"""Recent earnings and monthly payouts of the owner login, and a few balances for the console."""

from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed.booking_builder import build_booking, save_bookings
from dev.seed.bookings import get_always_open_spaces
from dev.seed.users import OWNER_PHONE, get_residents
from dvorik.accounts.models import User
from dvorik.bookings.models import BookingStatus
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.selectors import get_balance
from dvorik.payouts.services.payout_accounts import refresh_payout_account

HISTORY_DAY_COUNT = 100
DAILY_BOOKING_PROBABILITY = 0.55
PAYOUT_AGES_IN_DAYS = (75, 45, 15)
PAYABLE_RESIDENT_COUNT = 4


def seed_recent_bookings(*, owner: User, now: datetime) -> None:
    random = Random("earnings")
    residents = get_residents()
    bookings = []
    for space in get_always_open_spaces().filter(owner=owner).order_by("title"):
        zone = ZoneInfo(space.time_zone)
        booked_dates = {booking.start.astimezone(zone).date() for booking in space.bookings.all()}
        for age_in_days in range(2, HISTORY_DAY_COUNT):
            day = now.date() - timedelta(days=age_in_days)
            if day in booked_dates or random.random() > DAILY_BOOKING_PROBABILITY:
                continue
            start = datetime.combine(day, time(hour=random.randint(8, 12)), zone)
            booking = build_booking(
                space=space,
                driver=random.choice(residents),
                start=start,
                hour_count=random.randint(2, 9),
                status=BookingStatus.COMPLETED,
                created_at=start - timedelta(days=1),
            )
            bookings.append(booking)
    save_bookings(bookings)


def seed_payouts(*, owner: User, now: datetime) -> None:
    for age_in_days in PAYOUT_AGES_IN_DAYS:
        payout_time = now - timedelta(days=age_in_days)
        amount = get_balance(owner_id=owner.id, now=payout_time).due
        if amount > 0:
            owner.payouts.create(
                sequence_number=owner.payouts.count() + 1,
                amount=amount,
                transfer_reference=str(500 - age_in_days),
                created_at=payout_time,
            )


def seed_earnings() -> None:
    owner = User.objects.get(phone=OWNER_PHONE)
    if owner.payouts.exists():
        return
    now = timezone.now()
    seed_recent_bookings(owner=owner, now=now)
    seed_payouts(owner=owner, now=now)

    payees = {owner: "Орлов Максим Сергеевич"}
    payees |= {user: user.name for user in get_residents()[:PAYABLE_RESIDENT_COUNT]}
    for payee, recipient_name in payees.items():
        details = {
            "recipient_name": recipient_name,
            "bic": "044525974",
            "account_number": "40817810000000012345",
            "changed_at": now - timedelta(days=HISTORY_DAY_COUNT),
        }
        PayoutAccount.objects.get_or_create(owner=payee, defaults=details)
        refresh_payout_account(owner_id=payee.id)
