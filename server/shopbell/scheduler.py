"""Publishes a task for each due job. Celery beat stops for good after a database outage."""

import logging
import time
from collections.abc import Sequence
from threading import Event

from celery import Celery

from shopbell.jobs import PeriodicJob

RUN_JOB_TASK_NAME = "run_job"
RECONNECT_DELAY_SECONDS = 1
# The next tick replaces an expired task, so an outage leaves no backlog.
MIN_TASK_EXPIRY_SECONDS = 10

logger = logging.getLogger(__name__)


def run_scheduler(celery: Celery, jobs: Sequence[PeriodicJob], stop_event: Event) -> None:
    while not stop_event.is_set():
        try:
            publish_due_jobs(celery, jobs, stop_event)
        except Exception as error:
            logger.error("The scheduler could not publish and will reconnect: %s", error)
            stop_event.wait(RECONNECT_DELAY_SECONDS)


def publish_due_jobs(celery: Celery, jobs: Sequence[PeriodicJob], stop_event: Event) -> None:
    """Publish every job now, then each at its interval, until `stop_event` is set."""
    due_times = {job: time.monotonic() for job in jobs}
    with celery.connection_for_write() as connection:
        while not stop_event.is_set():
            for job in jobs:
                if due_times[job] <= time.monotonic():
                    interval_seconds = job.interval.total_seconds()
                    due_times[job] = time.monotonic() + interval_seconds
                    celery.send_task(
                        RUN_JOB_TASK_NAME,
                        args=[job.name],
                        expires=max(interval_seconds, MIN_TASK_EXPIRY_SECONDS),
                        connection=connection,
                        retry=False,
                    )
            stop_event.wait(min(due_times.values()) - time.monotonic())
