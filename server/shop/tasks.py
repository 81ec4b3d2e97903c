from celery import shared_task
from django.db import transaction
from django.utils import timezone

from shop.models import PAYMENT_PERIOD, Order
from shop.order_status import cancel_orders, notify_customer


@shared_task
@transaction.atomic
def cancel_unpaid_orders() -> None:
    # An order that an admin is marking as paid is locked, and is left to the next run.
    overdue_orders = list(
        Order.objects.select_for_update(skip_locked=True).filter(
            status=Order.Status.CONFIRMED, confirmed_at__lte=timezone.now() - PAYMENT_PERIOD
        )
    )
    cancel_orders(overdue_orders, Order.CancellationReason.UNPAID)
    for order in overdue_orders:
        notify_customer(order)
