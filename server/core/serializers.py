from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(required=False, help_text="Error codes by field name.")


class AppConfigSerializer(serializers.Serializer):
    helpline_phone = serializers.CharField()
    emergency_phone = serializers.CharField()
    clinic_name = serializers.CharField()
    clinic_address = serializers.CharField()
    clinic_phone = serializers.CharField()
    bank_transfer_details = serializers.CharField()


class HealthSerializer(serializers.Serializer):
    healthy = serializers.BooleanField()
