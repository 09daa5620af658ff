"""Deletes records that can no longer be used."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import AgentSession
from shopbell.auth.service import SESSION_IDLE_TIMEOUT
from shopbell.customers.models import Customer, Visitor
from shopbell.stores.models import Invite

UNUSED_VISITOR_LIFETIME = timedelta(days=30)
VISITOR_BATCH_SIZE = 10_000


async def delete_expired_sessions(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        delete(AgentSession).where(AgentSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
    )


async def delete_expired_invites(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(Invite).where(Invite.expires_at <= now))


async def delete_unused_visitors(session: AsyncSession, *, now: datetime) -> None:
    has_never_written = ~exists().where(Customer.external_ref == Visitor.id)
    visitor_ids = await session.scalars(
        select(Visitor.id)
        .where(Visitor.created_at <= now - UNUSED_VISITOR_LIFETIME, has_never_written)
        .limit(VISITOR_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # The condition is repeated under the locks: a first message may have committed meanwhile.
    await session.execute(
        delete(Visitor).where(Visitor.id.in_(visitor_ids.all()), has_never_written)
    )
