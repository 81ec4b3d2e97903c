from datetime import date

import factory

from accounts.tests.factories import StaffFactory
from care.models import CarePlan, FollowUp
from profiles.models import ProfileAccessGrant
from profiles.tests.factories import GrantFactory, ProfileFactory


class CarePlanFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CarePlan

    profile = factory.SubFactory(ProfileFactory, share_log_with_care_team=True)
    staff_user = factory.SubFactory(StaffFactory)
    grant = factory.SubFactory(
        GrantFactory,
        profile=factory.SelfAttribute("..profile"),
        user=factory.SelfAttribute("..staff_user"),
        role=ProfileAccessGrant.Role.CARE_TEAM,
    )
    intensive_start = date(2026, 1, 1)
    interval_months = 2
    next_follow_up = date(2026, 3, 31)


class FollowUpFactory(factory.django.DjangoModelFactory):
    """The scheduled follow-up of a plan in the follow-up phase."""

    class Meta:
        model = FollowUp

    due_date = date(2026, 3, 31)
    care_plan = factory.SubFactory(
        CarePlanFactory,
        phase=CarePlan.Phase.FOLLOW_UP,
        next_follow_up=factory.SelfAttribute("..due_date"),
    )
