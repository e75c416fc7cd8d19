from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.messaging.models import SentPush, SentSms
from dev.messaging.sms import extract_code
from dvorik.accounts.models import User
from dvorik.accounts.phones import PhoneField
from dvorik.common.errors import NotFoundError
from dvorik.common.serializers import CamelCaseSerializer, parse_input
from dvorik.common.views import PublicView


class OptionalPhoneSerializer(CamelCaseSerializer):
    phone = PhoneField(required=False)


class RequiredPhoneSerializer(CamelCaseSerializer):
    phone = PhoneField()


@extend_schema(exclude=True)
class LatestSmsView(PublicView):
    def get(self, request: Request) -> Response:
        """Return the latest SMS to `phone`, or to any phone if the parameter is absent."""
        filters = parse_input(OptionalPhoneSerializer, request.query_params)
        sms = SentSms.objects.filter(**filters).last()
        if sms is None:
            raise NotFoundError("No SMS has been sent")
        return Response({"code": extract_code(sms), "phone": sms.phone, "text": sms.text})


@extend_schema(exclude=True)
class PushListView(PublicView):
    def get(self, request: Request) -> Response:
        """Return the latest 100 pushes to the user with `phone`, newest first."""
        phone = parse_input(RequiredPhoneSerializer, request.query_params)["phone"]
        user_ids = User.objects.filter(phone=phone).values("id")
        pushes = SentPush.objects.filter(user_id__in=user_ids).order_by("-id")[:100]
        results = [{**push.payload, "pushTokens": push.push_tokens} for push in pushes]
        return Response({"results": results})
