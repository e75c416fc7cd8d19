import uuid
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation

from dvorik.bookings.errors import InvalidTransitionError
from dvorik.bookings.notifications import describe_booking
from dvorik.bookings.series import get_joint_bookings
from dvorik.bookings.services.confirmation import reconcile_booking_payment
from dvorik.bookings.services.transitions import lock_booking
from dvorik.bookings.state_table import BookingEvent, require_permitted_event
from dvorik.payments.errors import ProviderUnavailableError
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.payments.provider import CheckoutRequest, get_payment_provider
from dvorik.payments.services import update_payments


def start_checkout(*, booking_id: UUID) -> str:
    """Return the URL of the booking's pending checkout, and create one if it has none.

    Call outside a transaction: the payment row commits before the provider is called.
    """
    # A pending row can stand for a checkout that has already ended at the provider.
    reconcile_booking_payment(booking_id=booking_id)
    payments = get_or_create_pending_payments(booking_id=booking_id)
    if payments[0].checkout_url:
        return payments[0].checkout_url

    request = build_checkout_request(payments=payments, return_booking_id=booking_id)
    checkout = get_payment_provider().create_checkout(request=request)
    update_payments(
        Payment.objects.filter(checkout_key=request.idempotency_key),
        provider_ref=checkout.provider_ref,
        checkout_url=checkout.url,
        updated_at=timezone.now(),
    )
    return checkout.url


def attempt_checkout(*, booking_id: UUID) -> str | None:
    """Like `start_checkout()`, but return None if the booking cannot be paid at the moment."""
    try:
        return start_checkout(booking_id=booking_id)
    except (InvalidTransitionError, ProviderUnavailableError):
        return None


@transaction.atomic
def get_or_create_pending_payments(*, booking_id: UUID) -> list[Payment]:
    """Return the rows of the booking's checkout: one for each day of a series, earliest first."""
    booking, _ = lock_booking(booking_id=booking_id)
    require_permitted_event(status=booking.status, event=BookingEvent.PAY)
    checkout_key = uuid.uuid4()
    payments = []
    for day in get_joint_bookings(booking=booking):
        payment, _is_created = day.payments.get_or_create(
            status=PaymentStatus.PENDING,
            defaults={
                "checkout_key": checkout_key,
                "amount": day.total,
                "expires_at": day.payment_deadline,
            },
        )
        payments.append(payment)
    return payments


def build_checkout_request(*, payments: list[Payment], return_booking_id: UUID) -> CheckoutRequest:
    first_payment = payments[0]
    booking = first_payment.booking
    with translation.override(booking.driver.language):
        description = describe_booking(booking=booking, day_count=len(payments))
    return CheckoutRequest(
        idempotency_key=first_payment.checkout_key,
        amount=sum(payment.amount for payment in payments),
        description=description,
        language=booking.driver.language,
        return_url=f"app://payment-return?booking={return_booking_id}",
        expires_at=first_payment.expires_at,
    )
