from pydantic import TypeAdapter

from shopbell.auth.tokens import TokenClaims
from shopbell.context import AppContext
from shopbell.conversations.presence import publish_customer_typing
from shopbell.database import begin_transaction
from shopbell.realtime.hub import Subscriber
from shopbell.realtime.schemas import PingCommand, PongEvent
from shopbell.realtime.topics import get_visitor_topic
from shopbell.widget.schemas import WidgetCommand, WidgetReadyEvent, WidgetTypingCommand
from shopbell.widget.service import find_visitor_conversation, get_visitor

command_adapter: TypeAdapter[WidgetCommand] = TypeAdapter(WidgetCommand)


class VisitorSocketHandler:
    def __init__(self, context: AppContext, subscriber: Subscriber, claims: TokenClaims) -> None:
        self.context = context
        self.subscriber = subscriber
        self.visitor_id = claims.subject_id

    async def handle_open(self) -> None:
        # Joining first means that an erasure after the check below closes this socket.
        self.context.hub.join_topics(self.subscriber, [get_visitor_topic(self.visitor_id)])
        async with begin_transaction(self.context.engine) as session:
            await get_visitor(session, visitor_id=self.visitor_id)
        self.subscriber.queue_frame(WidgetReadyEvent().model_dump_json())

    async def handle_frame(self, frame: str | bytes) -> None:
        match command_adapter.validate_json(frame):
            case PingCommand():
                self.subscriber.queue_frame(PongEvent().model_dump_json())
            case WidgetTypingCommand():
                await self.publish_typing()

    async def publish_typing(self) -> None:
        async with begin_transaction(self.context.engine) as session:
            if conversation := await find_visitor_conversation(session, visitor_id=self.visitor_id):
                publish_customer_typing(session, conversation=conversation)
