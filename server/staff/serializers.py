from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from staff.models import StaffApplication


class StaffApplicationSerializer(serializers.ModelSerializer):
    class Meta:
        model = StaffApplication
        fields = [
            "id",
            "staff_kind",
            "full_name",
            "workplace",
            "licence_number",
            "status",
            "reason",
            "decided_at",
            "created_at",
        ]
        read_only_fields = ["status", "reason", "decided_at"]


class LatestStaffApplicationSerializer(serializers.Serializer):
    application = StaffApplicationSerializer(allow_null=True)


class StaffAccountSerializer(serializers.ModelSerializer):
    """An applicant or staff member as an admin sees them."""

    decided_application = serializers.SerializerMethodField(help_text="The latest one.")

    class Meta:
        model = User
        fields = ["id", "phone", "display_name", "staff_kind", "decided_application"]

    @extend_schema_field(StaffApplicationSerializer(allow_null=True))
    def get_decided_application(self, user: User) -> Any:
        for application in user.staff_applications.all():
            if application.status != StaffApplication.Status.PENDING:
                return StaffApplicationSerializer(application).data
        return None


class PendingStaffApplicationSerializer(StaffApplicationSerializer):
    user = StaffAccountSerializer()

    class Meta(StaffApplicationSerializer.Meta):
        fields = [*StaffApplicationSerializer.Meta.fields, "user"]


class StaffDecisionSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=300, help_text="Shown to the applicant.")


class AdminSummarySerializer(serializers.Serializer):
    staff_application_count = serializers.IntegerField()
    post_count = serializers.IntegerField()
    order_count = serializers.IntegerField()
    membership_request_count = serializers.IntegerField()
