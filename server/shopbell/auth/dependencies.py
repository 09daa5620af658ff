from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shopbell.auth.access import Principal, load_principal, require_admin, require_membership
from shopbell.auth.tokens import Audience
from shopbell.context import Session, get_context
from shopbell.stores.models import Membership

agent_bearer = HTTPBearer(scheme_name="AgentToken", auto_error=False)


async def authenticate_agent(
    request: Request,
    session: Session,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(agent_bearer)],
) -> Principal:
    context = await get_context(request)
    claims = context.tokens.decode_token(Audience.AGENT, bearer.credentials if bearer else None)
    principal = await load_principal(session, session_id=claims.subject_id)
    if request.method != "GET":
        context.rate_limiter.count_request(
            limit_name="agent_writes_per_minute",
            limit=context.settings.agent_writes_per_minute,
            key=principal.agent_id,
        )
    return principal


CurrentAgent = Annotated[Principal, Depends(authenticate_agent)]


async def get_store_member(store_id: UUID, principal: CurrentAgent) -> Membership:
    return require_membership(principal, store_id=store_id)


StoreMember = Annotated[Membership, Depends(get_store_member)]


async def get_store_admin(membership: StoreMember) -> Membership:
    require_admin(membership)
    return membership


StoreAdmin = Annotated[Membership, Depends(get_store_admin)]
