"""The filtered and sorted conversation list, paged by keyset."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.models import Conversation, ReadState
from shopbell.conversations.schemas import (
    ConversationRead,
    InboxConversation,
    InboxPage,
    InboxQuery,
)
from shopbell.conversations.sorting import SEGMENTS_BY_SORT, Segment
from shopbell.cursors import Cursor, decode_cursor, encode_cursor
from shopbell.database import use_custom_plans
from shopbell.stores.models import Membership

READ_MESSAGE_COUNT = func.coalesce(ReadState.read_message_count, 0)
UNREAD_PROBE_COUNT = 1_000

Conditions = list[ColumnElement[bool]]


async def list_inbox(
    session: AsyncSession, *, membership: Membership, query: InboxQuery
) -> InboxPage:
    segments = SEGMENTS_BY_SORT[query.sort]
    cursor = decode_cursor(query.cursor, segment_count=len(segments)) if query.cursor else None
    fetch_segment = fetch_unread_rows if query.unread else fetch_rows
    await use_custom_plans(session)

    # One row beyond the limit shows whether another page exists.
    rows: list[tuple[int, InboxConversation]] = []
    for segment_index in range(cursor.segment_index if cursor else 0, len(segments)):
        segment = segments[segment_index]
        conditions = build_filter_conditions(membership, query) + segment.build_conditions(cursor)
        items = await fetch_segment(
            session, membership.agent_id, segment, conditions, limit=query.limit + 1 - len(rows)
        )
        rows += [(segment_index, item) for item in items]
        if len(rows) > query.limit:
            segment_index, last_item = rows[query.limit - 1]
            time = getattr(last_item, segments[segment_index].column.key)
            next_cursor = Cursor(segment_index=segment_index, time=time, id=last_item.id)
            items = [item for _, item in rows[: query.limit]]
            return InboxPage(items=items, next_cursor=encode_cursor(next_cursor))
        cursor = None
    return InboxPage(items=[item for _, item in rows], next_cursor=None)


def build_filter_conditions(membership: Membership, query: InboxQuery) -> Conditions:
    conditions = [Conversation.store_id == membership.store_id]
    if query.scope == "mine":
        conditions.append(Conversation.assignee_id == membership.agent_id)
    if query.unassigned:
        conditions.append(Conversation.assignee_id.is_(None))
    if query.critical:
        conditions.append(Conversation.has_critical.expression)
    if query.status:
        conditions.append(Conversation.status.in_(query.status))
    return conditions


async def fetch_rows(
    session: AsyncSession, agent_id: UUID, segment: Segment, conditions: Conditions, *, limit: int
) -> list[InboxConversation]:
    statement = select_with_read_state(agent_id).where(*conditions)
    rows = await session.execute(statement.order_by(*segment.build_order()).limit(limit))
    return [serialize_inbox_conversation(*row) for row in rows]


async def fetch_unread_rows(
    session: AsyncSession, agent_id: UUID, segment: Segment, conditions: Conditions, *, limit: int
) -> list[InboxConversation]:
    """Unread compares columns of two tables, so the planner cannot estimate how many rows match.

    If many are unread, the first UNREAD_PROBE_COUNT rows fill the page. If not, one join of all
    rows is faster than a lookup per row in list order.
    """

    def select_unread(rows: Subquery) -> Select[UUID, datetime]:
        return (
            select(rows.c.id, rows.c.time)
            .outerjoin(ReadState, build_read_state_join(agent_id, rows.c.id))
            .where(rows.c.customer_message_count > READ_MESSAGE_COUNT)
        )

    async def fetch_first_rows(unread: Subquery | CTE) -> list[InboxConversation]:
        ids = select(unread.c.id).order_by(*segment.build_order(unread)).limit(limit)
        statement = select_with_read_state(agent_id).where(Conversation.id.in_(ids))
        rows = await session.execute(statement.order_by(*segment.build_order()))
        return [serialize_inbox_conversation(*row) for row in rows]

    all_rows = select(
        Conversation.id, segment.column.label("time"), Conversation.customer_message_count
    ).where(*conditions)
    probed_rows = all_rows.order_by(*segment.build_order()).limit(UNREAD_PROBE_COUNT)
    items = await fetch_first_rows(select_unread(probed_rows.subquery()).subquery())
    if len(items) == limit:
        return items
    # MATERIALIZED hides the LIMIT from the planner.
    return await fetch_first_rows(
        select_unread(all_rows.subquery()).cte().prefix_with("MATERIALIZED")
    )


async def load_inbox_conversations(
    session: AsyncSession, *, agent_id: UUID, conversation_ids: Collection[UUID]
) -> dict[UUID, InboxConversation]:
    statement = select_with_read_state(agent_id).where(Conversation.id.in_(conversation_ids))
    items = [serialize_inbox_conversation(*row) for row in await session.execute(statement)]
    return {item.id: item for item in items}


def select_with_read_state(agent_id: UUID) -> Select[Conversation, int]:
    return select(Conversation, READ_MESSAGE_COUNT).outerjoin(
        ReadState, build_read_state_join(agent_id, Conversation.id)
    )


def build_read_state_join(
    agent_id: UUID, conversation_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return (ReadState.conversation_id == conversation_id) & (ReadState.agent_id == agent_id)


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
        **vars(ConversationRead.model_validate(conversation)),
        read_message_count=read_message_count,
        unread_count=max(0, conversation.customer_message_count - read_message_count),
    )
