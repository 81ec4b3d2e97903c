import re
import unicodedata
import uuid
from typing import Any

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from PIL import Image

from core.errors import ConflictError
from core.images import encode_jpeg
from shop.models import Product


def search_products(products: QuerySet[Product], text: str) -> QuerySet[Product]:
    """Keeps the products that contain every word of `text`. Punctuation is ignored."""
    for word in re.findall(r"\w+", unicodedata.normalize("NFKC", text)):
        products = products.filter(
            Q(name__icontains=word)
            | Q(brand__icontains=word)
            | Q(description__icontains=word)
            | Q(category__icontains=word)
        )
    return products


@transaction.atomic
def save_product(
    *, product_id: uuid.UUID, stock_edit: dict[str, int] | None = None, **fields: Any
) -> Product:
    """Adds or edits a product. The stock changes only if it still is `stock_edit["expected"]`."""
    product, _ = Product.objects.update_or_create(id=product_id, defaults=fields)
    if stock_edit is None:
        return product
    if product.stock != stock_edit["expected"]:
        raise ConflictError(
            "stock_changed", f"stock is {product.stock}, expected {stock_edit['expected']}"
        )
    product.stock = stock_edit["new"]
    product.save(update_fields=["stock"])
    return product


@transaction.atomic
def replace_product_image(*, product_id: uuid.UUID, image: Image.Image | None) -> Product:
    product = get_object_or_404(Product.objects.select_for_update(), id=product_id)
    storage, previous_name = product.image.storage, product.image.name
    product.image = encode_jpeg(image, name=f"{uuid.uuid4().hex}.jpg") if image else ""
    product.save(update_fields=["image"])
    if previous_name:
        transaction.on_commit(lambda: storage.delete(previous_name), robust=True)
    return product
