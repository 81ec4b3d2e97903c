from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from core.gateway import post_to_gateway


@dataclass(frozen=True)
class PushMessage:
    user_id: str
    phone: str
    text: str
    route_name: str
    route_params: dict[str, str]


class PushSender(Protocol):
    def send_message(self, message: PushMessage) -> None:
        """Raises DeliveryError if the message was not accepted for delivery."""


class GatewayPushSender:
    def send_message(self, message: PushMessage) -> None:
        if not settings.PUSH_GATEWAY_URL:
            return
        post_to_gateway(
            url=settings.PUSH_GATEWAY_URL,
            token=settings.PUSH_GATEWAY_TOKEN,
            body={
                "userId": message.user_id,
                "phone": message.phone,
                "text": message.text,
                "data": {"routeName": message.route_name, "routeParams": message.route_params},
            },
        )


def get_push_sender() -> PushSender:
    return import_string(settings.PUSH_SENDER)()
