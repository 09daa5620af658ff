from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base, create_enum_type


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    DOCUMENT = "document"


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    uploader_agent_id: Mapped[UUID | None]
    uploader_visitor_id: Mapped[UUID | None]
    message_id: Mapped[UUID | None]
    kind: Mapped[MediaKind] = mapped_column(create_enum_type(MediaKind))
    name: Mapped[str]
    size_bytes: Mapped[int]
    mime: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    page_count: Mapped[int | None]
    created_at: Mapped[datetime]
    delete_after: Mapped[datetime | None]
    """When access ends and the files become due for deletion. None while a message uses them."""
