"""Erases a customer with their conversation, messages, alerts and files."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.schemas import ConversationDeletedEvent
from shopbell.customers.models import Visitor
from shopbell.media.models import Media
from shopbell.messages.models import Message
from shopbell.privacy.models import ErasedConversation
from shopbell.realtime.publisher import close_sockets, publish_event
from shopbell.realtime.schemas import CloseCode
from shopbell.realtime.topics import get_store_topic, get_visitor_topic
from shopbell.widget.service import find_visitor_conversation

# An erasure can commit after `since` with an earlier `erased_at`, and machines' clocks differ.
IN_FLIGHT_MARGIN = timedelta(minutes=5)


async def erase_customer(session: AsyncSession, *, visitor_id: UUID, now: datetime) -> None:
    # Messages lock the conversation before the visitor, and a first message locks the visitor.
    await find_visitor_conversation(session, visitor_id=visitor_id, lock=True)
    await session.execute(select(Visitor.id).where(Visitor.id == visitor_id).with_for_update())
    conversation = await find_visitor_conversation(session, visitor_id=visitor_id, lock=True)

    expire_media = update(Media).values(delete_after=now, name="")
    await session.execute(expire_media.where(Media.uploader_visitor_id == visitor_id))
    if conversation:
        message_ids = select(Message.id).where(Message.conversation_id == conversation.id)
        await session.execute(expire_media.where(Media.message_id.in_(message_ids)))
        session.add(
            ErasedConversation(id=conversation.id, store_id=conversation.store_id, erased_at=now)
        )
        event = ConversationDeletedEvent(conversation_id=conversation.id)
        publish_event(session, get_store_topic(conversation.store_id), event)

    # Foreign keys cascade from the visitor to every row of the conversation.
    await session.execute(delete(Visitor).where(Visitor.id == visitor_id))
    close_sockets(session, get_visitor_topic(visitor_id), CloseCode.UNAUTHORIZED)


async def list_erased_conversation_ids(
    session: AsyncSession, *, store_id: UUID, since: datetime
) -> list[UUID]:
    conversation_ids = await session.scalars(
        select(ErasedConversation.id)
        .where(
            ErasedConversation.store_id == store_id,
            ErasedConversation.erased_at + IN_FLIGHT_MARGIN >= since,
        )
        .order_by(ErasedConversation.erased_at, ErasedConversation.id)
    )
    return list(conversation_ids)
