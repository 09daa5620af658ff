from fastapi import APIRouter, Depends

from shopbell.auth import service
from shopbell.auth.dependencies import CurrentAgent
from shopbell.auth.schemas import AgentRead, Profile, SessionCreate, SessionRefresh, TokenPair
from shopbell.context import Context, Now, Session, limit_new_sessions
from shopbell.database import begin_transaction
from shopbell.errors import UnauthorizedError
from shopbell.stores.invites import claim_invites
from shopbell.stores.service import list_active_memberships

router = APIRouter(tags=["session"])


@router.post("/auth/session", dependencies=[Depends(limit_new_sessions)])
async def create_session(
    form: SessionCreate, context: Context, session: Session, now: Now
) -> TokenPair:
    identity = await context.identity_provider.redeem_code(form)
    agent = await service.upsert_agent(session, identity=identity)
    await claim_invites(session, agent=agent, now=now)
    return await service.start_session(session, agent_id=agent.id, tokens=context.tokens, now=now)


@router.post("/auth/refresh")
async def refresh_session(form: SessionRefresh, context: Context, now: Now) -> TokenPair:
    # The transaction commits before the error is raised, because token reuse ends the session.
    async with begin_transaction(context.engine) as session:
        token_pair = await service.refresh_session(
            session, refresh_token=form.refresh_token, tokens=context.tokens, now=now
        )
    if token_pair is None:
        raise UnauthorizedError("session_ended", "refresh_token is unknown, reused or expired")
    return token_pair


@router.delete("/auth/session", status_code=204)
async def delete_session(principal: CurrentAgent, session: Session) -> None:
    await service.end_session(session, session_id=principal.session_id)


@router.get("/me")
async def get_profile(principal: CurrentAgent, session: Session, now: Now) -> Profile:
    agent = await service.get_agent(session, agent_id=principal.agent_id)
    await claim_invites(session, agent=agent, now=now)
    return Profile(
        agent=AgentRead.model_validate(agent),
        memberships=await list_active_memberships(session, agent_id=agent.id),
    )
