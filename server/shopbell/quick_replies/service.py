"""An agent's private quick replies in one store."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.errors import InvalidInputError, NotFoundError
from shopbell.quick_replies.models import QuickReply
from shopbell.quick_replies.schemas import QuickReplyUpdate, QuickReplyWrite
from shopbell.search.text import fold_text
from shopbell.stores.events import publish_store_update
from shopbell.stores.models import Membership


async def list_quick_replies(session: AsyncSession, *, membership: Membership) -> list[QuickReply]:
    replies = await session.scalars(select(QuickReply).where(build_owner_condition(membership)))
    return sorted(replies, key=lambda reply: (not reply.favorite, fold_text(reply.title), reply.id))


async def save_quick_reply(
    session: AsyncSession,
    *,
    membership: Membership,
    quick_reply_id: UUID,
    form: QuickReplyWrite,
    max_count: int,
    now: datetime,
) -> QuickReply:
    """Create the reply, or replace the one that has `quick_reply_id`."""
    # The membership's row lock prevents concurrent requests from exceeding max_count.
    await session.refresh(membership, with_for_update={"key_share": True})
    reply = await session.scalar(
        select(QuickReply)
        .where(build_owner_condition(membership), QuickReply.id == quick_reply_id)
        .with_for_update()
    )
    if reply is None:
        counts = await session.scalars(
            select(func.count()).where(build_owner_condition(membership))
        )
        if counts.one() >= max_count:
            raise InvalidInputError(
                "quick_reply_limit_exceeded", f"the agent has quick_replies_per_agent={max_count}"
            )
        reply = QuickReply(
            owner_agent_id=membership.agent_id, store_id=membership.store_id, id=quick_reply_id
        )
        session.add(reply)
    reply.title = form.title
    reply.body = form.body
    reply.favorite = form.favorite
    reply.updated_at = now
    publish_change(session, membership)
    return reply


async def update_quick_reply(
    session: AsyncSession,
    *,
    membership: Membership,
    quick_reply_id: UUID,
    form: QuickReplyUpdate,
    now: datetime,
) -> QuickReply:
    reply = await session.scalar(
        update(QuickReply)
        .where(build_owner_condition(membership), QuickReply.id == quick_reply_id)
        .values(**form.model_dump(exclude_none=True), updated_at=now)
        .returning(QuickReply)
    )
    if reply is None:
        raise NotFoundError("quick_reply", quick_reply_id)
    publish_change(session, membership)
    return reply


async def delete_quick_reply(
    session: AsyncSession, *, membership: Membership, quick_reply_id: UUID
) -> None:
    deleted_id = await session.scalar(
        delete(QuickReply)
        .where(build_owner_condition(membership), QuickReply.id == quick_reply_id)
        .returning(QuickReply.id)
    )
    if deleted_id is None:
        raise NotFoundError("quick_reply", quick_reply_id)
    publish_change(session, membership)


def build_owner_condition(membership: Membership) -> ColumnElement[bool]:
    return (QuickReply.owner_agent_id == membership.agent_id) & (
        QuickReply.store_id == membership.store_id
    )


def publish_change(session: AsyncSession, membership: Membership) -> None:
    publish_store_update(
        session,
        store_id=membership.store_id,
        resource="quick_replies",
        agent_id=membership.agent_id,
    )
