"""Endpoints that give each end-to-end test its own users and spaces."""

import secrets
from random import Random

from django.db import transaction
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.space_builder import (
    STANDARD_TERMS,
    build_space_sample,
    choose_point,
    describe_point,
    save_space_samples,
)
from dvorik.accounts.models import Session, User
from dvorik.accounts.serializers import VerifiedCodeSerializer
from dvorik.accounts.tokens import issue_session_token
from dvorik.common.serializers import CamelCaseSerializer, parse_input
from dvorik.common.views import PublicView
from dvorik.places.geometry import Point
from dvorik.spaces.models import SpaceStatus, SpaceType


class NewUserSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=50, default="Test User")


class SpaceOverridesSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    address = serializers.CharField(read_only=True)
    owner_id = serializers.UUIDField()
    title = serializers.CharField(max_length=80, required=False)
    type = serializers.ChoiceField(SpaceType.values, default=SpaceType.OPEN)
    status = serializers.ChoiceField(SpaceStatus.values, default=SpaceStatus.APPROVED)
    ev_charging = serializers.BooleanField(default=False)
    price_per_hour = serializers.IntegerField(min_value=1, max_value=10**9, required=False)
    price_per_day = serializers.IntegerField(
        min_value=1, max_value=10**9, required=False, allow_null=True
    )
    instant_booking = serializers.BooleanField(required=False)
    access_info = serializers.CharField(max_length=1_000, required=False)
    lat = serializers.FloatField(min_value=-85, max_value=85, required=False)
    lon = serializers.FloatField(min_value=-180, max_value=180, required=False)


@extend_schema(exclude=True)
class CreateUserView(PublicView):
    def post(self, request: Request) -> Response:
        """Create a signed-in user with a random phone."""
        name = parse_input(NewUserSerializer, request.data)["name"]
        user = User.objects.create(phone=f"+791{secrets.randbelow(10**8):08}", name=name)
        token = issue_session_token(session=Session.objects.create(user=user))
        return Response(VerifiedCodeSerializer({"token": token, "user": user}).data, status=201)


@extend_schema(exclude=True)
class CreateSpaceView(PublicView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        """Create a space, by default approved, with STANDARD_TERMS, at a random point in town."""
        overrides = parse_input(SpaceOverridesSerializer, request.data)
        owner = get_object_or_404(User, id=overrides.pop("owner_id"))
        random = Random()
        lat, lon = choose_point(random, spread_meters=2_000)
        location = describe_point(Point(overrides.get("lat", lat), overrides.get("lon", lon)))
        sample = build_space_sample(
            random, owner=owner, location=location, **(STANDARD_TERMS | overrides)
        )
        save_space_samples([sample])
        return Response(SpaceOverridesSerializer(sample.space).data, status=201)
