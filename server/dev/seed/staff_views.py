"""Gives each end-to-end test its own moderator, so that parallel sign-ins share no SMS code."""

import secrets

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.staff import STAFF_PASSWORD
from dvorik.common.views import PublicView
from dvorik.staff.services.moderators import create_moderator


@extend_schema(exclude=True)
class CreateModeratorView(PublicView):
    def post(self, request: Request) -> Response:
        phone = f"+7926{secrets.randbelow(10**7):07}"
        create_moderator(phone=phone, name="Test Moderator", password=STAFF_PASSWORD)
        return Response({"phone": phone, "password": STAFF_PASSWORD}, status=201)
