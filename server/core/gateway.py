from typing import Any

import httpx

GATEWAY_TIMEOUT_SECONDS = 8


class DeliveryError(Exception):
    """An SMS or push message was not accepted. The error's text contains none of the message."""


def post_to_gateway(*, url: str, token: str, body: dict[str, Any]) -> None:
    headers = {"Authorization": f"Bearer {token}"}
    try:
        response = httpx.post(url, json=body, headers=headers, timeout=GATEWAY_TIMEOUT_SECONDS)
        response.raise_for_status()
    except httpx.HTTPError as error:
        raise DeliveryError(f"Gateway request failed: {type(error).__name__}") from error
