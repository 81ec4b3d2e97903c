from typing import Any

from rest_framework import serializers

from core.fields import MeasurementField
from foods.models import CustomFood, Food
from logbook.serializers import InstantField

MAX_PORTION_COUNT = 8
MAX_ALIAS_COUNT = 40


class NullOmittingSerializer(serializers.ModelSerializer):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        fields = super().to_representation(instance)
        return {name: value for name, value in fields.items() if value is not None}


class IngredientSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=200)
    name_zh = serializers.CharField(max_length=200, allow_blank=True, required=False)
    grams = serializers.FloatField()


class PortionSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=200)
    name_zh = serializers.CharField(max_length=200, allow_blank=True, required=False)
    grams = MeasurementField("0.1", "10000", decimal_places=2)
    is_approximate = serializers.BooleanField()

    def validate_grams(self, grams: Any) -> float:
        """A JSON column cannot store a Decimal."""
        return float(grams)


class FoodSerializer(NullOmittingSerializer):
    """A food of the shared library. An unknown nutrient is omitted."""

    aliases = serializers.ListField(
        child=serializers.CharField(max_length=200), max_length=MAX_ALIAS_COUNT, required=False
    )
    carbs_per_100g = MeasurementField("0", "100", decimal_places=2)
    fibre_per_100g = MeasurementField("0", "100", decimal_places=2, required=False)
    protein_per_100g = MeasurementField("0", "100", decimal_places=2, required=False)
    fat_per_100g = MeasurementField("0", "100", decimal_places=2, required=False)
    portions = serializers.ListField(child=PortionSerializer(), max_length=MAX_PORTION_COUNT)
    recipe = IngredientSerializer(many=True, read_only=True)

    class Meta:
        model = Food
        fields = [
            "id",
            "name",
            "name_zh",
            "aliases",
            "carbs_per_100g",
            "fibre_per_100g",
            "protein_per_100g",
            "fat_per_100g",
            "category",
            "state",
            "source",
            "fibre_convention",
            "portions",
            "recipe",
            "retired",
        ]
        read_only_fields = ["id", "source"]


class CustomFoodSerializer(NullOmittingSerializer):
    """A user's private food. Nutrients are per `basis`, and an unknown one is omitted."""

    id = serializers.UUIDField()
    serving_grams = MeasurementField("0.1", "5000", decimal_places=2, required=False)
    carbs_g = MeasurementField("0", "500", decimal_places=2)
    fibre_g = MeasurementField("0", "500", decimal_places=2, required=False)
    protein_g = MeasurementField("0", "500", decimal_places=2, required=False)
    fat_g = MeasurementField("0", "500", decimal_places=2, required=False)
    updated_at = InstantField()

    class Meta:
        model = CustomFood
        fields = [
            "id",
            "name",
            "basis",
            "serving_grams",
            "carbs_g",
            "fibre_g",
            "protein_g",
            "fat_g",
            "updated_at",
            "deleted",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_per_100g = attrs["basis"] == CustomFood.Basis.PER_100G
        basis_grams = 100 if is_per_100g else attrs.get("serving_grams")
        for name in ("carbs_g", "fibre_g", "protein_g", "fat_g"):
            if basis_grams is not None and attrs.get(name, 0) > basis_grams:
                raise serializers.ValidationError(
                    {name: f"{name} must be at most {basis_grams}, got {attrs[name]}"},
                    code="max_value",
                )
        return attrs


class FoodCursorSerializer(serializers.Serializer):
    cursor = serializers.IntegerField(min_value=0, max_value=2**53, default=0)


class ChangePageSerializer(serializers.Serializer):
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()


class FoodChangesSerializer(ChangePageSerializer):
    changes = FoodSerializer(many=True)


class CustomFoodChangesSerializer(ChangePageSerializer):
    changes = CustomFoodSerializer(many=True)
