"""Clients that keep a copy of the server's state by following the sync protocol."""

import asyncio
import json
from contextlib import suppress
from socket import SO_RCVBUF, SOL_SOCKET

from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

RECONNECT_DELAY_SECONDS = 0.2
# The kernel would otherwise grow the buffer until it hides a stalled reader from the server.
RECEIVE_BUFFER_BYTES = 256 * 1024


class Replica:
    socket_path: str

    def __init__(self, deployment, client, api_url):
        self.deployment = deployment
        self.client = client
        self.socket_url = api_url.replace("http", "ws") + self.socket_path
        self.messages = {}
        self.connection_count = 0
        self.is_reading = asyncio.Event()
        self.is_reading.set()

    async def fetch_json(self, path, **query):
        return await self.deployment.request_json(self.client, "GET", path, params=query)

    async def follow_events(self):
        headers = {"Authorization": self.client.headers["Authorization"]}
        while True:
            with suppress(OSError, WebSocketException):
                # Without pings only the server can end the connection of a stalled reader.
                async with connect(
                    self.socket_url, additional_headers=headers, ping_interval=None
                ) as socket:
                    tcp_socket = socket.transport.get_extra_info("socket")
                    tcp_socket.setsockopt(SOL_SOCKET, SO_RCVBUF, RECEIVE_BUFFER_BYTES)
                    await self.subscribe(socket)
                    await socket.recv()
                    self.connection_count += 1
                    await self.resync()
                    async for frame in socket:
                        await self.is_reading.wait()
                        self.apply_event(json.loads(frame))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def merge_by_revision(entities, entity):
    if entity["revision"] > entities.get(entity["id"], {"revision": 0})["revision"]:
        entities[entity["id"]] = entity


class AgentReplica(Replica):
    socket_path = "/ws"

    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.conversations = {}
        self.cursors = {}

    async def subscribe(self, socket):
        await socket.send(json.dumps({"type": "subscribe", "store_id": self.client.store_id}))

    async def resync(self):
        inbox = await self.fetch_json(f"/stores/{self.client.store_id}/conversations")
        for conversation in inbox["items"]:
            merge_by_revision(self.conversations, conversation)
            await self.fetch_changes(conversation["id"])

    async def fetch_changes(self, conversation_id):
        has_more = True
        while has_more:
            page = await self.fetch_json(
                f"/conversations/{conversation_id}/messages",
                after=self.cursors.get(conversation_id, 0),
            )
            for message in page["items"]:
                merge_by_revision(self.messages, message)
            self.cursors[conversation_id], has_more = page["revision"], page["has_more"]

    def apply_event(self, event):
        if "message" in event:
            merge_by_revision(self.messages, event["message"])
        elif "conversation" in event:
            merge_by_revision(self.conversations, event["conversation"])

    def get_state(self):
        entities = self.messages | self.conversations
        return {id: (entity["revision"], entity.get("body")) for id, entity in entities.items()}


class VisitorReplica(Replica):
    socket_path = "/widget/ws"

    async def subscribe(self, socket):
        """The token alone subscribes a visitor."""

    async def resync(self):
        query, has_more = {}, True
        while has_more:
            page = await self.fetch_json("/widget/messages", **query)
            self.messages |= {message["id"]: message for message in page["items"]}
            query, has_more = {"before": page["items"][0]["id"]}, page["has_more"]

    def apply_event(self, event):
        if "message" in event:
            self.messages[event["message"]["id"]] = event["message"]

    def get_state(self):
        return {id: message["body"] for id, message in self.messages.items()}
