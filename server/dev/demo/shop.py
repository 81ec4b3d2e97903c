"""The demo shop. Its brands and products are invented."""

import csv
from datetime import timedelta
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

from django.utils import timezone

from dev.demo.accounts import DemoAccounts
from dev.demo.video import get_demo_video_url
from shop.addresses import copy_address_for_order
from shop.models import Address, Membership, Order, Product

PRODUCTS_FILE = Path(__file__).with_name("products.csv")

# Age in days, quantities by product name, and the statuses after the request, one a day.
DEMO_ORDERS = [
    (
        40,
        {"One meter starter kit": 1, "The First Year with Type 1": 1},
        ["confirmed", "paid", "shipped", "completed"],
    ),
    (21, {"Carb counting at the family table": 1}, ["confirmed", "paid", "completed"]),
    (5, {"One test strips, box of 50": 4}, ["confirmed", "paid"]),
    (2, {"Glide 14-day sensor": 2, "Glide overpatches, pack of 20": 1}, ["confirmed"]),
    (0, {"4 mm pen needles, box of 100": 2}, []),
]


def create_demo_shop(accounts: DemoAccounts) -> None:
    create_products()
    Membership.objects.create(
        user=accounts.guardian,
        status=Membership.Status.ACTIVE,
        since=timezone.now().date() - timedelta(days=400),
    )
    Membership.objects.create(user=accounts.second_parent)
    address = accounts.guardian.addresses.create(
        recipient_name=accounts.guardian.display_name,
        phone=accounts.guardian.phone,
        region="Sample District, Example City",
        street="Flat 502, 8 Sample Lane",
    )
    for age_days, quantities, statuses in DEMO_ORDERS:
        create_member_order(address, age_days, quantities, statuses)


def create_products() -> None:
    with PRODUCTS_FILE.open(encoding="utf-8", newline="") as file:
        Product.objects.bulk_create(
            Product(
                id=uuid5(NAMESPACE_OID, row["name"]),
                video_url=get_demo_video_url() if row["category"] == "video" else "",
                created_at=timezone.now() - timedelta(days=60 + index),
                **row,
            )
            for index, row in enumerate(csv.DictReader(file))
        )


def create_member_order(
    address: Address, age_days: int, quantities: dict[str, int], statuses: list[str]
) -> None:
    lines = [(Product.objects.get(name=name), qty) for name, qty in quantities.items()]
    order = Order(
        user=address.user,
        total=sum(product.member_price * qty for product, qty in lines),
        member_saving=sum((product.price - product.member_price) * qty for product, qty in lines),
        requires_shipping=any(product.requires_shipping for product, _ in lines),
        created_at=timezone.now() - timedelta(days=age_days, hours=3),
    )
    if order.requires_shipping:
        order.address = copy_address_for_order(user=address.user, address_id=address.id)
    for day_count, status in enumerate(statuses, start=1):
        order.status = status
        setattr(order, f"{status}_at", order.created_at + timedelta(days=day_count))
    order.save()
    for product, qty in lines:
        order.lines.create(
            product=product, name=product.name, unit_price=product.member_price, qty=qty
        )
