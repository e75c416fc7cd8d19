from django.conf import settings
from rest_framework import serializers

from dvorik.accounts.models import CodePurpose
from dvorik.accounts.phones import PhoneField
from dvorik.accounts.plates import PlateField
from dvorik.accounts.public_profile import PublicUserSerializer
from dvorik.accounts.services.codes import CODE_LENGTH
from dvorik.common.serializers import CamelCaseSerializer

CODE_PATTERN = rf"^[0-9]{{{CODE_LENGTH}}}$"
NAME_MAX_LENGTH = 50
LANGUAGE_CODES = [code for code, _name in settings.LANGUAGES]

# Codes for the other purposes are requested by their own endpoints, which authenticate first.
PUBLIC_CODE_PURPOSES = [CodePurpose.SIGN_IN.value, CodePurpose.DELETE_ACCOUNT.value]


class ProfileSerializer(PublicUserSerializer):
    """What users see of their own account."""

    phone = serializers.CharField()
    language = serializers.ChoiceField(LANGUAGE_CODES)
    role = serializers.CharField()
    status = serializers.CharField()
    created_at = serializers.DateTimeField()


class UpdateProfileSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=NAME_MAX_LENGTH, required=False)
    language = serializers.ChoiceField(LANGUAGE_CODES, required=False)
    avatar_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="An `avatar` upload; null removes the avatar."
    )


class SendCodeSerializer(CamelCaseSerializer):
    phone = PhoneField()
    purpose = serializers.ChoiceField(PUBLIC_CODE_PURPOSES, default=CodePurpose.SIGN_IN.value)
    language = serializers.ChoiceField(
        LANGUAGE_CODES, required=False, help_text="The language of the SMS."
    )


class SentCodeSerializer(CamelCaseSerializer):
    resend_after_seconds = serializers.IntegerField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.RegexField(CODE_PATTERN)
    name = serializers.CharField(
        max_length=NAME_MAX_LENGTH,
        required=False,
        allow_blank=True,
        help_text="Required to register; ignored for an existing account.",
    )
    language = serializers.ChoiceField(
        LANGUAGE_CODES, required=False, help_text="Saved as the language of pushes."
    )


class VerifiedCodeSerializer(CamelCaseSerializer):
    token = serializers.CharField(
        help_text="A session token, or a 5-minute deletion token for purpose `deleteAccount`."
    )
    user = ProfileSerializer()


class VehicleSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    plate = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    height_cm = serializers.IntegerField(allow_null=True)


class SaveVehicleSerializer(CamelCaseSerializer):
    plate = PlateField()
    label = serializers.CharField(max_length=40, allow_blank=True, default="")  # type: ignore[assignment]
    height_cm = serializers.IntegerField(min_value=50, max_value=500, allow_null=True, default=None)
