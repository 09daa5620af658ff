from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base, create_enum_type


class AlertKind(StrEnum):
    AGENT_DELAY = "agent_delay"
    CUSTOMER_IDLE = "customer_idle"
    CRITICAL = "critical"


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"
    WEB = "web"


class Alert(Base):
    __tablename__ = "alerts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    agent_id: Mapped[UUID | None]
    """The assignee. None if the alert went to all active members."""
    kind: Mapped[AlertKind] = mapped_column(create_enum_type(AlertKind))
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    customer_message_count: Mapped[int]
    """Reading the conversation up to this count marks the alert read."""
    minutes: Mapped[int | None]
    timer_started_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class AlertRecipient(Base):
    """`store_id` and `created_at` repeat the alert's, so that one index serves the feed."""

    __tablename__ = "alert_recipients"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id"), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    created_at: Mapped[datetime]
    read: Mapped[bool]
    mail_due_at: Mapped[datetime | None]
    """None once the alert is acknowledged, read or mailed."""


class Device(Base):
    __tablename__ = "devices"

    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    push_token: Mapped[str]
    platform: Mapped[DevicePlatform] = mapped_column(create_enum_type(DevicePlatform))
    updated_at: Mapped[datetime]
