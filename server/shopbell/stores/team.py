"""Role changes and revocation. A store always keeps an active admin."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent
from shopbell.conversations.assignment import unassign_member_conversations
from shopbell.errors import ConflictError, NotFoundError
from shopbell.stores.events import publish_membership_change
from shopbell.stores.models import Membership, Role, Store
from shopbell.stores.schemas import MemberRead
from shopbell.stores.service import serialize_member


async def change_role(
    session: AsyncSession, *, store_id: UUID, agent_id: UUID, role: Role
) -> MemberRead:
    membership = await lock_member(session, store_id=store_id, agent_id=agent_id)
    if not membership.active:
        raise NotFoundError("member", agent_id)
    if membership.role != role:
        await require_not_last_admin(session, membership)
        membership.role = role
        publish_membership_change(session, store_id=store_id, agent_id=agent_id)
    return serialize_member(membership, await session.get_one(Agent, agent_id))


async def revoke_membership(
    session: AsyncSession, *, admin: Membership, agent_id: UUID, now: datetime
) -> None:
    membership = await lock_member(session, store_id=admin.store_id, agent_id=agent_id)
    if membership.active:
        await require_not_last_admin(session, membership)
        await deactivate_membership(
            session, membership=membership, actor_id=admin.agent_id, now=now
        )


async def deactivate_membership(
    session: AsyncSession, *, membership: Membership, actor_id: UUID, now: datetime
) -> None:
    """End a member's access. The caller holds `lock_team` and ensures that an admin remains."""
    membership.active = False
    # The UPDATE waits for assignments to this member that are in progress, and blocks new ones.
    await session.flush()
    publish_membership_change(session, store_id=membership.store_id, agent_id=membership.agent_id)
    await unassign_member_conversations(session, membership=membership, actor_id=actor_id, now=now)


async def lock_team(session: AsyncSession, *, store_id: UUID) -> None:
    """Serialize a store's role changes and revocations.

    The lock is on the store row: locking the admins' rows could deadlock with an assignment.
    """
    await session.execute(
        select(Store.id).where(Store.id == store_id).with_for_update(key_share=True)
    )


async def lock_member(session: AsyncSession, *, store_id: UUID, agent_id: UUID) -> Membership:
    await lock_team(session, store_id=store_id)
    membership = await session.get(Membership, (store_id, agent_id), populate_existing=True)
    if membership is None:
        raise NotFoundError("member", agent_id)
    return membership


async def has_other_admin(session: AsyncSession, *, store_id: UUID, agent_id: UUID) -> bool:
    other_admins = select(Membership).where(
        Membership.store_id == store_id,
        Membership.agent_id != agent_id,
        Membership.role == Role.ADMIN,
        Membership.active,
    )
    return bool(await session.scalar(select(other_admins.exists())))


async def require_not_last_admin(session: AsyncSession, membership: Membership) -> None:
    if membership.role == Role.ADMIN and not await has_other_admin(
        session, store_id=membership.store_id, agent_id=membership.agent_id
    ):
        raise ConflictError(
            "last_admin", f"agent_id={membership.agent_id} is the store's only active admin"
        )
