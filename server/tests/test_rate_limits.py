import pytest

from tests.support.clients import get_error

LIMIT = 3


@pytest.fixture
def settings(settings):
    names = ["sessions_per_minute", "visitor_messages_per_minute", "agent_writes_per_minute"]
    return settings.model_copy(update=dict.fromkeys(names, LIMIT))


@pytest.fixture
async def limited_visitor(visitor):
    for _ in range(LIMIT):
        await visitor.send_message()
    return visitor


@pytest.fixture
async def limited_agent(agent, conversation_id):
    for _ in range(LIMIT):
        await agent.send_message(conversation_id)
    return agent


async def test_visitor_past_the_limit_is_told_the_limit_and_the_delay(limited_visitor, clock):
    clock.advance(seconds=20)

    response = await limited_visitor.post_message()

    assert get_error(response) == (429, "rate_limited")
    assert "visitor_messages_per_minute" in response.json()["detail"]
    assert response.headers["Retry-After"] == "40"


async def test_limit_resets_in_the_next_minute(limited_visitor, clock):
    clock.advance(minutes=1)

    assert (await limited_visitor.post_message()).status_code == 200


async def test_limit_is_per_visitor(server, store_id, limited_visitor):
    other_visitor = await server.create_visitor(store_id)

    assert (await other_visitor.post_message()).status_code == 200


async def test_agent_writes_are_limited(limited_agent, conversation_id):
    response = await limited_agent.post_message(conversation_id)

    assert get_error(response) == (429, "rate_limited")


async def test_agent_reads_are_not_limited(limited_agent):
    assert len(await limited_agent.fetch_inbox()) == 1


@pytest.mark.parametrize("path", ["/widget/sessions", "/auth/session"])
async def test_new_sessions_are_limited_per_client_address(anonymous, path):
    responses = [await anonymous.post(path, json={}) for _ in range(LIMIT + 1)]

    assert [response.status_code for response in responses] == [422] * LIMIT + [429]
