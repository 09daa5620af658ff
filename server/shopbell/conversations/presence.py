"""Typing indicators. They are published and never stored."""

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.access import Principal
from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import TypingEvent
from shopbell.conversations.service import get_conversation
from shopbell.errors import NotFoundError
from shopbell.realtime.publisher import publish_event
from shopbell.realtime.schemas import TypingCommand
from shopbell.realtime.topics import get_store_topic, get_visitor_topic
from shopbell.widget.schemas import WidgetTypingEvent


async def publish_agent_typing(
    session: AsyncSession, *, principal: Principal, command: TypingCommand
) -> None:
    try:
        conversation = await get_conversation(
            session, principal=principal, conversation_id=command.conversation_id
        )
    except NotFoundError:
        # The conversation can be erased while the agent types. That must not close the socket.
        return
    event = TypingEvent(
        conversation_id=conversation.id, agent_id=principal.agent_id, is_note=command.is_note
    )
    publish_event(session, get_store_topic(conversation.store_id), event)
    if not command.is_note:
        visitor_topic = get_visitor_topic(conversation.customer.external_ref)
        publish_event(session, visitor_topic, WidgetTypingEvent())


def publish_customer_typing(session: AsyncSession, *, conversation: Conversation) -> None:
    event = TypingEvent(conversation_id=conversation.id, agent_id=None, is_note=False)
    publish_event(session, get_store_topic(conversation.store_id), event)
