import asyncio

import pytest

from tests_faults.deployment import run_deployment
from tests_faults.scenario import BATCHES, Scenario


@pytest.fixture(scope="session")
async def scenario(tmp_path_factory):
    """The deployment after every fault, with its replicas still connected."""
    async with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        scenario = Scenario(deployment)
        await scenario.create_clients()
        replicas = scenario.agent_replicas + scenario.visitor_replicas
        tasks = [asyncio.create_task(replica.follow_events()) for replica in replicas]
        try:
            for batch in BATCHES:
                await scenario.run_batch(*batch)
            yield scenario
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
