from uuid import UUID

from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsAdmin
from core.requests import get_user
from shop.membership_serializers import MembershipSerializer, OwnMembershipSerializer
from shop.memberships import activate_membership, delete_membership_request, request_membership
from shop.models import Membership
from shop.pagination import StatusQueuePagination


class OwnMembershipView(APIView):
    @extend_schema(responses=OwnMembershipSerializer)
    def get(self, request: Request) -> Response:
        membership = Membership.objects.filter(user=get_user(request)).first()
        return Response(OwnMembershipSerializer({"membership": membership}).data)

    @extend_schema(request=None, responses=MembershipSerializer)
    def post(self, request: Request) -> Response:
        """Requests lifetime membership."""
        return Response(MembershipSerializer(request_membership(user=get_user(request))).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Withdraws the request."""
        delete_membership_request(user_id=get_user(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MembershipListView(ListAPIView):
    permission_classes = [IsAdmin]
    queryset = Membership.objects.select_related("user")
    serializer_class = MembershipSerializer
    pagination_class = StatusQueuePagination
    filter_backends = [DjangoFilterBackend]
    filterset_fields = ["status"]


class MembershipActivationView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(request=None, responses=MembershipSerializer)
    def post(self, request: Request, user_id: UUID) -> Response:
        return Response(MembershipSerializer(activate_membership(user_id=user_id)).data)


class MembershipRequestView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Removes a request. The user can make another."""
        delete_membership_request(user_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
