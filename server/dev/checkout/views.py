"""The fake provider's checkout page."""

import logging
from http.client import HTTPConnection
from uuid import UUID

from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.urls import reverse
from django.utils import timezone, translation
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt

from dev.checkout.models import FakeCheckout
from dev.checkout.provider import build_webhook
from dvorik.common.money import format_money
from dvorik.payments.models import PaymentStatus

logger = logging.getLogger(__name__)

OUTCOMES = (PaymentStatus.SUCCEEDED, PaymentStatus.FAILED, PaymentStatus.PENDING)
WEBHOOK_TIMEOUT_SECONDS = 5


class AppRedirect(HttpResponseRedirect):
    allowed_schemes = ["app"]


# The browser preview shows the page in a frame on another origin, which gets no CSRF cookie.
@method_decorator([csrf_exempt, xframe_options_exempt], name="dispatch")
class CheckoutPageView(View):
    def get(self, request: HttpRequest, checkout_id: UUID) -> HttpResponse:
        checkout = get_object_or_404(FakeCheckout, id=checkout_id)
        is_pending = checkout.status == PaymentStatus.PENDING
        with translation.override(checkout.language):
            context = {
                "checkout": checkout,
                "amount": format_money(checkout.amount),
                "is_payable": is_pending and timezone.now() < checkout.expires_at,
            }
            return render(request, "checkout/page.html", context)

    def post(self, request: HttpRequest, checkout_id: UUID) -> HttpResponse:
        checkout = get_object_or_404(FakeCheckout, id=checkout_id)
        outcome = request.POST.get("outcome")
        if outcome not in OUTCOMES:
            return HttpResponseBadRequest(f"outcome must be one of {', '.join(OUTCOMES)}")

        payable_checkouts = FakeCheckout.objects.filter(
            id=checkout.id, status=PaymentStatus.PENDING, expires_at__gt=timezone.now()
        )
        if payable_checkouts.update(status=outcome):
            send_webhook(checkout=checkout, port=int(request.META["SERVER_PORT"]))
        return AppRedirect(checkout.return_url)


def send_webhook(*, checkout: FakeCheckout, port: int) -> None:
    """Notify this same server over HTTP. Reconciliation covers a webhook that is lost."""
    body, headers = build_webhook(checkout)
    connection = HTTPConnection("127.0.0.1", port, timeout=WEBHOOK_TIMEOUT_SECONDS)
    try:
        connection.request("POST", reverse("payment_webhook"), body, headers)
        connection.getresponse()
    except OSError:
        logger.exception("The webhook for checkout_id=%s was not delivered", checkout.id)
    finally:
        connection.close()
