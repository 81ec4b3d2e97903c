from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import AdminFactory, StaffFactory
from shop.tasks import cancel_unpaid_orders
from shop.tests.factories import OrderFactory, OrderLineFactory
from shop.tests.helpers import put_status, read_stock

STATUSES = ["requested", "confirmed", "paid", "shipped", "completed", "cancelled"]
CANCELLATIONS = {("requested", "cancelled"), ("confirmed", "cancelled")}
CONFIRMATION = {("requested", "confirmed")}
ADMIN_TRANSITIONS = CANCELLATIONS | CONFIRMATION | {("confirmed", "paid")}


def find_accepted_transitions(get_user, **order_fields):
    accepted_transitions = set()
    for status in STATUSES:
        for new_status in set(STATUSES) - {status}:
            order = OrderFactory(status=status, **order_fields)
            if put_status(get_user(order), order, new_status).status_code == 200:
                accepted_transitions.add((status, new_status))
    return accepted_transitions


def create_confirmed_line(age, status="confirmed"):
    return OrderLineFactory(
        order__status=status,
        order__created_at=timezone.now() - timedelta(days=30),
        order__confirmed_at=timezone.now() - age,
        product__stock=5,
        qty=2,
    )


def test_customer_can_only_cancel_before_payment():
    assert find_accepted_transitions(lambda order: order.user) == CANCELLATIONS


def test_verified_staff_can_only_confirm():
    assert find_accepted_transitions(lambda order: StaffFactory()) == CONFIRMATION


def test_unverified_staff_cannot_confirm():
    assert put_status(StaffFactory(verified=False), OrderFactory(), "confirmed").status_code == 404


@pytest.mark.parametrize(
    ("requires_shipping", "expected_after_payment"),
    [(True, {("paid", "shipped"), ("shipped", "completed")}), (False, {("paid", "completed")})],
)
def test_admin_moves_an_order_one_step_forward(requires_shipping, expected_after_payment):
    admin = AdminFactory()

    transitions = find_accepted_transitions(lambda _: admin, requires_shipping=requires_shipping)

    assert transitions == ADMIN_TRANSITIONS | expected_after_payment


def test_payment_is_due_seven_days_after_confirmation(time_machine):
    time_machine.move_to("2026-03-01T10:00:00Z", tick=False)

    order = put_status(StaffFactory(), OrderFactory(), "confirmed").json()

    assert order["paymentDueAt"] == "2026-03-08T10:00:00Z"


def test_shipping_records_the_tracking_number():
    order = OrderFactory(status="paid")

    response = put_status(AdminFactory(), order, "shipped", trackingNumber="SF 1234")

    assert response.json()["trackingNumber"] == "SF 1234"


def test_repeated_cancellation_returns_the_stock_once():
    line = OrderLineFactory(product__stock=5, qty=2)

    for _ in range(2):
        put_status(line.order.user, line.order, "cancelled")

    assert read_stock(line.product) == 7


def test_customer_is_notified_of_a_change(django_capture_on_commit_callbacks):
    order = OrderFactory()

    with django_capture_on_commit_callbacks(execute=True):
        put_status(StaffFactory(), order, "confirmed")

    notification = order.user.notifications.get()
    assert notification.kind == "orderConfirmed"
    assert notification.route_params == {"orderId": str(order.id)}


@pytest.mark.parametrize(
    ("status", "age", "expected_status"),
    [
        ("confirmed", timedelta(days=7), "cancelled"),
        ("confirmed", timedelta(days=6, hours=23), "confirmed"),
        ("paid", timedelta(days=8), "paid"),
    ],
)
def test_job_cancels_only_orders_unpaid_for_seven_days(status, age, expected_status):
    order = create_confirmed_line(age, status).order

    cancel_unpaid_orders()

    order.refresh_from_db()
    assert order.status == expected_status


def test_job_returns_the_stock_once():
    line = create_confirmed_line(timedelta(days=8))

    cancel_unpaid_orders()
    cancel_unpaid_orders()

    assert read_stock(line.product) == 7


def test_job_notifies_the_customer(django_capture_on_commit_callbacks):
    order = create_confirmed_line(timedelta(days=8)).order

    with django_capture_on_commit_callbacks(execute=True):
        cancel_unpaid_orders()

    assert order.user.notifications.get().kind == "orderCancelled"
