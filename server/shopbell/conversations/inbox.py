"""The filtered and sorted conversation list, paged by keyset."""

import base64
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, NonNegativeInt
from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.conversations.models import Conversation, ReadState
from shopbell.conversations.schemas import (
    ConversationRead,
    InboxConversation,
    InboxPage,
    InboxQuery,
    InboxSort,
)
from shopbell.errors import InvalidInputError
from shopbell.schemas import Timestamp
from shopbell.stores.models import Membership

READ_MESSAGE_COUNT = func.coalesce(ReadState.read_message_count, 0)
IS_UNREAD = Conversation.customer_message_count > READ_MESSAGE_COUNT


@dataclass(frozen=True)
class Segment:
    """A run of the list that one index can return in order."""

    column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]
    is_descending: bool
    conditions: tuple[ColumnElement[bool], ...] = ()


SEGMENTS_BY_SORT: dict[InboxSort, list[Segment]] = {
    "newest": [Segment(Conversation.last_message_at, is_descending=True)],
    "latest": [Segment(Conversation.last_customer_message_at, is_descending=True)],
    "oldest": [Segment(Conversation.created_at, is_descending=False)],
    "longest_waiting": [
        Segment(
            Conversation.unanswered_since,
            is_descending=False,
            conditions=(Conversation.unanswered_since.is_not(None),),
        ),
        Segment(
            Conversation.last_message_at,
            is_descending=True,
            conditions=(Conversation.unanswered_since.is_(None),),
        ),
    ],
}


class Cursor(BaseModel):
    segment_index: NonNegativeInt
    time: Timestamp
    id: UUID


async def list_inbox(
    session: AsyncSession, *, membership: Membership, query: InboxQuery
) -> InboxPage:
    segments = SEGMENTS_BY_SORT[query.sort]
    cursor = decode_cursor(query.cursor, segment_count=len(segments)) if query.cursor else None
    filtered_statement = select_matching_conversations(membership, query)

    # One row beyond the limit shows whether another page exists.
    rows: list[tuple[int, InboxConversation]] = []
    for segment_index in range(cursor.segment_index if cursor else 0, len(segments)):
        statement = order_by_segment(filtered_statement, segments[segment_index], after=cursor)
        result = await session.execute(statement.limit(query.limit + 1 - len(rows)))
        rows += [(segment_index, serialize_inbox_conversation(*row)) for row in result]
        if len(rows) > query.limit:
            segment_index, last_item = rows[query.limit - 1]
            time = getattr(last_item, segments[segment_index].column.key)
            next_cursor = Cursor(segment_index=segment_index, time=time, id=last_item.id)
            items = [item for _, item in rows[: query.limit]]
            return InboxPage(items=items, next_cursor=encode_cursor(next_cursor))
        cursor = None
    return InboxPage(items=[item for _, item in rows], next_cursor=None)


async def load_inbox_conversations(
    session: AsyncSession, *, membership: Membership, conversation_ids: Collection[UUID]
) -> dict[UUID, InboxConversation]:
    statement = select_matching_conversations(membership, InboxQuery())
    rows = await session.execute(statement.where(Conversation.id.in_(conversation_ids)))
    items = [serialize_inbox_conversation(*row) for row in rows]
    return {item.id: item for item in items}


def select_matching_conversations(
    membership: Membership, query: InboxQuery
) -> Select[Conversation, int]:
    statement = (
        select(Conversation, READ_MESSAGE_COUNT)
        .outerjoin(ReadState, build_read_state_join(membership.agent_id))
        .where(Conversation.store_id == membership.store_id)
    )
    if query.scope == "mine":
        statement = statement.where(Conversation.assignee_id == membership.agent_id)
    if query.unread:
        statement = statement.where(IS_UNREAD)
    if query.unassigned:
        statement = statement.where(Conversation.assignee_id.is_(None))
    if query.critical:
        statement = statement.where(Conversation.has_critical)
    if query.status:
        statement = statement.where(Conversation.status.in_(query.status))
    return statement


def order_by_segment(
    statement: Select[Conversation, int], segment: Segment, *, after: Cursor | None
) -> Select[Conversation, int]:
    statement = statement.where(*segment.conditions)
    if after:
        key, position = tuple_(segment.column, Conversation.id), (after.time, after.id)
        statement = statement.where(key < position if segment.is_descending else key > position)
    if segment.is_descending:
        return statement.order_by(segment.column.desc(), Conversation.id.desc())
    return statement.order_by(segment.column, Conversation.id)


def build_read_state_join(agent_id: UUID) -> ColumnElement[bool]:
    return (ReadState.conversation_id == Conversation.id) & (ReadState.agent_id == agent_id)


async def add_read_state(
    session: AsyncSession, *, conversation: Conversation, agent_id: UUID
) -> InboxConversation:
    read_state = await session.get(ReadState, (conversation.id, agent_id))
    read_message_count = read_state.read_message_count if read_state else 0
    return serialize_inbox_conversation(conversation, read_message_count)


def serialize_inbox_conversation(
    conversation: Conversation, read_message_count: int
) -> InboxConversation:
    return InboxConversation(
        **dict(ConversationRead.model_validate(conversation)),
        read_message_count=read_message_count,
        unread_count=max(0, conversation.customer_message_count - read_message_count),
    )


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str, *, segment_count: int) -> Cursor:
    error = InvalidInputError("invalid_cursor", "cursor is not a next_cursor of this sort")
    try:
        cursor = Cursor.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError:
        raise error from None
    if cursor.segment_index >= segment_count:
        raise error
    return cursor
