"""How many of a conversation's customer messages an agent has read. The count only increases."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.read_state import mark_conversation_alerts_read
from shopbell.auth.access import Principal
from shopbell.conversations.inbox import READ_MESSAGE_COUNT, build_read_state_join
from shopbell.conversations.models import Conversation, ReadState
from shopbell.conversations.schemas import ReadStateRead, ReadStateUpdatedEvent
from shopbell.conversations.service import get_conversation
from shopbell.database import use_custom_plans
from shopbell.errors import InvalidInputError
from shopbell.messages.models import Message
from shopbell.realtime.publisher import publish_event
from shopbell.realtime.topics import get_member_topic
from shopbell.stores.events import publish_store_update
from shopbell.stores.models import Membership


async def mark_conversation_read(
    session: AsyncSession,
    *,
    principal: Principal,
    conversation_id: UUID,
    sequence: int,
    now: datetime,
) -> ReadStateRead:
    conversation = await get_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    customer_message_count = await session.scalar(
        select(Message.customer_message_count).where(
            Message.conversation_id == conversation_id, Message.sequence == sequence
        )
    )
    if customer_message_count is None:
        raise InvalidInputError("invalid_sequence", f"no message has sequence={sequence}")

    statement = insert(ReadState).values(
        conversation_id=conversation_id,
        agent_id=principal.agent_id,
        read_message_count=customer_message_count,
        last_read_at=now,
    )
    counts = await session.scalars(
        keep_maximum_count(statement).returning(ReadState.read_message_count)
    )
    event = ReadStateUpdatedEvent(conversation_id=conversation_id, read_message_count=counts.one())
    publish_event(session, get_member_topic(conversation.store_id, principal.agent_id), event)
    await mark_conversation_alerts_read(
        session,
        membership=principal.memberships[conversation.store_id],
        conversation_id=conversation_id,
        read_message_count=event.read_message_count,
    )
    return ReadStateRead.model_validate(event)


async def mark_inbox_read(session: AsyncSession, *, membership: Membership, now: datetime) -> None:
    await use_custom_plans(session)
    unread_conversations = (
        select(
            Conversation.id,
            literal(membership.agent_id),
            Conversation.customer_message_count,
            literal(now),
        )
        .outerjoin(ReadState, build_read_state_join(membership.agent_id, Conversation.id))
        .where(
            Conversation.store_id == membership.store_id,
            Conversation.customer_message_count > READ_MESSAGE_COUNT,
        )
        # A fixed lock order prevents a deadlock between two devices of one agent.
        .order_by(Conversation.id)
    )
    statement = insert(ReadState).from_select(
        ["conversation_id", "agent_id", "read_message_count", "last_read_at"], unread_conversations
    )
    await session.execute(keep_maximum_count(statement))
    publish_store_update(
        session, store_id=membership.store_id, resource="read_states", agent_id=membership.agent_id
    )


def keep_maximum_count(statement: Insert) -> Insert:
    return statement.on_conflict_do_update(
        index_elements=[ReadState.conversation_id, ReadState.agent_id],
        set_={
            "read_message_count": func.greatest(
                ReadState.read_message_count, statement.excluded.read_message_count
            ),
            "last_read_at": statement.excluded.last_read_at,
        },
    )
