from datetime import timedelta

from shopbell.alerts.timers import BATCH_SIZE, TIMERS, raise_timer_alerts
from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob


async def raise_due_alerts(context: AppContext) -> None:
    for timer in TIMERS:
        alert_count = BATCH_SIZE
        # One transaction per batch keeps the conversations' locks short after a worker outage.
        while alert_count == BATCH_SIZE:
            async with begin_transaction(context.engine) as session:
                alert_count = await raise_timer_alerts(
                    session, timer=timer, now=context.clock.get_time()
                )


PERIODIC_JOBS = [PeriodicJob("raise_due_alerts", timedelta(seconds=1), raise_due_alerts)]
