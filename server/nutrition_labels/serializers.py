from base64 import b64encode

from rest_framework import serializers

from core.images import DecodedImageField, encode_jpeg
from nutrition_labels.columns import PER_100_BASES
from nutrition_labels.ocr import MAX_IMAGE_SIDE
from nutrition_labels.reading import Basis, Uncertainty
from nutrition_labels.services import LabelResult


class LabelPhotoSerializer(serializers.Serializer):
    image = DecodedImageField(max_side=MAX_IMAGE_SIDE)


class LabelServingSerializer(serializers.Serializer):
    size = serializers.FloatField()
    size_unit = serializers.ChoiceField(list(PER_100_BASES), source="unit")


class LabelReadingSerializer(serializers.Serializer):
    carbs_g = serializers.FloatField(allow_null=True)
    basis = serializers.ChoiceField([basis.value for basis in Basis], allow_null=True)
    serving = LabelServingSerializer(allow_null=True)
    uncertainty = serializers.ChoiceField([reason.value for reason in Uncertainty], allow_null=True)


class LabelResultSerializer(serializers.Serializer):
    reading = LabelReadingSerializer(allow_null=True)
    crop_uri = serializers.SerializerMethodField()

    def get_crop_uri(self, result: LabelResult) -> str | None:
        """A JPEG data URI of the rows that were read."""
        if result.crop is None:
            return None
        content = encode_jpeg(result.crop, name="crop.jpg").read()
        return f"data:image/jpeg;base64,{b64encode(content).decode()}"
