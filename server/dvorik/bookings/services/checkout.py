import uuid
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation

from dvorik.bookings.notifications import describe_booking
from dvorik.bookings.services.confirmation import reconcile_booking_payment
from dvorik.bookings.services.transitions import lock_booking
from dvorik.bookings.state_table import BookingEvent, require_permitted_event
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.payments.provider import CheckoutRequest, get_payment_provider


def start_checkout(*, booking_id: UUID) -> str:
    """Return the URL of the booking's pending checkout, and create one if it has none.

    Call outside a transaction: the payment row commits before the provider is called.
    """
    # A pending row can stand for a checkout that has already ended at the provider.
    reconcile_booking_payment(booking_id=booking_id)
    payment = get_or_create_pending_payment(booking_id=booking_id)
    if payment.checkout_url:
        return payment.checkout_url

    checkout = get_payment_provider().create_checkout(request=build_checkout_request(payment))
    Payment.objects.filter(checkout_key=payment.checkout_key).update(
        provider_ref=checkout.provider_ref, checkout_url=checkout.url, updated_at=timezone.now()
    )
    return checkout.url


@transaction.atomic
def get_or_create_pending_payment(*, booking_id: UUID) -> Payment:
    booking, _ = lock_booking(booking_id=booking_id)
    require_permitted_event(status=booking.status, event=BookingEvent.PAY)
    payment, _is_created = booking.payments.get_or_create(
        status=PaymentStatus.PENDING,
        defaults={
            "checkout_key": uuid.uuid4(),
            "amount": booking.total,
            "expires_at": booking.payment_deadline,
        },
    )
    return payment


def build_checkout_request(payment: Payment) -> CheckoutRequest:
    booking = payment.booking
    with translation.override(booking.driver.language):
        description = describe_booking(booking=booking)
    return CheckoutRequest(
        idempotency_key=payment.checkout_key,
        amount=payment.amount,
        description=description,
        language=booking.driver.language,
        return_url=f"app://payment-return?booking={booking.id}",
        expires_at=payment.expires_at,
    )
