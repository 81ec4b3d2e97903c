from uuid import UUID

from django.db.models import F, QuerySet
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsVerifiedStaff
from consultations.access import get_assigned_consultations, get_queued_consultations
from consultations.models import Consultation, DutyStatus
from consultations.serializers import (
    ConsultationSerializer,
    DutyStatusSerializer,
    QueuedConsultationSerializer,
)
from consultations.services import accept_consultation
from consultations.views import LatestActivityPagination, build_consultation_response
from core.pagination import NewestFirstPagination
from core.requests import get_user, validate_body


class LongestWaitPagination(NewestFirstPagination):
    ordering = "opened_at"


class QueueView(ListAPIView):
    permission_classes = [IsVerifiedStaff]
    queryset = Consultation.objects.none()
    serializer_class = QueuedConsultationSerializer
    pagination_class = LongestWaitPagination

    def get_queryset(self) -> QuerySet[Consultation]:
        return get_queued_consultations(get_user(self.request))


class AssignedListView(ListAPIView):
    permission_classes = [IsVerifiedStaff]
    queryset = Consultation.objects.none()
    serializer_class = ConsultationSerializer
    pagination_class = LatestActivityPagination
    filter_backends = [DjangoFilterBackend]
    filterset_fields = ["status"]

    def get_queryset(self) -> QuerySet[Consultation]:
        consultations = get_assigned_consultations(get_user(self.request))
        return consultations.select_related("profile", "staff_user")


class AcceptanceView(APIView):
    permission_classes = [IsVerifiedStaff]

    @extend_schema(request=None, responses=ConsultationSerializer)
    def post(self, request: Request, consultation_id: UUID) -> Response:
        staff_user = get_user(request)
        consultation = accept_consultation(consultation_id=consultation_id, staff_user=staff_user)
        return build_consultation_response(request, consultation)


class DutyStatusView(APIView):
    permission_classes = [IsVerifiedStaff]

    @extend_schema(responses=DutyStatusSerializer)
    def get(self, request: Request) -> Response:
        """Returns the staff member's on-duty switch and workload."""
        user = get_user(request)
        assigned = get_assigned_consultations(user).filter(status=Consultation.Status.ASSIGNED)
        duty_status = {
            "is_on_duty": DutyStatus.objects.filter(user=user, is_on_duty=True).exists(),
            "waiting_count": get_queued_consultations(user).count(),
            "assigned_count": assigned.count(),
            "unread_count": assigned.filter(last_message_id__gt=F("staff_read_message_id")).count(),
        }
        return Response(DutyStatusSerializer(duty_status).data)

    @extend_schema(request=DutyStatusSerializer, responses=DutyStatusSerializer)
    def put(self, request: Request) -> Response:
        body = validate_body(request, DutyStatusSerializer)
        DutyStatus.objects.update_or_create(user=get_user(request), defaults=body)
        return self.get(request)
