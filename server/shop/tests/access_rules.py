from uuid import uuid4

from core.tests.helpers import AccessRule, build_image_file
from shop.tests.factories import (
    ADDRESS_FIELDS,
    AddressFactory,
    MembershipFactory,
    OrderFactory,
    ProductFactory,
    VideoFactory,
)
from shop.tests.helpers import build_line


def create_product_request():
    return {"id": ProductFactory(image=build_image_file()).id}


ANY_USER_RULE = AccessRule(other_user=200)
PRODUCT_RULE = AccessRule(other_user=200, create_request=create_product_request)
CATALOG_RULE = AccessRule(other_user=403, create_request=create_product_request)
ADDRESS_RULE = AccessRule(
    other_user=404, create_request=lambda: {"id": AddressFactory().id, "body": ADDRESS_FIELDS}
)
ORDER_RULE = AccessRule(
    other_user=404,
    create_request=lambda: {"id": OrderFactory().id, "body": {"status": "cancelled"}},
)
MEMBERSHIP_RULE = AccessRule(
    other_user=403, create_request=lambda: {"userId": MembershipFactory().user_id}
)

ACCESS_RULES = {
    "GET /products": ANY_USER_RULE,
    "GET /products/{id}": PRODUCT_RULE,
    "GET /products/{id}/image": PRODUCT_RULE,
    "GET /catalog/products": CATALOG_RULE,
    "GET /catalog/products/{id}": CATALOG_RULE,
    "PUT /catalog/products/{id}": CATALOG_RULE,
    "PUT /catalog/products/{id}/image": CATALOG_RULE,
    "DELETE /catalog/products/{id}/image": CATALOG_RULE,
    "GET /addresses": ANY_USER_RULE,
    "PUT /addresses/{id}": ADDRESS_RULE,
    "DELETE /addresses/{id}": ADDRESS_RULE,
    "POST /cart-quote": AccessRule(
        other_user=200, create_request=lambda: {"body": {"orderId": uuid4(), "productIds": []}}
    ),
    "GET /orders": ANY_USER_RULE,
    "POST /orders": AccessRule(
        other_user=409,
        create_request=lambda: {
            "body": {"id": OrderFactory().id, "lines": [build_line(VideoFactory())]}
        },
    ),
    "GET /orders/{id}": ORDER_RULE,
    "PUT /orders/{id}/status": ORDER_RULE,
    "GET /order-queue": AccessRule(other_user=403),
    "GET /membership": ANY_USER_RULE,
    "POST /membership": ANY_USER_RULE,
    "DELETE /membership": AccessRule(other_user=204),
    "GET /memberships": MEMBERSHIP_RULE,
    "DELETE /memberships/{userId}": MEMBERSHIP_RULE,
    "POST /memberships/{userId}/activate": MEMBERSHIP_RULE,
}
