"""Sends requests that Schemathesis generates from openapi.yaml. Each run sends the same ones."""

import json
import os
import re
from datetime import timedelta

import httpx
import pytest
import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.db import transaction
from hypothesis import HealthCheck, Phase, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from core.tests.fuzzing_scenario import create_scenario
from core.tests.helpers import create_client

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, response_schema_conformance]
MALFORMED_VALUES = [
    "\x00",
    "\ud800",
    float("nan"),
    10**40,
    "1e999999999999999999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    [[]],
    {},
    None,
]


def build_path(case, scenario):
    path = re.sub(
        r"([\w-]+)/(\{\w+\})",
        lambda match: f"{match[1]}/{scenario.ids_by_collection.get(match[1], match[2])}",
        case.operation.path,
    )
    return path.format(**case.path_parameters)


def draw_bodies(data, case, scenario):
    """Returns the generated body, a copy with one malformed field, and a malformed body."""
    if case.media_type != "application/json" or not isinstance(case.body, dict) or not case.body:
        return [{}]
    body = dict(case.body)
    if "profileId" in body:
        body["profileId"] = scenario.ids_by_collection["profiles"]
    field_name = data.draw(strategies.sampled_from(sorted(body)))
    malformed_value = data.draw(strategies.sampled_from(MALFORMED_VALUES))
    return [body, body | {field_name: malformed_value}, malformed_value]


@transaction.atomic
def send_request_and_roll_back(user, case, path, body):
    cache.clear()  # Resets the throttles.
    response = create_client(user).generic(
        case.method, path, json.dumps(body), "application/json", query_params=case.query
    )
    transaction.set_rollback(True)
    return response


def convert_response(response):
    """Schemathesis reads httpx's responses, but not those of Django's test client."""
    request = httpx.Request(
        response.wsgi_request.method, response.wsgi_request.build_absolute_uri()
    )
    converted = httpx.Response(
        response.status_code, headers=response.headers, content=response.content, request=request
    )
    converted.elapsed = timedelta()
    return converted


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_a_documented_response(operation):
    scenario = create_scenario()

    @given(case=operation.as_strategy(), data=strategies.data())
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case, data):
        for body in draw_bodies(data, case, scenario):
            for user in scenario.users:
                response = send_request_and_roll_back(user, case, build_path(case, scenario), body)
                case.validate_response(convert_response(response), checks=CHECKS)

    check_case()
