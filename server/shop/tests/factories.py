from decimal import Decimal

import factory

from accounts.tests.factories import UserFactory
from shop.models import Address, Membership, Order, OrderLine, Product

ADDRESS_FIELDS = {
    "recipient_name": "Lin Wei",
    "phone": "+8613800138000",
    "region": "Zhejiang, Hangzhou, Xihu",
    "street": "8 Sample Lane",
}


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    category = Product.Category.METER
    name = factory.Sequence(lambda index: f"Product {index}")
    brand = "Brand"
    description = "Description"
    price = Decimal("100.10")
    member_price = Decimal("80.10")
    stock = 50


class VideoFactory(ProductFactory):
    category = Product.Category.VIDEO
    video_url = "https://videos.example/course.mp4"


class AddressFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Address

    user = factory.SubFactory(UserFactory)
    recipient_name = ADDRESS_FIELDS["recipient_name"]
    phone = ADDRESS_FIELDS["phone"]
    region = ADDRESS_FIELDS["region"]
    street = ADDRESS_FIELDS["street"]


class OrderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Order

    user = factory.SubFactory(UserFactory)
    total = Decimal("100.10")
    member_saving = Decimal(0)
    requires_shipping = True
    address = ADDRESS_FIELDS


class OrderLineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OrderLine

    order = factory.SubFactory(OrderFactory)
    product = factory.SubFactory(ProductFactory)
    name = factory.SelfAttribute("product.name")
    unit_price = factory.SelfAttribute("product.price")
    qty = 1


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
