import subprocess
import sys

import pytest
from django.conf import settings

from dev.production_processes import build_production_environment


def run_deploy_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean():
    result = run_deploy_check(build_production_environment())

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "SMS_GATEWAY_URL"])
def test_start_up_names_a_missing_variable(name):
    environment = build_production_environment()
    del environment[name]

    result = run_deploy_check(environment)

    assert f"Set the {name} environment variable" in result.stderr
