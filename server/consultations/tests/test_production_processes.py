"""Separate processes with the production settings and a real Redis."""

import json
import os
import uuid
from datetime import timedelta

import httpx
import pytest
import redis
from celery import Celery
from django.conf import settings
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken
from websockets.sync.client import connect

from consultations.models import Consultation
from consultations.tests.factories import ConsultationFactory
from consultations.tests.helpers import build_message_body
from dev.production_processes import (
    REDIS_URL,
    find_free_port,
    run_production_process,
    run_production_server,
    wait_until,
)


def is_redis_reachable():
    try:
        return redis.from_url(REDIS_URL).ping()
    except (redis.ConnectionError, redis.TimeoutError):
        return False


pytestmark = [
    pytest.mark.django_db(transaction=True),
    pytest.mark.skipif(
        not os.environ.get("CI") and not is_redis_reachable(), reason="Redis is unreachable"
    ),
]


def build_proxied_headers(user):
    return {"Authorization": f"Bearer {AccessToken.for_user(user)}", "X-Forwarded-Proto": "https"}


def test_message_crosses_server_processes(consultation, owner, staff_user):
    sender_port, recipient_port = find_free_port(), find_free_port()
    path = f"/consultations/{consultation.id}"
    with (
        run_production_server(sender_port),
        run_production_server(recipient_port),
        connect(
            f"ws://127.0.0.1:{recipient_port}{path}/events",
            additional_headers=build_proxied_headers(owner),
            proxy=None,
        ) as socket,
    ):
        response = httpx.post(
            f"http://127.0.0.1:{sender_port}{path}/messages",
            headers=build_proxied_headers(staff_user),
            json=build_message_body(),
            timeout=30,
        )
        event = json.loads(socket.recv(timeout=30))

    assert event == {"type": "message", "message": response.json()}


def test_celery_worker_runs_escalation_job():
    waiting = ConsultationFactory(opened_at=timezone.now() - timedelta(hours=25))
    escalated = Consultation.objects.exclude(escalated_at=None)
    task_name = settings.CELERY_BEAT_SCHEDULE["escalate_waiting_consultations"]["task"]
    queue = f"test-{uuid.uuid4()}"
    worker_options = ["--pool=solo", f"--queues={queue}", "--without-mingle", "--without-gossip"]

    with (
        run_production_process("celery", "--app=config", "worker", *worker_options),
        Celery(broker=REDIS_URL, set_as_current=False) as producer,
    ):
        producer.send_task(task_name, queue=queue)
        wait_until(escalated.exists, "the escalation")

    assert list(escalated) == [waiting]
