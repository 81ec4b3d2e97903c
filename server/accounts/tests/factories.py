import factory

from accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+86139{index:08d}")
    display_name = factory.Sequence(lambda index: f"User {index}")


class StaffFactory(UserFactory):
    role = User.Role.STAFF
    staff_kind = User.StaffKind.DOCTOR
    verified = True


class AdminFactory(UserFactory):
    role = User.Role.ADMIN
