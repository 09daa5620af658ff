"""A stand-in for the agent socket that replays scripted frames.

Usage: python replay_server.py SCRIPT_JSON

The script has one list of steps for each successive connection. A step is one of:

    {"expect": "subscribe"}    wait for a client frame of this type
    {"send": {"type": "..."}}  send this frame
    {"close": 1012}            close the connection with this code

The server prints its URL, then one JSON line for each connection and each frame that it receives.
"""

import asyncio
import json
import sys
from contextlib import suppress
from typing import Any

from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed

Step = dict[str, Any]


def print_record(**fields: object) -> None:
    print(json.dumps(fields), flush=True)


async def receive_frame(connection: ServerConnection) -> dict[str, Any]:
    frame: dict[str, Any] = json.loads(await connection.recv())
    print_record(frame=frame)
    return frame


async def run_step(connection: ServerConnection, step: Step) -> None:
    match step:
        case {"expect": frame_type}:
            while (await receive_frame(connection))["type"] != frame_type:
                pass
        case {"send": frame}:
            await connection.send(json.dumps(frame))
        case {"close": code}:
            await connection.close(code)
        case _:
            raise ValueError(f"step={step} has none of the keys expect, send and close")


async def serve_script(script: list[list[Step]]) -> None:
    remaining_connections = iter(script)

    async def handle_connection(connection: ServerConnection) -> None:
        assert connection.request is not None
        print_record(authorization=connection.request.headers.get("Authorization"))
        with suppress(ConnectionClosed):
            for step in next(remaining_connections, []):
                await run_step(connection, step)
            while True:
                await receive_frame(connection)

    async with serve(handle_connection, "127.0.0.1", 0) as server:
        port = next(iter(server.sockets)).getsockname()[1]
        print_record(url=f"ws://127.0.0.1:{port}")
        await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(serve_script(json.loads(sys.argv[1])))
