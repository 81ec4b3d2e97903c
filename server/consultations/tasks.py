from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.queries import get_verified_staff
from consultations.models import Consultation, Message
from consultations.participants import (
    count_unread_messages,
    get_other_participant,
    notify_participant,
)
from notifications.services import notify_operator, notify_users

ESCALATION_WAIT_HOURS = 24


@shared_task
@transaction.atomic
def escalate_waiting_consultations() -> None:
    """Escalates each overdue consultation once, to on-duty staff or, failing that, to admins."""
    now = timezone.now()
    escalated_count = Consultation.objects.filter(
        status=Consultation.Status.OPEN,
        escalated_at=None,
        opened_at__lt=now - timedelta(hours=ESCALATION_WAIT_HOURS),
    ).update(escalated_at=now)
    if escalated_count == 0:
        return
    on_duty_staff = get_verified_staff().filter(duty_status__is_on_duty=True)
    notify_users(
        users=on_duty_staff or User.objects.filter(role=User.Role.ADMIN),
        kind="consultationEscalated",
        route_name="Tabs",
        route_params={"screen": "Staff"},
    )
    notify_operator(
        subject=f"Consultations waiting over {ESCALATION_WAIT_HOURS} hours",
        message=f"Newly escalated: {escalated_count}. Staff on duty: {len(on_duty_staff)}.",
    )


@shared_task
def notify_unread_message(consultation_id: str, message_id: int) -> None:
    """Notifies the recipient if the message is still unread and is the chat's latest."""
    message = Message.objects.filter(
        consultation_id=consultation_id, consultation__last_message_id=message_id, id=message_id
    ).first()
    if message is None or message.sender is None:
        return
    recipient = get_other_participant(message.consultation, message.sender)
    if recipient and count_unread_messages(message.consultation, recipient) > 0:
        notify_participant(message.consultation, recipient, "consultationMessage")
