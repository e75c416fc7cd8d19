from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer
from dvorik.reports.models import ReportReason, ReportStatus, ReportTargetType

MAX_COMMENT_LENGTH = 1_000


class CreateReportSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(ReportTargetType.values)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.values)
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, required=False)


class ReportSerializer(CreateReportSerializer):
    id = serializers.UUIDField()
    reporter_id = serializers.UUIDField()
    status = serializers.ChoiceField(ReportStatus.values)
