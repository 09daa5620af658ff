import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from shopbell.auth.models import Agent
from shopbell.quick_replies.models import QuickReply

MAX_REPLY_COUNT = 3
FORM = {"title": "Shipping", "body": "It ships in 2 days", "favorite": False}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"quick_replies_per_agent": MAX_REPLY_COUNT})


@pytest.fixture
def path(store_id):
    return f"/stores/{store_id}/quick-replies"


@pytest.fixture
async def reply(agent, path):
    return (await agent.post(path, json=FORM)).raise_for_status().json()


async def test_created_reply_is_listed(agent, path, reply):
    assert await agent.fetch_json(path) == {"items": [reply | FORM]}


async def test_list_has_favorites_first_then_titles_in_order(agent, path):
    for title, favorite in [("Billing", False), ("Zones", True), ("address", False)]:
        await agent.post(path, json=FORM | {"title": title, "favorite": favorite})

    items = (await agent.fetch_json(path))["items"]

    assert [item["title"] for item in items] == ["Zones", "address", "Billing"]


async def test_parallel_puts_of_one_id_store_one_reply(agent, path):
    reply_id = str(uuid4())

    responses = await asyncio.gather(
        *(agent.put(f"{path}/{reply_id}", json=FORM) for _ in range(5))
    )

    items = (await agent.fetch_json(path))["items"]
    assert [response.json() for response in responses] == items * 5


async def test_put_restores_a_deleted_reply(agent, path, reply):
    await agent.delete(f"{path}/{reply['id']}")

    await agent.put(f"{path}/{reply['id']}", json=FORM)

    assert await agent.fetch_json(path) == {"items": [reply]}


async def test_patch_changes_only_the_given_fields(agent, path, reply):
    response = await agent.patch(f"{path}/{reply['id']}", json={"favorite": True, "title": None})

    assert response.json() == reply | {"favorite": True}


async def test_deleted_reply_is_not_listed(agent, path, reply):
    await agent.delete(f"{path}/{reply['id']}")

    assert await agent.fetch_json(path) == {"items": []}


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"title": "x" * 41}, {"body": "\x00"}, {"body": "x" * 2001}]
)
async def test_text_outside_the_length_limits_is_rejected(agent, path, fields):
    response = await agent.post(path, json=FORM | fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_length_counts_code_points_after_trimming(agent, path):
    response = await agent.post(path, json={"title": f" {'😀' * 40} ", "body": "😀" * 2000})

    assert response.json()["title"] == "😀" * 40


async def test_parallel_creates_do_not_exceed_the_quota(agent, path):
    responses = await asyncio.gather(*(agent.post(path, json=FORM) for _ in range(8)))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["quick_reply_limit_exceeded"] * (8 - MAX_REPLY_COUNT)


async def test_reply_can_be_replaced_at_the_quota(agent, path, reply):
    for _ in range(MAX_REPLY_COUNT):
        await agent.post(path, json=FORM)

    response = await agent.put(f"{path}/{reply['id']}", json=FORM | {"title": "Delivery"})

    assert response.json()["title"] == "Delivery"


async def test_admin_does_not_see_the_replies_of_an_agent(admin, path, reply):
    assert await admin.fetch_json(path) == {"items": []}


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
async def test_admin_cannot_change_the_reply_of_an_agent(agent, admin, path, reply, method):
    await admin.request(method, f"{path}/{reply['id']}", json=FORM | {"title": "Changed"})

    assert await agent.fetch_json(path) == {"items": [reply]}


async def test_replies_are_separate_per_store(server, agent, reply):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)

    assert await agent.fetch_json(f"/stores/{other_store_id}/quick-replies") == {"items": []}


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
async def test_change_notifies_the_owner(agent, path, reply, method):
    socket = await agent.subscribe()

    await agent.request(method, f"{path}/{reply['id']}", json=FORM)

    assert (await socket.receive_event("store.updated"))["resource"] == "quick_replies"


async def test_change_does_not_notify_a_colleague(agent, colleague, path):
    socket = await colleague.subscribe()

    await agent.post(path, json=FORM)

    assert await socket.receive_pending_events() == []


async def test_replies_are_deleted_with_their_owner(server, reply):
    async with server.begin_transaction() as session:
        await session.execute(delete(Agent))

        assert list(await session.scalars(select(QuickReply))) == []
