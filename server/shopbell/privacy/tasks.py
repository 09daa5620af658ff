from datetime import timedelta

from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob
from shopbell.privacy import retention


async def delete_expired_records(context: AppContext) -> None:
    now = context.clock.get_time()
    async with begin_transaction(context.engine) as session:
        await retention.delete_expired_sessions(session, now=now)
        await retention.delete_expired_invites(session, now=now)
        await retention.delete_unused_visitors(session, now=now)


PERIODIC_JOBS = [
    PeriodicJob("delete_expired_records", timedelta(minutes=10), delete_expired_records),
]
