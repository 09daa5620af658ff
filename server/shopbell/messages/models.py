from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column, relationship, validates

from shopbell.database import Base, create_enum_type
from shopbell.search.text import build_search_columns


class SenderType(StrEnum):
    CUSTOMER = "customer"
    AGENT = "agent"
    SYSTEM_AUTO = "system_auto"


class Reaction(Base):
    __tablename__ = "reactions"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class Message(MappedAsDataclass, Base, kw_only=True, eq=False, repr=False):
    """`timeline.append_message` sets the fields that the constructor does not take."""

    __tablename__ = "messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    store_id: Mapped[UUID] = mapped_column(init=False)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), init=False)
    sequence: Mapped[int] = mapped_column(init=False)
    revision: Mapped[int] = mapped_column(init=False)
    customer_message_count: Mapped[int] = mapped_column(init=False)
    created_at: Mapped[datetime] = mapped_column(init=False)

    search_text: Mapped[str] = mapped_column(init=False, deferred=True)
    search_key: Mapped[str] = mapped_column(init=False, deferred=True)

    client_id: Mapped[UUID] = mapped_column(default_factory=uuid4)
    sender_type: Mapped[SenderType] = mapped_column(create_enum_type(SenderType))
    sender_agent_id: Mapped[UUID | None] = mapped_column(default=None)
    sent_at: Mapped[datetime | None] = mapped_column(default=None)
    """The widget's clock. It orders nothing."""

    body: Mapped[str | None] = mapped_column(default=None)
    attachments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default_factory=list)
    is_note: Mapped[bool] = mapped_column(default=False)
    activity: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), default=None)
    critical_keywords: Mapped[list[str]] = mapped_column(default_factory=list)
    critical_ranges: Mapped[list[dict[str, int]]] = mapped_column(JSONB, default_factory=list)

    edited_at: Mapped[datetime | None] = mapped_column(default=None)
    deleted: Mapped[bool] = mapped_column(default=False)
    pinned_at: Mapped[datetime | None] = mapped_column(default=None)
    pinned_by: Mapped[UUID | None] = mapped_column(default=None)

    # A join reads the reactions and the revision from one snapshot.
    reactions: Mapped[list[Reaction]] = relationship(
        lazy="joined",
        cascade="all, delete-orphan",
        order_by=(Reaction.created_at, Reaction.emoji),
        default_factory=list,
    )

    @validates("body")
    def update_search_columns(self, attribute_name: str, body: str | None) -> str | None:
        self.search_text, self.search_key = build_search_columns(body)
        return body

    @property
    def pinned(self) -> bool:
        return self.pinned_at is not None

    @hybrid_property
    def is_staff_only(self) -> bool:
        return self.is_note or self.activity is not None

    @is_staff_only.inplace.expression
    @classmethod
    def _build_staff_only_condition(cls) -> ColumnElement[bool]:
        return cls.is_note | cls.activity.is_not(None)
