from base64 import b64encode
from unittest.mock import Mock

import pytest
from django.db import OperationalError
from redis import RedisError
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client


def test_validation_error_names_its_fields():
    response = create_client().post("/auth/sign-in", {"phone": "13800138000"})

    assert response.json()["fieldErrors"] == {"code": ["required"]}


def test_invalid_token_has_the_common_error_format():
    response = create_client().get("/me", HTTP_AUTHORIZATION="Bearer invalid")

    assert set(response.json()) == {"code", "message"}


def test_oversized_body_is_refused(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 100

    response = create_client().post("/auth/refresh", {"refresh": "x" * 200})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_cursor_with_an_invalid_position_is_not_found():
    response = create_client(UserFactory()).get("/articles", {"cursor": b64encode(b"p=abc")})

    assert response.status_code == 404


@pytest.mark.parametrize("depth", [600, 100_000])
def test_deeply_nested_body_is_refused(depth):
    body = "[" * depth + "]" * depth

    response = create_client().post("/auth/code", body, content_type="application/json")

    assert response.status_code == 400


@pytest.mark.parametrize("charset", ["hex", "zlib", "undefined", "unknown"])
def test_body_with_an_invalid_charset_is_refused(charset):
    content_type = f"application/json; charset={charset}"

    response = create_client().generic("POST", "/auth/code", b"{}", content_type=content_type)

    assert response.status_code == 400


def test_unknown_path_has_the_common_error_format():
    response = create_client().get("/posts/not-a-uuid")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_oversized_query_has_the_common_error_format():
    response = create_client(UserFactory()).get("/articles", {"topic": ["food"] * 1001})

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize(
    ("error_class", "expected_status"),
    [(OperationalError, 503), (RedisError, 503), (KeyError, 500)],
)
def test_server_failure_has_the_common_error_format(monkeypatch, error_class, expected_status):
    monkeypatch.setattr("core.views.HealthView.get", Mock(side_effect=error_class))

    response = APIClient(raise_request_exception=False).get("/health")

    assert (response.status_code, response.json()["code"]) == (expected_status, "server_error")
