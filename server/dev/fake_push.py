import logging
from collections import deque

from notifications.push import PushMessage

logger = logging.getLogger(__name__)

outbox: deque[PushMessage] = deque(maxlen=1000)


class FakePushSender:
    def send_message(self, message: PushMessage) -> None:
        outbox.append(message)
        logger.info("Push to user %s: %s", message.user_id, message.text)
