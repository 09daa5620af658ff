from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.health.models import JobRun


async def record_job_run(session: AsyncSession, *, name: str, now: datetime) -> None:
    await session.execute(
        insert(JobRun)
        .values(name=name, finished_at=now)
        .on_conflict_do_update(index_elements=[JobRun.name], set_={"finished_at": now})
    )


async def find_last_job_run_time(session: AsyncSession) -> datetime | None:
    return await session.scalar(select(func.max(JobRun.finished_at)))
