from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base, create_enum_type


class Role(StrEnum):
    ADMIN = "admin"
    AGENT = "agent"


class Store(Base):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    dashboard_url: Mapped[str | None]
    created_at: Mapped[datetime]


class StoreSettings(Base):
    __tablename__ = "store_settings"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    agent_delay_minutes: Mapped[int] = mapped_column(default=10)
    customer_idle_minutes: Mapped[int] = mapped_column(default=60)
    keywords: Mapped[list[str]] = mapped_column(default=list)


class Membership(Base):
    __tablename__ = "memberships"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), primary_key=True)
    role: Mapped[Role] = mapped_column(create_enum_type(Role))
    active: Mapped[bool]
    push_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    email: Mapped[str]
    role: Mapped[Role] = mapped_column(create_enum_type(Role))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
