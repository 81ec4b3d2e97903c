from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client
from shop.models import Order
from shop.tests.factories import (
    ADDRESS_FIELDS,
    AddressFactory,
    MembershipFactory,
    OrderFactory,
    OrderLineFactory,
    ProductFactory,
    VideoFactory,
)
from shop.tests.helpers import build_line, build_order_body, post_order, read_stock


def post_quote(user, product, order_id=None):
    body = {"orderId": order_id or uuid4(), "productIds": [product.id]}
    return create_client(user).post("/cart-quote", body).json()


def test_total_is_an_exact_decimal_string():
    response = post_order(UserFactory(), build_line(ProductFactory(), qty=3))

    assert response.json()["total"] == "300.30"


def test_request_reserves_stock():
    product = ProductFactory(stock=5)

    post_order(UserFactory(), build_line(product, qty=2))

    assert read_stock(product) == 3


def test_active_member_pays_the_member_price():
    member = MembershipFactory(status="active").user

    order = post_order(member, build_line(ProductFactory(), qty=2, unitPrice="80.10")).json()

    assert (order["total"], order["memberSaving"]) == ("160.20", "40.00")


def test_requested_membership_does_not_give_the_member_price():
    user = MembershipFactory(status="requested").user

    response = post_order(user, build_line(ProductFactory(), unitPrice="80.10"))

    assert response.json()["code"] == "price_changed"


@pytest.mark.parametrize(
    ("product_fields", "line_fields", "expected_code"),
    [
        ({}, {"unitPrice": "99.00"}, "price_changed"),
        ({}, {"unitPrice": "101.00"}, "price_changed"),
        ({"active": False}, {}, "product_unavailable"),
        ({}, {"productId": "11111111-1111-4111-8111-111111111111"}, "product_unavailable"),
        ({"stock": 1}, {"qty": 2}, "insufficient_stock"),
        ({"category": "pump"}, {"qty": 3}, "quantity_limit_exceeded"),
        ({}, {"qty": 0}, "validation_error"),
        ({}, {"qty": 11}, "validation_error"),
        ({}, {"unitPrice": "NaN"}, "validation_error"),
    ],
)
def test_one_refused_line_orders_nothing(product_fields, line_fields, expected_code):
    valid_product = ProductFactory(stock=5)
    refused_line = build_line(ProductFactory(**product_fields), **line_fields)

    response = post_order(UserFactory(), build_line(valid_product), refused_line)

    assert response.json()["code"] == expected_code
    assert (Order.objects.count(), read_stock(valid_product)) == (0, 5)


def test_product_cannot_appear_on_two_lines():
    line = build_line(ProductFactory())

    response = post_order(UserFactory(), line, line)

    assert response.json()["fieldErrors"] == {"lines": ["unique"]}


def test_repeated_request_makes_one_order():
    user, product = UserFactory(), ProductFactory(stock=1)
    body = build_order_body(user, build_line(product))

    first, second = (create_client(user).post("/orders", body).json() for _ in range(2))

    assert first == second
    assert (Order.objects.count(), read_stock(product)) == (1, 0)


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("requested", 409), ("confirmed", 409), ("paid", 200), ("cancelled", 200)],
)
def test_quantity_limit_covers_all_unpaid_orders(status, expected_status_code):
    line = OrderLineFactory(order__status=status, qty=6)

    response = post_order(line.order.user, build_line(line.product, qty=5))

    assert response.status_code == expected_status_code


def test_paid_video_cannot_be_bought_again():
    line = OrderLineFactory(order__status="completed", product=VideoFactory())

    response = post_order(line.order.user, build_line(line.product))

    assert response.json()["code"] == "quantity_limit_exceeded"


def test_fourth_unpaid_order_is_refused():
    user = UserFactory()
    OrderFactory.create_batch(3, user=user)

    response = post_order(user, build_line(ProductFactory()))

    assert response.json()["code"] == "too_many_open_orders"


@pytest.mark.parametrize(
    ("category", "expected_status_code"),
    [("video", 200), ("service", 200), ("insurance", 200), ("geneTest", 400), ("book", 400)],
)
def test_address_is_required_only_if_something_ships(category, expected_status_code):
    body = {"id": uuid4(), "lines": [build_line(ProductFactory(category=category))]}

    response = create_client(UserFactory()).post("/orders", body)

    assert response.status_code == expected_status_code


def test_address_of_another_user_is_refused():
    body = build_order_body(UserFactory(), build_line(ProductFactory()))

    response = create_client(UserFactory()).post("/orders", body)

    assert response.json()["code"] == "address_required"


def test_order_keeps_a_deleted_address():
    user = UserFactory()
    order_id = post_order(user, build_line(ProductFactory())).json()["id"]

    user.addresses.all().delete()

    order = create_client(user).get(f"/orders/{order_id}").json()
    assert order["address"]["street"] == ADDRESS_FIELDS["street"]


def test_address_of_the_latest_order_is_listed_first():
    user = UserFactory()
    body = build_order_body(user, build_line(ProductFactory()))
    AddressFactory(user=user)

    create_client(user).post("/orders", body)

    assert create_client(user).get("/addresses").json()[0]["id"] == str(body["addressId"])


def test_request_mails_the_operator(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        order = post_order(UserFactory(), build_line(ProductFactory())).json()

    [mail] = mailoutbox
    assert f"New order request {order['number']}" in mail.subject


def test_quote_reports_an_inactive_product():
    [line] = post_quote(UserFactory(), ProductFactory(active=False))["lines"]

    assert line["product"]["active"] is False


def test_quote_sums_the_units_of_unpaid_orders():
    user, product = UserFactory(), ProductFactory()
    OrderLineFactory.create_batch(2, order__user=user, product=product, qty=3)

    [line] = post_quote(user, product)["lines"]

    assert line["orderedQty"] == 6


def test_quote_returns_the_order_that_the_cart_already_became():
    line = OrderLineFactory()

    quote = post_quote(line.order.user, line.product, line.order.id)

    assert quote["existingOrder"]["id"] == str(line.order.id)


def test_quote_does_not_return_the_order_of_another_user():
    line = OrderLineFactory()

    assert post_quote(UserFactory(), line.product, line.order.id)["existingOrder"] is None
