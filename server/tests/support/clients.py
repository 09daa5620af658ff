"""HTTP clients that act as one agent or one visitor."""

from uuid import uuid4

import httpx2
from websockets.asyncio.client import connect

from shopbell.realtime.topics import get_session_topic, get_visitor_topic
from tests.support.sockets import SocketClient
from tests.support.waiting import TIMEOUT_SECONDS


def get_error(response):
    return response.status_code, response.json().get("code")


class ApiClient(httpx2.AsyncClient):
    def __init__(self, server):
        # Without verify=False each client loads the CA bundle, which plain HTTP does not use.
        super().__init__(base_url=server.url, timeout=TIMEOUT_SECONDS, verify=False)
        self.server = server

    async def open_socket(self, path, *, topic=None):
        authorization = self.headers.get("Authorization")
        connection = await self.server.resources.enter_async_context(
            connect(
                self.server.url.replace("http", "ws", 1) + path,
                additional_headers={"Authorization": authorization} if authorization else None,
                max_queue=None,
            )
        )
        return SocketClient(connection, server=self.server, topic=topic)


class AgentClient(ApiClient):
    def __init__(self, server, *, agent_id, email, store_id, session_id, refresh_token):
        super().__init__(server)
        self.agent_id = agent_id
        self.email = email
        self.store_id = store_id
        self.session_id = session_id
        self.refresh_token = refresh_token

    async def subscribe(self):
        socket = await self.open_socket("/ws", topic=get_session_topic(self.session_id))
        await socket.send_command("subscribe", store_id=self.store_id)
        await socket.receive_event("subscribed")
        # Events of earlier requests may still be in transit.
        await socket.receive_pending_events()
        return socket

    async def post_message(self, conversation_id, body="Hello from the store", **fields):
        form = {"client_id": str(uuid4()), "body": body, **fields}
        return await self.post(f"/conversations/{conversation_id}/messages", json=form)

    async def send_message(self, *arguments, **fields):
        return (await self.post_message(*arguments, **fields)).raise_for_status().json()

    async def fetch_json(self, path, **query):
        return (await self.get(path, params=query)).raise_for_status().json()

    async def update_status(self, conversation_id, status, **fields):
        path = f"/conversations/{conversation_id}/status"
        return await self.put(path, json={"status": status, **fields})

    async def update_assignee(self, conversation_id, assignee_id, **fields):
        path = f"/conversations/{conversation_id}/assignee"
        return await self.put(path, json={"assignee_id": assignee_id, **fields})

    async def mark_read(self, conversation_id, sequence):
        path = f"/conversations/{conversation_id}/read-state"
        return await self.put(path, json={"sequence": sequence})

    async def fetch_inbox(self, **query):
        return (await self.fetch_json(f"/stores/{self.store_id}/conversations", **query))["items"]

    async def fetch_conversation(self, conversation_id):
        return await self.fetch_json(f"/conversations/{conversation_id}")

    async def fetch_messages(self, conversation_id, **query):
        path = f"/conversations/{conversation_id}/messages"
        return (await self.fetch_json(path, **query))["items"]


class VisitorClient(ApiClient):
    def __init__(self, server, *, store_id, visitor_ref, name):
        super().__init__(server)
        self.store_id = store_id
        self.visitor_ref = visitor_ref
        self.name = name

    async def subscribe(self):
        socket = await self.open_socket("/widget/ws", topic=get_visitor_topic(self.visitor_ref))
        await socket.receive_event("ready")
        await socket.receive_pending_events()
        return socket

    async def post_message(self, text="Hello from a customer", **fields):
        form = {
            "store_id": self.store_id,
            "visitor_ref": self.visitor_ref,
            "visitor_name": self.name,
            "text": text,
            "attachments": [],
            "sent_at": "2027-01-11T12:00:00Z",
            **fields,
        }
        return await self.post("/widget/messages", json=form)

    async def send_message(self, *arguments, **fields):
        return (await self.post_message(*arguments, **fields)).raise_for_status().json()

    async def fetch_messages(self):
        return (await self.get("/widget/messages")).raise_for_status().json()["items"]
