import os
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "abcdefghijklmnopqrstuvwxyz" * 2,
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres:///isletta",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "SMS_GATEWAY_URL": "http://127.0.0.1/sms",
    "SMS_GATEWAY_TOKEN": "token",
    "HELPLINE_PHONE": "+12025550199",
}


def run_deploy_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean():
    result = run_deploy_check(PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "SMS_GATEWAY_URL"])
def test_start_up_names_a_missing_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_deploy_check(environment)

    assert f"Set the {name} environment variable" in result.stderr
