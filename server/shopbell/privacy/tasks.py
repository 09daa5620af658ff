from datetime import timedelta
from uuid import UUID

from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob
from shopbell.privacy import agent_erasure, deletion_requests, retention


async def process_deletion_requests(context: AppContext) -> None:
    async with begin_transaction(context.engine) as session:
        agent_ids = await deletion_requests.list_pending_agent_ids(session)
    for agent_id in agent_ids:
        await erase_agent(context, agent_id)


async def erase_agent(context: AppContext, agent_id: UUID) -> None:
    """Each step can be repeated, so an interrupted erasure continues in the next run."""
    async with begin_transaction(context.engine) as session:
        await agent_erasure.end_agent_access(
            session, agent_id=agent_id, now=context.clock.get_time()
        )
    async with begin_transaction(context.engine) as session:
        conversation_ids = await agent_erasure.list_referring_conversation_ids(
            session, agent_id=agent_id
        )
    # One transaction per conversation keeps the locks short for an agent with a long history.
    for conversation_id in conversation_ids:
        async with begin_transaction(context.engine) as session:
            await agent_erasure.remove_agent_references(
                session, agent_id=agent_id, conversation_id=conversation_id
            )
    async with begin_transaction(context.engine) as session:
        await deletion_requests.complete_deletion_request(
            session, agent_id=agent_id, now=context.clock.get_time()
        )


async def delete_expired_records(context: AppContext) -> None:
    now = context.clock.get_time()
    async with begin_transaction(context.engine) as session:
        await retention.delete_expired_sessions(session, now=now)
        await retention.delete_expired_invites(session, now=now)
        await retention.delete_unused_visitors(session, now=now)


PERIODIC_JOBS = [
    PeriodicJob("process_deletion_requests", timedelta(seconds=3), process_deletion_requests),
    PeriodicJob("delete_expired_records", timedelta(minutes=10), delete_expired_records),
]
