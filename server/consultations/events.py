"""Broadcasts to a chat's sockets. An envelope's `type` names a method of ChatConsumer."""

from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from djangorestframework_camel_case.util import camelize

from consultations.access import list_reader_ids
from consultations.models import Consultation, Message
from consultations.serializers import MessageSerializer


def broadcast_status_event(consultation: Consultation, event_type: str) -> None:
    send_after_commit(consultation.channel_id, {"type": "forward.status", "event_type": event_type})


def broadcast_message(message: Message) -> None:
    """Names the readers in the envelope, so that delivery does not wait for the database."""
    envelope = {
        "type": "forward.message",
        "message": camelize(MessageSerializer(message).data),
        "reader_ids": list_reader_ids(message.consultation),
    }
    send_after_commit(message.consultation.channel_id, envelope)


def send_after_commit(channel_id: str, envelope: dict[str, Any]) -> None:
    """A failure is logged, not raised: the next pong reveals the lost event to each client."""
    send_to_group = async_to_sync(get_channel_layer().group_send)
    transaction.on_commit(lambda: send_to_group(channel_id, envelope), robust=True)
