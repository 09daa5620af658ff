from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base, create_enum_type


class AutoReplyTrigger(StrEnum):
    FIRST_MESSAGE = "first_message"
    OUTSIDE_HOURS = "outside_hours"
    KEYWORD = "keyword"


class AutoReply(Base):
    __tablename__ = "auto_replies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    trigger: Mapped[AutoReplyTrigger] = mapped_column(create_enum_type(AutoReplyTrigger))
    keyword: Mapped[str | None]
    hours: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    body: Mapped[str]
    active: Mapped[bool]
    created_at: Mapped[datetime]
