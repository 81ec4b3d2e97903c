"""Limits how many requests of one process run a model at the same time.

Django's ASGI handler gives each request its own thread, and onnxruntime releases the GIL, so
inference blocks neither the event loop nor other views. Without a limit, a burst of photos would
still take every core and every pooled database connection.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from django.conf import settings
from django.db import connection
from rest_framework import status

from core.errors import ApiError

# Leaves time for the upload and the inference within the app's 15 s timeout.
QUEUE_TIMEOUT_SECONDS = 8

inference_semaphore = BoundedSemaphore(settings.INFERENCE_CONCURRENCY)


@contextmanager
def reserve_inference_slot() -> Iterator[None]:
    """Waits for a free slot, or raises `recognition_busy` after QUEUE_TIMEOUT_SECONDS."""
    if not connection.in_atomic_block:
        # Returns the connection to the pool; the request's next query takes one again.
        connection.close()
    if not inference_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ApiError(
            "recognition_busy",
            f"No inference slot became free in {QUEUE_TIMEOUT_SECONDS} s",
            status.HTTP_503_SERVICE_UNAVAILABLE,
        )
    try:
        yield
    finally:
        inference_semaphore.release()
