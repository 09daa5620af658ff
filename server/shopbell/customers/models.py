from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base


class Visitor(Base):
    """A widget session. Deleting it invalidates its token and cascades to the customer's data."""

    __tablename__ = "visitors"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    created_at: Mapped[datetime]


class Customer(Base):
    """A visitor who has written."""

    __tablename__ = "customers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID]
    external_ref: Mapped[UUID] = mapped_column(ForeignKey("visitors.id"))
    name: Mapped[str]
    email: Mapped[str | None]
    page_url: Mapped[str | None]
