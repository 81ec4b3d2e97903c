"""Runs the ACCESS_RULES that each app declares in tests/access_rules.py."""

from importlib import import_module

import pytest
from django.conf import settings
from drf_spectacular.generators import SchemaGenerator

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client

ACCESS_RULES = {}
for path in sorted(settings.BASE_DIR.glob("*/tests/access_rules.py")):
    ACCESS_RULES |= import_module(f"{path.parts[-3]}.tests.access_rules").ACCESS_RULES


def send_request(client, endpoint):
    method, path_template = endpoint.split()
    parameters = ACCESS_RULES[endpoint].create_request()
    body = parameters.pop("body", None)
    return getattr(client, method.lower())(path_template.format(**parameters), body)


def test_every_endpoint_has_an_access_rule():
    paths = SchemaGenerator(urlconf="config.urls").get_schema(public=True)["paths"]

    endpoints = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert endpoints == set(ACCESS_RULES)


@pytest.mark.parametrize("endpoint", ACCESS_RULES)
def test_anonymous_status(endpoint):
    response = send_request(create_client(), endpoint)

    assert response.status_code == ACCESS_RULES[endpoint].anonymous


@pytest.mark.parametrize("endpoint", ACCESS_RULES)
def test_other_user_status(endpoint):
    response = send_request(create_client(UserFactory()), endpoint)

    assert response.status_code == ACCESS_RULES[endpoint].other_user
