from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.dates import get_clinic_today
from core.errors import ConflictError
from notifications.services import notify_operator, notify_users
from shop.models import Membership


def is_active_member(user: User) -> bool:
    return Membership.objects.filter(user=user, status=Membership.Status.ACTIVE).exists()


def request_membership(*, user: User) -> Membership:
    """A repeated request returns the existing membership."""
    membership, is_created = Membership.objects.get_or_create(user=user)
    if is_created:
        notify_operator(
            subject="New membership request",
            message="A membership request is waiting in the Staff tab.",
        )
    return membership


@transaction.atomic
def activate_membership(*, user_id: UUID) -> Membership:
    membership = get_object_or_404(Membership.objects.select_for_update(), user_id=user_id)
    if membership.status == Membership.Status.ACTIVE:
        return membership
    membership.status = Membership.Status.ACTIVE
    membership.since = get_clinic_today()
    membership.save()
    notify_users(users=[membership.user], kind="membershipActivated", route_name="Membership")
    return membership


@transaction.atomic
def delete_membership_request(*, user_id: UUID) -> None:
    membership = Membership.objects.select_for_update().filter(user_id=user_id).first()
    if membership is None:
        return
    if membership.status != Membership.Status.REQUESTED:
        raise ConflictError(
            "membership_active", f"status must be 'requested', got {membership.status!r}"
        )
    membership.delete()
