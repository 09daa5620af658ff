from uuid import UUID

import pytest

from shopbell.conversations.models import Conversation
from shopbell.messages.models import Message, SenderType
from shopbell.messages.timeline import append_message
from tests.support.database import record_statements
from tests.support.files import upload_file

MESSAGE_COUNT = 120


@pytest.fixture
async def path(server, conversation_id, clock):
    """The messages of a conversation that has MESSAGE_COUNT of them."""
    async with server.begin_transaction() as session:
        conversation = await session.get(Conversation, UUID(conversation_id))
        for sequence in range(2, MESSAGE_COUNT + 1):
            message = Message(sender_type=SenderType.CUSTOMER, body=str(sequence))
            append_message(
                session, conversation=conversation, message=message, now=clock.get_time()
            )
    return f"/conversations/{conversation_id}/messages"


@pytest.mark.parametrize(
    ("query", "expected_sequences", "expected_has_more"),
    [
        ({}, range(71, 121), True),
        ({"before_sequence": 71}, range(21, 71), True),
        ({"before_sequence": 51}, range(1, 51), False),
        ({"before_sequence": 0}, [], False),
        ({"after_sequence": 0}, range(1, 51), True),
        ({"after_sequence": 70}, range(71, 121), False),
        ({"after_sequence": 2**31 - 1}, [], False),
        ({"around_sequence": 60}, range(36, 86), True),
        ({"around_sequence": 2}, range(1, 51), False),
        ({"around_sequence": 119}, range(71, 121), True),
        ({"after": 0}, range(1, 51), True),
        ({"after": 70}, range(71, 121), False),
    ],
    ids=str,
)
async def test_page_boundaries(agent, path, query, expected_sequences, expected_has_more):
    page = await agent.fetch_json(path, **query)

    assert [message["sequence"] for message in page["items"]] == list(expected_sequences)
    assert page["has_more"] is expected_has_more


async def test_reactions_do_not_shorten_a_page(agent, path):
    message = (await agent.fetch_json(path))["items"][0]
    for emoji in "👍🎉😀":
        await agent.put(f"/messages/{message['id']}/reactions/{emoji}")

    page = await agent.fetch_json(path, after=70)

    assert len(page["items"]) == 50
    assert len(page["items"][-1]["reactions"]) == 3


@pytest.mark.parametrize("query", [{}, {"after": 0}, {"after": 119}], ids=str)
async def test_query_count_does_not_depend_on_the_page_size(server, agent, path, query):
    with record_statements(server.context.engine.sync_engine) as statements:
        await agent.fetch_json(path, **query)

    assert len(statements) == 3


async def test_widget_pages_concatenate_to_the_whole_history(visitor, path):
    page = (await visitor.get("/widget/messages")).json()
    messages = page["items"]
    while page["has_more"]:
        page = (await visitor.get("/widget/messages", params={"before": messages[0]["id"]})).json()
        messages = page["items"] + messages

    assert [message["body"] for message in messages[1:]] == list(map(str, range(2, 121)))


async def test_widget_query_count_does_not_depend_on_the_page_size(server, visitor, path):
    with record_statements(server.context.engine.sync_engine) as statements:
        await visitor.fetch_messages()

    assert len(statements) == 4


async def test_after_returns_the_edit_deletion_and_pin_that_a_client_missed(agent, conversation_id):
    path = f"/conversations/{conversation_id}/messages"
    messages = [await agent.send_message(conversation_id) for _ in range(3)]
    revision = (await agent.fetch_json(path))["revision"]
    responses = [
        await agent.patch(f"/messages/{messages[2]['id']}", json={"body": "Edited"}),
        await agent.delete(f"/messages/{messages[0]['id']}"),
        await agent.put(f"/messages/{messages[1]['id']}/pin"),
    ]

    page = await agent.fetch_json(path, after=revision)

    assert page["items"] == [response.json() for response in responses]
    assert page["revision"] == page["items"][-1]["revision"]


async def test_after_keeps_the_revision_if_nothing_changed(agent, conversation_id):
    page = await agent.fetch_json(f"/conversations/{conversation_id}/messages", after=1)

    assert page == {"items": [], "revision": 1, "has_more": False}


async def test_shared_media_lists_undeleted_attachments_newest_first(
    agent, visitor, conversation_id
):
    messages = [
        await visitor.send_message(attachments=[await upload_file(visitor)]),
        await agent.send_message(conversation_id, attachments=[await upload_file(agent)]),
        await agent.send_message(conversation_id, attachments=[await upload_file(agent)]),
    ]
    await agent.delete(f"/messages/{messages[1]['id']}")

    items = (await agent.fetch_json(f"/conversations/{conversation_id}/media"))["items"]

    assert [item["id"] for item in items] == [messages[2]["id"], messages[0]["id"]]
