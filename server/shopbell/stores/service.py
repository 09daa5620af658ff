from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent
from shopbell.stores.events import publish_membership_change
from shopbell.stores.invites import create_invite
from shopbell.stores.models import Membership, Role, Store, StoreSettings
from shopbell.stores.schemas import InviteCreate, MemberRead, MembershipRead, StoreCreate


async def create_store(session: AsyncSession, *, form: StoreCreate, now: datetime) -> Store:
    store = Store(name=form.name, dashboard_url=form.dashboard_url, created_at=now)
    session.add(store)
    await session.flush()
    session.add(StoreSettings(store_id=store.id))
    admin_invite = InviteCreate(email=form.admin_email, role=Role.ADMIN)
    await create_invite(session, store_id=store.id, form=admin_invite, now=now)
    return store


async def list_active_memberships(session: AsyncSession, *, agent_id: UUID) -> list[MembershipRead]:
    rows = await session.execute(
        select(
            Membership.store_id,
            Store.name.label("store_name"),
            Membership.role,
            Membership.push_enabled,
        )
        .join(Store)
        .where(Membership.agent_id == agent_id, Membership.active)
        .order_by(Store.name, Store.id)
    )
    return [MembershipRead.model_validate(row) for row in rows]


async def update_push_enabled(
    session: AsyncSession, *, membership: Membership, push_enabled: bool
) -> MembershipRead:
    if membership.push_enabled != push_enabled:
        membership.push_enabled = push_enabled
        publish_membership_change(
            session, store_id=membership.store_id, agent_id=membership.agent_id
        )
    store = await session.get_one(Store, membership.store_id)
    return MembershipRead(
        store_id=store.id, store_name=store.name, role=membership.role, push_enabled=push_enabled
    )


async def list_members(session: AsyncSession, *, store_id: UUID) -> list[MemberRead]:
    rows = await session.execute(
        select(Membership, Agent)
        .join(Agent)
        .where(Membership.store_id == store_id)
        .order_by(Agent.display_name, Agent.id)
    )
    return [serialize_member(membership, agent) for membership, agent in rows]


def serialize_member(membership: Membership, agent: Agent) -> MemberRead:
    return MemberRead(
        agent_id=agent.id,
        display_name=agent.display_name,
        email=agent.email,
        avatar_url=agent.avatar_url,
        role=membership.role,
        active=membership.active,
    )
