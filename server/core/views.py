from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import AppConfigSerializer, HealthSerializer


class PublicView(APIView):
    """Needs no token, and ignores an expired one."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header DRF turns a 401 into a 403.
        return "Bearer"


class AppConfigView(PublicView):
    @extend_schema(responses=AppConfigSerializer)
    def get(self, request: Request) -> Response:
        """Returns the operator's settings that the app caches."""
        app_config = {
            "helpline_phone": settings.HELPLINE_PHONE,
            "emergency_phone": settings.EMERGENCY_PHONE,
            "clinic_name": settings.CLINIC_NAME,
            "clinic_address": settings.CLINIC_ADDRESS,
            "clinic_phone": settings.CLINIC_PHONE,
            "bank_transfer_details": settings.BANK_TRANSFER_DETAILS,
        }
        return Response(AppConfigSerializer(app_config).data)


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Succeeds if the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"healthy": True})
