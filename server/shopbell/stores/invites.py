from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent
from shopbell.errors import ConflictError, NotFoundError
from shopbell.mail.service import queue_invite_mail
from shopbell.stores.events import publish_membership_change, publish_store_update
from shopbell.stores.models import Invite, Membership, Store
from shopbell.stores.schemas import InviteCreate

INVITE_LIFETIME = timedelta(days=14)


async def create_invite(
    session: AsyncSession, *, store_id: UUID, form: InviteCreate, now: datetime
) -> Invite:
    """Inviting an address again replaces its invite's role and expiry, and mails it again."""
    if await session.get(Store, store_id) is None:
        raise NotFoundError("store", store_id)
    active_member = (
        select(Membership)
        .join(Agent)
        .where(Membership.store_id == store_id, Membership.active, Agent.email == form.email)
    )
    if await session.scalar(select(active_member.exists())):
        raise ConflictError("already_member", f"email={form.email} belongs to an active member")

    values = {"role": form.role, "created_at": now, "expires_at": now + INVITE_LIFETIME}
    invites = await session.scalars(
        insert(Invite)
        .values(store_id=store_id, email=form.email, **values)
        .on_conflict_do_update(index_elements=[Invite.email, Invite.store_id], set_=values)
        .returning(Invite)
    )
    invite = invites.one()
    await queue_invite_mail(session, invite_id=invite.id, now=now)
    publish_store_update(session, store_id=store_id, resource="invites")
    return invite


async def list_invites(session: AsyncSession, *, store_id: UUID, now: datetime) -> Sequence[Invite]:
    invites = await session.scalars(
        select(Invite)
        .where(Invite.store_id == store_id, Invite.expires_at > now)
        .order_by(Invite.created_at.desc(), Invite.email)
    )
    return invites.all()


async def cancel_invite(session: AsyncSession, *, store_id: UUID, invite_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Invite)
        .where(Invite.id == invite_id, Invite.store_id == store_id)
        .returning(Invite.id)
    )
    if deleted_id is None:
        raise NotFoundError("invite", invite_id)
    publish_store_update(session, store_id=store_id, resource="invites")


async def claim_invites(session: AsyncSession, *, agent: Agent, now: datetime) -> None:
    if not agent.is_email_verified:
        return
    invites = await session.execute(
        delete(Invite)
        .where(Invite.email == agent.email, Invite.expires_at > now)
        .returning(Invite.store_id, Invite.role)
    )
    for store_id, role in invites.all():
        values = {"role": role, "active": True, "created_at": now}
        await session.execute(
            insert(Membership)
            .values(store_id=store_id, agent_id=agent.id, **values)
            .on_conflict_do_update(
                index_elements=[Membership.store_id, Membership.agent_id],
                set_=values,
                # An invite never changes the role of an active member.
                where=~Membership.active,
            )
        )
        publish_membership_change(session, store_id=store_id, agent_id=agent.id)
        publish_store_update(session, store_id=store_id, resource="invites")
