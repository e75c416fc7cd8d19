"""Moderators and console states for the end-to-end tests."""

import secrets
from contextlib import suppress
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.staff import STAFF_PASSWORD
from dvorik.common.errors import RateLimitedError
from dvorik.common.views import PublicView
from dvorik.common.write_limit import MAX_WRITES_PER_MINUTE, consume_write_limit
from dvorik.staff.pagination import get_page
from dvorik.staff.services.moderators import create_moderator
from dvorik.staff.views.queues import QueuePage


@extend_schema(exclude=True)
class CreateModeratorView(PublicView):
    def post(self, request: Request) -> Response:
        """Give each test its own moderator, so that parallel sign-ins share no SMS code."""
        phone = f"+7926{secrets.randbelow(10**7):07}"
        moderator = create_moderator(phone=phone, name="Test Moderator", password=STAFF_PASSWORD)
        body = {"id": moderator.id, "phone": phone, "password": STAFF_PASSWORD}
        return Response(body, status=201)


@extend_schema(exclude=True)
class ExhaustWriteLimitView(PublicView):
    def post(self, request: Request, user_id: UUID) -> Response:
        with suppress(RateLimitedError):
            for _ in range(MAX_WRITES_PER_MINUTE):
                consume_write_limit(user_id=user_id)
        return Response(status=204)


class EmptyQueuePage(QueuePage):
    """A queue without its rows. The tests share the queues, so none of them can empty one."""

    def get_page_context(self) -> dict[str, Any]:
        context = super().get_page_context()
        page = get_page(self.request, context["current_queue"].get_items().none())
        return {**context, "page": page, "rows": []}
