"""A stand-in for the chat socket that returns each frame: `python -m dev.echo_server PORT`.

Port 0 selects a free port. The port is printed once the server listens.
"""

import asyncio
import sys
from contextlib import suppress

from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed


async def echo_frames(connection: ServerConnection) -> None:
    with suppress(ConnectionClosed):
        async for frame in connection:
            await connection.send(frame)


async def run_server(port: int) -> None:
    async with serve(echo_frames, "127.0.0.1", port) as server:
        [listener] = server.sockets
        print(listener.getsockname()[1], flush=True)
        await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(run_server(int(sys.argv[1])))
