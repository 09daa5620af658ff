from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, validates

from shopbell.database import Base
from shopbell.search.text import build_search_columns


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
    search_text: Mapped[str] = mapped_column(deferred=True)
    search_key: Mapped[str] = mapped_column(deferred=True)

    @validates("name", "email")
    def update_search_columns(self, attribute_name: str, value: str | None) -> str | None:
        # Every message repeats the name. Skipping an unchanged one saves an UPDATE.
        if value != getattr(self, attribute_name):
            texts = {"name": self.name, "email": self.email, attribute_name: value}
            self.search_text, self.search_key = build_search_columns(*texts.values())
        return value
