import pytest

from accounts.tests.factories import UserFactory
from core.tests.helpers import build_image_file, create_client
from shop.tests.factories import ProductFactory


@pytest.mark.parametrize("path", ["/profiles", "/consultations", "/orders"])
def test_response_forbids_http_caching(path):
    response = create_client(UserFactory()).get(path)

    assert response["Cache-Control"] == "private, no-store"


def test_product_image_stays_cacheable():
    product = ProductFactory(image=build_image_file())

    response = create_client(UserFactory()).get(f"/products/{product.id}/image")

    assert response["Cache-Control"] == "private, max-age=604800"
