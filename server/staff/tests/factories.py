import factory

from accounts.models import User
from accounts.tests.factories import UserFactory
from staff.models import StaffApplication


class StaffApplicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StaffApplication

    user = factory.SubFactory(UserFactory)
    staff_kind = User.StaffKind.NURSE
    full_name = "Kim Zhao"
    workplace = "Sample Hospital"
    licence_number = "N-1234"
