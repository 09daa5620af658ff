from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shopbell.conversations.models import ConversationStatus
from shopbell.customers.schemas import CustomerRead
from shopbell.media.models import MediaKind
from shopbell.messages.models import SenderType
from shopbell.schemas import Cleaned, Counter, Schema

InboxSort = Literal["newest", "latest", "oldest", "longest_waiting"]


class MessagePreview(Schema):
    id: UUID
    sender_type: SenderType
    sender_agent_id: UUID | None
    text: str | None
    attachment_kind: MediaKind | None
    attachment_name: str | None
    is_note: bool
    deleted: bool


class ConversationRead(Schema):
    id: UUID
    store_id: UUID
    customer_id: UUID
    customer: CustomerRead
    assignee_id: UUID | None
    status: ConversationStatus
    has_critical: bool
    created_at: datetime
    last_message: MessagePreview
    last_message_at: datetime
    last_customer_message_at: datetime
    unanswered_since: datetime | None
    revision: int
    last_sequence: int
    customer_message_count: int
    customer_read_sequence: int
    """The customer has seen the messages up to this sequence."""


class InboxConversation(ConversationRead):
    """A conversation with the calling agent's read state."""

    read_message_count: int
    unread_count: int


class InboxQuery(Schema):
    scope: Literal["mine", "all"] = "all"
    unread: bool = False
    unassigned: bool = False
    critical: bool = False
    status: list[ConversationStatus] = Field(default_factory=list, max_length=3)
    sort: InboxSort = "newest"
    cursor: Annotated[str, Field(max_length=200), Cleaned] | None = None
    limit: int = Field(default=50, ge=1, le=100)


class InboxPage(Schema):
    items: list[InboxConversation]
    next_cursor: str | None


class AssigneeUpdate(Schema):
    assignee_id: UUID | None
    only_if_unassigned: bool = False
    """Makes an admin's request an atomic Take, as an agent's always is."""


class StatusUpdate(Schema):
    status: ConversationStatus
    last_seen_sequence: Counter | None = None
    """Closing is refused if the customer wrote after this sequence."""


class ReadStateUpdate(Schema):
    sequence: Counter


class ReadStateRead(Schema):
    conversation_id: UUID
    read_message_count: int


class ReadStateUpdatedEvent(ReadStateRead):
    type: Literal["read_state.updated"] = "read_state.updated"


class ConversationUpdatedEvent(Schema):
    type: Literal["conversation.updated"] = "conversation.updated"
    conversation: ConversationRead


class ConversationDeletedEvent(Schema):
    type: Literal["conversation.deleted"] = "conversation.deleted"
    conversation_id: UUID


class TypingEvent(Schema):
    """Repeats every few seconds while someone types. The client expires it."""

    type: Literal["typing"] = "typing"
    conversation_id: UUID
    agent_id: UUID | None
    """None for the customer."""
    is_note: bool
