"""Sends 5,000 messages in batches, and causes one fault in the middle of each batch."""

import asyncio

from shopbell.stores.models import Role
from tests_faults import faults
from tests_faults.replicas import AgentReplica, VisitorReplica
from tests_faults.senders import AgentSender, VisitorSender

CONVERSATION_COUNT = 10
MESSAGES_BEFORE_FAULT = 50
SHORT_TEXT = "Where is my order?"
# At three bytes a character, a batch overflows the kernel's buffers of a stalled socket.
LONG_TEXT = "注文" * 2000

# (fault, messages per sender, text). The SMTP fault is first because its retry takes a minute.
BATCHES = [
    (faults.fail_smtp_server, 25, SHORT_TEXT),
    (faults.kill_first_api_process, 25, SHORT_TEXT),
    (faults.kill_workers, 25, SHORT_TEXT),
    (faults.restart_database, 25, SHORT_TEXT),
    (faults.fail_media_storage, 20, SHORT_TEXT),
    (faults.kill_second_api_process, 25, SHORT_TEXT),
    (faults.crash_database, 25, SHORT_TEXT),
    (faults.stall_subscriber, 55, LONG_TEXT),
    (faults.terminate_listen_connections, 25, SHORT_TEXT),
]


class Scenario:
    def __init__(self, deployment):
        self.deployment = deployment
        self.senders = []
        self.overdue_conversation_ids = []

    async def create_clients(self):
        deployment, server = self.deployment, self.deployment.server
        self.store_id = await server.create_store()
        self.admin = await server.create_agent(self.store_id, role=Role.ADMIN)
        for _ in range(CONVERSATION_COUNT):
            visitor, conversation_id = await self.create_conversation()
            agent = await server.create_agent(self.store_id)
            self.senders += [
                VisitorSender(deployment, visitor, conversation_id),
                AgentSender(deployment, agent, conversation_id),
            ]
        urls = deployment.api_urls
        self.agent_replicas = [AgentReplica(deployment, self.admin, url) for url in urls]
        self.visitor_replicas = [
            VisitorReplica(deployment, self.senders[0].client, url) for url in urls
        ]

    async def create_conversation(self):
        visitor = await self.deployment.server.create_visitor(self.store_id)
        message = await visitor.send_message()
        [(conversation_id,)] = await self.deployment.execute_sql(
            "SELECT conversation_id::text FROM messages WHERE id = %s", [message["id"]]
        )
        return visitor, conversation_id

    async def start_timer(self):
        """Add an unanswered conversation whose 10 minute delay ends in two seconds."""
        _, conversation_id = await self.create_conversation()
        await self.deployment.execute_sql(
            "UPDATE conversations SET unanswered_since = now() - interval '598 seconds'"
            " WHERE id = %s RETURNING id",
            [conversation_id],
        )
        self.overdue_conversation_ids.append(conversation_id)

    def count_acknowledged_messages(self):
        return sum(len(sender.acknowledged_messages) for sender in self.senders)

    async def run_batch(self, cause_fault, message_count, text):
        await self.start_timer()
        threshold = self.count_acknowledged_messages() + MESSAGES_BEFORE_FAULT
        self.batch = asyncio.gather(
            *(sender.send_messages(message_count, text) for sender in self.senders)
        )
        await faults.wait_for_condition(lambda: self.count_acknowledged_messages() >= threshold)
        await cause_fault(self)
        await self.batch
        await self.deployment.wait_until_ready()
