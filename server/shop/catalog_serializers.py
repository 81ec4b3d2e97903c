from decimal import Decimal
from pathlib import PurePath
from typing import Any

from django.core.validators import URLValidator
from django.urls import reverse
from rest_framework import serializers

from core.images import DecodedImageField
from shop.models import Product

MIN_PRICE = Decimal("0.01")
MAX_STOCK = 100_000
MAX_IMAGE_SIDE = 1024


class ProductSerializer(serializers.ModelSerializer):
    image_path = serializers.SerializerMethodField()

    class Meta:
        model = Product
        fields = [
            "id",
            "category",
            "name",
            "brand",
            "description",
            "price",
            "member_price",
            "stock",
            "active",
            "image_path",
            "max_quantity",
            "requires_shipping",
        ]

    def get_image_path(self, product: Product) -> str | None:
        return build_image_path(product)


def build_image_path(product: Product) -> str | None:
    if not product.image.name:
        return None
    # The version makes a phone load a replaced picture instead of its cached one.
    version = PurePath(product.image.name).stem
    return reverse("product-image", args=[product.id], query={"version": version})


class StockEditSerializer(serializers.Serializer):
    expected = serializers.IntegerField(help_text="The stock that the admin saw; 0 if new.")
    new = serializers.IntegerField(min_value=0, max_value=MAX_STOCK)


class CatalogProductSerializer(ProductSerializer):
    stock_edit = StockEditSerializer(write_only=True, required=False)

    class Meta(ProductSerializer.Meta):
        fields = [*ProductSerializer.Meta.fields, "video_url", "stock_edit"]
        read_only_fields = ["stock"]
        extra_kwargs = {
            "price": {"min_value": MIN_PRICE},
            "member_price": {"min_value": MIN_PRICE},
            # Release builds on iOS and Android do not play cleartext HTTP.
            "video_url": {"validators": [URLValidator(schemes=["https"])]},
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["member_price"] > attrs["price"]:
            raise serializers.ValidationError(
                {"member_price": f"member_price must be at most price {attrs['price']}"},
                code="max_value",
            )
        if attrs["category"] == Product.Category.VIDEO and not attrs.get("video_url"):
            raise serializers.ValidationError(
                {"video_url": "video_url is required if category is 'video'"}, code="required"
            )
        return attrs


class ProductImageSerializer(serializers.Serializer):
    image = DecodedImageField(max_side=MAX_IMAGE_SIDE)
