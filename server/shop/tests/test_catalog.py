from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from accounts.tests.factories import AdminFactory, UserFactory
from core.tests.helpers import build_image_file, create_client
from shop.tests.factories import ProductFactory
from shop.tests.helpers import build_line, list_ids, post_order, put_product, read_stock


def list_product_ids(**parameters):
    return list_ids(create_client(UserFactory()).get("/products", parameters))


def put_image(product):
    path = f"/catalog/products/{product.id}/image"
    return create_client(AdminFactory()).put(path, {"image": build_image_file()}, "multipart")


def test_inactive_product_is_listed_only_in_the_admin_catalog():
    product = ProductFactory(active=False)

    assert list_product_ids() == []
    assert list_ids(create_client(AdminFactory()).get("/catalog/products")) == [str(product.id)]


def test_category_filters_the_list():
    pump = ProductFactory(category="pump")
    ProductFactory(category="book")

    assert list_product_ids(category="pump") == [str(pump.id)]


@pytest.mark.parametrize(
    "search", ["STRIPS", " strips  kestrel ", "５０", "试纸（50片）", "coding"]
)
def test_search_matches_words_as_people_type_them(search):
    strips = ProductFactory(
        name="Strips 血糖试纸（50片）", brand="Kestrel", description="No coding"
    )
    ProductFactory(name="Lancets", brand="Kestrel")

    assert list_product_ids(search=search) == [str(strips.id)]


@pytest.mark.parametrize(
    "parameters", [{"search": "a\0"}, {"search": "a" * 101}, {"category": "x"}]
)
def test_invalid_filter_is_refused(parameters):
    assert create_client(UserFactory()).get("/products", parameters).status_code == 400


def test_search_matches_the_category():
    sensor = ProductFactory(category="cgm", name="Sensor")

    assert list_product_ids(search="CGM") == [str(sensor.id)]


def test_admin_adds_a_product_with_stock():
    product_id = uuid4()

    put_product(product_id, stockEdit={"expected": 0, "new": 12})

    product = create_client(UserFactory()).get(f"/products/{product_id}").json()
    assert (product["name"], product["price"], product["stock"]) == ("Pocket meter", "100.10", 12)


def test_stock_edit_is_refused_after_a_reservation():
    product = ProductFactory(stock=5)
    post_order(UserFactory(), build_line(product))

    response = put_product(product.id, stockEdit={"expected": 5, "new": 20})

    assert response.json()["code"] == "stock_changed"
    assert read_stock(product) == 4


def test_price_edit_leaves_existing_orders_unchanged():
    user, product = UserFactory(), ProductFactory()
    order = post_order(user, build_line(product)).json()

    put_product(product.id, price="500.00")

    assert create_client(user).get(f"/orders/{order['id']}").json() == order


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"memberPrice": "100.11"}, "memberPrice"),
        ({"price": "0"}, "price"),
        ({"price": "100.105"}, "price"),
        ({"category": "video"}, "videoUrl"),
        ({"videoUrl": "http://videos.example/course.mp4"}, "videoUrl"),
        ({"stockEdit": {"expected": 0, "new": -1}}, "stockEdit"),
    ],
)
def test_invalid_product_is_refused(overrides, expected_field):
    assert list(put_product(uuid4(), **overrides).json()["fieldErrors"]) == [expected_field]


def test_uploaded_picture_is_served_at_its_image_path():
    image_path = put_image(ProductFactory()).json()["imagePath"]

    response = create_client(UserFactory()).get(image_path)

    assert response["Content-Type"] == "image/jpeg"


def test_replaced_picture_has_a_new_image_path():
    product = ProductFactory()

    assert put_image(product).json()["imagePath"] != put_image(product).json()["imagePath"]


def test_removed_picture_leaves_no_file(django_capture_on_commit_callbacks):
    product = ProductFactory(image=build_image_file())

    with django_capture_on_commit_callbacks(execute=True):
        create_client(AdminFactory()).delete(f"/catalog/products/{product.id}/image")

    assert not default_storage.exists(product.image.name)
