import pytest

from accounts.tests.factories import AdminFactory, StaffFactory, UserFactory
from core.tests.helpers import create_client
from shop.tests.factories import OrderFactory, OrderLineFactory, VideoFactory
from shop.tests.helpers import list_ids


def test_user_lists_only_own_orders():
    admin = AdminFactory()
    own_order = OrderFactory(user=admin)
    OrderFactory()

    assert list_ids(create_client(admin).get("/orders")) == [str(own_order.id)]


@pytest.mark.parametrize(("status", "expected_index"), [("requested", 0), ("completed", 1)])
def test_queue_starts_with_the_oldest_open_or_newest_closed_order(status, expected_index):
    orders = OrderFactory.create_batch(2, status=status)

    response = create_client(AdminFactory()).get("/order-queue", {"status": status})

    assert list_ids(response)[0] == str(orders[expected_index].id)


def test_staff_do_not_see_paid_orders():
    OrderFactory(status="paid")

    assert list_ids(create_client(StaffFactory()).get("/order-queue", {"status": "paid"})) == []


def test_queue_has_a_constant_query_count(django_assert_num_queries):
    OrderLineFactory.create_batch(5)
    client = create_client(AdminFactory())

    with django_assert_num_queries(3):
        client.get("/order-queue")


@pytest.mark.parametrize(
    ("status", "expected_url"),
    [
        ("requested", None),
        ("confirmed", None),
        ("cancelled", None),
        ("paid", VideoFactory.video_url),
        ("completed", VideoFactory.video_url),
    ],
)
def test_video_url_is_revealed_after_payment(status, expected_url):
    order = OrderLineFactory(order__status=status, product=VideoFactory()).order

    [line] = create_client(order.user).get(f"/orders/{order.id}").json()["lines"]

    assert line["videoUrl"] == expected_url


@pytest.mark.parametrize("path", ["/products", "/products/{id}"])
def test_shop_does_not_reveal_the_video_url(path):
    video = VideoFactory()

    response = create_client(UserFactory()).get(path.format(id=video.id))

    assert video.name in response.text
    assert video.video_url not in response.text
