from django.urls import reverse
from rest_framework import serializers

from core.images import DecodedImageField
from logbook.serializers import MAX_MEAL_ITEM_COUNT, MealItemSerializer
from recognition.models import PhotoEstimate

MAX_IMAGE_SIDE = 1024


class MealPhotoSerializer(serializers.Serializer):
    profile_id = serializers.UUIDField()
    image = DecodedImageField(max_side=MAX_IMAGE_SIDE)


class ConfirmationSerializer(serializers.Serializer):
    items = serializers.ListField(
        child=MealItemSerializer(), min_length=1, max_length=MAX_MEAL_ITEM_COUNT
    )


class PhotoEstimateSerializer(serializers.ModelSerializer):
    items = MealItemSerializer(many=True)
    image_path = serializers.SerializerMethodField(help_text="Null if the photo is not kept.")

    class Meta:
        model = PhotoEstimate
        fields = ["id", "profile_id", "image_path", "items", "confirmed", "created_at"]

    def get_image_path(self, estimate: PhotoEstimate) -> str | None:
        return reverse("meal-image", args=[estimate.id]) if estimate.image else None


class FoodCandidateSerializer(serializers.Serializer):
    food_id = serializers.CharField()
    name = serializers.CharField(help_text="In the user's language.")
    carbs_per_100g = serializers.FloatField()


class EstimatedItemSerializer(FoodCandidateSerializer):
    grams = serializers.IntegerField()
    carbs_g = serializers.FloatField()
    alternatives = FoodCandidateSerializer(many=True, help_text="Most likely first.")


class CarbsRangeSerializer(serializers.Serializer):
    low_g = serializers.IntegerField()
    high_g = serializers.IntegerField()


class PhotoCarbsSerializer(serializers.Serializer):
    id = serializers.UUIDField(allow_null=True, help_text="Null if the photo shows no food.")
    items = EstimatedItemSerializer(many=True)
    carbs_range = CarbsRangeSerializer(allow_null=True, help_text="The likely total.")
    repeat_meal = PhotoEstimateSerializer(
        allow_null=True, help_text="The profile's confirmed meal that this photo closely matches."
    )
