from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_body
from core.throttles import CreationThrottle
from staff.serializers import LatestStaffApplicationSerializer, StaffApplicationSerializer
from staff.services import submit_application, withdraw_application


class OwnApplicationView(APIView):
    throttle_classes = [CreationThrottle]
    throttle_scope = "staff_application"

    @extend_schema(responses=LatestStaffApplicationSerializer)
    def get(self, request: Request) -> Response:
        """Returns the user's latest application."""
        application = get_user(request).staff_applications.first()
        return Response(LatestStaffApplicationSerializer({"application": application}).data)

    @extend_schema(request=StaffApplicationSerializer, responses={201: StaffApplicationSerializer})
    def post(self, request: Request) -> Response:
        """Applies for verification. The user's role changes only when an admin approves."""
        fields = validate_body(request, StaffApplicationSerializer)
        application = submit_application(user=get_user(request), fields=fields)
        return Response(StaffApplicationSerializer(application).data, status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Withdraws a pending application, and returns unverified staff to the patient role."""
        withdraw_application(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
