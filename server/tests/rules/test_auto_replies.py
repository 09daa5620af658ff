import asyncio
from uuid import uuid4

import pytest

from shopbell.stores.models import Role
from tests.support.rules import receive_updated_resources

# The test clock starts on a Monday at 12:00 UTC.
WEEKDAY_HOURS = {"tz": "UTC", "days": [1, 2, 3, 4, 5], "from": "09:00", "to": "18:00"}
SATURDAY_HOURS = WEEKDAY_HOURS | {"days": [6]}
GREETING = {"trigger": "first_message", "body": "Welcome"}
CLOSED_REPLY = {"trigger": "outside_hours", "hours": SATURDAY_HOURS, "body": "We are closed"}
SHIPPING_REPLY = {"trigger": "keyword", "keyword": "shipping", "body": "Shipping is free"}


@pytest.fixture
def path(store_id):
    return f"/stores/{store_id}/auto-replies"


@pytest.fixture
def create_auto_reply(admin, path):
    async def create_auto_reply(form, **fields):
        return (await admin.post(path, json=form | fields)).raise_for_status().json()

    return create_auto_reply


async def fetch_auto_reply_bodies(visitor):
    messages = await visitor.fetch_messages()
    return [message["body"] for message in messages if message["sender_type"] == "system_auto"]


async def test_created_auto_reply_is_listed_for_agents(create_auto_reply, agent, path):
    auto_reply = await create_auto_reply(CLOSED_REPLY)

    assert (await agent.fetch_json(path))["items"] == [auto_reply]


async def test_hours_are_normalized(create_auto_reply):
    hours = WEEKDAY_HOURS | {"days": [5, 1, 1], "from": " 9:00"}

    auto_reply = await create_auto_reply(CLOSED_REPLY, hours=hours)

    assert auto_reply["hours"] == WEEKDAY_HOURS | {"days": [1, 5]}


async def test_changing_the_trigger_drops_the_old_fields(create_auto_reply, admin, path):
    auto_reply = await create_auto_reply(CLOSED_REPLY)

    await admin.put(f"{path}/{auto_reply['id']}", json=auto_reply | SHIPPING_REPLY)

    expected = auto_reply | SHIPPING_REPLY | {"hours": None}
    assert (await admin.fetch_json(path))["items"] == [expected]


async def test_deleted_auto_reply_is_not_listed(create_auto_reply, admin, path):
    auto_reply = await create_auto_reply(GREETING)

    await admin.delete(f"{path}/{auto_reply['id']}")

    assert (await admin.fetch_json(path))["items"] == []


async def test_each_write_is_published(create_auto_reply, admin, agent, path):
    socket = await agent.subscribe()

    auto_reply = await create_auto_reply(GREETING)
    await admin.put(f"{path}/{auto_reply['id']}", json=SHIPPING_REPLY)
    await admin.delete(f"{path}/{auto_reply['id']}")

    assert await receive_updated_resources(socket) == ["auto_replies"] * 3


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_auto_reply_of_another_store_is_not_found(create_auto_reply, server, method):
    auto_reply = await create_auto_reply(GREETING)
    other_admin = await server.create_agent(await server.create_store(), role=Role.ADMIN)

    response = await other_admin.request(
        method, f"/stores/{other_admin.store_id}/auto-replies/{auto_reply['id']}", json=GREETING
    )

    assert response.json()["code"] == "auto_reply_not_found"


@pytest.mark.parametrize(
    ("form", "expected_detail"),
    [
        (GREETING | {"body": " "}, "at least 1"),
        (GREETING | {"body": "x" * 2001}, "at most 2000"),
        (SHIPPING_REPLY | {"keyword": " , "}, "requires keyword"),
        (CLOSED_REPLY | {"hours": None}, "requires hours"),
        (CLOSED_REPLY | {"hours": WEEKDAY_HOURS | {"tz": "Berlin"}}, "IANA"),
        (CLOSED_REPLY | {"hours": WEEKDAY_HOURS | {"days": [0]}}, "between 1 and 7"),
        (CLOSED_REPLY | {"hours": WEEKDAY_HOURS | {"to": "25:00"}}, "hours.to"),
    ],
)
async def test_invalid_auto_reply_names_the_cause(admin, path, form, expected_detail):
    response = await admin.post(path, json=form)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


