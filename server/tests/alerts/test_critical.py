from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.support.rules import assign_conversation, fetch_alerts, receive_events_of_type


async def test_keyword_flags_the_conversation(agent, visitor, conversation_id):
    await visitor.send_message("I want a REFUND")

    assert (await agent.fetch_conversation(conversation_id))["has_critical"]


async def test_message_has_its_keywords_and_code_point_ranges(agent, visitor, conversation_id):
    await visitor.send_message("  😡 REFUND")

    message = (await agent.fetch_messages(conversation_id))[-1]
    assert message["critical_keywords"] == ["refund"]
    assert message["critical_ranges"] == [{"start": 2, "end": 8}]


async def test_alert_describes_the_message(agent, visitor, store_id, conversation_id):
    message = await visitor.send_message("I want\na REFUND")

    [alert] = await fetch_alerts(agent)
    assert alert == {
        "id": alert["id"],
        "kind": "critical",
        "store_id": store_id,
        "conversation_id": conversation_id,
        "customer_name": "Maya Okafor",
        "customer_message_count": 2,
        "message_id": message["id"],
        "preview": "I want a REFUND",
        "attachment_kind": None,
        "keywords": ["refund"],
        "minutes": None,
        "is_unassigned": True,
        "created_at": message["created_at"],
        "read": False,
    }


async def test_message_without_a_keyword_raises_no_alert(agent, visitor):
    await visitor.send_message("It was refunded")

    assert await fetch_alerts(agent) == []


async def test_keyword_in_an_agent_message_raises_no_alert(agent, conversation_id):
    await agent.send_message(conversation_id, "Your refund is on its way")

    assert await fetch_alerts(agent) == []


async def test_retried_message_raises_one_alert(agent, visitor):
    client_id = str(uuid4())
    await visitor.send_message("refund", client_id=client_id)

    await visitor.send_message("refund", client_id=client_id)

    assert len(await fetch_alerts(agent)) == 1


async def test_unassigned_chat_alerts_every_member_once(agent, colleague, visitor):
    await visitor.send_message("refund")

    [alert] = await fetch_alerts(agent)
    assert await fetch_alerts(colleague) == [alert]


async def test_assigned_chat_alerts_only_the_assignee(agent, colleague, visitor, conversation_id):
    await assign_conversation(agent, conversation_id, agent)

    await visitor.send_message("refund")

    assert (len(await fetch_alerts(agent)), len(await fetch_alerts(colleague))) == (1, 0)


async def test_event_equals_the_feed_item(agent, visitor):
    socket = await agent.subscribe()

    await visitor.send_message("refund")

    assert [(await socket.receive_event("alert.created"))["alert"]] == await fetch_alerts(agent)


async def test_event_reaches_only_recipients(agent, colleague, visitor, conversation_id):
    await assign_conversation(agent, conversation_id, agent)
    sockets = [await agent.subscribe(), await colleague.subscribe()]

    await visitor.send_message("refund")

    counts = [len(await receive_events_of_type(socket, "alert.created")) for socket in sockets]
    assert counts == [1, 0]


@pytest.mark.parametrize("text", ["Any news?", "refund"])
async def test_query_count_does_not_grow_with_the_team(
    server, store_id, visitor, conversation_id, text
):
    statements = []
    event.listen(
        server.context.engine.sync_engine,
        "before_cursor_execute",
        lambda connection, cursor, statement, *_: statements.append(statement),
    )
    await visitor.send_message(text)
    small_team_query_count = len(statements)
    for _ in range(10):
        await server.create_agent(store_id)
    statements.clear()

    await visitor.send_message(text)

    assert len(statements) == small_team_query_count
