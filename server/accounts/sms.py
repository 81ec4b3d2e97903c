from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from core.gateway import post_to_gateway


class SmsSender(Protocol):
    def send_message(self, *, phone: str, text: str) -> None:
        """Raises DeliveryError if the message was not accepted for delivery."""


class GatewaySmsSender:
    def send_message(self, *, phone: str, text: str) -> None:
        post_to_gateway(
            url=settings.SMS_GATEWAY_URL,
            token=settings.SMS_GATEWAY_TOKEN,
            body={"phone": phone, "text": text},
        )


def get_sms_sender() -> SmsSender:
    return import_string(settings.SMS_SENDER)()
