"""The one place that decides who may read a consultation, over HTTP and WebSocket."""

from django.db.models import QuerySet

from accounts.models import User
from consultations.models import Consultation
from profiles.access import AccessLevel, get_accessible_profiles


def get_owned_consultations(user: User) -> QuerySet[Consultation]:
    return Consultation.objects.filter(profile__in=get_accessible_profiles(user, AccessLevel.OWNER))


def get_assigned_consultations(user: User) -> QuerySet[Consultation]:
    if not user.is_verified_staff:
        return Consultation.objects.none()
    return Consultation.objects.filter(staff_user=user, profile__owner_user__is_active=True)


def get_accessible_consultations(user: User) -> QuerySet[Consultation]:
    return get_owned_consultations(user) | get_assigned_consultations(user)


def list_reader_ids(consultation: Consultation) -> list[str]:
    """Returns the ids of the users for whom `consultation` is accessible now."""
    staff_user = consultation.staff_user
    reader_ids = [str(consultation.profile.owner_user_id)]
    if staff_user and staff_user.is_active and staff_user.is_verified_staff:
        reader_ids.append(str(staff_user.id))
    return reader_ids


def get_queued_consultations(staff_user: User) -> QuerySet[Consultation]:
    """Returns what `staff_user` may accept. Only the subject and the wait time may be shown."""
    waiting = Consultation.objects.filter(status=Consultation.Status.OPEN)
    return waiting.exclude(profile__owner_user=staff_user)
