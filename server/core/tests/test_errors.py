from base64 import b64encode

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
