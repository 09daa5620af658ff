from datetime import timedelta

from sqlalchemy import text

from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob


async def delete_consumed_broker_messages(context: AppContext) -> None:
    """Celery's PostgreSQL broker only marks a consumed message as invisible."""
    async with begin_transaction(context.engine) as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PERIODIC_JOBS = [
    PeriodicJob(
        "delete_consumed_broker_messages", timedelta(seconds=20), delete_consumed_broker_messages
    )
]
