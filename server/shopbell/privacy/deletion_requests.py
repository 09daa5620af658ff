from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.privacy.models import DeletionRequest, DeletionStatus


async def create_deletion_request(
    session: AsyncSession, *, agent_id: UUID, now: datetime
) -> DeletionRequest:
    """Return the agent's pending request if there is one."""
    requests = await session.scalars(
        insert(DeletionRequest)
        .values(agent_id=agent_id, status=DeletionStatus.PENDING, created_at=now)
        .on_conflict_do_update(
            index_elements=[DeletionRequest.agent_id], set_={"status": DeletionStatus.PENDING}
        )
        .returning(DeletionRequest)
    )
    return requests.one()
