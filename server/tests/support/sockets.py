import asyncio
import json

from tests.support.waiting import TIMEOUT_SECONDS


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_command(self, type, **fields):
        await self.connection.send(json.dumps({"type": type, **fields}))

    async def receive_until(self, event_type):
        """Return every event up to and including the next one of `event_type`."""
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not events or events[-1]["type"] != event_type:
                events.append(json.loads(await self.connection.recv()))
        return events

    async def receive_event(self, event_type):
        return (await self.receive_until(event_type))[-1]

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code
