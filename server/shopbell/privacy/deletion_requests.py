from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.privacy.agent_erasure import delete_agent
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


async def list_pending_agent_ids(session: AsyncSession) -> list[UUID]:
    agent_ids = await session.scalars(
        select(DeletionRequest.agent_id)
        .where(DeletionRequest.status == DeletionStatus.PENDING)
        .order_by(DeletionRequest.created_at)
    )
    return [agent_id for agent_id in agent_ids if agent_id]


async def complete_deletion_request(
    session: AsyncSession, *, agent_id: UUID, now: datetime
) -> None:
    request = await session.scalar(
        select(DeletionRequest)
        .where(DeletionRequest.agent_id == agent_id)
        .with_for_update(skip_locked=True)
    )
    if request:
        request.status = DeletionStatus.DONE
        await delete_agent(session, agent_id=agent_id, now=now)
