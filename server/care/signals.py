from typing import Any

from django.db.models import Q
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested, staff_verification_revoked
from care.models import CarePlan
from care.services import end_care_plans


@receiver(staff_verification_revoked)
def end_plans_of_revoked_staff(user: User, **kwargs: Any) -> None:
    end_care_plans(plans=CarePlan.objects.filter(staff_user=user), ended_by=user)


@receiver(account_deletion_requested)
def end_plans_of_deleted_account(user: User, **kwargs: Any) -> None:
    plans = CarePlan.objects.filter(Q(staff_user=user) | Q(profile__owner_user=user))
    end_care_plans(plans=plans, ended_by=user)
