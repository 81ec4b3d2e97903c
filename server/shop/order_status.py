"""Who sees an order, and how its status changes."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError
from notifications.services import notify_users
from shop.models import Order, OrderLine, Product
from shop.order_requests import lock_products

Status = Order.Status
Reason = Order.CancellationReason

NOTIFICATION_KINDS: dict[str, str] = {
    Status.CONFIRMED: "orderConfirmed",
    Status.PAID: "orderPaid",
    Status.SHIPPED: "orderShipped",
    Status.COMPLETED: "orderCompleted",
    Status.CANCELLED: "orderCancelled",
}


def get_visible_orders(user: User) -> QuerySet[Order]:
    """Staff confirm requests and arrange payment, so they see other users' unpaid orders only."""
    if user.is_admin:
        return Order.objects.all()
    if user.is_verified_staff:
        return Order.objects.filter(Q(user=user) | Q(status__in=Order.UNPAID_STATUSES))
    return Order.objects.filter(user=user)


def list_next_statuses(order: Order, user: User) -> list[Status]:
    """Returns the statuses to which `user` may move `order`."""
    last_open_status = Status.SHIPPED if order.requires_shipping else Status.PAID
    can_confirm = user.is_admin or user.is_verified_staff
    can_cancel = user.is_admin or order.user_id == user.id
    is_allowed_by_status = {
        Status.CONFIRMED: can_confirm and order.status == Status.REQUESTED,
        Status.PAID: user.is_admin and order.status == Status.CONFIRMED,
        Status.SHIPPED: user.is_admin and order.status == Status.PAID and order.requires_shipping,
        Status.COMPLETED: user.is_admin and order.status == last_open_status,
        Status.CANCELLED: can_cancel and order.status in Order.UNPAID_STATUSES,
    }
    return [status for status, is_allowed in is_allowed_by_status.items() if is_allowed]


def notify_customer(order: Order) -> None:
    notify_users(
        users=[order.user] if order.user else [],
        kind=NOTIFICATION_KINDS[order.status],
        route_name="Order",
        route_params={"orderId": str(order.id)},
    )


def save_status(order: Order, status: str) -> None:
    order.status = status
    setattr(order, f"{status}_at", timezone.now())
    order.save()


def cancel_orders(orders: Collection[Order], reason: Reason) -> None:
    """Cancels `orders` and returns their stock. The caller has locked them."""
    lines = OrderLine.objects.filter(order__in=orders)
    products = lock_products([line.product_id for line in lines])
    for line in lines:
        products[line.product_id].stock += line.qty
    Product.objects.bulk_update(products.values(), ["stock"])
    for order in orders:
        order.cancellation_reason = reason
        save_status(order, Status.CANCELLED)


@transaction.atomic
def change_order_status(
    *, order_id: UUID, user: User, status: str, tracking_number: str = ""
) -> Order:
    """A repeated request changes nothing."""
    order = get_object_or_404(get_visible_orders(user).select_for_update(), id=order_id)
    if order.status == status:
        return order
    if status not in list_next_statuses(order, user):
        raise ConflictError(
            "invalid_order_transition",
            f"user cannot change status from {order.status!r} to {status!r}",
        )
    is_customer = order.user_id == user.id
    if status == Status.SHIPPED:
        order.tracking_number = tracking_number
    if status == Status.CANCELLED:
        cancel_orders([order], Reason.CUSTOMER if is_customer else Reason.ADMIN)
    else:
        save_status(order, status)
    if not is_customer:
        notify_customer(order)
    return order
