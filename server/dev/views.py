from dataclasses import asdict
from datetime import timedelta
from ipaddress import ip_address
from uuid import UUID

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.serializers import PhoneSerializer, SessionSerializer
from accounts.tokens import create_token_pair
from care.jobs import expire_overdue_follow_ups, start_follow_up_phases
from care.models import CarePlan
from core.dates import get_clinic_today
from core.requests import validate_body
from dev.fake_recognizers import FixedItemsRecognizer
from dev.fake_sms import find_latest_message
from recognition.recognizer import CarbRecognizer
from recognition.views import PhotoCarbsView


class IsLoopbackClient(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return ip_address(request.META["REMOTE_ADDR"]).is_loopback


class DevelopmentView(APIView):
    """Serves this machine only, although the development server listens on the local network."""

    authentication_classes = []
    permission_classes = [IsLoopbackClient]


class LatestSmsView(DevelopmentView):
    def get(self, request: Request) -> Response:
        message = find_latest_message(request.query_params.get("phone"))
        return Response({"message": asdict(message) if message else None})


class SessionView(DevelopmentView):
    def post(self, request: Request) -> Response:
        """Returns a session without a code. `user` holds the fields of a new user, such as role."""
        phone = validate_body(request, PhoneSerializer)["phone"]
        user, _ = User.objects.get_or_create(phone=phone, defaults=request.data.get("user"))
        return Response(SessionSerializer({"tokens": create_token_pair(user), "user": user}).data)


class CarePlanJobsView(DevelopmentView):
    def post(self, request: Request, plan_id: UUID) -> Response:
        """Runs the care plan jobs `daysAhead` days from now. Other plans are not affected."""
        plans = CarePlan.objects.filter(id=plan_id)
        today = get_clinic_today() + timedelta(days=request.data["days_ahead"])
        start_follow_up_phases(plans=plans, today=today)
        expire_overdue_follow_ups(plans=plans, today=today)
        return Response({"today": today})


class FakePhotoCarbsView(PhotoCarbsView):
    """POST /photo-carbs with a fake recognizer. An end-to-end test redirects its requests here."""

    recognizer: CarbRecognizer = FixedItemsRecognizer()

    def get_recognizer(self) -> CarbRecognizer:
        return self.recognizer
