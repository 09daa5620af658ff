import asyncio
import json
from uuid import uuid4

from pydantic import BaseModel

from shopbell.realtime.publisher import publish_event
from tests.support.waiting import TIMEOUT_SECONDS


class MarkerEvent(BaseModel):
    type: str


class SocketClient:
    def __init__(self, connection, *, server, topic):
        self.connection = connection
        self.server = server
        self.topic = topic

    async def send_command(self, type, **fields):
        await self.connection.send(json.dumps({"type": type, **fields}))

    async def receive_until(self, event_type):
        """Return every event up to and including the next one of `event_type`."""
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not events or events[-1]["type"] != event_type:
                event = json.loads(await self.connection.recv())
                # The sockets of one session also receive each other's markers.
                if event["type"] == event_type or not event["type"].startswith("marker."):
                    events.append(event)
        return events

    async def receive_event(self, event_type):
        return (await self.receive_until(event_type))[-1]

    async def receive_pending_events(self):
        """Return the unread events of every transaction that has committed so far."""
        # Delivery follows commit order, so the marker arrives after all of them.
        marker = MarkerEvent(type=f"marker.{uuid4()}")
        async with self.server.begin_transaction() as session:
            publish_event(session, self.topic, marker)
        return (await self.receive_until(marker.type))[:-1]

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code
