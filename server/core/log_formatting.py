import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, which can quote health data: PostgreSQL's quote the whole row."""

    def format(self, record: logging.LogRecord) -> str:
        record.exc_text = None  # Another formatter may have cached the unredacted traceback.
        return super().format(record)

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        exception = record.exc_info[1] if record.exc_info else None
        if exception and str(exception):
            # Celery and transaction.on_commit repeat the exception in the message.
            for text in (repr(exception), str(exception)):
                record.message = record.message.replace(text, type(exception).__name__)
        return super().formatMessage(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_type, _, stack = exc_info
        frames = "".join(traceback.format_tb(stack))
        return f"{frames}{exception_type.__module__}.{exception_type.__name__}"
