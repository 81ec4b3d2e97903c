"""Runs the server with the production settings, on Django's current database and a local Redis."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from urllib.parse import quote

import httpx
from django.conf import settings
from django.db import connection

WAIT_TIMEOUT_SECONDS = 120
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/15")


def build_production_environment() -> dict[str, str]:
    database = {
        name: quote(str(value), safe="") for name, value in connection.settings_dict.items()
    }
    return {
        "PATH": os.environ["PATH"],
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}".format(**database),
        "REDIS_URL": REDIS_URL,
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        # Nothing listens on the gateway's port, so a message is refused at once.
        "SMS_GATEWAY_URL": f"http://127.0.0.1:{find_free_port()}/sms",
        "SMS_GATEWAY_TOKEN": "unused",
        "EMAIL_URL": "dummymail://",
        "OPERATOR_EMAIL": settings.OPERATOR_EMAIL,
        "HELPLINE_PHONE": settings.HELPLINE_PHONE,
        "CLINIC_NAME": settings.CLINIC_NAME,
        "CLINIC_ADDRESS": settings.CLINIC_ADDRESS,
        "CLINIC_PHONE": settings.CLINIC_PHONE,
        "BANK_TRANSFER_DETAILS": settings.BANK_TRANSFER_DETAILS,
    }


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_production_process(
    *module_arguments: str, is_quiet: bool = False
) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(
        [sys.executable, "-m", *module_arguments],
        cwd=settings.BASE_DIR,
        env=build_production_environment(),
        stderr=subprocess.DEVNULL if is_quiet else None,
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_production_server(
    port: int, *, process_count: int = 1, is_quiet: bool = False
) -> Iterator[subprocess.Popen[bytes]]:
    options = [
        f"--port={port}",
        f"--workers={process_count}",
        "--log-level=error",
        "--lifespan=off",
    ]
    with run_production_process(
        "uvicorn", "config.asgi:application", *options, is_quiet=is_quiet
    ) as process:
        wait_until(lambda: is_healthy(port), f"the server on port {port}")
        yield process


def is_healthy(port: int) -> bool:
    try:
        return httpx.get(f"http://127.0.0.1:{port}/health").is_success
    except httpx.TransportError:
        return False


def wait_until(condition: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}")
        time.sleep(0.2)
