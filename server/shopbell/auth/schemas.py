from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.schemas import Cleaned, Schema
from shopbell.stores.schemas import MembershipRead

# OAuth parameters and tokens are printable ASCII.
Credential = Annotated[str, Field(max_length=4096, pattern=r"^[ -~]+$"), Cleaned]


class SessionCreate(Schema):
    code: Credential
    code_verifier: Credential
    nonce: Credential
    redirect_uri: Credential


class SessionRefresh(Schema):
    refresh_token: Credential


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class AgentRead(Schema):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None


class Profile(Schema):
    agent: AgentRead
    memberships: list[MembershipRead]
    """Active memberships only."""
