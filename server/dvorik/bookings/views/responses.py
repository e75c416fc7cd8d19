from uuid import UUID

from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from dvorik.accounts.authentication import get_request_user
from dvorik.bookings.models import BookingQuerySet
from dvorik.bookings.selectors import get_booking_detail
from dvorik.bookings.serializers import (
    BookingSerializer,
    BookingSummarySerializer,
    CreatedBookingSerializer,
)
from dvorik.common.pagination import CursorPagination


def render_booking(request: Request, *, booking_id: UUID) -> Response:
    now = timezone.now()
    booking = get_booking_detail(party=get_request_user(request), booking_id=booking_id, now=now)
    context = {"request": request, "now": now}
    return Response(BookingSerializer(booking, context=context).data)


def render_created_booking(
    request: Request, *, booking_id: UUID, checkout_url: str | None
) -> Response:
    now = timezone.now()
    booking = get_booking_detail(party=get_request_user(request), booking_id=booking_id, now=now)
    context = {"request": request, "now": now, "checkout_url": checkout_url}
    return Response(CreatedBookingSerializer(booking, context=context).data, status=201)


def render_booking_page(
    request: Request,
    *,
    bookings: BookingQuerySet,
    paginator: CursorPagination,
    serializer_class: type[BookingSummarySerializer] = BookingSummarySerializer,
) -> Response:
    page = paginator.paginate_queryset(bookings, request)
    serializer = serializer_class(page, many=True, context={"request": request})
    return paginator.get_paginated_response(serializer.data)
