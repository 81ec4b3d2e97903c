"""Creates orders. Locks are taken in the order user, order, then products by id."""

from collections import Counter
from collections.abc import Collection
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import Q, Sum

from accounts.models import User
from core.errors import ConflictError, IdInUseError
from notifications.services import notify_operator
from shop.addresses import copy_address_for_order
from shop.customers import lock_customer
from shop.memberships import is_active_member
from shop.models import Order, OrderLine, Product

MAX_UNPAID_ORDER_COUNT = 3


class RequestedLine(TypedDict):
    product_id: UUID
    qty: int
    unit_price: Decimal


def lock_products(product_ids: Collection[UUID]) -> dict[UUID, Product]:
    products = Product.objects.select_for_update().filter(id__in=product_ids).order_by("id")
    return {product.id: product for product in products}


def count_ordered_units(user: User) -> Counter[UUID]:
    """Counts by product the units that `max_quantity` limits: unpaid ones, and paid videos."""
    is_unpaid = Q(order__status__in=Order.UNPAID_STATUSES)
    is_paid_video = Q(
        order__status__in=Order.PAID_STATUSES, product__category=Product.Category.VIDEO
    )
    lines = OrderLine.objects.filter(is_unpaid | is_paid_video, order__user=user)
    return Counter(dict(lines.values_list("product_id").annotate(Sum("qty"))))


def build_cart_quote(*, user: User, order_id: UUID, product_ids: list[UUID]) -> dict[str, Any]:
    """Returns what `create_order` would check, so that the app can show it beforehand."""
    ordered_units = count_ordered_units(user)
    return {
        "is_member": is_active_member(user),
        "existing_order": user.orders.filter(id=order_id).first(),
        "lines": [
            {"product": product, "ordered_qty": ordered_units[product.id]}
            for product in Product.objects.filter(id__in=product_ids)
        ],
    }


def validate_line(
    line: RequestedLine, product: Product | None, *, is_member: bool, ordered_qty: int
) -> None:
    if product is None or not product.active:
        raise ConflictError("product_unavailable", f"product {line['product_id']} is not on sale")
    unit_price = product.member_price if is_member else product.price
    if line["unit_price"] != unit_price:
        raise ConflictError(
            "price_changed", f"unit_price of {product.id} is {unit_price}, got {line['unit_price']}"
        )
    if line["qty"] > product.stock:
        raise ConflictError(
            "insufficient_stock", f"stock of {product.id} is {product.stock}, got qty {line['qty']}"
        )
    if ordered_qty + line["qty"] > product.max_quantity:
        raise ConflictError(
            "quantity_limit_exceeded",
            f"max_quantity of {product.id} is {product.max_quantity}, "
            f"got qty {line['qty']} after {ordered_qty} ordered",
        )


@transaction.atomic
def create_order(
    *, user: User, id: UUID, lines: list[RequestedLine], address_id: UUID | None = None
) -> Order:
    """Prices `lines` and reserves their stock. A repeated `id` returns the existing order."""
    lock_customer(user)
    if existing_order := user.orders.filter(id=id).first():
        return existing_order
    if user.orders.filter(status__in=Order.UNPAID_STATUSES).count() >= MAX_UNPAID_ORDER_COUNT:
        raise ConflictError(
            "too_many_open_orders", f"A user can have {MAX_UNPAID_ORDER_COUNT} unpaid orders"
        )

    is_member = is_active_member(user)
    ordered_units = count_ordered_units(user)
    products = lock_products([line["product_id"] for line in lines])
    total = regular_total = Decimal(0)
    for line in lines:
        product_id = line["product_id"]
        validate_line(
            line,
            products.get(product_id),
            is_member=is_member,
            ordered_qty=ordered_units[product_id],
        )
        products[product_id].stock -= line["qty"]
        total += line["unit_price"] * line["qty"]
        regular_total += products[product_id].price * line["qty"]
    Product.objects.bulk_update(products.values(), ["stock"])

    requires_shipping = any(product.requires_shipping for product in products.values())
    fields: dict[str, Any] = {
        "user": user,
        "total": total,
        "member_saving": regular_total - total,
        "requires_shipping": requires_shipping,
    }
    if requires_shipping:
        fields["address"] = copy_address_for_order(user=user, address_id=address_id)
    order, is_created = Order.objects.get_or_create(id=id, defaults=fields)
    if not is_created:
        raise IdInUseError(id)
    OrderLine.objects.bulk_create(
        OrderLine(order=order, name=products[line["product_id"]].name, **line) for line in lines
    )
    notify_operator(
        subject=f"New order request {order.number}",
        message=f"Order {order.number} for CNY {total} is waiting in the Staff tab.",
    )
    return order
