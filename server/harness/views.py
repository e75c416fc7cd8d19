from uuid import UUID

from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from dev.checkout.models import FakeCheckout
from dev.checkout.provider import build_webhook
from dvorik.common.views import PublicView
from dvorik.payments.models import PaymentStatus


class ChargeView(PublicView):
    """Settles a checkout at the fake provider and returns its webhook, without delivering it."""

    def post(self, request: Request, checkout_id: UUID) -> Response:
        checkouts = FakeCheckout.objects.filter(id=checkout_id)
        payable = checkouts.filter(status=PaymentStatus.PENDING, expires_at__gt=timezone.now())
        payable.update(status=PaymentStatus(request.query_params["outcome"]))
        body, headers = build_webhook(checkouts.get())
        return Response({"body": body.decode(), "headers": headers})
