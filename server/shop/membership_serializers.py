from rest_framework import serializers

from shop.models import Membership
from shop.order_serializers import CustomerSerializer


class MembershipSerializer(serializers.ModelSerializer):
    customer = CustomerSerializer(source="user")

    class Meta:
        model = Membership
        fields = ["customer", "type", "status", "since", "created_at"]


class OwnMembershipSerializer(serializers.Serializer):
    membership = MembershipSerializer(allow_null=True)
