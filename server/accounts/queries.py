from django.db.models import QuerySet

from accounts.models import User


def get_verified_staff() -> QuerySet[User]:
    return User.objects.filter(role=User.Role.STAFF, verified=True, is_active=True)
