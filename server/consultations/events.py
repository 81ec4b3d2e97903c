from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from djangorestframework_camel_case.util import camelize

from consultations.models import Consultation


def broadcast_event(consultation: Consultation, event_type: str, **payload: Any) -> None:
    """Sends the event to the chat's sockets after commit. A failure is logged, not raised."""
    channel_id = consultation.channel_id
    envelope = {"type": "forward.event", "event": camelize({"type": event_type, **payload})}

    def send_envelope() -> None:
        async_to_sync(get_channel_layer().group_send)(channel_id, envelope)

    transaction.on_commit(send_envelope, robust=True)
