from uuid import uuid4

import factory

from devices.models import Device
from profiles.tests.factories import ProfileFactory


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    id = factory.LazyFunction(uuid4)
    profile = factory.SubFactory(ProfileFactory)
    kind = Device.Kind.METER
    model = "Acme One"
    serial = "A100"
    name = "School meter"
