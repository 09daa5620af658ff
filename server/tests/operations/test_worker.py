import asyncio
import signal
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from shopbell.health.models import JobRun
from shopbell.health.tasks import delete_consumed_broker_messages
from shopbell.job_catalog import PERIODIC_JOBS
from shopbell.jobs import PeriodicJob
from shopbell.worker import JobRunner
from tests.support.processes import run_command, wait_for_result


class BlockedJob:
    def __init__(self):
        self.run_count = 0
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()

    async def run(self, context):
        self.run_count += 1
        self.has_started.set()
        await self.can_finish.wait()


async def do_nothing(context):
    pass


async def raise_error(context):
    raise RuntimeError("the job failed")


def create_runner(server, **functions_by_name):
    jobs = [PeriodicJob(name, timedelta(seconds=1), run) for name, run in functions_by_name.items()]
    return JobRunner(server.context, jobs)


async def fetch_finished_job_names(server):
    async with server.begin_transaction() as session:
        return set(await session.scalars(select(JobRun.name)))


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
async def test_worker_runs_every_job_and_exits_on_a_signal(
    server, settings, tmp_path, signal_number
):
    async def has_run_every_job():
        return await fetch_finished_job_names(server) == {job.name for job in PERIODIC_JOBS}

    async with run_command(["worker"], settings, tmp_path / "worker.log") as worker:
        await wait_for_result(has_run_every_job)

        assert await worker.stop(signal_number) == 0


async def test_slow_job_does_not_delay_another(server):
    slow_job = BlockedJob()
    runner = create_runner(server, slow=slow_job.run, fast=do_nothing)
    slow_run = asyncio.create_task(runner.run_job("slow"))
    await slow_job.has_started.wait()

    await runner.run_job("fast")

    assert await fetch_finished_job_names(server) == {"fast"}
    slow_run.cancel()


async def test_tick_of_a_running_job_is_dropped(server):
    slow_job = BlockedJob()
    runner = create_runner(server, slow=slow_job.run)
    first_run = asyncio.create_task(runner.run_job("slow"))
    await slow_job.has_started.wait()

    await runner.run_job("slow")

    slow_job.can_finish.set()
    await first_run
    assert slow_job.run_count == 1


async def test_failed_run_is_not_recorded(server):
    await create_runner(server, failing=raise_error).run_job("failing")

    assert await fetch_finished_job_names(server) == set()


async def test_only_consumed_broker_messages_are_deleted(server):
    async with server.begin_transaction() as session:
        await session.execute(
            text(
                "INSERT INTO kombu_message (id, visible, payload, version)"
                " VALUES (1, false, 'consumed', 1), (2, true, 'waiting', 1)"
            )
        )

    await delete_consumed_broker_messages(server.context)

    async with server.begin_transaction() as session:
        assert list(await session.scalars(text("SELECT payload FROM kombu_message"))) == ["waiting"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59, "ok"), (60, "degraded")])
async def test_readiness_reports_the_last_run(server, clock, elapsed_seconds, expected_status):
    await create_runner(server, job=do_nothing).run_job("job")
    clock.advance(seconds=elapsed_seconds)

    response = await (await server.create_client()).get("/health/ready")

    assert response.json() == {
        "status": expected_status,
        "worker_last_run_at": "2027-01-11T12:00:00Z",
    }
