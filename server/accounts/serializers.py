from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.phone_numbers import normalize_phone_number


class UserSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["id", "phone", "display_name", "language", "role", "staff_kind", "verified"]
        read_only_fields = ["phone", "role", "staff_kind", "verified"]
        extra_kwargs = {"staff_kind": {"allow_blank": True}}

    def update(self, instance: User, validated_data: dict[str, Any]) -> User:
        # Saving the whole row could undo a concurrent revocation or deletion request.
        User.objects.filter(id=instance.id).update(**validated_data)
        instance.refresh_from_db()
        return instance


class PhoneSerializer(serializers.Serializer):
    phone = serializers.CharField(max_length=40)

    def validate_phone(self, value: str) -> str:
        return normalize_phone_number(value)


class SignInCodeSerializer(PhoneSerializer):
    language = serializers.ChoiceField(User.Language.choices, default=User.Language.ENGLISH)


class SignInSerializer(PhoneSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField(max_length=1000)


class TokenPairSerializer(RefreshTokenSerializer):
    access = serializers.CharField()


class SessionSerializer(serializers.Serializer):
    tokens = TokenPairSerializer()
    user = UserSerializer()
