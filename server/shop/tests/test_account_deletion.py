import pytest
from django.utils import timezone

from accounts.models import User
from accounts.signals import account_deletion_requested
from accounts.tests.factories import AdminFactory
from core.tests.helpers import create_client
from shop.summary import count_membership_requests, count_orders_awaiting_action
from shop.tests.factories import MembershipFactory, OrderFactory, OrderLineFactory
from shop.tests.helpers import read_stock


def request_deletion(user):
    User.objects.filter(id=user.id).update(is_active=False)
    account_deletion_requested.send(sender=User, user=user)


@pytest.mark.parametrize(
    ("status", "expected_status", "expected_stock"),
    [
        ("requested", "cancelled", 6),
        ("confirmed", "cancelled", 6),
        ("paid", "cancelled", 6),
        ("shipped", "shipped", 5),
        ("cancelled", "cancelled", 5),
    ],
)
def test_open_orders_are_cancelled(status, expected_status, expected_stock):
    line = OrderLineFactory(order__status=status, product__stock=5)

    request_deletion(line.order.user)

    line.order.refresh_from_db()
    assert (line.order.status, read_stock(line.product)) == (expected_status, expected_stock)


def test_operator_is_told_of_a_cancelled_payment(django_capture_on_commit_callbacks, mailoutbox):
    order = OrderFactory(status="paid", paid_at=timezone.now())

    with django_capture_on_commit_callbacks(execute=True):
        request_deletion(order.user)

    assert "refund of CNY 100.10" in mailoutbox[0].body


def test_past_order_shows_no_personal_data():
    order = OrderFactory(status="completed", tracking_number="SF 1234")

    request_deletion(order.user)

    body = create_client(AdminFactory()).get(f"/orders/{order.id}").json()
    assert (body["customer"], body["address"], body["trackingNumber"]) == (None, None, "")


def test_nothing_of_the_user_waits_for_an_admin():
    user = MembershipFactory().user
    OrderFactory(user=user)

    request_deletion(user)

    assert (count_membership_requests(), count_orders_awaiting_action()) == (0, 0)


def test_past_order_outlives_its_user():
    order = OrderFactory(status="completed")

    order.user.delete()

    order.refresh_from_db()
    assert (order.user_id, order.address) == (None, None)
