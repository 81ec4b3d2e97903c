from rest_framework import serializers

from accounts.phone_numbers import normalize_phone_number
from shop.addresses import ADDRESS_FIELD_NAMES
from shop.models import Address


class OrderAddressSerializer(serializers.ModelSerializer):
    class Meta:
        model = Address
        fields = ADDRESS_FIELD_NAMES


class AddressSerializer(serializers.ModelSerializer):
    class Meta:
        model = Address
        fields = ["id", *ADDRESS_FIELD_NAMES]

    def validate_phone(self, value: str) -> str:
        return normalize_phone_number(value)
