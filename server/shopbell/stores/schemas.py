from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shopbell.config import SecureUrl
from shopbell.schemas import Cleaned, Email, Schema
from shopbell.stores.models import Role

StoreResource = Literal[
    "alerts", "auto_replies", "invites", "members", "quick_replies", "read_states", "settings"
]


class StoreCreate(Schema):
    name: Annotated[str, Field(min_length=1, max_length=100), Cleaned]
    admin_email: Email
    dashboard_url: SecureUrl | None = None


class MembershipRead(Schema):
    store_id: UUID
    store_name: str
    role: Role
    push_enabled: bool


class MembershipUpdate(Schema):
    push_enabled: bool


class MemberUpdate(Schema):
    role: Role


class MemberRead(Schema):
    agent_id: UUID
    display_name: str
    email: str
    avatar_url: str | None
    role: Role
    active: bool


class MemberList(Schema):
    items: list[MemberRead]
    """Includes revoked members, whose names old messages still show."""


class InviteCreate(Schema):
    email: Email
    role: Role


class InviteRead(Schema):
    id: UUID
    email: str
    role: Role
    created_at: datetime
    expires_at: datetime


class InviteList(Schema):
    items: list[InviteRead]
    """Unexpired invites, newest first."""


class StoreUpdatedEvent(Schema):
    """Tells the client to refetch `resource`."""

    type: Literal["store.updated"] = "store.updated"
    store_id: UUID
    resource: StoreResource
