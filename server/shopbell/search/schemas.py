from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.conversations.schemas import InboxConversation
from shopbell.messages.models import SenderType
from shopbell.schemas import Cleaned, Schema


class SearchQuery(Schema):
    query: Annotated[str, Field(min_length=1, max_length=100), Cleaned]
    """A result contains every word of the query, each as a substring."""


class TextSegment(Schema):
    text: str
    is_match: bool


class MatchedMessage(Schema):
    id: UUID
    sequence: int
    created_at: datetime
    sender_type: SenderType
    is_note: bool
    snippet: list[TextSegment]


class SearchResult(Schema):
    conversation: InboxConversation
    customer_name: list[TextSegment]
    customer_email: list[TextSegment]
    message: MatchedMessage | None
    """None if the customer's name or email matched."""


class SearchResultList(Schema):
    items: list[SearchResult]
    """Up to 20 customers, then up to 30 messages, each newest first."""
