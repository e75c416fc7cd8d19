from django.test import Client

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.payments.models import RefundReason
from dvorik.spaces.models import Space, SpaceStatus, SpaceType
from dvorik.spaces.tests.factories import create_complete_space


class ModeratorFactory(UserFactory):
    role = UserRole.MODERATOR


def create_console_client(user=None):
    client = Client()
    client.force_login(user or ModeratorFactory())
    return client


def create_pending_space(**fields):
    return create_complete_space(status=SpaceStatus.PENDING, **fields)


def insert_pending_spaces(space_count):
    fields = {"price_per_hour": 100_00, "lat": 55.7, "lon": 37.6, "owner": UserFactory()}
    Space.objects.bulk_create(
        Space(status=SpaceStatus.PENDING, type=SpaceType.OPEN, **fields) for _ in range(space_count)
    )


def create_failed_refund(booking=None, **fields):
    payment = (booking or BookingFactory()).payment
    return payment.refunds.create(
        amount=payment.amount, reason=RefundReason.CANCELLATION, attempt_count=3, **fields
    )
