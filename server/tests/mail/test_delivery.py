import asyncio
from dataclasses import replace

import pytest

from shopbell.mail.service import queue_deletion_confirmation
from shopbell.mail.tasks import PERIODIC_JOBS
from shopbell.stores.models import Role
from tests.support.database import dump_tables
from tests.support.rules import create_invite
from tests.support.smtp import get_body
from tests.support.waiting import wait_until

ERASED_ADDRESS = "erased@example.com"
TEMPORARY_REFUSAL = "451 Try again later"


@pytest.fixture
async def queued_confirmation(server, clock):
    async with server.begin_transaction() as session:
        await queue_deletion_confirmation(session, email=ERASED_ADDRESS, now=clock.get_time())


async def test_invite_is_mailed_once(admin, smtp_server, run_mail_jobs):
    await create_invite(admin, "lee@example.com")

    await run_mail_jobs()
    await run_mail_jobs(hours=2)

    [message] = smtp_server.messages
    assert (message["To"], message["From"]) == (
        "lee@example.com",
        "Shopbell <shopbell@example.com>",
    )
    assert "the customers of Fern & Field as an agent" in get_body(message)


async def test_cancelled_invite_is_not_mailed(admin, store_id, smtp_server, run_mail_jobs):
    invite = await create_invite(admin)
    await admin.delete(f"/stores/{store_id}/invites/{invite['id']}")

    await run_mail_jobs()

    assert smtp_server.messages == []


async def test_store_name_cannot_add_a_header(server, smtp_server, run_mail_jobs):
    store_id = await server.create_store("Café 茶\r\nBcc: other@example.com")
    await create_invite(await server.create_agent(store_id, role=Role.ADMIN))

    await run_mail_jobs()

    [message] = smtp_server.messages
    assert message["Subject"] == "Join Café 茶 Bcc: other@example.com on Shopbell"
    assert message["Bcc"] is None


async def test_sent_confirmation_leaves_no_address(
    queued_confirmation, smtp_server, run_mail_jobs, database_url
):
    await run_mail_jobs()

    assert [message["To"] for message in smtp_server.messages] == [ERASED_ADDRESS]
    assert ERASED_ADDRESS not in str(dump_tables(database_url))


async def test_temporary_failure_is_retried(queued_confirmation, smtp_server, run_mail_jobs):
    smtp_server.recipient_reply = TEMPORARY_REFUSAL
    await run_mail_jobs()
    smtp_server.recipient_reply = "250 OK"

    await run_mail_jobs(minutes=1)

    assert len(smtp_server.messages) == 1


async def test_retry_delay_increases(queued_confirmation, smtp_server, run_mail_jobs):
    smtp_server.recipient_reply = TEMPORARY_REFUSAL

    attempt_counts = []
    for _ in range(9):
        await run_mail_jobs(minutes=1)
        attempt_counts.append(smtp_server.attempt_count)

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 3, 4]


@pytest.mark.parametrize(
    ("recipient_reply", "elapsed_days"), [("550 No such user", 0), (TEMPORARY_REFUSAL, 7)]
)
async def test_abandoned_mail_leaves_no_address(
    queued_confirmation,
    smtp_server,
    run_mail_jobs,
    database_url,
    caplog,
    recipient_reply,
    elapsed_days,
):
    smtp_server.recipient_reply = f"{recipient_reply} <{ERASED_ADDRESS}>"

    await run_mail_jobs(days=elapsed_days)

    assert ERASED_ADDRESS not in str(dump_tables(database_url)) + caplog.text


async def test_parallel_workers_send_each_mail_once(admin, smtp_server, run_mail_jobs):
    addresses = [f"agent{index}@example.com" for index in range(5)]
    for address in addresses:
        await create_invite(admin, address)

    await asyncio.gather(run_mail_jobs(), run_mail_jobs())

    assert sorted(message["To"] for message in smtp_server.messages) == addresses


async def test_stalled_smtp_server_holds_no_row_lock(admin, store_id, smtp_server, run_mail_jobs):
    invite = await create_invite(admin)
    smtp_server.is_responding.clear()
    mail_run = asyncio.create_task(run_mail_jobs())
    await wait_until(lambda: smtp_server.attempt_count == 1)

    response = await admin.delete(f"/stores/{store_id}/invites/{invite['id']}")

    assert (response.status_code, mail_run.done()) == (204, False)
    smtp_server.is_responding.set()
    await mail_run


async def test_without_smtp_url_mail_stays_queued_and_is_logged(
    server, settings, queued_confirmation, database_url, caplog
):
    context = replace(server.context, settings=settings.model_copy(update={"smtp_url": None}))

    for job in PERIODIC_JOBS:
        await job.run(context)

    assert len(dump_tables(database_url)["queued_mails"]) == 1
    assert "SMTP_URL is not set" in caplog.text
