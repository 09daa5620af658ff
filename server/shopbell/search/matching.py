"""Finds the newest customers and messages that contain every search term.

A common term fills the result within the newest rows, which a B-tree returns in order. Any other
term takes a trigram index, whose matches have no order and must all be read to find the newest.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Interval, Select, func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.conversations.models import Conversation
from shopbell.customers.models import Customer
from shopbell.messages.models import Message
from shopbell.search.text import build_search_key

TRIGRAM_LENGTH = 3
PERIOD_STEP = literal_column("interval '-720 hours'", Interval)
"""Steps back by one period of the SQL function `get_search_period`.

A timedelta would be sent as 30 days, whose length depends on the session's time zone.
"""

Rows = Select[UUID, datetime, str]
"""Selects the `id`, the `time` and the `search_text` of one store's rows."""


@dataclass(frozen=True)
class SearchLimits:
    result_count: int
    recent_row_count: int
    unindexed_row_count: int
    """The number of rows to scan if no term is long enough to have a trigram."""


CUSTOMER_LIMITS = SearchLimits(result_count=20, recent_row_count=1_000, unindexed_row_count=20_000)
MESSAGE_LIMITS = SearchLimits(result_count=30, recent_row_count=3_000, unindexed_row_count=200_000)


async def find_conversation_ids(
    session: AsyncSession, *, store_id: UUID, terms: list[str]
) -> list[UUID]:
    """Match the name and the email of each conversation's customer."""
    rows = (
        select(Conversation.id, Conversation.last_message_at.label("time"), Customer.search_text)
        .join(Conversation.customer)
        .where(Conversation.store_id == store_id, Customer.store_id == store_id)
    )
    ids = await scan_recent_rows(session, rows, terms, CUSTOMER_LIMITS)
    if len(ids) == CUSTOMER_LIMITS.result_count or not filter_indexable_terms(terms):
        return ids

    # MATERIALIZED hides the LIMIT from the planner, which would otherwise prefer the B-tree.
    matches = (
        select_indexed_matches(rows, Customer.search_key, terms).cte().prefix_with("MATERIALIZED")
    )
    statement = select(matches.c.id).order_by(matches.c.time.desc())
    return list(await session.scalars(statement.limit(CUSTOMER_LIMITS.result_count)))


async def find_message_ids(
    session: AsyncSession, *, store_id: UUID, terms: list[str]
) -> list[UUID]:
    rows = select(Message.id, Message.created_at.label("time"), Message.search_text).where(
        Message.store_id == store_id
    )
    ids = await scan_recent_rows(session, rows, terms, MESSAGE_LIMITS)
    if len(ids) == MESSAGE_LIMITS.result_count or not filter_indexable_terms(terms):
        return ids

    # The periods arrive in `ordinality` order, so PostgreSQL sorts one at a time and stops early.
    periods = (
        func.generate_series(
            select_period(func.max(Message.created_at), store_id),
            select_period(func.min(Message.created_at), store_id),
            PERIOD_STEP,
        )
        .table_valued("start", with_ordinality="ordinality")
        .render_derived()
    )
    # OFFSET keeps the subquery from being merged into a join that reads every period.
    matches = (
        select_indexed_matches(rows, Message.search_key, terms)
        .where(func.get_search_period(Message.created_at) == periods.c.start)
        .offset(0)
        .lateral()
    )
    statement = (
        select(matches.c.id)
        .select_from(periods.join(matches, true()))
        .order_by(periods.c.ordinality, matches.c.time.desc())
    )
    return list(await session.scalars(statement.limit(MESSAGE_LIMITS.result_count)))


async def scan_recent_rows(
    session: AsyncSession, rows: Rows, terms: list[str], limits: SearchLimits
) -> list[UUID]:
    is_indexable = bool(filter_indexable_terms(terms))
    row_count = limits.recent_row_count if is_indexable else limits.unindexed_row_count
    recent_rows = rows.order_by(rows.selected_columns.time.desc()).limit(row_count).subquery()
    ids = await session.scalars(
        select(recent_rows.c.id)
        .where(*build_text_conditions(recent_rows.c.search_text, terms))
        .order_by(recent_rows.c.time.desc())
        .limit(limits.result_count)
    )
    return list(ids)


def select_indexed_matches(
    rows: Rows, search_key: InstrumentedAttribute[str], terms: list[str]
) -> Rows:
    return rows.where(
        *(search_key.like(f"%{build_search_key(term)}%") for term in filter_indexable_terms(terms)),
        *build_text_conditions(rows.selected_columns.search_text, terms),
    )


def select_period(time: ColumnElement[datetime], store_id: UUID) -> ColumnElement[datetime]:
    """Select the start of the period of `time`, an aggregate of the store's messages."""
    return (
        select(func.get_search_period(time)).where(Message.store_id == store_id).scalar_subquery()
    )


def build_text_conditions(
    search_text: ColumnElement[str], terms: list[str]
) -> list[ColumnElement[bool]]:
    return [func.strpos(search_text, term) > 0 for term in terms]


def filter_indexable_terms(terms: list[str]) -> list[str]:
    return [term for term in terms if len(term) >= TRIGRAM_LENGTH]
