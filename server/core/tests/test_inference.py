from contextlib import suppress
from threading import BoundedSemaphore

import pytest
from django.db import connection

from core import inference
from core.errors import ApiError
from core.inference import reserve_inference_slot
from core.tests.helpers import run_concurrently


@pytest.fixture(autouse=True)
def use_single_slot(monkeypatch):
    monkeypatch.setattr(inference, "inference_semaphore", BoundedSemaphore(1))
    monkeypatch.setattr(inference, "QUEUE_TIMEOUT_SECONDS", 0)


def test_request_is_refused_while_every_slot_is_reserved():
    with reserve_inference_slot(), pytest.raises(ApiError) as error, reserve_inference_slot():
        pass

    assert error.value.get_codes() == "recognition_busy"


def test_failed_inference_releases_its_slot():
    with suppress(RuntimeError), reserve_inference_slot():
        raise RuntimeError("Inference failed")

    assert inference.inference_semaphore.acquire(blocking=False)


def test_inference_holds_no_database_connection():
    def get_connection_during_inference():
        connection.ensure_connection()
        with reserve_inference_slot():
            return connection.connection

    assert run_concurrently([get_connection_during_inference]) == [None]
