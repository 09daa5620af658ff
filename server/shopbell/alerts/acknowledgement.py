from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def acknowledge_push(session: AsyncSession, *, agent_id: UUID, push_id: UUID) -> None:
    """Only pushes for alerts have a stored delivery state, and no alert is raised yet."""
