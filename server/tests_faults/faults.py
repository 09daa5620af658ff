"""Each function causes one fault and then ends it, as a supervisor or an operator would."""

import asyncio
import signal

from shopbell.realtime.listener import APPLICATION_NAME
from tests.support.processes import wait_for_result

OUTAGE_SECONDS = 5
INVITED_EMAIL = "invited@example.com"


async def wait_for_condition(predicate, **options):
    async def evaluate_predicate():
        return predicate()

    await wait_for_result(evaluate_predicate, **options)


async def restart_processes(processes):
    for process in processes:
        await process.stop(signal.SIGKILL)
    await asyncio.sleep(OUTAGE_SECONDS)
    for process in processes:
        await process.start()


async def kill_first_api_process(scenario):
    await restart_processes(scenario.deployment.api_processes[:1])


async def kill_second_api_process(scenario):
    await restart_processes(scenario.deployment.api_processes[1:])


async def kill_workers(scenario):
    await restart_processes(scenario.deployment.workers)


async def restart_database(scenario, mode="fast"):
    await scenario.deployment.cluster.stop(mode)
    await asyncio.sleep(OUTAGE_SECONDS)
    await scenario.deployment.cluster.start()


async def crash_database(scenario):
    await restart_database(scenario, mode="immediate")


async def terminate_listen_connections(scenario):
    results = await scenario.deployment.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = %s",
        [APPLICATION_NAME],
    )
    assert results == [(True,)] * len(scenario.deployment.api_processes)


async def stall_subscriber(scenario):
    """Stop reading until the batch is sent. The server must drop the socket, not buffer for it."""
    replica = scenario.agent_replicas[0]
    connection_count = replica.connection_count
    replica.is_reading.clear()
    await scenario.batch
    replica.is_reading.set()
    await wait_for_condition(lambda: replica.connection_count > connection_count)


async def fail_media_storage(scenario):
    deployment = scenario.deployment
    directory = deployment.settings.media_directory
    unmounted_directory = directory.rename(directory.with_suffix(".unmounted"))
    directory.touch()
    await wait_for_condition(lambda: deployment.error_counts["storage_unavailable"])
    directory.unlink()
    unmounted_directory.rename(directory)


async def fail_smtp_server(scenario):
    smtp_server, admin = scenario.deployment.smtp_server, scenario.admin
    smtp_server.recipient_reply = "451 Try again later"
    invite = {"email": INVITED_EMAIL, "role": "agent"}
    (await admin.post(f"/stores/{admin.store_id}/invites", json=invite)).raise_for_status()
    await wait_for_condition(lambda: smtp_server.attempt_count)
    smtp_server.recipient_reply = "250 OK"
