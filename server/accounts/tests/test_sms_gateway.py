from unittest.mock import Mock

import httpx
import pytest

from accounts.sms import GatewaySmsSender
from core.tests.helpers import create_client

GATEWAY_URL = "http://127.0.0.1/sms"


@pytest.fixture
def gateway_post(settings, monkeypatch):
    settings.SMS_SENDER = "accounts.sms.GatewaySmsSender"
    settings.SMS_GATEWAY_URL = GATEWAY_URL
    settings.SMS_GATEWAY_TOKEN = "secret"
    post = Mock()
    monkeypatch.setattr(httpx, "post", post)
    return post


def test_message_is_posted_as_json(gateway_post):
    GatewaySmsSender().send_message(phone="+8613800138000", text="Hello")

    gateway_post.assert_called_once_with(
        GATEWAY_URL,
        json={"phone": "+8613800138000", "text": "Hello"},
        headers={"Authorization": "Bearer secret"},
        timeout=8,
    )


def test_gateway_failure_is_reported_to_the_app(gateway_post):
    gateway_post.return_value = httpx.Response(500, request=httpx.Request("POST", GATEWAY_URL))

    response = create_client().post("/auth/code", {"phone": "13800138000"})

    assert (response.status_code, response.json()["code"]) == (503, "sms_failed")
