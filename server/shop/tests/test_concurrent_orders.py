from collections import Counter
from functools import partial

import pytest

from accounts.tests.factories import AdminFactory, UserFactory
from core.tests.helpers import create_client, run_concurrently
from shop.models import Order
from shop.tests.factories import OrderLineFactory, ProductFactory
from shop.tests.helpers import build_line, build_order_body, put_product, put_status, read_stock

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_request(user, *products):
    body = build_order_body(user, *map(build_line, products))
    return lambda: create_client(user).post("/orders", body)


def count_outcomes(responses):
    return Counter(response.json().get("code", "accepted") for response in responses)


def test_twenty_requests_for_the_last_unit_make_one_order():
    product = ProductFactory(stock=1)

    responses = run_concurrently([prepare_request(UserFactory(), product) for _ in range(20)])

    assert count_outcomes(responses) == {"accepted": 1, "insufficient_stock": 19}
    assert (Order.objects.count(), read_stock(product)) == (1, 0)


def test_copies_of_one_request_make_one_order():
    product = ProductFactory(stock=9)

    responses = run_concurrently([prepare_request(UserFactory(), product)] * 6)

    assert count_outcomes(responses) == {"accepted": 6}
    assert (Order.objects.count(), read_stock(product)) == (1, 8)


def test_parallel_requests_do_not_exceed_the_open_order_limit():
    user = UserFactory()

    responses = run_concurrently([prepare_request(user, ProductFactory()) for _ in range(6)])

    assert count_outcomes(responses) == {"accepted": 3, "too_many_open_orders": 3}


def test_lines_in_opposite_order_do_not_deadlock():
    products = ProductFactory.create_batch(4)
    line_orders = [products, products[::-1]] * 4

    responses = run_concurrently([prepare_request(UserFactory(), *lines) for lines in line_orders])

    assert count_outcomes(responses) == {"accepted": 8}


def test_parallel_cancellations_return_the_stock_once():
    line = OrderLineFactory(product__stock=5, qty=2)

    run_concurrently([partial(put_status, line.order.user, line.order, "cancelled")] * 6)

    assert read_stock(line.product) == 7


def test_product_edits_do_not_undo_parallel_reservations():
    product = ProductFactory(stock=9)
    edits = [partial(put_product, product.id, admin=AdminFactory())] * 5

    run_concurrently(edits + [prepare_request(UserFactory(), product) for _ in range(5)])

    assert read_stock(product) == 4
