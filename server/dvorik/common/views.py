from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dvorik.common.serializers import CamelCaseSerializer


class PublicView(APIView):
    """An endpoint that needs no token and ignores one."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="get_health", responses={200: None})
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response()


class CitySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()


class ConfigSerializer(CamelCaseSerializer):
    default_city = CitySerializer()
    operator_contact = serializers.CharField()


class ConfigView(PublicView):
    @extend_schema(operation_id="get_config", responses=ConfigSerializer)
    def get(self, request: Request) -> Response:
        config = {
            "default_city": settings.DEFAULT_CITY,
            "operator_contact": settings.OPERATOR_CONTACT,
        }
        return Response(ConfigSerializer(config).data)
