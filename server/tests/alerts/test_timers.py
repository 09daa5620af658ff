import asyncio
from uuid import UUID

import pytest

from shopbell.alerts.tasks import raise_due_alerts
from shopbell.alerts.timers import BATCH_SIZE
from shopbell.conversations.models import Conversation
from tests.support.rules import (
    assign_conversation,
    fetch_alert_page,
    fetch_alerts,
    revoke_member,
    update_settings,
    update_status,
)


@pytest.fixture
def run_timers_after(server, clock):
    async def run_timers_after(**duration):
        clock.advance(**duration)
        await raise_due_alerts(server.context)

    return run_timers_after


async def fetch_alert_kinds(agent):
    return [alert["kind"] for alert in await fetch_alerts(agent)]


async def test_no_delay_alert_before_the_due_time(agent, conversation_id, run_timers_after):
    await run_timers_after(minutes=9, seconds=59)

    assert await fetch_alerts(agent) == []


async def test_delay_alert_at_the_due_time(agent, conversation_id, run_timers_after):
    await run_timers_after(minutes=10)

    [alert] = await fetch_alerts(agent)
    assert (alert["kind"], alert["minutes"]) == ("agent_delay", 10)
    assert (alert["conversation_id"], alert["preview"]) == (conversation_id, "Where is my order?")


async def test_delay_runs_from_the_first_unanswered_message(
    agent, visitor, conversation_id, run_timers_after
):
    await run_timers_after(minutes=9)
    await visitor.send_message("Hello?")

    await run_timers_after(minutes=1)

    assert await fetch_alert_kinds(agent) == ["agent_delay"]


async def test_one_delay_alert_per_streak(agent, visitor, conversation_id, run_timers_after):
    await run_timers_after(minutes=10)
    await visitor.send_message("Hello?")

    await run_timers_after(days=1)

    assert await fetch_alert_kinds(agent) == ["agent_delay"]


async def test_next_streak_raises_another_alert(agent, visitor, conversation_id, run_timers_after):
    await run_timers_after(minutes=10)
    await agent.send_message(conversation_id)
    await visitor.send_message("And another thing")

    await run_timers_after(minutes=10)

    assert await fetch_alert_kinds(agent) == ["agent_delay", "agent_delay"]


async def test_reply_stops_the_delay_timer(agent, conversation_id, run_timers_after):
    await agent.send_message(conversation_id)

    await run_timers_after(minutes=10)

    assert await fetch_alerts(agent) == []


async def test_note_does_not_stop_the_delay_timer(agent, conversation_id, run_timers_after):
    await agent.send_message(conversation_id, is_note=True)

    await run_timers_after(minutes=10)

    assert await fetch_alert_kinds(agent) == ["agent_delay"]


async def test_close_stops_the_delay_timer(admin, agent, conversation_id, run_timers_after):
    await update_settings(admin, agent_delay_minutes=1)
    await run_timers_after(seconds=20)
    await update_status(agent, conversation_id, "closed")

    await run_timers_after(days=1)

    assert await fetch_alerts(agent) == []


@pytest.mark.parametrize(("limit_minutes", "expected_count"), [(1, 1), (30, 0)])
async def test_changed_minutes_apply_to_a_waiting_chat(
    admin, agent, conversation_id, run_timers_after, limit_minutes, expected_count
):
    await run_timers_after(minutes=5)
    await update_settings(admin, agent_delay_minutes=limit_minutes)

    await run_timers_after(minutes=2 if expected_count else 10)

    assert len(await fetch_alerts(agent)) == expected_count


async def test_each_store_has_its_own_minutes(server, admin, conversation_id, run_timers_after):
    await update_settings(admin, agent_delay_minutes=1)
    other_agent = await server.create_agent(await server.create_store())
    await (await server.create_visitor(other_agent.store_id)).send_message()

    await run_timers_after(minutes=1)

    assert (len(await fetch_alerts(admin)), len(await fetch_alerts(other_agent))) == (1, 0)


async def test_idle_alert_goes_to_the_assignee(agent, colleague, conversation_id, run_timers_after):
    await agent.send_message(conversation_id)

    await run_timers_after(minutes=60)

    assert await fetch_alert_kinds(agent) == ["customer_idle"]
    assert await fetch_alerts(colleague) == []


async def test_idle_timer_runs_from_the_latest_reply(agent, conversation_id, run_timers_after):
    await agent.send_message(conversation_id)
    await run_timers_after(minutes=59)
    await agent.send_message(conversation_id)

    await run_timers_after(minutes=59)

    assert await fetch_alerts(agent) == []


async def test_one_idle_alert_until_the_customer_writes(agent, conversation_id, run_timers_after):
    await agent.send_message(conversation_id)
    await run_timers_after(minutes=60)
    await agent.send_message(conversation_id, "Are you still there?")

    await run_timers_after(days=1)

    assert await fetch_alert_kinds(agent) == ["customer_idle"]


async def test_chat_reopened_after_its_assignee_was_revoked_alerts_the_team(
    admin, agent, colleague, conversation_id, run_timers_after
):
    await assign_conversation(agent, conversation_id, agent)
    await update_status(agent, conversation_id, "closed")
    await revoke_member(admin, agent)
    await update_status(admin, conversation_id, "open")

    await run_timers_after(minutes=10)

    assert await fetch_alert_kinds(colleague) == ["agent_delay"]


async def test_locked_conversation_is_left_for_the_next_run(
    server, agent, conversation_id, run_timers_after
):
    async with server.begin_transaction() as session:
        await session.get(Conversation, UUID(conversation_id), with_for_update=True)
        await run_timers_after(minutes=10)
        assert await fetch_alerts(agent) == []

    await run_timers_after(seconds=1)

    assert await fetch_alert_kinds(agent) == ["agent_delay"]


@pytest.mark.parametrize("worker_count", [1, 3])
async def test_backlog_gives_one_alert_per_chat(server, store_id, agent, clock, worker_count):
    for _ in range(BATCH_SIZE + 1):
        await (await server.create_visitor(store_id)).send_message()
    clock.advance(hours=5)

    await asyncio.gather(*(raise_due_alerts(server.context) for _ in range(worker_count)))

    assert (await fetch_alert_page(agent))["unread_count"] == BATCH_SIZE + 1
