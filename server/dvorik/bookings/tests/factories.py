import uuid
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import factory
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import PAID_STATUSES, Booking, BookingStatus
from dvorik.bookings.pricing import calculate_price
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.spaces.tests.factories import SpaceFactory


def build_moscow_time(hour, minute=0, *, day=14):
    """Return a time in May 2027. The default, Friday the 14th, is two days after `clock`."""
    return datetime(2027, 5, day, hour, minute, tzinfo=ZoneInfo("Europe/Moscow"))


def build_period(start_hour, end_hour, *, day=14):
    return {
        "start": build_moscow_time(start_hour, day=day),
        "end": build_moscow_time(end_hour, day=day),
    }


class BookingFactory(factory.django.DjangoModelFactory):
    """A paid two-hour booking that starts in two days. Paid statuses get a succeeded payment."""

    class Meta:
        model = Booking
        skip_postgeneration_save = True

    space = factory.SubFactory(SpaceFactory)
    driver = factory.SubFactory(UserFactory)
    owner = factory.SelfAttribute("space.owner")
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))
    end = factory.LazyAttribute(lambda booking: booking.start + timedelta(hours=2))
    plate = "А482КМ797"
    price_per_hour = factory.SelfAttribute("space.price_per_hour")
    price_per_day = factory.SelfAttribute("space.price_per_day")
    address = factory.SelfAttribute("space.address")
    lat = factory.SelfAttribute("space.lat")
    lon = factory.SelfAttribute("space.lon")
    time_zone = factory.SelfAttribute("space.time_zone")
    rules = factory.SelfAttribute("space.rules")
    status = BookingStatus.PAID

    @factory.lazy_attribute
    def total(self):
        return calculate_price(
            duration=self.end - self.start,
            price_per_hour=self.price_per_hour,
            price_per_day=self.price_per_day,
        ).total

    @factory.lazy_attribute
    def answer_deadline(self):
        is_requested = self.status == BookingStatus.REQUESTED
        return timezone.now() + timedelta(hours=24) if is_requested else None

    @factory.lazy_attribute
    def payment_deadline(self):
        is_requested = self.status == BookingStatus.REQUESTED
        return None if is_requested else timezone.now() + timedelta(minutes=15)

    @factory.post_generation
    def applied_payment(self, create, extracted):
        if self.status in PAID_STATUSES:
            self.payment = PaymentFactory(booking=self)
            self.save(update_fields=["payment"])


def create_extension(booking, **fields):
    """Return a paid one-hour extension that starts at the end of `booking`."""
    return BookingFactory(
        space=booking.space,
        driver=booking.driver,
        original_booking=booking.original_booking or booking,
        start=booking.end,
        end=booking.end + timedelta(hours=1),
        **fields,
    )


class PaymentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Payment

    booking = factory.SubFactory(BookingFactory, status=BookingStatus.AWAITING_PAYMENT)
    checkout_key = factory.LazyFunction(uuid.uuid4)
    provider_ref = factory.LazyFunction(lambda: str(uuid.uuid4()))
    amount = factory.SelfAttribute("booking.total")
    status = PaymentStatus.SUCCEEDED
    expires_at = factory.SelfAttribute("booking.payment_deadline")
