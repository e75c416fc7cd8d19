from datetime import date

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from dvorik.accounts.serializers import CODE_PATTERN
from dvorik.common.serializers import CamelCaseSerializer
from dvorik.payouts.bank_details import BankDetailsSerializer
from dvorik.payouts.models import PayoutAccount

MONTH_FORMAT = "%Y-%m"


class MonthQuerySerializer(CamelCaseSerializer):
    month = serializers.DateField(
        input_formats=[MONTH_FORMAT],
        validators=[MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 1))],
        help_text="YYYY-MM",
    )


class TotalSerializer(CamelCaseSerializer):
    amount = serializers.IntegerField()
    booking_count = serializers.IntegerField()


class SpaceEarningsSerializer(TotalSerializer):
    space_id = serializers.UUIDField()
    title = serializers.CharField()


class MonthEarningsSerializer(TotalSerializer):
    month = serializers.DateField(format=MONTH_FORMAT, help_text="YYYY-MM")


class MonthReportSerializer(MonthEarningsSerializer):
    daily_amounts = serializers.ListField(
        child=serializers.IntegerField(), help_text="One amount for each day of the month."
    )
    spaces = SpaceEarningsSerializer(many=True)


class BalanceSerializer(CamelCaseSerializer):
    upcoming = serializers.IntegerField(help_text="Not due yet. Includes `disputed`.")
    disputed = serializers.IntegerField()
    due = serializers.IntegerField(help_text="Negative when a refund has followed a payout.")
    paid_out = serializers.IntegerField()


class PayoutAccountSerializer(CamelCaseSerializer):
    recipient_name = serializers.CharField()
    bic = serializers.CharField()
    last_digits = serializers.SerializerMethodField()

    def get_last_digits(self, account: PayoutAccount) -> str:
        return account.account_number[-4:]


class EarningsSerializer(CamelCaseSerializer):
    balance = BalanceSerializer()
    months = MonthEarningsSerializer(many=True)
    payout_account = PayoutAccountSerializer(allow_null=True)


class ChangePayoutAccountSerializer(BankDetailsSerializer):
    code = serializers.RegexField(CODE_PATTERN)


class PayoutSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    amount = serializers.IntegerField()
    transfer_reference = serializers.CharField()


class ExportLinkSerializer(CamelCaseSerializer):
    url = serializers.URLField()
