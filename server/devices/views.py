from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_body
from devices.models import Device
from devices.serializers import DeviceChangeSerializer, DevicePairingSerializer, DeviceSerializer
from devices.services import pair_device, unpair_device, update_device
from profiles.access import AccessLevel, get_accessible_profile


def get_writable_device(request: Request, profile_id: UUID, device_id: UUID) -> Device:
    profile = get_accessible_profile(get_user(request), AccessLevel.WRITE, profile_id)
    return get_object_or_404(Device, profile=profile, id=device_id, is_paired=True)


class DeviceListView(APIView):
    @extend_schema(responses=DeviceSerializer(many=True))
    def get(self, request: Request, profile_id: UUID) -> Response:
        profile = get_accessible_profile(get_user(request), AccessLevel.MEMBER, profile_id)
        devices = profile.devices.filter(is_paired=True).order_by("-paired_at")
        return Response(DeviceSerializer(devices, many=True).data)


class DeviceView(APIView):
    @extend_schema(request=DevicePairingSerializer, responses=DeviceSerializer)
    def put(self, request: Request, profile_id: UUID, device_id: UUID) -> Response:
        user = get_user(request)
        profile = get_accessible_profile(user, AccessLevel.WRITE, profile_id)
        body = validate_body(request, DevicePairingSerializer)
        device = pair_device(user=user, profile=profile, device_id=device_id, **body)
        return Response(DeviceSerializer(device).data)

    @extend_schema(request=DeviceChangeSerializer, responses=DeviceSerializer)
    def patch(self, request: Request, profile_id: UUID, device_id: UUID) -> Response:
        device = get_writable_device(request, profile_id, device_id)
        serializer = DeviceChangeSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        device = update_device(device=device, **serializer.validated_data)
        return Response(DeviceSerializer(device).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, profile_id: UUID, device_id: UUID) -> Response:
        unpair_device(device=get_writable_device(request, profile_id, device_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
