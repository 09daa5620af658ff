"""Everything that a customer can receive. These schemas are an allowlist."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from shopbell.media.schemas import Attachment, AttachmentReference
from shopbell.messages.models import SenderType
from shopbell.messages.schemas import MessageText
from shopbell.realtime.schemas import PingCommand
from shopbell.schemas import Cleaned, Email, Schema, Timestamp, clean_text

WidgetMessageEventType = Literal["message.created", "message.updated"]

BlankAsNone = BeforeValidator(lambda value: None if clean_text(value) == "" else value)
"""An optional form field that the visitor left blank arrives as an empty string."""

PageUrl = Annotated[str, Field(max_length=2000, pattern=r"^https?://"), Cleaned]


class VisitorSessionCreate(Schema):
    store_id: UUID


class VisitorSession(Schema):
    visitor_ref: UUID
    visitor_token: str


class InboundMessage(Schema):
    store_id: UUID
    visitor_ref: UUID
    visitor_name: Annotated[str, Field(max_length=100), Cleaned]
    visitor_email: Annotated[Email | None, BlankAsNone] = None
    page_url: Annotated[PageUrl | None, BlankAsNone] = None
    text: MessageText | None = None
    attachments: list[AttachmentReference] = Field(default_factory=list)
    sent_at: Timestamp
    client_id: UUID | None = None
    """Makes a retry return the original message."""


class WidgetReaction(Schema):
    emoji: str
    count: int


class WidgetMessage(Schema):
    id: UUID
    client_id: UUID | None
    """Set on the customer's own messages."""
    sender_type: SenderType
    sender_name: str | None
    body: str | None
    attachments: list[Attachment]
    reactions: list[WidgetReaction]
    created_at: datetime
    edited_at: datetime | None


class WidgetMessagePage(Schema):
    items: list[WidgetMessage]
    has_more: bool


class WidgetReadStateUpdate(Schema):
    message_id: UUID


class WidgetTypingCommand(Schema):
    type: Literal["typing"]


WidgetCommand = PingCommand | WidgetTypingCommand


class WidgetReadyEvent(Schema):
    """Every later change arrives as an event, so the widget now refetches its history."""

    type: Literal["ready"] = "ready"


class WidgetMessageEvent(Schema):
    type: WidgetMessageEventType
    message: WidgetMessage


class WidgetMessageDeletedEvent(Schema):
    type: Literal["message.deleted"] = "message.deleted"
    message_id: UUID


class WidgetTypingEvent(Schema):
    type: Literal["typing"] = "typing"
