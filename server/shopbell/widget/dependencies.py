from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shopbell.auth.tokens import Audience
from shopbell.context import Session, get_context
from shopbell.customers.models import Visitor
from shopbell.widget.service import get_visitor

visitor_bearer = HTTPBearer(scheme_name="VisitorToken", auto_error=False)


async def decode_visitor_id(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(visitor_bearer)],
) -> UUID:
    context = await get_context(request)
    claims = context.tokens.decode_token(Audience.VISITOR, bearer.credentials if bearer else None)
    return claims.subject_id


TokenVisitorId = Annotated[UUID, Depends(decode_visitor_id)]
"""The visitor may have been erased. A route that takes this must check that they exist."""


async def authenticate_visitor(visitor_id: TokenVisitorId, session: Session) -> Visitor:
    return await get_visitor(session, visitor_id=visitor_id)


CurrentVisitor = Annotated[Visitor, Depends(authenticate_visitor)]
