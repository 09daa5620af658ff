from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from shopbell.media.schemas import Attachment, AttachmentReference
from shopbell.messages.models import SenderType
from shopbell.schemas import Cleaned, Counter, Schema

MessageEventType = Literal["message.created", "message.updated", "reaction.changed"]

MessageText = Annotated[
    str, Field(description="At most 4,000 Unicode code points after trimming."), Cleaned
]


class Activity(Schema):
    kind: Literal["assigned", "unassigned", "closed", "reopened"]
    assignee_id: UUID | None = None


class ReactionRead(Schema):
    agent_id: UUID
    emoji: str


class TextRange(Schema):
    """Offsets in Unicode code points, not UTF-16 units. `end` is exclusive."""

    start: int
    end: int


class MessageFields(Schema):
    id: UUID
    conversation_id: UUID
    client_id: UUID
    sequence: int
    revision: int
    customer_message_count: int
    """The number of customer messages up to and including this message."""
    sender_type: SenderType
    sender_agent_id: UUID | None
    """None also for an agent whose data was erased."""
    body: str | None
    is_note: bool
    activity: Activity | None
    """Set on a staff-only line that records an assignment or a status change."""
    critical_keywords: list[str]
    critical_ranges: list[TextRange]
    """Where `critical_keywords` occur in `body`, sorted and without overlaps."""
    reactions: list[ReactionRead]
    created_at: datetime
    edited_at: datetime | None
    deleted: bool
    pinned: bool
    pinned_at: datetime | None
    pinned_by: UUID | None


class MessageRead(MessageFields):
    attachments: list[Attachment]


class MessageList(Schema):
    items: list[MessageRead]


class MessagePage(MessageList):
    revision: int
    """The next `after`. Only the newest page and an `after` page may advance a client's cursor."""
    has_more: bool
    """More items follow in the requested direction; for `around_sequence`, older ones."""


class MessageQuery(Schema):
    after: Counter | None = None
    """A revision. Returns the messages created or changed since, in revision order."""
    before_sequence: Counter | None = None
    after_sequence: Counter | None = None
    around_sequence: Counter | None = None

    @model_validator(mode="after")
    def validate_single_position(self) -> Self:
        names = [name for name, value in self if value is not None]
        if len(names) > 1:
            raise ValueError(f"parameters {', '.join(names)} are mutually exclusive")
        return self


class MessageCreate(Schema):
    client_id: UUID
    body: MessageText | None = None
    attachments: list[AttachmentReference] = Field(default_factory=list)
    is_note: bool = False


class MessageUpdate(Schema):
    body: MessageText


class MessageEvent(Schema):
    type: MessageEventType
    message: MessageRead
