import base64
import json
from uuid import uuid4

import pytest

from tests.support.rules import (
    assign_conversation,
    fetch_alert_page,
    fetch_alerts,
    receive_updated_resources,
)


@pytest.fixture
async def alerts(agent, colleague, visitor, clock):
    """Three critical alerts of one unassigned conversation, newest first."""
    for index in range(3):
        clock.advance(seconds=1)
        await visitor.send_message(f"refund {index}")
    return await fetch_alerts(agent)


async def mark_alert_read(agent, alert):
    return await agent.put(f"/stores/{agent.store_id}/alerts/{alert['id']}/read-state")


async def mark_conversation_read(agent, conversation_id, sequence):
    path = f"/conversations/{conversation_id}/read-state"
    (await agent.put(path, json={"sequence": sequence})).raise_for_status()


async def fetch_read_flags(agent):
    return [alert["read"] for alert in await fetch_alerts(agent)]


async def test_feed_is_newest_first(alerts):
    assert [alert["preview"] for alert in alerts] == ["refund 2", "refund 1", "refund 0"]


async def test_pages_cover_alerts_with_equal_times(agent, visitor):
    for _ in range(4):
        await visitor.send_message("refund")

    first_page = await fetch_alert_page(agent, limit=2)
    last_page = await fetch_alert_page(agent, limit=2, cursor=first_page["next_cursor"])

    assert first_page["items"] + last_page["items"] == await fetch_alerts(agent)
    assert last_page["next_cursor"] is None


async def test_unread_count_covers_every_page(agent, alerts):
    assert (await fetch_alert_page(agent, limit=1))["unread_count"] == 3


async def test_invalid_cursor_is_rejected(agent, store_id):
    response = await agent.get(f"/stores/{store_id}/alerts", params={"cursor": "é"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_cursor_with_an_offset_that_postgresql_rejects_is_converted(agent, alerts):
    position = {"time": "2028-01-01T00:00:00+23:00", "id": str(uuid4())}
    cursor = base64.urlsafe_b64encode(json.dumps(position).encode()).decode()

    assert (await fetch_alert_page(agent, cursor=cursor))["items"] == alerts


async def test_feed_has_only_the_requested_store(server, agent, alerts):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)

    page = await agent.fetch_json(f"/stores/{other_store_id}/alerts")

    assert page == {"items": [], "next_cursor": None, "unread_count": 0}


async def test_marking_one_alert_read(agent, alerts):
    response = await mark_alert_read(agent, alerts[1])

    assert response.json() == {"unread_count": 2}
    assert await fetch_read_flags(agent) == [False, True, False]


async def test_marking_all_alerts_read(agent, store_id, alerts):
    await agent.put(f"/stores/{store_id}/alerts/read-state")

    assert await fetch_read_flags(agent) == [True] * 3


async def test_read_state_is_per_agent(agent, colleague, store_id, alerts):
    await agent.put(f"/stores/{store_id}/alerts/read-state")

    assert await fetch_read_flags(colleague) == [False] * 3


async def test_alert_of_another_agent_is_not_found(agent, colleague, visitor, conversation_id):
    await assign_conversation(agent, conversation_id, agent)
    await visitor.send_message("refund")

    response = await mark_alert_read(colleague, (await fetch_alerts(agent))[0])

    assert response.json()["code"] == "alert_not_found"


async def test_reading_a_chat_marks_the_alerts_of_displayed_messages(agent, alerts):
    await mark_conversation_read(agent, alerts[0]["conversation_id"], sequence=2)

    assert await fetch_read_flags(agent) == [False, True, True]


async def test_reading_a_chat_leaves_the_alerts_of_other_chats(server, agent, store_id, alerts):
    await (await server.create_visitor(store_id)).send_message("refund")

    await mark_conversation_read(agent, alerts[0]["conversation_id"], sequence=3)

    assert (await fetch_alert_page(agent))["unread_count"] == 1


async def test_reading_a_chat_notifies_the_other_devices_of_that_agent(agent, colleague, alerts):
    own_socket, colleague_socket = await agent.subscribe(), await colleague.subscribe()

    await mark_conversation_read(agent, alerts[0]["conversation_id"], sequence=3)

    assert await receive_updated_resources(own_socket) == ["alerts"]
    assert await receive_updated_resources(colleague_socket) == []


async def test_repeated_read_publishes_nothing(agent, alerts):
    await mark_alert_read(agent, alerts[0])
    socket = await agent.subscribe()

    await mark_alert_read(agent, alerts[0])

    assert await receive_updated_resources(socket) == []
