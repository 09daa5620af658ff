from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shopbell.auth.tokens import Audience
from shopbell.context import Context, Session
from shopbell.customers.models import Visitor
from shopbell.widget.service import get_visitor

visitor_bearer = HTTPBearer(scheme_name="VisitorToken", auto_error=False)


async def authenticate_visitor(
    context: Context,
    session: Session,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(visitor_bearer)],
) -> Visitor:
    claims = context.tokens.decode_token(Audience.VISITOR, bearer.credentials if bearer else None)
    return await get_visitor(session, visitor_id=claims.subject_id)


CurrentVisitor = Annotated[Visitor, Depends(authenticate_visitor)]
