"""The agents' socket."""

from uuid import UUID

from fastapi import APIRouter, WebSocket
from pydantic import TypeAdapter

from shopbell.alerts.acknowledgement import acknowledge_push
from shopbell.auth.access import Principal, load_principal, require_membership
from shopbell.auth.tokens import Audience, TokenClaims
from shopbell.context import AppContext, Context
from shopbell.conversations.presence import publish_agent_typing
from shopbell.database import begin_transaction
from shopbell.realtime import topics
from shopbell.realtime.connection import serve_socket
from shopbell.realtime.hub import Subscriber
from shopbell.realtime.schemas import (
    AckCommand,
    AgentCommand,
    PingCommand,
    PongEvent,
    SubscribeCommand,
    SubscribedEvent,
    TypingCommand,
)

router = APIRouter()
command_adapter: TypeAdapter[AgentCommand] = TypeAdapter(AgentCommand)


@router.websocket("/ws")
async def serve_agent_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context, Audience.AGENT, AgentSocketHandler)


class AgentSocketHandler:
    agent_id: UUID

    def __init__(self, context: AppContext, subscriber: Subscriber, claims: TokenClaims) -> None:
        self.context = context
        self.subscriber = subscriber
        self.session_id = claims.subject_id
        self.subscription_topics: set[str] = set()

    async def handle_open(self) -> None:
        # Each topic that can close the socket is joined before the check that it invalidates.
        self.context.hub.join_topics(self.subscriber, [topics.get_session_topic(self.session_id)])
        self.agent_id = (await self.load_principal()).agent_id
        self.context.hub.join_topics(self.subscriber, [topics.get_agent_topic(self.agent_id)])

    async def handle_frame(self, frame: str | bytes) -> None:
        match command_adapter.validate_json(frame):
            case PingCommand():
                self.subscriber.queue_frame(PongEvent().model_dump_json())
            case SubscribeCommand(store_id=store_id):
                await self.subscribe_to_store(store_id)
            case AckCommand(id=push_id):
                async with begin_transaction(self.context.engine) as session:
                    await acknowledge_push(session, agent_id=self.agent_id, push_id=push_id)
            case TypingCommand() as command:
                async with begin_transaction(self.context.engine) as session:
                    principal = await load_principal(session, session_id=self.session_id)
                    await publish_agent_typing(session, principal=principal, command=command)

    async def subscribe_to_store(self, store_id: UUID) -> None:
        principal = await self.load_principal()
        require_membership(principal, store_id=store_id)
        self.context.hub.leave_topics(
            self.subscriber, self.subscription_topics & self.subscriber.topics
        )
        self.subscription_topics = list_subscription_topics(principal, store_id)
        self.context.hub.join_topics(self.subscriber, self.subscription_topics)
        confirmation = SubscribedEvent(store_id=store_id, server_time=self.context.clock.get_time())
        self.subscriber.queue_frame(confirmation.model_dump_json())

    async def load_principal(self) -> Principal:
        async with begin_transaction(self.context.engine) as session:
            return await load_principal(session, session_id=self.session_id)


def list_subscription_topics(principal: Principal, store_id: UUID) -> set[str]:
    push_topics = {
        topics.get_push_topic(membership.store_id, recipient_id)
        for membership in principal.memberships.values()
        if membership.active and membership.push_enabled
        for recipient_id in (principal.agent_id, None)
    }
    return {
        topics.get_store_topic(store_id),
        topics.get_member_topic(store_id, principal.agent_id),
        *push_topics,
    }
