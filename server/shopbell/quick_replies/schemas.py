from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.schemas import Cleaned, Schema

Title = Annotated[str, Field(min_length=1, max_length=40), Cleaned]
Body = Annotated[str, Field(min_length=1, max_length=2000), Cleaned]


class QuickReplyWrite(Schema):
    title: Title
    body: Body
    favorite: bool = False


class QuickReplyUpdate(Schema):
    """A field that is absent or null keeps its value."""

    title: Title | None = None
    body: Body | None = None
    favorite: bool | None = None


class QuickReplyRead(Schema):
    id: UUID
    store_id: UUID
    owner_agent_id: UUID
    title: str
    body: str
    favorite: bool
    updated_at: datetime


class QuickReplyList(Schema):
    items: list[QuickReplyRead]
    """Favorites first, then by title."""
