"""One object of each kind, so that generated requests get past their lookups."""

from dataclasses import dataclass

from accounts.tests.factories import AdminFactory
from care.tests.factories import FollowUpFactory
from community.tests.factories import CommentFactory
from consultations.tests.factories import AssignedConsultationFactory
from devices.tests.factories import DeviceFactory
from learning.tests.factories import LectureFactory, create_article
from notifications.tests.factories import NotificationFactory
from profiles.tests.factories import GrantFactory, InvitationFactory
from recognition.tests.factories import PhotoEstimateFactory
from shop.tests.factories import AddressFactory, MembershipFactory, OrderLineFactory
from staff.tests.factories import StaffApplicationFactory


@dataclass(frozen=True)
class Scenario:
    # A patient, their verified staff member and an admin.
    users: list
    # Keyed by the path segment that precedes the id.
    ids_by_collection: dict


def create_scenario():
    follow_up = FollowUpFactory()
    profile, staff_user = follow_up.care_plan.profile, follow_up.care_plan.staff_user
    owner = profile.owner_user
    comment = CommentFactory(author=owner, post__author=owner)
    order_line = OrderLineFactory(order__user=owner)
    objects = {
        "addresses": AddressFactory(user=owner),
        "articles": create_article(author=staff_user),
        "blocked-members": staff_user,
        "care-plans": follow_up.care_plan,
        "caregivers": GrantFactory(profile=profile).user,
        "comments": comment,
        "consultations": AssignedConsultationFactory(profile=profile, staff_user=staff_user),
        "devices": DeviceFactory(profile=profile),
        "follow-ups": follow_up,
        "invitations": InvitationFactory(profile=profile),
        "lectures": LectureFactory(host=staff_user),
        "memberships": MembershipFactory(user=owner).user,
        "notifications": NotificationFactory(user=owner),
        "orders": order_line.order,
        "patients": profile,
        "photo-carbs": PhotoEstimateFactory(profile=profile),
        "posts": comment.post,
        "products": order_line.product,
        "profiles": profile,
        "staff": staff_user,
        "staff-applications": StaffApplicationFactory(),
    }
    return Scenario(
        users=[owner, staff_user, AdminFactory()],
        ids_by_collection={name: str(instance.id) for name, instance in objects.items()},
    )
