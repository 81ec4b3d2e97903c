import factory

from accounts.tests.factories import UserFactory
from notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    kind = Notification.Kind.ORDER_PAID
    route_name = "Order"
    route_params = factory.Sequence(lambda index: {"orderId": str(index)})
