"""Limits what visitors, who are anonymous, can upload in 24 hours."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.config import MEGABYTE, Settings
from shopbell.errors import RateLimitError
from shopbell.media.models import Media

QUOTA_WINDOW = timedelta(days=1)


async def enforce_visitor_quotas(
    session: AsyncSession, *, media: Media, settings: Settings, now: datetime
) -> None:
    # The lock prevents a store's concurrent uploads from exceeding a quota together.
    lock_key = func.hashtext(f"upload_quota:{media.store_id}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    async def enforce_quota(name: str, megabytes: int, condition: ColumnElement[bool]) -> None:
        result = await session.execute(
            select(func.coalesce(func.sum(Media.size_bytes), 0), func.min(Media.created_at)).where(
                condition, Media.created_at > now - QUOTA_WINDOW
            )
        )
        used_bytes, oldest_upload_time = result.one()
        if used_bytes + media.size_bytes > megabytes * MEGABYTE:
            retry_after = (oldest_upload_time or now) + QUOTA_WINDOW - now
            raise RateLimitError(
                "upload_quota_exceeded",
                f"the upload exceeds {name}={megabytes}",
                retry_after_seconds=int(retry_after.total_seconds()) + 1,
            )

    await enforce_quota(
        "visitor_upload_megabytes_per_day",
        settings.visitor_upload_megabytes_per_day,
        Media.uploader_visitor_id == media.uploader_visitor_id,
    )
    await enforce_quota(
        "store_visitor_upload_megabytes_per_day",
        settings.store_visitor_upload_megabytes_per_day,
        (Media.store_id == media.store_id) & Media.uploader_agent_id.is_(None),
    )
