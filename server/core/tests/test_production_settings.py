import subprocess
import sys

import pytest
from django.conf import settings

from dev.production_processes import build_production_environment


def run_command(arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def run_deploy_check(environment):
    return run_command(["check", "--deploy", "--fail-level", "WARNING"], environment)


def test_deploy_check_is_clean():
    result = run_deploy_check(build_production_environment())

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "SMS_GATEWAY_URL"])
def test_start_up_names_a_missing_variable(name):
    environment = build_production_environment()
    del environment[name]

    result = run_deploy_check(environment)

    assert f"Set the {name} environment variable" in result.stderr


def test_start_up_refuses_an_empty_variable():
    result = run_deploy_check(build_production_environment() | {"HELPLINE_PHONE": ""})

    assert "Set the HELPLINE_PHONE environment variable" in result.stderr


def test_request_error_is_logged_to_stderr():
    script = "import logging; logging.getLogger('django.request').error('failed')"

    result = run_command(["shell", "-c", script], build_production_environment())

    assert "ERROR django.request failed" in result.stderr
