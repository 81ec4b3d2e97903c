from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User


class PublicUserSerializer(serializers.Serializer):
    """What any member may know of a user. `staffKind` is null unless the user is verified staff."""

    id = serializers.UUIDField(read_only=True)
    display_name = serializers.CharField(read_only=True)
    staff_kind = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(User.StaffKind.choices, allow_null=True))
    def get_staff_kind(self, user: User) -> str | None:
        return user.staff_kind if user.is_verified_staff else None
