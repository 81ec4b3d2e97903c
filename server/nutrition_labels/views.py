from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from core.inference import reserve_inference_slot
from core.requests import validate_body
from nutrition_labels.serializers import LabelPhotoSerializer, LabelResultSerializer
from nutrition_labels.services import read_label


class NutritionLabelView(APIView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "photo_recognition"

    @extend_schema(request=LabelPhotoSerializer, responses=LabelResultSerializer)
    def post(self, request: Request) -> Response:
        """Reads the carbohydrate figure from a photo of a nutrition label. Stores nothing."""
        with reserve_inference_slot():
            result = read_label(validate_body(request, LabelPhotoSerializer)["image"])
        return Response(LabelResultSerializer(result).data)
