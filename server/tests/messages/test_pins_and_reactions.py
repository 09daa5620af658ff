import asyncio
from urllib.parse import quote

import pytest

from tests.support.clients import get_error


def build_reaction_path(message, emoji):
    return f"/messages/{message['id']}/reactions/{quote(emoji)}"


async def fetch_pinned_ids(agent, conversation_id):
    pins = await agent.fetch_json(f"/conversations/{conversation_id}/pins")
    return [message["id"] for message in pins["items"]]


async def test_pins_are_listed_most_recently_pinned_first(
    agent, conversation_id, agent_message, clock
):
    customer_message = (await agent.fetch_messages(conversation_id))[0]
    await agent.put(f"/messages/{agent_message['id']}/pin")
    clock.advance(seconds=1)
    await agent.put(f"/messages/{customer_message['id']}/pin")

    pinned_ids = await fetch_pinned_ids(agent, conversation_id)

    assert pinned_ids == [customer_message["id"], agent_message["id"]]


async def test_repeated_pin_changes_nothing(agent, colleague, agent_message):
    first_response = await agent.put(f"/messages/{agent_message['id']}/pin")

    response = await colleague.put(f"/messages/{agent_message['id']}/pin")

    assert response.json() == first_response.json()


async def test_any_member_may_unpin(agent, colleague, conversation_id, agent_message):
    await agent.put(f"/messages/{agent_message['id']}/pin")

    await colleague.delete(f"/messages/{agent_message['id']}/pin")

    assert await fetch_pinned_ids(agent, conversation_id) == []


async def test_parallel_pins_do_not_exceed_20(agent, conversation_id):
    messages = [await agent.send_message(conversation_id) for _ in range(25)]

    responses = await asyncio.gather(
        *(agent.put(f"/messages/{message['id']}/pin") for message in messages)
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "pin_limit_exceeded")] * 5
    assert len(await fetch_pinned_ids(agent, conversation_id)) == 20


@pytest.mark.parametrize("emoji", ["👍", "👍🏽", "🇳🇬", "👨‍👩‍👧‍👦", "#️⃣", "❤️‍🔥"])
async def test_reaction_reaches_a_colleague(agent, colleague, agent_message, emoji):
    socket = await colleague.subscribe()

    await agent.put(build_reaction_path(agent_message, emoji))

    message = (await socket.receive_event("reaction.changed"))["message"]
    assert message["reactions"] == [{"agent_id": agent.agent_id, "emoji": emoji}]


@pytest.mark.parametrize(
    ("emoji", "variant"), [("\u2764\ufe0f", "\u2764"), ("\U0001f44d", "\U0001f44d\ufe0f")]
)
async def test_variation_selector_does_not_make_another_reaction(
    agent, agent_message, emoji, variant
):
    first_response = await agent.put(build_reaction_path(agent_message, emoji))

    response = await agent.put(build_reaction_path(agent_message, variant))

    assert response.json() == first_response.json()


@pytest.mark.parametrize("emoji", ["a", "1", "👍👍", "👍 ", "\x00", "\ufe0f"])
async def test_text_that_is_not_one_emoji_is_rejected(agent, agent_message, emoji):
    response = await agent.put(build_reaction_path(agent_message, emoji))

    assert get_error(response) == (422, "invalid_emoji")


async def test_reaction_is_removed_per_agent_and_emoji(agent, colleague, agent_message, clock):
    for client, emoji in [(agent, "👍"), (agent, "🎉"), (colleague, "👍")]:
        clock.advance(seconds=1)
        await client.put(build_reaction_path(agent_message, emoji))

    response = await agent.delete(build_reaction_path(agent_message, "👍"))

    assert response.json()["reactions"] == [
        {"agent_id": agent.agent_id, "emoji": "🎉"},
        {"agent_id": colleague.agent_id, "emoji": "👍"},
    ]


async def test_agent_has_at_most_20_reactions_on_a_message(agent, agent_message):
    for offset in range(20):
        await agent.put(build_reaction_path(agent_message, chr(ord("😀") + offset)))

    response = await agent.put(build_reaction_path(agent_message, "👍"))

    assert get_error(response) == (409, "reaction_limit_exceeded")


async def test_customer_sees_the_emoji_and_its_count(agent, colleague, visitor, agent_message):
    await agent.put(build_reaction_path(agent_message, "👍"))
    await colleague.put(build_reaction_path(agent_message, "👍"))

    assert (await visitor.fetch_messages())[-1]["reactions"] == [{"emoji": "👍", "count": 2}]
