import pytest

from shopbell.alerts.tasks import raise_due_alerts
from tests.support.rules import (
    assign_conversation,
    disable_pushes,
    revoke_member,
    update_settings,
)
from tests.support.smtp import get_body


@pytest.fixture(autouse=True)
async def assigned_conversation(admin, agent, conversation_id):
    await update_settings(admin, keywords=["refund"])
    await assign_conversation(agent, conversation_id, agent)


async def acknowledge_next_push(socket):
    await socket.send_command("ack", id=(await socket.receive_event("push"))["id"])
    # Commands run in order, so the pong follows the acknowledgement's commit.
    await socket.send_command("ping")
    await socket.receive_event("pong")


async def test_alert_is_not_mailed_within_two_minutes(visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("refund")

    await run_mail_jobs(seconds=119)

    assert smtp_server.messages == []


async def test_missed_alert_is_mailed_once(agent, visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("I want a REFUND")

    await run_mail_jobs(minutes=2)
    await run_mail_jobs(hours=1)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (agent.email, "You missed 1 alert in Shopbell")
    assert "Maya Okafor wrote “refund”" in get_body(message)


async def test_delay_alert_states_the_duration(server, clock, smtp_server, run_mail_jobs):
    clock.advance(minutes=61)
    await raise_due_alerts(server.context)

    await run_mail_jobs(minutes=2)

    assert "No reply for 1 hour 1 minute." in get_body(smtp_server.messages[0])


async def test_alerts_of_one_agent_share_a_mail(visitor, smtp_server, run_mail_jobs):
    for _ in range(22):
        await visitor.send_message("refund")

    await run_mail_jobs(minutes=2)

    [message] = smtp_server.messages
    assert message["Subject"] == "You missed 22 alerts in Shopbell"
    assert "And 2 more in the app." in get_body(message)


async def test_later_alert_gets_a_later_mail(visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("refund")
    await run_mail_jobs(minutes=1)
    await visitor.send_message("refund again")
    await run_mail_jobs(minutes=1)

    await run_mail_jobs(minutes=1)

    assert ["again" in get_body(message) for message in smtp_server.messages] == [False, True]


async def test_name_and_text_are_escaped_in_html(visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("refund <img src=x> {{ 1 + 1 }}", visitor_name="<b>Maya</b>")

    await run_mail_jobs(minutes=2)

    html = get_body(smtp_server.messages[0], "html")
    assert "&lt;b&gt;Maya&lt;/b&gt;" in html
    assert "refund &lt;img src=x&gt; {{ 1 + 1 }}" in html


async def test_acknowledgement_cancels_only_that_agents_mail(
    server, admin, agent, store_id, smtp_server, run_mail_jobs
):
    socket = await agent.subscribe()
    await (await server.create_visitor(store_id)).send_message("refund")
    await acknowledge_next_push(socket)

    await run_mail_jobs(minutes=2)

    assert [message["To"] for message in smtp_server.messages] == [admin.email]


async def test_alert_read_before_a_retry_is_not_mailed(
    agent, visitor, store_id, smtp_server, run_mail_jobs
):
    await visitor.send_message("refund")
    smtp_server.recipient_reply = "451 Try again later"
    await run_mail_jobs(minutes=2)
    await agent.put(f"/stores/{store_id}/alerts/read-state")

    await run_mail_jobs(minutes=1)

    assert smtp_server.attempt_count == 1


async def test_alert_is_not_mailed_with_pushes_disabled(agent, visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("refund")
    await disable_pushes(agent)

    await run_mail_jobs(minutes=2)

    assert smtp_server.messages == []


async def test_alert_is_not_mailed_after_revocation(
    admin, agent, visitor, smtp_server, run_mail_jobs
):
    await visitor.send_message("refund")
    await revoke_member(admin, agent)

    await run_mail_jobs(minutes=2)

    assert smtp_server.messages == []


async def test_alert_of_an_erased_customer_is_not_mailed(visitor, smtp_server, run_mail_jobs):
    await visitor.send_message("refund")
    (await visitor.delete("/widget/customer")).raise_for_status()

    await run_mail_jobs(minutes=2)

    assert smtp_server.messages == []
