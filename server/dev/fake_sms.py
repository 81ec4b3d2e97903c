import logging
from collections import deque
from dataclasses import dataclass

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SmsMessage:
    phone: str
    text: str


outbox: deque[SmsMessage] = deque(maxlen=1000)


class FakeSmsSender:
    def send_message(self, *, phone: str, text: str) -> None:
        outbox.append(SmsMessage(phone, text))
        logger.info("SMS to %s: %s", phone, text)


def find_latest_message(phone: str | None) -> SmsMessage | None:
    """Returns the latest message to `phone`, or to anyone if `phone` is None."""
    messages = [message for message in list(outbox) if phone in (None, message.phone)]
    return messages[-1] if messages else None
