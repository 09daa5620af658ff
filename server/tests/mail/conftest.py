import pytest
from pydantic import SecretStr

from shopbell.mail.tasks import PERIODIC_JOBS
from tests.support.smtp import run_smtp_server


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.fixture
def settings(settings, smtp_server):
    smtp_url = SecretStr(f"smtp://127.0.0.1:{smtp_server.port}")
    return settings.model_copy(update={"smtp_url": smtp_url, "mail_from": "shopbell@example.com"})


@pytest.fixture
def run_mail_jobs(server, clock):
    async def run_mail_jobs(**elapsed_time):
        clock.advance(**elapsed_time)
        for job in PERIODIC_JOBS:
            await job.run(server.context)

    return run_mail_jobs
