from typing import Any

from rest_framework import serializers

from accounts.models import User
from core.requests import get_user
from shop.address_serializers import OrderAddressSerializer
from shop.catalog_serializers import ProductSerializer, build_image_path
from shop.models import MAX_QUANTITY, Order, OrderLine, Product
from shop.order_status import list_next_statuses

MAX_LINE_COUNT = 10


class CustomerSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = ["id", "display_name", "phone"]


class OrderLineSerializer(serializers.ModelSerializer):
    product_id = serializers.UUIDField()
    category = serializers.ChoiceField(Product.Category.choices, source="product.category")
    image_path = serializers.SerializerMethodField()
    video_url = serializers.SerializerMethodField(help_text="For the customer, after payment.")

    class Meta:
        model = OrderLine
        fields = ["product_id", "name", "category", "image_path", "qty", "unit_price", "video_url"]

    def get_image_path(self, line: OrderLine) -> str | None:
        return build_image_path(line.product)

    def get_video_url(self, line: OrderLine) -> str | None:
        is_customer = line.order.user_id == get_user(self.context["request"]).id
        is_paid = line.order.status in Order.PAID_STATUSES
        is_video = line.product.category == Product.Category.VIDEO
        return line.product.video_url if is_customer and is_paid and is_video else None


class OrderSerializer(serializers.ModelSerializer):
    customer = CustomerSerializer(allow_null=True)
    lines = OrderLineSerializer(many=True)
    address = OrderAddressSerializer(allow_null=True)
    next_statuses = serializers.SerializerMethodField(help_text="What this user may set.")

    class Meta:
        model = Order
        fields = [
            "id",
            "number",
            "customer",
            "status",
            "next_statuses",
            "lines",
            "total",
            "member_saving",
            "requires_shipping",
            "address",
            "tracking_number",
            "cancellation_reason",
            "payment_due_at",
            "created_at",
            "confirmed_at",
            "paid_at",
            "shipped_at",
            "completed_at",
            "cancelled_at",
        ]

    def get_next_statuses(self, order: Order) -> list[Order.Status]:
        return list_next_statuses(order, get_user(self.context["request"]))


class NewOrderLineSerializer(serializers.Serializer):
    product_id = serializers.UUIDField()
    qty = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY)
    unit_price = serializers.DecimalField(
        max_digits=8, decimal_places=2, help_text="The price that the user saw."
    )


class NewOrderSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    lines = serializers.ListField(
        child=NewOrderLineSerializer(), min_length=1, max_length=MAX_LINE_COUNT
    )
    address_id = serializers.UUIDField(required=False, help_text="Required if a product ships.")

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({line["product_id"] for line in lines}) != len(lines):
            raise serializers.ValidationError("lines must not repeat a product_id", code="unique")
        return lines


class OrderStatusSerializer(serializers.ModelSerializer):
    status = serializers.ChoiceField(Order.Status.choices)

    class Meta:
        model = Order
        fields = ["status", "tracking_number"]


class CartSerializer(serializers.Serializer):
    order_id = serializers.UUIDField(help_text="The id that the cart's order will have.")
    product_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_LINE_COUNT)


class QuoteLineSerializer(serializers.Serializer):
    product = ProductSerializer()
    ordered_qty = serializers.IntegerField(help_text="Units that count against `maxQuantity`.")


class CartQuoteSerializer(serializers.Serializer):
    is_member = serializers.BooleanField()
    lines = QuoteLineSerializer(many=True)
    existing_order = OrderSerializer(
        allow_null=True, help_text="Set if the cart was ordered but the response was lost."
    )
