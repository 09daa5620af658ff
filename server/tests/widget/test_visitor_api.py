import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.database import dump_tables


async def fetch_customer(agent):
    return (await agent.fetch_inbox())[0]["customer"]


async def test_session_requires_an_existing_store(anonymous):
    response = await anonymous.post("/widget/sessions", json={"store_id": str(uuid4())})

    assert get_error(response) == (404, "store_not_found")


async def test_visitor_has_no_conversation_before_the_first_message(agent, visitor):
    assert await visitor.fetch_messages() == []
    assert await agent.fetch_inbox() == []


async def test_parallel_first_messages_create_one_conversation(agent, visitor, database_url):
    await asyncio.gather(*(visitor.send_message() for _ in range(5)))

    assert [item["unread_count"] for item in await agent.fetch_inbox()] == [5]
    assert len(dump_tables(database_url)["customers"]) == 1


async def test_parallel_retries_store_one_message(visitor):
    client_id = str(uuid4())

    messages = await asyncio.gather(*(visitor.send_message(client_id=client_id) for _ in range(5)))

    assert messages == await visitor.fetch_messages() * 5


async def test_rejected_first_message_creates_no_conversation(agent, visitor):
    await visitor.post_message(" ")

    assert await agent.fetch_inbox() == []


@pytest.mark.parametrize("field_name", ["store_id", "visitor_ref"])
async def test_form_must_match_the_token(visitor, field_name):
    response = await visitor.post_message(**{field_name: str(uuid4())})

    assert get_error(response) == (403, "visitor_mismatch")


async def test_customer_details_are_normalized(agent, visitor):
    await visitor.send_message(
        visitor_name=" Maya \n Okafor\x00",
        visitor_email=" Maya@Example.com ",
        page_url="https://example.com/boots",
    )

    customer = await fetch_customer(agent)
    assert (customer["name"], customer["email"]) == ("Maya Okafor", "maya@example.com")
    assert customer["page_url"] == "https://example.com/boots"


async def test_blank_fields_keep_the_customer_details(agent, visitor):
    await visitor.send_message(visitor_email="maya@example.com", page_url="https://example.com")
    expected_customer = await fetch_customer(agent)

    await visitor.send_message(visitor_name="", visitor_email="", page_url=" ")

    assert await fetch_customer(agent) == expected_customer


async def test_same_email_does_not_link_two_visitors(server, store_id, visitor):
    await visitor.send_message("Private", visitor_email="maya@example.com")
    other_visitor = await server.create_visitor(store_id)

    message = await other_visitor.send_message(visitor_email="maya@example.com")

    assert await other_visitor.fetch_messages() == [message]


async def test_visitor_receives_no_event_of_another_visitor(server, store_id, visitor):
    socket = await (await server.create_visitor(store_id)).subscribe()

    await visitor.send_message()

    assert await socket.receive_pending_events() == []


async def test_visitor_cannot_address_a_message_of_another_visitor(server, store_id, agent_message):
    other_visitor = await server.create_visitor(store_id)
    await other_visitor.send_message()

    responses = [
        await other_visitor.get("/widget/messages", params={"before": agent_message["id"]}),
        await other_visitor.put("/widget/read-state", json={"message_id": agent_message["id"]}),
    ]

    assert list(map(get_error, responses)) == [(404, "message_not_found")] * 2


async def test_seen_position_reaches_the_agent(agent, visitor, agent_message):
    socket = await agent.subscribe()

    await visitor.put("/widget/read-state", json={"message_id": agent_message["id"]})

    conversation = (await socket.receive_event("conversation.updated"))["conversation"]
    assert conversation["customer_read_sequence"] == agent_message["sequence"]


async def test_seen_position_never_moves_back(agent, visitor, conversation_id, agent_message):
    for message in reversed(await visitor.fetch_messages()):
        await visitor.put("/widget/read-state", json={"message_id": message["id"]})

    conversation = await agent.fetch_conversation(conversation_id)
    assert conversation["customer_read_sequence"] == agent_message["sequence"]


async def test_erased_visitor_cannot_send(visitor, conversation_id):
    await visitor.delete("/widget/customer")

    assert get_error(await visitor.post_message()) == (401, "session_ended")
