from typing import Any

from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested
from core.files import delete_image_file
from notifications.services import notify_operator
from shop.models import Membership, Order, Product
from shop.order_status import cancel_orders

post_delete.connect(delete_image_file, sender=Product)


@receiver(pre_delete, sender=User)
def erase_delivery_details(instance: User, **kwargs: Any) -> None:
    instance.orders.update(address=None, tracking_number="")


@receiver(account_deletion_requested)
def close_customer_account(user: User, **kwargs: Any) -> None:
    open_statuses = [*Order.UNPAID_STATUSES, Order.Status.PAID]
    open_orders = list(user.orders.select_for_update().filter(status__in=open_statuses))
    cancel_orders(open_orders, Order.CancellationReason.ACCOUNT_DELETED)
    for order in open_orders:
        if order.paid_at:
            notify_operator(
                subject=f"Paid order {order.number} was cancelled",
                message=f"Its customer deleted the account. Review a refund of CNY {order.total}.",
            )
    erase_delivery_details(user)
    user.addresses.all().delete()
    Membership.objects.filter(user=user).delete()
