from datetime import datetime
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base


class QueuedMail(Base):
    """Exactly one of `invite_id`, `agent_id` and `email` is set. The text is built when sending."""

    __tablename__ = "queued_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    invite_id: Mapped[UUID | None]
    agent_id: Mapped[UUID | None]
    """The recipient of a mail that lists their missed alerts."""
    email: Mapped[str | None]
    """The recipient of a deletion confirmation, whose agent row no longer exists."""
    attempt_count: Mapped[int] = mapped_column(server_default=FetchedValue())
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]
