"""Creates, changes and deletes auto-replies. `rules.inbound` sends them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.errors import ConflictError, NotFoundError
from shopbell.rules.models import AutoReply
from shopbell.rules.schemas import AutoReplyWrite
from shopbell.stores.events import publish_store_update
from shopbell.stores.models import StoreSettings

MAX_AUTO_REPLIES = 50
AUTO_REPLY_ORDER = (AutoReply.created_at, AutoReply.id)


async def list_auto_replies(session: AsyncSession, *, store_id: UUID) -> Sequence[AutoReply]:
    auto_replies = await session.scalars(
        select(AutoReply).where(AutoReply.store_id == store_id).order_by(*AUTO_REPLY_ORDER)
    )
    return auto_replies.all()


async def create_auto_reply(
    session: AsyncSession, *, store_id: UUID, form: AutoReplyWrite, now: datetime
) -> AutoReply:
    # The row lock prevents concurrent requests from exceeding MAX_AUTO_REPLIES.
    await session.get_one(StoreSettings, store_id, with_for_update=True)
    counts = await session.scalars(select(func.count()).where(AutoReply.store_id == store_id))
    if counts.one() >= MAX_AUTO_REPLIES:
        raise ConflictError(
            "auto_reply_limit_exceeded", f"the store has max_auto_replies={MAX_AUTO_REPLIES}"
        )
    auto_reply = AutoReply(id=uuid4(), store_id=store_id, created_at=now, **form.model_dump())
    session.add(auto_reply)
    publish_store_update(session, store_id=store_id, resource="auto_replies")
    return auto_reply


async def replace_auto_reply(
    session: AsyncSession, *, store_id: UUID, auto_reply_id: UUID, form: AutoReplyWrite
) -> AutoReply:
    auto_reply = await lock_auto_reply(session, store_id, auto_reply_id)
    for name, value in form.model_dump().items():
        setattr(auto_reply, name, value)
    publish_store_update(session, store_id=store_id, resource="auto_replies")
    return auto_reply


async def delete_auto_reply(session: AsyncSession, *, store_id: UUID, auto_reply_id: UUID) -> None:
    await session.delete(await lock_auto_reply(session, store_id, auto_reply_id))
    publish_store_update(session, store_id=store_id, resource="auto_replies")


async def lock_auto_reply(session: AsyncSession, store_id: UUID, auto_reply_id: UUID) -> AutoReply:
    auto_reply = await session.scalar(
        select(AutoReply)
        .where(AutoReply.id == auto_reply_id, AutoReply.store_id == store_id)
        .with_for_update()
    )
    if auto_reply is None:
        raise NotFoundError("auto_reply", auto_reply_id)
    return auto_reply
