from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shopbell.alerts.models import AlertKind, DevicePlatform
from shopbell.media.models import MediaKind
from shopbell.schemas import Cleaned, Schema


class NotificationFields(Schema):
    """What a feed row and a system notification show."""

    id: UUID
    store_id: UUID
    conversation_id: UUID
    customer_name: str
    """Empty if the visitor gave no name."""
    customer_message_count: int
    """An agent whose `read_message_count` reaches this count has read what it announces."""
    message_id: UUID | None = None
    """The customer's message; for `agent_delay`, their latest one."""
    preview: str | None = None
    attachment_kind: MediaKind | None = None
    keywords: list[str] = Field(default_factory=list)
    """The matched keywords of a `critical` alert."""
    minutes: int | None = None
    """How long the timer of an `agent_delay` or `customer_idle` alert had run."""
    is_unassigned: bool
    """The conversation had no assignee, so every active member was notified."""
    created_at: datetime


class AlertRead(NotificationFields):
    kind: AlertKind
    read: bool


class AlertQuery(Schema):
    cursor: Annotated[str, Field(max_length=200), Cleaned] | None = None
    limit: int = Field(default=50, ge=1, le=100)


class UnreadAlertCount(Schema):
    unread_count: int
    """The caller's unread alerts in the whole feed."""


class AlertPage(UnreadAlertCount):
    items: list[AlertRead]
    next_cursor: str | None


class AlertCreatedEvent(Schema):
    type: Literal["alert.created"] = "alert.created"
    alert: AlertRead


class PushEvent(NotificationFields):
    """Asks the device to show a notification. The client answers with `ack` and this `id`."""

    type: Literal["push"] = "push"
    kind: Literal["message", "assignment", "agent_delay", "customer_idle", "critical"]
    assigned_by_name: str | None = None


class DeviceUpdate(Schema):
    push_token: Annotated[str, Field(min_length=1, max_length=4096), Cleaned]
    platform: DevicePlatform
