from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_body
from shop.address_serializers import AddressSerializer
from shop.addresses import save_address


class AddressListView(APIView):
    @extend_schema(responses=AddressSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the user's addresses, the most recently saved or used one first."""
        addresses = get_user(request).addresses.order_by("-last_used_at")
        return Response(AddressSerializer(addresses, many=True).data)


class AddressView(APIView):
    @extend_schema(request=AddressSerializer, responses=AddressSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Adds or edits an address."""
        fields = validate_body(request, AddressSerializer)
        address = save_address(user=get_user(request), address_id=id, fields=fields)
        return Response(AddressSerializer(address).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        get_object_or_404(get_user(request).addresses, id=id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
