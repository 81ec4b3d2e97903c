from uuid import UUID

from django.db import transaction

from accounts.models import User
from consultations.access import get_accessible_consultations
from consultations.events import broadcast_message
from consultations.models import Consultation, Message
from consultations.participants import count_unread_messages, get_read_field_name
from consultations.services import lock_consultation
from consultations.tasks import notify_unread_message
from core.errors import ConflictError, IdInUseError

# A recipient who has the chat open reads the message within this time, and is not notified.
NOTIFICATION_DELAY_SECONDS = 10


@transaction.atomic
def send_message(*, consultation_id: UUID, sender: User, client_id: UUID, text: str) -> Message:
    """Stores, then broadcasts. A repeated request with the same `client_id` changes nothing.

    The id is assigned under the consultation's row lock, so ids become visible in order and a
    reader of "messages after id N" cannot skip one that commits late.
    """
    consultation = lock_consultation(get_accessible_consultations(sender), consultation_id)
    if message := consultation.messages.filter(client_id=client_id).first():
        if message.sender_id != sender.id:
            raise IdInUseError(client_id)
        return message
    if consultation.status == Consultation.Status.CLOSED:
        raise ConflictError("consultation_closed", f"Consultation {consultation_id} is closed")

    message = consultation.messages.create(
        id=consultation.last_message_id + 1, client_id=client_id, sender=sender, text=text
    )
    if count_unread_messages(consultation, sender) == 0:
        setattr(consultation, get_read_field_name(consultation, sender), message.id)
    consultation.last_message_id = message.id
    consultation.last_activity_at = message.created_at
    consultation.save()
    broadcast_message(message)
    schedule_notification(message)
    return message


def schedule_notification(message: Message) -> None:
    arguments = (str(message.consultation_id), message.id)
    transaction.on_commit(
        lambda: notify_unread_message.apply_async(arguments, countdown=NOTIFICATION_DELAY_SECONDS),
        robust=True,
    )


def mark_messages_read(*, consultation: Consultation, user: User, message_id: int) -> None:
    """Advances `user`'s read position to `message_id`. It never moves back."""
    field_name = get_read_field_name(consultation, user)
    Consultation.objects.filter(
        id=consultation.id, last_message_id__gte=message_id, **{f"{field_name}__lt": message_id}
    ).update(**{field_name: message_id})
