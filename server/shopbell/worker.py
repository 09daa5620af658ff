"""The Celery worker, with the scheduler in the same process."""

import asyncio
import logging
import time
from collections.abc import Sequence
from threading import Event, Thread
from typing import Any

from anyio.from_thread import start_blocking_portal
from celery import Celery, signals
from kombu import Connection
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import make_url

from shopbell.clock import Clock
from shopbell.config import Settings
from shopbell.context import AppContext, create_context
from shopbell.database import begin_transaction
from shopbell.health.service import record_job_run
from shopbell.jobs import PeriodicJob
from shopbell.scheduler import RUN_JOB_TASK_NAME, run_scheduler

JOB_TIMEOUT_SECONDS = 600
POLLING_INTERVAL_SECONDS = 0.5

logger = logging.getLogger(__name__)


class BrokerTransport(Transport):
    """The SQLAlchemy transport with a short poll. Its `polling_interval` option crashes it."""

    def establish_connection(self) -> Any:  # noqa: ANN401
        # This never contacts the database, so during an outage Celery would retry without a pause.
        time.sleep(POLLING_INTERVAL_SECONDS)
        return super().establish_connection()

    def drain_events(
        self, connection: Connection, timeout: float | None = None, **options: object
    ) -> None:
        # Celery checks for a shutdown signal only between two calls.
        super().drain_events(connection, timeout=POLLING_INTERVAL_SECONDS)


class JobRunner:
    """Runs jobs concurrently, but each job once at a time, so that a slow job delays no other."""

    def __init__(self, context: AppContext, jobs: Sequence[PeriodicJob]) -> None:
        self._context = context
        self._jobs_by_name = {job.name: job for job in jobs}
        self._running_names: set[str] = set()

    async def run_job(self, name: str) -> None:
        if name in self._running_names:
            return
        self._running_names.add(name)
        try:
            async with asyncio.timeout(JOB_TIMEOUT_SECONDS):
                await self._jobs_by_name[name].run(self._context)
                async with begin_transaction(self._context.engine) as session:
                    await record_job_run(session, name=name, now=self._context.clock.get_time())
        except Exception:
            logger.exception("job=%s failed and will run again at its next interval", name)
        finally:
            self._running_names.remove(name)


def create_celery(settings: Settings) -> Celery:
    # Celery reads a "+" in the scheme as a transport name. psycopg is SQLAlchemy's default driver.
    url = make_url(settings.database_url).set(drivername="postgresql")
    celery = Celery("shopbell", broker=url.render_as_string(hide_password=False))
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport="shopbell.worker:BrokerTransport",
        broker_transport_options={"pool_pre_ping": True, "connect_args": {"connect_timeout": 5}},
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=0,
        worker_redirect_stdouts=False,
    )
    return celery


def run_worker(settings: Settings, jobs: Sequence[PeriodicJob]) -> int:
    """Run until SIGTERM or SIGINT, and return the exit code."""
    celery = create_celery(settings)
    context = create_context(settings, Clock())
    runner = JobRunner(context, jobs)
    stop_event = Event()
    scheduler = Thread(target=run_scheduler, args=(celery, jobs, stop_event), daemon=True)
    # Celery leaves logging alone if this signal has a receiver.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    signals.worker_shutting_down.connect(lambda **_: stop_event.set(), weak=False)

    # One event loop and one connection pool serve every run, so an idle tick opens no connection.
    with start_blocking_portal() as portal:

        @celery.task(name=RUN_JOB_TASK_NAME)
        def start_job(name: str) -> None:
            portal.start_task_soon(runner.run_job, name)

        # The solo pool does not fork, which is unsafe on macOS.
        worker = celery.Worker(pool_cls="solo", quiet=True, without_mingle=True)
        scheduler.start()
        logger.info("The worker started with job_count=%d", len(jobs))
        try:
            worker.start()
            return 0 if stop_event.is_set() else 1
        finally:
            stop_event.set()
            # Cancelled jobs roll back. Their work is still due at the next start.
            portal.call(portal.stop, True)
