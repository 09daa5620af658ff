import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.access import Principal, require_membership
from shopbell.errors import NotFoundError
from shopbell.media.models import Media
from shopbell.media.storage import MediaStorage

DELETION_BATCH_SIZE = 200


async def get_media(session: AsyncSession, *, media_id: UUID, now: datetime) -> Media:
    media = await session.get(Media, media_id)
    if media is None or (media.delete_after is not None and media.delete_after <= now):
        raise NotFoundError("media", media_id)
    return media


async def get_member_media(
    session: AsyncSession, *, principal: Principal, media_id: UUID, now: datetime
) -> Media:
    media = await get_media(session, media_id=media_id, now=now)
    not_found_error = NotFoundError("media", media_id)
    require_membership(principal, store_id=media.store_id, not_found_error=not_found_error)
    if media.message_id is None and media.uploader_agent_id != principal.agent_id:
        raise not_found_error
    return media


async def claim_due_media_ids(session: AsyncSession, *, now: datetime) -> list[UUID]:
    media_ids = await session.scalars(
        select(Media.id)
        .where(Media.delete_after <= now)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return list(media_ids)


async def delete_media(
    session: AsyncSession, *, media_ids: list[UUID], storage: MediaStorage
) -> None:
    # The files go first: after a failure the rows remain, so the deletion is repeated.
    await asyncio.to_thread(storage.delete_files, media_ids)
    await session.execute(delete(Media).where(Media.id.in_(media_ids)))
