from rest_framework import serializers

from accounts.public_serializers import PublicUserSerializer
from profiles.models import ProfileAccessGrant, ProfileInvitation


class CaregiverRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(ProfileInvitation.Role.choices)


class CaregiverSerializer(CaregiverRoleSerializer):
    user_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    phone = serializers.SerializerMethodField(help_text="Null for everyone but the owner.")

    def get_phone(self, grant: ProfileAccessGrant) -> str | None:
        return grant.user.phone if self.context["is_owner"] else None


class AccountCaregiverSerializer(CaregiverSerializer):
    id = serializers.UUIDField(help_text="Of the grant.")
    profile_name = serializers.CharField(source="profile.name")


class InvitationSerializer(serializers.ModelSerializer):
    class Meta:
        model = ProfileInvitation
        fields = ["id", "role", "expires_at"]


class CreatedInvitationSerializer(serializers.Serializer):
    invitation = InvitationSerializer()
    code = serializers.CharField(help_text="Returned only once.")


class InvitationCodeSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)


class SharingSerializer(serializers.Serializer):
    caregivers = CaregiverSerializer(many=True)
    invitations = InvitationSerializer(many=True, help_text="Empty for everyone but the owner.")
    care_team = PublicUserSerializer(
        many=True, help_text="While the log is not shared, empty for everyone but the owner."
    )
