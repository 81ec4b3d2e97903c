from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from accounts.permissions import IsAdmin
from accounts.queries import get_verified_staff
from community.moderation import count_posts_awaiting_review
from core.pagination import OldestFirstPagination
from core.requests import get_user, validate_body
from shop.summary import count_membership_requests, count_orders_awaiting_action
from staff.serializers import (
    AdminSummarySerializer,
    PendingStaffApplicationSerializer,
    StaffAccountSerializer,
    StaffDecisionSerializer,
)
from staff.services import (
    approve_application,
    get_pending_applications,
    reject_application,
    revoke_verification,
)


class PendingApplicationViewSet(ListModelMixin, GenericViewSet):
    permission_classes = [IsAdmin]
    serializer_class = PendingStaffApplicationSerializer
    pagination_class = OldestFirstPagination
    queryset = get_pending_applications().prefetch_related("user__staff_applications")

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: str) -> Response:
        approve_application(application=self.get_object(), admin_user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=StaffDecisionSerializer, responses={204: None})
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: str) -> Response:
        body = validate_body(request, StaffDecisionSerializer)
        reject_application(application=self.get_object(), admin_user=get_user(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifiedStaffViewSet(ListModelMixin, GenericViewSet):
    permission_classes = [IsAdmin]
    serializer_class = StaffAccountSerializer
    queryset = get_verified_staff().prefetch_related("staff_applications")

    @extend_schema(request=StaffDecisionSerializer, responses={204: None})
    @action(detail=True, methods=["post"])
    def revoke(self, request: Request, pk: str) -> Response:
        body = validate_body(request, StaffDecisionSerializer)
        revoke_verification(user=self.get_object(), admin_user=get_user(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AdminSummaryView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(responses=AdminSummarySerializer)
    def get(self, request: Request) -> Response:
        """Counts what is waiting for an admin."""
        summary = {
            "staff_application_count": get_pending_applications().count(),
            "post_count": count_posts_awaiting_review(),
            "order_count": count_orders_awaiting_action(),
            "membership_request_count": count_membership_requests(),
        }
        return Response(AdminSummarySerializer(summary).data)
