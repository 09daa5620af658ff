from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.customers.models import Customer
from shopbell.database import Base, create_enum_type


class ConversationStatus(StrEnum):
    OPEN = "open"
    WAITING_CUSTOMER = "waiting_customer"
    CLOSED = "closed"


class Conversation(Base):
    """Every write to a conversation or to its messages holds this row's lock."""

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    assignee_id: Mapped[UUID | None]
    status: Mapped[ConversationStatus] = mapped_column(
        create_enum_type(ConversationStatus), default=ConversationStatus.OPEN
    )
    has_critical: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    last_message: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    last_message_at: Mapped[datetime]
    last_customer_message_at: Mapped[datetime]

    revision: Mapped[int] = mapped_column(default=0)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_customer_sequence: Mapped[int] = mapped_column(default=0)
    customer_message_count: Mapped[int] = mapped_column(default=0)
    customer_read_sequence: Mapped[int] = mapped_column(default=0)

    has_unanswered_message: Mapped[bool] = mapped_column(default=False)
    unanswered_since: Mapped[datetime | None]
    """Start of the agent-delay timer. None while it is stopped."""
    is_delay_alert_raised: Mapped[bool] = mapped_column(default=False)
    idle_since: Mapped[datetime | None]
    """Start of the customer-idle timer. None while it is stopped."""
    is_idle_alert_raised: Mapped[bool] = mapped_column(default=False)
    outside_hours_replied_at: Mapped[datetime | None]

    customer: Mapped[Customer] = relationship(lazy="joined", innerjoin=True)


class ReadState(Base):
    __tablename__ = "read_states"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    read_message_count: Mapped[int]
    last_read_at: Mapped[datetime]
