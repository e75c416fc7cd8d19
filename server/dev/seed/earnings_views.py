from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.booking_builder import build_booking, save_bookings
from dev.seed.users import get_residents
from dvorik.bookings.models import BookingStatus
from dvorik.common.views import PublicView
from dvorik.spaces.models import Space


@extend_schema(exclude=True)
class CreateDueBookingView(PublicView):
    @transaction.atomic
    def post(self, request: Request, space_id: UUID) -> Response:
        """Create a completed two-hour booking whose earnings are already due."""
        booking = build_booking(
            space=get_object_or_404(Space, id=space_id),
            driver=get_residents()[0],
            start=timezone.now() - timedelta(days=3),
            hour_count=2,
            status=BookingStatus.COMPLETED,
        )
        save_bookings([booking])
        return Response(status=201)
