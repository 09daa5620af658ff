"""Links uploads to the message that uses them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.errors import InvalidInputError
from shopbell.media.models import Media
from shopbell.media.schemas import AttachmentReference, StoredAttachment


async def claim_attachments(
    session: AsyncSession,
    *,
    references: list[AttachmentReference],
    store_id: UUID,
    uploader_id: UUID,
    message_id: UUID,
    now: datetime,
) -> list[dict[str, object]]:
    """Return the stored metadata of the unused uploads of `uploader_id`, an agent or a visitor."""
    media_ids = list(dict.fromkeys(reference.id for reference in references))
    if not media_ids:
        return []
    claimed_media = await session.scalars(
        update(Media)
        .where(
            Media.id.in_(media_ids),
            Media.store_id == store_id,
            (Media.uploader_agent_id == uploader_id) | (Media.uploader_visitor_id == uploader_id),
            Media.message_id.is_(None),
            Media.delete_after > now,
        )
        .values(message_id=message_id, delete_after=None)
        .returning(Media)
    )
    media_by_id = {media.id: media for media in claimed_media}
    for media_id in media_ids:
        if media_id not in media_by_id:
            raise InvalidInputError(
                "upload_expired", f"media_id={media_id} is not an unused upload of the sender"
            )
    return [
        StoredAttachment.model_validate(media_by_id[media_id]).model_dump(mode="json")
        for media_id in media_ids
    ]


async def expire_attachments(session: AsyncSession, *, message_id: UUID, now: datetime) -> None:
    """End access at once. A background job deletes the files."""
    await session.execute(
        update(Media).where(Media.message_id == message_id).values(delete_after=now)
    )
