from sqlalchemy import select

from shopbell.alerts.models import Device
from shopbell.alerts.tasks import raise_due_alerts
from tests.support.rules import (
    assign_conversation,
    disable_pushes,
    fetch_alerts,
    receive_events_of_type,
)


async def receive_push_kinds(socket):
    return [push["kind"] for push in await receive_events_of_type(socket, "push")]


async def register_device(agent, push_token):
    form = {"push_token": push_token, "platform": "ios"}
    (await agent.put("/me/device", json=form)).raise_for_status()


async def list_push_tokens(server):
    async with server.begin_transaction() as session:
        return list(await session.scalars(select(Device.push_token)))


async def test_message_push_has_the_name_and_preview(agent, visitor, conversation_id):
    socket = await agent.subscribe()

    await visitor.send_message("Any news?")

    [push] = await receive_events_of_type(socket, "push")
    assert (push["kind"], push["conversation_id"]) == ("message", conversation_id)
    assert (push["customer_name"], push["preview"]) == ("Maya Okafor", "Any news?")


async def test_longest_name_and_text_fit_in_a_push(agent, visitor):
    socket = await agent.subscribe()

    await visitor.send_message("\x01" * 4000, visitor_name="\x01" * 100)

    assert await receive_push_kinds(socket) == ["message"]


async def test_message_in_an_assigned_chat_is_pushed_only_to_the_assignee(
    agent, colleague, visitor, conversation_id
):
    await assign_conversation(agent, conversation_id, agent)
    own_socket, colleague_socket = await agent.subscribe(), await colleague.subscribe()

    await visitor.send_message()

    assert await receive_push_kinds(own_socket) == ["message"]
    assert await receive_push_kinds(colleague_socket) == []


async def test_critical_push_replaces_the_message_push(agent, visitor):
    socket = await agent.subscribe()

    await visitor.send_message("I want a REFUND")

    [push] = await receive_events_of_type(socket, "push")
    [alert] = await fetch_alerts(agent)
    assert (push["id"], push["kind"], push["keywords"]) == (alert["id"], "critical", ["refund"])


async def test_delay_push_has_the_minutes(server, agent, conversation_id, clock):
    socket = await agent.subscribe()
    clock.advance(minutes=10)

    await raise_due_alerts(server.context)

    push = await socket.receive_event("push")
    assert (push["kind"], push["minutes"]) == ("agent_delay", 10)


async def test_assignment_by_someone_else_is_pushed(admin, agent, conversation_id):
    socket = await agent.subscribe()

    await assign_conversation(admin, conversation_id, agent)

    push = await socket.receive_event("push")
    assert (push["kind"], push["assigned_by_name"]) == ("assignment", "Sam Rivera")


async def test_taking_a_chat_is_not_pushed(agent, conversation_id):
    socket = await agent.subscribe()

    await assign_conversation(agent, conversation_id, agent)

    assert await receive_push_kinds(socket) == []


async def test_push_arrives_from_a_store_that_is_not_subscribed(server, agent):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)
    socket = await agent.subscribe()

    await (await server.create_visitor(other_store_id)).send_message()

    assert (await socket.receive_event("push"))["store_id"] == other_store_id


async def test_disabled_pushes_keep_the_feed(agent, visitor):
    await disable_pushes(agent)
    socket = await agent.subscribe()

    await visitor.send_message("refund")

    event_types = [event["type"] for event in await socket.receive_pending_events()]
    assert "alert.created" in event_types
    assert "push" not in event_types


async def test_session_keeps_its_latest_push_token(server, agent):
    await register_device(agent, "first-token")

    await register_device(agent, "second-token")

    assert await list_push_tokens(server) == ["second-token"]


async def test_sign_out_deletes_the_device(server, agent):
    await register_device(agent, "token")

    await agent.delete("/auth/session")

    assert await list_push_tokens(server) == []
