from uuid import uuid4

from accounts.tests.factories import AdminFactory
from core.tests.helpers import create_client
from shop.models import Product
from shop.tests.factories import AddressFactory


def build_line(product, **overrides):
    return {"productId": product.id, "qty": 1, "unitPrice": str(product.price), **overrides}


def build_order_body(user, *lines):
    return {"id": uuid4(), "lines": lines, "addressId": AddressFactory(user=user).id}


def post_order(user, *lines):
    return create_client(user).post("/orders", build_order_body(user, *lines))


def put_status(user, order, status, **fields):
    return create_client(user).put(f"/orders/{order.id}/status", {"status": status, **fields})


def read_stock(product):
    return Product.objects.get(id=product.id).stock


def list_ids(response):
    return [item["id"] for item in response.json()["results"]]


def put_product(product_id, admin=None, **overrides):
    body = {
        "category": "meter",
        "name": "Pocket meter",
        "brand": "Brand",
        "description": "Description",
        "price": "100.10",
        "memberPrice": "80.10",
        "active": True,
        **overrides,
    }
    return create_client(admin or AdminFactory()).put(f"/catalog/products/{product_id}", body)
