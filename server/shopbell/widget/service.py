"""Visitor sessions, and what a visitor reads."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shopbell.auth.tokens import Audience, TokenCodec
from shopbell.conversations.events import record_conversation_change
from shopbell.conversations.models import Conversation
from shopbell.conversations.service import add_row_lock
from shopbell.customers.models import Customer, Visitor
from shopbell.database import use_custom_plans
from shopbell.errors import NotFoundError, UnauthorizedError
from shopbell.media.signing import MediaUrlSigner
from shopbell.messages.history import PAGE_SIZE
from shopbell.messages.models import Message
from shopbell.stores.models import Store
from shopbell.widget.schemas import VisitorSession, WidgetMessagePage
from shopbell.widget.visibility import SELECT_VISIBLE_MESSAGES, serialize_widget_message

VISITOR_TOKEN_LIFETIME = timedelta(days=365)

SELECT_VISITOR = select(Visitor).where(Visitor.id == bindparam("visitor_id"))
LOCK_VISITOR = SELECT_VISITOR.with_for_update(key_share=True)
SELECT_VISITOR_CONVERSATION = (
    select(Conversation)
    .join(Conversation.customer)
    .options(contains_eager(Conversation.customer))
    .where(Customer.external_ref == bindparam("visitor_id"))
)
LOCK_VISITOR_CONVERSATION = add_row_lock(SELECT_VISITOR_CONVERSATION)


async def start_visitor_session(
    session: AsyncSession, *, store_id: UUID, tokens: TokenCodec, now: datetime
) -> VisitorSession:
    if await session.get(Store, store_id) is None:
        raise NotFoundError("store", store_id)
    visitor = Visitor(store_id=store_id, created_at=now)
    session.add(visitor)
    await session.flush()
    token = tokens.encode_token(
        Audience.VISITOR, subject_id=visitor.id, expires_at=now + VISITOR_TOKEN_LIFETIME
    )
    return VisitorSession(visitor_ref=visitor.id, visitor_token=token)


async def get_visitor(session: AsyncSession, *, visitor_id: UUID, lock: bool = False) -> Visitor:
    statement = LOCK_VISITOR if lock else SELECT_VISITOR
    visitor = await session.scalar(statement, {"visitor_id": visitor_id})
    if visitor is None:
        raise UnauthorizedError("session_ended", f"visitor_ref={visitor_id} does not exist")
    return visitor


async def find_visitor_conversation(
    session: AsyncSession, *, visitor_id: UUID, lock: bool = False
) -> Conversation | None:
    statement = LOCK_VISITOR_CONVERSATION if lock else SELECT_VISITOR_CONVERSATION
    return await session.scalar(statement, {"visitor_id": visitor_id})


async def list_visitor_messages(
    session: AsyncSession, *, visitor: Visitor, before_id: UUID | None, signer: MediaUrlSigner
) -> WidgetMessagePage:
    conversation = await find_visitor_conversation(session, visitor_id=visitor.id)
    if conversation is None:
        return WidgetMessagePage(items=[], has_more=False)
    await use_custom_plans(session)
    statement = SELECT_VISIBLE_MESSAGES.where(Message.conversation_id == conversation.id)
    if before_id is not None:
        before_sequence = await get_message_sequence(session, conversation, before_id)
        statement = statement.where(Message.sequence < before_sequence)
    result = await session.execute(statement.order_by(Message.sequence.desc()).limit(PAGE_SIZE + 1))
    rows = result.unique().all()
    return WidgetMessagePage(
        items=[
            serialize_widget_message(
                message, sender_name, signer.sign_attachments(message.attachments)
            )
            for message, sender_name in reversed(rows[:PAGE_SIZE])
        ],
        has_more=len(rows) > PAGE_SIZE,
    )


async def mark_messages_seen(session: AsyncSession, *, visitor: Visitor, message_id: UUID) -> None:
    conversation = await find_visitor_conversation(session, visitor_id=visitor.id, lock=True)
    if conversation is None:
        raise NotFoundError("message", message_id)
    sequence = await get_message_sequence(session, conversation, message_id)
    if sequence > conversation.customer_read_sequence:
        conversation.customer_read_sequence = sequence
        record_conversation_change(session, conversation)


async def get_message_sequence(
    session: AsyncSession, conversation: Conversation, message_id: UUID
) -> int:
    sequence = await session.scalar(
        select(Message.sequence).where(
            Message.id == message_id,
            Message.conversation_id == conversation.id,
            ~Message.is_staff_only,
        )
    )
    if sequence is None:
        raise NotFoundError("message", message_id)
    return sequence
