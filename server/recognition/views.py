from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from core.files import build_image_response
from core.inference import reserve_inference_slot
from core.requests import get_user, validate_body
from profiles.access import AccessLevel, get_accessible_profiles
from recognition.models import PhotoEstimate
from recognition.recognizer import CarbRecognizer
from recognition.serializers import (
    ConfirmationSerializer,
    MealPhotoSerializer,
    PhotoCarbsSerializer,
    PhotoEstimateSerializer,
)
from recognition.services import confirm_estimate, estimate_carbs, load_recognizer


def get_accessible_estimates(request: Request, level: AccessLevel) -> QuerySet[PhotoEstimate]:
    profiles = get_accessible_profiles(get_user(request), level)
    return PhotoEstimate.objects.filter(profile__in=profiles)


class PhotoCarbsView(APIView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "photo_recognition"

    def get_recognizer(self) -> CarbRecognizer:
        return load_recognizer(settings.CARB_RECOGNIZER)

    @extend_schema(request=MealPhotoSerializer, responses=PhotoCarbsSerializer)
    def post(self, request: Request) -> Response:
        """Estimates the foods in a meal photo, for the user to review."""
        # Decoding and storing a photo are CPU-bound too, so they share the inference's slot.
        with reserve_inference_slot():
            body = validate_body(request, MealPhotoSerializer)
            result = estimate_carbs(
                user=get_user(request), recognizer=self.get_recognizer(), **body
            )
        return Response(PhotoCarbsSerializer(result).data)


class ConfirmationView(APIView):
    @extend_schema(request=ConfirmationSerializer, responses=PhotoEstimateSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Stores the reviewed items. A repeated request replaces them."""
        estimate = get_object_or_404(get_accessible_estimates(request, AccessLevel.WRITE), id=id)
        confirm_estimate(estimate=estimate, **validate_body(request, ConfirmationSerializer))
        return Response(PhotoEstimateSerializer(estimate).data)


class MealImageView(APIView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Returns a meal photo to the profile's owner or an invited caregiver."""
        estimates = get_accessible_estimates(request, AccessLevel.MEMBER)
        return build_image_response(get_object_or_404(estimates, id=id).image, is_cacheable=False)
