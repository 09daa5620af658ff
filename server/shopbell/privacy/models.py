from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base, create_enum_type


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    agent_id: Mapped[UUID | None]
    """None once the agent is erased."""
    status: Mapped[DeletionStatus] = mapped_column(create_enum_type(DeletionStatus))
    created_at: Mapped[datetime]


class ErasedConversation(Base):
    """Lets an app that was offline remove the conversation from its cache."""

    __tablename__ = "erased_conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    erased_at: Mapped[datetime]
