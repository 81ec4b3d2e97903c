from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested, staff_verification_revoked
from consultations.events import broadcast_status_event
from consultations.models import Consultation
from consultations.services import close_owned_consultations, requeue_assigned_consultations


@receiver([account_deletion_requested, staff_verification_revoked])
def requeue_consultations_of_staff(user: User, **kwargs: Any) -> None:
    requeue_assigned_consultations(staff_user=user)


@receiver(account_deletion_requested)
def close_consultations_of_owner(user: User, **kwargs: Any) -> None:
    close_owned_consultations(owner=user)


@receiver(post_delete, sender=Consultation)
def disconnect_sockets(instance: Consultation, **kwargs: Any) -> None:
    if instance.status != Consultation.Status.CLOSED:
        broadcast_status_event(instance, "closed")
