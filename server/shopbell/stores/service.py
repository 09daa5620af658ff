from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent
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


async def list_members(session: AsyncSession, *, store_id: UUID) -> list[MemberRead]:
    rows = await session.execute(
        select(
            Membership.agent_id,
            Agent.display_name,
            Agent.email,
            Agent.avatar_url,
            Membership.role,
            Membership.active,
        )
        .join(Agent)
        .where(Membership.store_id == store_id)
        .order_by(Agent.display_name, Agent.id)
    )
    return [MemberRead.model_validate(row) for row in rows]
