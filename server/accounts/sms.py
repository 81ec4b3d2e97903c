from typing import Protocol

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT_SECONDS = 8


class SmsDeliveryError(Exception):
    pass


class SmsSender(Protocol):
    def send_message(self, *, phone: str, text: str) -> None:
        """Raises SmsDeliveryError if the message was not accepted for delivery."""


class GatewaySmsSender:
    def send_message(self, *, phone: str, text: str) -> None:
        try:
            httpx.post(
                settings.SMS_GATEWAY_URL,
                json={"phone": phone, "text": text},
                headers={"Authorization": f"Bearer {settings.SMS_GATEWAY_TOKEN}"},
                timeout=GATEWAY_TIMEOUT_SECONDS,
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise SmsDeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error


def get_sms_sender() -> SmsSender:
    return import_string(settings.SMS_SENDER)()
