"""Who is calling, and the membership check that all access to store data goes through."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent, AgentSession
from shopbell.errors import ForbiddenError, NotFoundError, UnauthorizedError
from shopbell.stores.models import Membership, Role

SELECT_SESSION_MEMBERSHIPS = (
    select(AgentSession.agent_id, Agent.display_name, Membership)
    .join(Agent, Agent.id == AgentSession.agent_id)
    .outerjoin(Membership, Membership.agent_id == AgentSession.agent_id)
    .where(AgentSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    agent_id: UUID
    display_name: str
    session_id: UUID
    memberships: dict[UUID, Membership]
    """By store id, including revoked memberships."""


async def load_principal(session: AsyncSession, *, session_id: UUID) -> Principal:
    rows = (await session.execute(SELECT_SESSION_MEMBERSHIPS, {"session_id": session_id})).all()
    if not rows:
        raise UnauthorizedError("session_ended", f"session_id={session_id} has ended")
    memberships = {membership.store_id: membership for _, _, membership in rows if membership}
    return Principal(
        agent_id=rows[0].agent_id,
        display_name=rows[0].display_name,
        session_id=session_id,
        memberships=memberships,
    )


def require_membership(
    principal: Principal, *, store_id: UUID, not_found_error: NotFoundError | None = None
) -> Membership:
    """Return the active membership. A non-member gets the error of a missing resource."""
    membership = principal.memberships.get(store_id)
    if membership is None:
        raise not_found_error or NotFoundError("store", store_id)
    if not membership.active:
        raise ForbiddenError(
            "membership_revoked", f"the membership in store_id={store_id} is revoked"
        )
    return membership


def require_admin(membership: Membership) -> None:
    if membership.role != Role.ADMIN:
        raise ForbiddenError("admin_required", f"role={membership.role} is not {Role.ADMIN}")
