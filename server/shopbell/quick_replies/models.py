from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base


class QuickReply(Base):
    """The key includes the owner, so a client-chosen id cannot address another agent's reply."""

    __tablename__ = "quick_replies"

    owner_agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    favorite: Mapped[bool]
    updated_at: Mapped[datetime]
