"""The inbox's sort orders."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, FromClause, UnaryExpression, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import InboxSort
from shopbell.cursors import Cursor


@dataclass(frozen=True)
class Segment:
    """A run of the list that one index can return in order."""

    column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]
    is_descending: bool
    conditions: tuple[ColumnElement[bool], ...] = ()

    def build_conditions(self, cursor: Cursor | None) -> list[ColumnElement[bool]]:
        """Select the rows of this segment that follow `cursor`."""
        if cursor is None:
            return list(self.conditions)
        key, position = tuple_(self.column, Conversation.id), (cursor.time, cursor.id)
        return [*self.conditions, key < position if self.is_descending else key > position]

    def build_order(self, rows: FromClause | None = None) -> list[UnaryExpression[Any]]:
        """Order the conversations or, if given, `rows` that have their `time` and `id`."""
        columns = (self.column, Conversation.id) if rows is None else (rows.c.time, rows.c.id)
        return [column.desc() if self.is_descending else column.asc() for column in columns]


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
