from unicodedata import normalize
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.filters import SearchFilter
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsVerifiedStaff
from care.models import CarePlan, FollowUp
from care.patients import get_editable_plans, get_patient_summaries, get_patients
from care.serializers import (
    CarePlanChangeSerializer,
    CarePlanSerializer,
    CheckInSerializer,
    FollowUpSerializer,
    NewCarePlanSerializer,
    PatientSerializer,
    PatientSummarySerializer,
)
from care.services import (
    complete_follow_up,
    end_care_plans,
    record_check_in,
    start_care_plan,
    update_care_plan,
    update_follow_up_notes,
)
from core.pagination import NewestFirstPagination
from core.requests import get_user, validate_body
from profiles.access import AccessLevel, get_accessible_profile, get_accessible_profiles
from profiles.models import PatientProfile


class PatientPagination(NewestFirstPagination):
    ordering = ("priority_date", "name", "id")
    page_size = 30


class PatientSearchFilter(SearchFilter):
    def get_search_terms(self, request: Request) -> list[str]:
        """Folds the full-width letters of a Chinese keyboard."""
        return [normalize("NFKC", term) for term in super().get_search_terms(request)]


class PatientListView(ListAPIView):
    """Lists the caller's patients, with missed and due follow-ups first."""

    queryset = PatientProfile.objects.none()  # Gives the schema generator the model.
    permission_classes = [IsVerifiedStaff]
    serializer_class = PatientSummarySerializer
    pagination_class = PatientPagination
    filter_backends = [PatientSearchFilter]
    search_fields = ["name"]

    def get_queryset(self) -> QuerySet[PatientProfile]:
        return get_patient_summaries(get_user(self.request))


class PatientView(APIView):
    @extend_schema(responses=PatientSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_patient_summaries(get_user(request)), id=patient_id)
        return Response(PatientSerializer(patient, context={"request": request}).data)


class CarePlanCreationView(APIView):
    @extend_schema(request=NewCarePlanSerializer, responses={201: CarePlanSerializer})
    def post(self, request: Request, patient_id: UUID) -> Response:
        """Starts the intensive month. The caller must be assigned to the patient's consultation."""
        user = get_user(request)
        plan = start_care_plan(
            profile=get_object_or_404(get_patients(user), id=patient_id),
            staff_user=user,
            fields=validate_body(request, NewCarePlanSerializer),
        )
        return Response(CarePlanSerializer(plan).data, status=status.HTTP_201_CREATED)


class CarePlanListView(APIView):
    @extend_schema(responses=CarePlanSerializer(many=True))
    def get(self, request: Request, profile_id: UUID) -> Response:
        """Lists the profile's plans for its members, newest first."""
        profile = get_accessible_profile(get_user(request), AccessLevel.MEMBER, profile_id)
        plans = profile.care_plans.select_related("staff_user").prefetch_related("follow_ups")
        return Response(CarePlanSerializer(plans.order_by("-created_at"), many=True).data)


class CarePlanView(APIView):
    @extend_schema(request=CarePlanChangeSerializer, responses=CarePlanSerializer)
    def put(self, request: Request, plan_id: UUID) -> Response:
        """Sets the interval and notes, and optionally moves the scheduled follow-up."""
        plan = get_object_or_404(get_editable_plans(get_user(request)), id=plan_id)
        fields = validate_body(request, CarePlanChangeSerializer)
        return Response(CarePlanSerializer(update_care_plan(plan_id=plan.id, fields=fields)).data)


class CarePlanEndView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, plan_id: UUID) -> Response:
        """Ends the plan, for the profile's owner or the plan's staff member."""
        user = get_user(request)
        may_end = Q(profile__in=get_accessible_profiles(user, AccessLevel.OWNER))
        if user.is_verified_staff:
            may_end |= Q(staff_user=user)
        plans = CarePlan.objects.filter(may_end, id=plan_id)
        if not plans.exists():
            raise NotFound(f"No accessible care plan has id {plan_id}")
        end_care_plans(plans=plans, ended_by=user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CheckInView(APIView):
    @extend_schema(request=CheckInSerializer, responses={201: FollowUpSerializer})
    def post(self, request: Request, plan_id: UUID) -> Response:
        """Records an unscheduled contact. The next follow-up keeps its date."""
        plan = get_object_or_404(get_editable_plans(get_user(request)), id=plan_id)
        body = validate_body(request, CheckInSerializer)
        follow_up = record_check_in(plan_id=plan.id, follow_up_id=body["id"], notes=body["notes"])
        return Response(FollowUpSerializer(follow_up).data, status=status.HTTP_201_CREATED)


def get_editable_follow_up(request: Request, follow_up_id: UUID) -> FollowUp:
    plans = get_editable_plans(get_user(request))
    return get_object_or_404(FollowUp, id=follow_up_id, care_plan__in=plans)


class FollowUpView(APIView):
    @extend_schema(request=FollowUpSerializer, responses=FollowUpSerializer)
    def put(self, request: Request, follow_up_id: UUID) -> Response:
        """Replaces the follow-up's notes."""
        follow_up = get_editable_follow_up(request, follow_up_id)
        update_follow_up_notes(follow_up=follow_up, **validate_body(request, FollowUpSerializer))
        return Response(FollowUpSerializer(follow_up).data)


class FollowUpCompletionView(APIView):
    @extend_schema(request=FollowUpSerializer, responses=FollowUpSerializer)
    def post(self, request: Request, follow_up_id: UUID) -> Response:
        """Marks the scheduled follow-up done, and schedules the next one."""
        follow_up = get_editable_follow_up(request, follow_up_id)
        complete_follow_up(follow_up=follow_up, **validate_body(request, FollowUpSerializer))
        return Response(FollowUpSerializer(follow_up).data)
