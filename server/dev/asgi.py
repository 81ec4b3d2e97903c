"""Lets the browser preview, whose WebSocket cannot send headers, authenticate its handshake."""

from collections.abc import Awaitable, Callable
from typing import Any

from config.asgi import application as production_application

Send = Callable[[dict[str, Any]], Awaitable[None]]


async def application(scope: dict[str, Any], receive: Callable[[], Any], send: Send) -> None:
    """Converts the subprotocols ["bearer", token] into an Authorization header."""

    async def send_with_subprotocol(message: dict[str, Any]) -> None:
        # A browser fails a handshake that selects none of the subprotocols it offered.
        is_acceptance = message["type"] == "websocket.accept"
        await send({**message, "subprotocol": "bearer"} if is_acceptance else message)

    match scope.get("subprotocols"):
        case ["bearer", token]:
            headers = [*scope["headers"], (b"authorization", f"Bearer {token}".encode())]
            scope = {**scope, "headers": headers}
            await production_application(scope, receive, send_with_subprotocol)
        case _:
            await production_application(scope, receive, send)