async def test_parallel_requests_stop_at_50_auto_replies(admin, path):
    responses = await asyncio.gather(*(admin.post(path, json=GREETING) for _ in range(53)))

    assert sorted(response.status_code for response in responses) == [201] * 50 + [409] * 3


async def test_parallel_first_messages_get_one_greeting(create_auto_reply, visitor):
    await create_auto_reply(GREETING)

    await asyncio.gather(*(visitor.send_message() for _ in range(5)))

    assert await fetch_auto_reply_bodies(visitor) == ["Welcome"]


async def test_inactive_auto_reply_is_not_sent(create_auto_reply, visitor):
    await create_auto_reply(GREETING, active=False)

    await visitor.send_message()

    assert await fetch_auto_reply_bodies(visitor) == []


async def test_auto_reply_of_another_store_is_not_sent(create_auto_reply, server):
    await create_auto_reply(GREETING)
    other_visitor = await server.create_visitor(await server.create_store())

    await other_visitor.send_message()

    assert await fetch_auto_reply_bodies(other_visitor) == []


async def test_triggers_fire_in_a_fixed_order(create_auto_reply, visitor):
    for form in (SHIPPING_REPLY, CLOSED_REPLY, GREETING):
        await create_auto_reply(form)

    await visitor.send_message("Shipping?")

    expected = ["Welcome", "We are closed", "Shipping is free"]
    assert await fetch_auto_reply_bodies(visitor) == expected


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(719, 1), (720, 2)])
async def test_outside_hours_reply_repeats_after_12_hours(
    create_auto_reply, visitor, clock, elapsed_minutes, expected_count
):
    await create_auto_reply(CLOSED_REPLY)
    await visitor.send_message()
    clock.advance(minutes=elapsed_minutes)

    await visitor.send_message()

    assert len(await fetch_auto_reply_bodies(visitor)) == expected_count


async def test_store_is_open_during_the_hours_of_any_reply(create_auto_reply, visitor):
    await create_auto_reply(CLOSED_REPLY, hours=SATURDAY_HOURS)
    await create_auto_reply(CLOSED_REPLY, hours=WEEKDAY_HOURS)

    await visitor.send_message()

    assert await fetch_auto_reply_bodies(visitor) == []


@pytest.mark.parametrize(("text", "expected_count"), [("DELIVERY time?", 1), ("dropshipping", 0)])
async def test_keyword_reply_matches_any_listed_word(
    create_auto_reply, visitor, text, expected_count
):
    await create_auto_reply(SHIPPING_REPLY, keyword="shipping; delivery")

    await visitor.send_message(text)

    assert len(await fetch_auto_reply_bodies(visitor)) == expected_count


async def test_oldest_matching_keyword_reply_is_sent(create_auto_reply, visitor, clock):
    await create_auto_reply(SHIPPING_REPLY)
    clock.advance(seconds=1)
    await create_auto_reply(SHIPPING_REPLY, keyword="returns", body="Returns are free")

    await visitor.send_message("Returns and shipping?")

    assert await fetch_auto_reply_bodies(visitor) == ["Shipping is free"]


async def test_retried_message_gets_no_second_reply(create_auto_reply, visitor):
    await create_auto_reply(SHIPPING_REPLY)
    client_id = str(uuid4())
    await visitor.send_message("Shipping?", client_id=client_id)

    await visitor.send_message("Shipping?", client_id=client_id)

    assert await fetch_auto_reply_bodies(visitor) == ["Shipping is free"]


async def test_auto_reply_leaves_the_conversation_unanswered(create_auto_reply, agent, visitor):
    await create_auto_reply(GREETING)

    message = await visitor.send_message()

    [conversation] = await agent.fetch_inbox()
    assert (conversation["status"], conversation["unread_count"]) == ("open", 1)
    assert conversation["unanswered_since"] == message["created_at"]


async def test_keyword_list_is_limited_in_its_stored_form(admin, path):
    # The list has 499 characters, and 598 with the space that follows each stored comma.
    keyword = ",".join(str(number) for number in range(1000, 1100))

    response = await admin.post(path, json=SHIPPING_REPLY | {"keyword": keyword})

    assert "length=598 exceeds max_length=500" in response.text
