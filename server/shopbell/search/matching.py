"""Finds the newest rows that contain every search term, in bounded time.

A common term fills the result within the newest rows, which a B-tree returns in order. A term that
does not is rare, so the trigram index returns few enough candidates to sort.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.conversations.models import Conversation
from shopbell.customers.models import Customer
from shopbell.messages.models import Message
from shopbell.search.text import build_search_key

TRIGRAM_LENGTH = 3
MAX_CANDIDATE_COUNT = 3_000


@dataclass(frozen=True)
class SearchTarget:
    rows: Select[UUID, datetime, str]
    """Selects the `id`, the `time` and the `search_text` of one store's rows."""
    search_key: InstrumentedAttribute[str]
    result_count: int
    recent_row_count: int
    unindexed_row_count: int
    """The number of rows to scan if no term is long enough to have a trigram."""


def build_customer_target(store_id: UUID) -> SearchTarget:
    """The ids are those of the customers' conversations."""
    return SearchTarget(
        rows=select(
            Conversation.id, Conversation.last_message_at.label("time"), Customer.search_text
        )
        .join(Conversation.customer)
        .where(Conversation.store_id == store_id, Customer.store_id == store_id),
        search_key=Customer.search_key,
        result_count=20,
        recent_row_count=1_000,
        unindexed_row_count=20_000,
    )


def build_message_target(store_id: UUID) -> SearchTarget:
    return SearchTarget(
        rows=select(Message.id, Message.created_at.label("time"), Message.search_text).where(
            Message.store_id == store_id
        ),
        search_key=Message.search_key,
        result_count=30,
        recent_row_count=10_000,
        unindexed_row_count=200_000,
    )


async def find_matching_ids(
    session: AsyncSession, *, target: SearchTarget, terms: list[str]
) -> list[UUID]:
    indexed_terms = [term for term in terms if len(term) >= TRIGRAM_LENGTH]
    row_count = target.recent_row_count if indexed_terms else target.unindexed_row_count
    newest_first = target.rows.selected_columns.time.desc()
    recent_rows = target.rows.order_by(newest_first).limit(row_count).subquery()
    recent_matches = await select_matches(session, target, recent_rows, terms)
    if len(recent_matches) == target.result_count or not indexed_terms:
        return list(recent_matches)

    # MATERIALIZED hides the LIMIT from the planner, which would otherwise prefer a table scan.
    candidates = (
        target.rows.where(
            *(target.search_key.like(f"%{build_search_key(term)}%") for term in indexed_terms),
            build_match_condition(target.rows.selected_columns.search_text, terms),
        )
        .cte()
        .prefix_with("MATERIALIZED")
    )
    limited_candidates = select(candidates).limit(MAX_CANDIDATE_COUNT).subquery()
    indexed_matches = await select_matches(session, target, limited_candidates, terms)
    # The recent matches come first, because MAX_CANDIDATE_COUNT may have excluded them.
    return list(dict.fromkeys(recent_matches + indexed_matches))[: target.result_count]


async def select_matches(
    session: AsyncSession, target: SearchTarget, rows: Subquery, terms: list[str]
) -> list[UUID]:
    ids = await session.scalars(
        select(rows.c.id)
        .where(build_match_condition(rows.c.search_text, terms))
        .order_by(rows.c.time.desc())
        .limit(target.result_count)
    )
    return list(ids)


def build_match_condition(search_text: ColumnElement[str], terms: list[str]) -> ColumnElement[bool]:
    return and_(*(func.strpos(search_text, term) > 0 for term in terms))
