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
)
from dvorik.common.pagination import CursorPagination


def render_booking(
    request: Request,
    *,
    booking_id: UUID,
    serializer_class: type[BookingSerializer] = BookingSerializer,
    status: int = 200,
    **context: object,
) -> Response:
    now = timezone.now()
    booking = get_booking_detail(party=get_request_user(request), booking_id=booking_id, now=now)
    serializer = serializer_class(booking, context={"request": request, "now": now, **context})
    return Response(serializer.data, status=status)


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
