import threading
import time
from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand, CommandParser
from django.db import connection
from django.utils.module_loading import import_string

JOB_INTERVAL_SECONDS = 60


class Command(BaseCommand):
    help = "Serves the API and runs the periodic jobs, without Redis or a Celery worker."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true")

    def handle(self, *args: Any, **options: Any) -> None:
        threading.Thread(target=run_periodic_jobs, daemon=True).start()
        uvicorn.run(
            ":".join(settings.ASGI_APPLICATION.rsplit(".", 1)),
            host=options["host"],
            port=options["port"],
            reload=options["reload"],
            lifespan="off",
            log_level="warning",
        )


def run_periodic_jobs() -> None:
    """Runs every job on one interval, which is safe because each job is idempotent."""
    while True:
        time.sleep(JOB_INTERVAL_SECONDS)
        for job in settings.CELERY_BEAT_SCHEDULE.values():
            import_string(job["task"]).apply()
        connection.close()
