import asyncio
from uuid import uuid4

import pytest


async def test_reply_reaches_the_visitor_socket(agent, visitor, conversation_id):
    socket = await visitor.subscribe()

    await agent.send_message(conversation_id, "It ships today")

    event = await socket.receive_event("message.created")
    assert (event["message"]["body"], event["message"]["sender_name"]) == (
        "It ships today",
        "Jo Park",
    )


async def test_reply_reaches_a_colleague_socket(agent, colleague, conversation_id):
    socket = await colleague.subscribe()

    message = await agent.send_message(conversation_id)

    assert (await socket.receive_event("message.created"))["message"] == message


async def test_reply_sets_the_status_to_waiting_customer(agent, conversation_id):
    await agent.send_message(conversation_id)

    assert (await agent.fetch_conversation(conversation_id))["status"] == "waiting_customer"


async def test_first_reply_takes_an_unassigned_conversation(agent, conversation_id):
    await agent.send_message(conversation_id)

    assert (await agent.fetch_conversation(conversation_id))["assignee_id"] == agent.agent_id


async def test_parallel_retries_store_one_message(agent, conversation_id):
    client_id = str(uuid4())

    messages = await asyncio.gather(
        *(agent.send_message(conversation_id, client_id=client_id) for _ in range(5))
    )

    stored_replies = (await agent.fetch_messages(conversation_id))[1:]
    assert messages == stored_replies * 5


async def test_nul_is_dropped_from_the_body(agent, conversation_id):
    message = await agent.send_message(conversation_id, "a\u0000b")

    assert message["body"] == "ab"


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "message_empty"), ("x" * 4001, "message_too_long")],
    ids=["blank", "too long"],
)
async def test_invalid_body_is_rejected(agent, conversation_id, body, expected_code):
    response = await agent.post_message(conversation_id, body)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_length_counts_code_points_after_trimming(agent, conversation_id):
    message = await agent.send_message(conversation_id, f" {'😀' * 4000}\n")

    assert message["body"] == "😀" * 4000


async def test_longest_message_reaches_the_socket(agent, conversation_id):
    socket = await agent.subscribe()

    await agent.send_message(conversation_id, "😀" * 4000)

    assert (await socket.receive_event("message.created"))["message"]["body"] == "😀" * 4000


async def test_reply_does_not_take_an_assigned_conversation(
    agent, colleague, conversation_id, agent_message
):
    await colleague.send_message(conversation_id)

    assert (await agent.fetch_conversation(conversation_id))["assignee_id"] == agent.agent_id


async def test_retry_after_a_lost_response_emits_one_widget_event(agent, visitor, conversation_id):
    socket = await visitor.subscribe()
    message = await agent.send_message(conversation_id)

    await agent.send_message(conversation_id, client_id=message["client_id"])

    events = await socket.receive_pending_events()
    assert [event["message"]["id"] for event in events] == [message["id"]]


async def test_retry_is_recognized_before_its_content_is_validated(
    agent, conversation_id, agent_message
):
    retry = await agent.send_message(
        conversation_id,
        "",
        client_id=agent_message["client_id"],
        attachments=[{"id": str(uuid4())}],
    )

    assert retry == agent_message


async def test_late_retry_returns_the_deleted_message(agent, conversation_id, agent_message):
    deleted_message = (await agent.delete(f"/messages/{agent_message['id']}")).json()

    retry = await agent.send_message(conversation_id, client_id=agent_message["client_id"])

    assert retry == deleted_message


async def test_client_id_is_unique_per_sender(colleague, visitor, conversation_id, agent_message):
    await colleague.send_message(conversation_id, client_id=agent_message["client_id"])
    await visitor.send_message(client_id=agent_message["client_id"])

    assert len(await colleague.fetch_messages(conversation_id)) == 4


async def test_parallel_sends_take_consecutive_sequences(agent, visitor, conversation_id):
    await asyncio.gather(
        *(agent.send_message(conversation_id) for _ in range(6)),
        *(visitor.send_message() for _ in range(6)),
    )

    messages = await agent.fetch_messages(conversation_id, after=0)
    assert [message["sequence"] for message in messages] == list(range(1, 14))


async def test_message_time_never_precedes_the_previous_message(agent, conversation_id, clock):
    clock.advance(seconds=-5)

    await agent.send_message(conversation_id)

    question, reply = await agent.fetch_messages(conversation_id)
    assert reply["created_at"] == question["created_at"]


async def test_note_changes_no_status_assignee_or_timer(agent, conversation_id, clock):
    expected = await agent.fetch_conversation(conversation_id)
    clock.advance(minutes=1)

    await agent.send_message(conversation_id, is_note=True)

    conversation = await agent.fetch_conversation(conversation_id)
    for name in ["status", "assignee_id", "unanswered_since", "unread_count"]:
        assert conversation[name] == expected[name]


async def test_reply_too_large_for_a_notification_reaches_both_sockets(
    agent, colleague, visitor, conversation_id
):
    sockets = [await colleague.subscribe(), await visitor.subscribe()]
    body = "🪴" * 4000

    await agent.send_message(conversation_id, body)

    events = [await socket.receive_event("message.created") for socket in sockets]
    assert [event["message"]["body"] for event in events] == [body, body]
