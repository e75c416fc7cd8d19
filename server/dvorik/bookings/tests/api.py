"""API calls that several test modules make."""

from datetime import timedelta
from functools import partial

from rest_framework.test import APIClient

from dev.checkout.models import FakeCheckout
from dev.checkout.provider import build_webhook
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.services.confirmation import confirm_checkout
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.payments.models import PaymentStatus, Refund
from dvorik.spaces.tests.factories import SpaceFactory


def post_booking(space, *, driver=None, headers=None, **fields):
    """Book 10:00-12:00 on Friday for 200 rubles, unless `fields` say otherwise."""
    body = {
        "spaceId": space.id,
        **build_period(10, 12),
        "plate": "А482КМ797",
        "expectedTotal": 200_00,
        **fields,
    }
    return create_api_client(driver or UserFactory()).post("/bookings", body, headers=headers)


def post_extension(booking, **fields):
    """Extend `booking` by one hour for 100 rubles, unless `fields` say otherwise."""
    defaults = {
        "driver": booking.driver,
        "originalBookingId": booking.id,
        "start": booking.end,
        "end": booking.end + timedelta(hours=1),
        "expectedTotal": 100_00,
    }
    return post_booking(booking.space, **{**defaults, **fields})


def post_series(space, **fields):
    """Book 10:00-12:00 on Friday, Monday and Tuesday for 600 rubles."""
    defaults = {"repeatDates": ["2027-05-14", "2027-05-17", "2027-05-18"], "expectedTotal": 600_00}
    return post_booking(space, **{**defaults, **fields})


def create_series(**space_fields):
    """Return the three days of a new series at a new space."""
    space = SpaceFactory(**space_fields)
    post_series(space)
    return list(space.bookings.order_by("start"))


def list_statuses():
    return list(Booking.objects.order_by("start").values_list("status", flat=True))


def fetch_booking(booking, *, viewer=None):
    return create_api_client(viewer or booking.driver).get(f"/bookings/{booking.id}").json()


def post_action(booking, action, *, user, **body):
    return create_api_client(user).post(f"/bookings/{booking.id}/{action}", body)


def get_refusal(response):
    return response.status_code, response.json().get("code")


def create_unpaid_booking(**fields):
    return BookingFactory(status=BookingStatus.AWAITING_PAYMENT, **fields)


def create_request(**fields):
    return BookingFactory(status=BookingStatus.REQUESTED, **fields)


def open_checkout(booking):
    checkout_url = post_action(booking, "pay", user=booking.driver).json()["checkoutUrl"]
    return FakeCheckout.objects.get(id=checkout_url.rsplit("/", 1)[1])


def settle_checkout(checkout, status=PaymentStatus.SUCCEEDED, **fields):
    """Change the provider's record without telling the server."""
    FakeCheckout.objects.filter(id=checkout.id).update(status=status, **fields)


def deliver_webhook(checkout):
    body, headers = build_webhook(checkout)
    return APIClient().post(
        "/payments/webhook", body, content_type=headers.pop("Content-Type"), headers=headers
    )


def complete_checkout(checkout, status=PaymentStatus.SUCCEEDED, **fields):
    settle_checkout(checkout, status, **fields)
    deliver_webhook(checkout)


def create_paid_series():
    days = create_series()
    complete_checkout(open_checkout(days[0]))
    return days


def prepare_confirmation(booking):
    """Charge the booking at the provider and return the call that tells the server."""
    checkout = open_checkout(booking)
    settle_checkout(checkout)
    return partial(confirm_checkout, provider_ref=str(checkout.id))


def get_status_and_refunds():
    return Booking.objects.get().status, list(Refund.objects.values_list("amount", flat=True))


def list_refund_amounts():
    return sorted(Refund.objects.values_list("amount", flat=True))


def list_passes(user):
    return create_api_client(user).get("/passes").json()["results"]
