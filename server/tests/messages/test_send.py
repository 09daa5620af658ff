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
