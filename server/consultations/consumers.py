import json
import time
from typing import Any, cast

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.models import User
from consultations.access import get_accessible_consultations
from consultations.models import Consultation

INVALID_FRAME_CLOSE_CODE = 4400
ACCESS_ENDED_CLOSE_CODE = 4403
MIN_CLIENT_EVENT_INTERVAL_SECONDS = 1
MAX_FRAME_LENGTH = 256
CLIENT_EVENT_TYPES = ["ping", "typing"]


def parse_event_type(frame: str | None) -> str | None:
    """Returns one of CLIENT_EVENT_TYPES, or None if `frame` is not such an event."""
    if frame is None or len(frame) > MAX_FRAME_LENGTH:
        return None
    try:
        event_type = json.loads(frame)["type"]
    except (KeyError, TypeError, ValueError):
        return None
    return event_type if event_type in CLIENT_EVENT_TYPES else None


class ChatConsumer(AsyncJsonWebsocketConsumer):
    """One participant's socket. Each loss of access causes a status event, which ends it."""

    async def connect(self) -> None:
        self.is_closing = False
        self.client_event_times: dict[str, float] = {}
        consultation = await self.find_consultation()
        if consultation is None or consultation.status == Consultation.Status.CLOSED:
            await self.close()
            return
        self.channel_id = consultation.channel_id
        self.groups = [self.channel_id]  # The base class leaves these groups on disconnect.
        await self.channel_layer.group_add(self.channel_id, self.channel_name)
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        event_type = parse_event_type(text_data)
        if event_type is None:
            await self.end_connection(INVALID_FRAME_CLOSE_CODE)
            return
        previous_time = self.client_event_times.get(event_type, float("-inf"))
        if time.monotonic() - previous_time < MIN_CLIENT_EVENT_INTERVAL_SECONDS:
            return
        self.client_event_times[event_type] = time.monotonic()
        if event_type == "ping":
            await self.send_pong()
        elif await self.require_valid_token():
            envelope = {"type": "forward.typing", "user_id": self.user_id}
            await self.channel_layer.group_send(self.channel_id, envelope)

    async def send_pong(self) -> None:
        """Includes the chat's state, from which the client detects a lost broadcast."""
        if consultation := await self.require_access():
            state = {"lastMessageId": consultation.last_message_id, "status": consultation.status}
            await self.send_json({"type": "pong", **state})

    async def forward_status(self, envelope: dict[str, Any]) -> None:
        if await self.require_access():
            await self.send_json({"type": envelope["event_type"]})
            if envelope["event_type"] == "closed":
                await self.end_connection()

    async def forward_message(self, envelope: dict[str, Any]) -> None:
        if self.user_id not in envelope["reader_ids"]:
            await self.end_connection(ACCESS_ENDED_CLOSE_CODE)
        elif await self.require_valid_token():
            await self.send_json({"type": "message", "message": envelope["message"]})

    async def forward_typing(self, envelope: dict[str, Any]) -> None:
        if envelope["user_id"] != self.user_id and await self.require_valid_token():
            await self.send_json({"type": "typing"})

    async def require_valid_token(self) -> bool:
        """Ends the connection if its token has expired. Returns whether it is still open."""
        if time.time() >= self.token_expiry_timestamp:
            await self.end_connection(ACCESS_ENDED_CLOSE_CODE)
        return not self.is_closing

    async def require_access(self) -> Consultation | None:
        """Returns the consultation, or ends the connection and returns None."""
        consultation = None if self.is_closing else await self.find_consultation()
        if consultation is None:
            await self.end_connection(ACCESS_ENDED_CLOSE_CODE)
        return consultation

    async def end_connection(self, code: int | None = None) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)

    @database_sync_to_async
    def find_consultation(self) -> Consultation | None:
        authentication = JWTAuthentication()
        header = dict(self.scope["headers"]).get(b"authorization", b"")
        try:
            token = authentication.get_validated_token(authentication.get_raw_token(header) or b"")
            user = cast(User, authentication.get_user(token))
        except AuthenticationFailed:
            return None
        self.user_id = str(user.id)
        self.token_expiry_timestamp = token["exp"]
        consultation_id = self.scope["url_route"]["kwargs"]["consultation_id"]
        return get_accessible_consultations(user).filter(id=consultation_id).first()
