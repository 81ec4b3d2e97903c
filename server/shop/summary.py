from shop.models import Membership, Order


def count_orders_awaiting_action() -> int:
    """Counts the orders to confirm and the paid orders to ship or complete."""
    return Order.objects.filter(status__in=[Order.Status.REQUESTED, Order.Status.PAID]).count()


def count_membership_requests() -> int:
    return Membership.objects.filter(status=Membership.Status.REQUESTED).count()
