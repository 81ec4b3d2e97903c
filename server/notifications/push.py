from dataclasses import dataclass
from typing import Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class PushMessage:
    user_id: str
    phone: str
    text: str
    route_name: str
    route_params: dict[str, str]


class PushDeliveryError(Exception):
    pass


class PushSender(Protocol):
    def send_message(self, message: PushMessage) -> None:
        """Raises PushDeliveryError if the message was not accepted for delivery."""


class GatewayPushSender:
    def send_message(self, message: PushMessage) -> None:
        if not settings.PUSH_GATEWAY_URL:
            return
        try:
            httpx.post(
                settings.PUSH_GATEWAY_URL,
                json={
                    "userId": message.user_id,
                    "phone": message.phone,
                    "text": message.text,
                    "data": {"routeName": message.route_name, "routeParams": message.route_params},
                },
                headers={"Authorization": f"Bearer {settings.PUSH_GATEWAY_TOKEN}"},
                timeout=GATEWAY_TIMEOUT_SECONDS,
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"Push request failed: {type(error).__name__}") from error


def get_push_sender() -> PushSender:
    return import_string(settings.PUSH_SENDER)()
