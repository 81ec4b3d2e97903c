"""Runs the server with the production settings, on Django's current database and a local Redis."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import quote

import httpx
from django.conf import settings
from django.db import connection

START_TIMEOUT_SECONDS = 120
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
def run_production_process(*module_arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(
        [sys.executable, "-m", *module_arguments],
        cwd=settings.BASE_DIR,
        env=build_production_environment(),
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_production_server(
    port: int, *, process_count: int = 1
) -> Iterator[subprocess.Popen[bytes]]:
    options = [
        f"--port={port}",
        f"--workers={process_count}",
        "--log-level=error",
        "--lifespan=off",
    ]
    with run_production_process("uvicorn", "config.asgi:application", *options) as process:
        wait_until_healthy(port)
        yield process


def wait_until_healthy(port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if httpx.get(f"http://127.0.0.1:{port}/health").is_success:
                return
        time.sleep(0.2)
    raise TimeoutError(f"Server on port {port} was not healthy in {START_TIMEOUT_SECONDS} s")
