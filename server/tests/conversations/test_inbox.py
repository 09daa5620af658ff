import random
from datetime import timedelta
from itertools import product
from uuid import UUID

import pytest
from sqlalchemy import select

from shopbell.conversations.inbox import UNREAD_PROBE_COUNT
from shopbell.conversations.models import Conversation, ConversationStatus, ReadState
from shopbell.customers.models import Customer, Visitor
from tests.support.database import record_statements


async def start_conversations(server, agent, clock, names):
    """Return a visitor and a conversation id per name. Each starts a minute after the last."""
    visitors, conversation_ids = {}, {}
    for name in names:
        clock.advance(minutes=1)
        visitors[name] = await server.create_visitor(agent.store_id, name=name)
        await visitors[name].send_message()
        conversation_ids[name] = (await agent.fetch_inbox())[0]["id"]
    return visitors, conversation_ids


async def fetch_customer_names(agent, **query):
    return [item["customer"]["name"] for item in await agent.fetch_inbox(**query)]


async def fetch_all_pages(agent, **query):
    path = f"/stores/{agent.store_id}/conversations"
    pages = [await agent.fetch_json(path, **query)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(await agent.fetch_json(path, **query, cursor=cursor))
    return [item for page in pages for item in page["items"]]


async def test_new_store_has_no_conversations(agent, store_id):
    page = await agent.fetch_json(f"/stores/{store_id}/conversations")

    assert page == {"items": [], "next_cursor": None}


async def test_inbound_message_is_listed_as_unread(agent, visitor):
    await visitor.send_message("Where is\n  my order?")

    [item] = await agent.fetch_inbox(unread=True)

    assert item["customer"]["name"] == "Maya Okafor"
    assert item["last_message"]["text"] == "Where is my order?"
    assert (item["status"], item["unread_count"]) == ("open", 1)


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("newest", "BADC"), ("latest", "ADCB"), ("oldest", "ABCD"), ("longest_waiting", "ACDB")],
)
async def test_sort_order(server, agent, clock, sort, expected_names):
    visitors, conversation_ids = await start_conversations(server, agent, clock, "ABCD")
    clock.advance(minutes=1)
    await visitors["A"].send_message()
    clock.advance(minutes=1)
    await agent.send_message(conversation_ids["B"])

    assert await fetch_customer_names(agent, sort=sort) == list(expected_names)


async def test_widget_clock_orders_nothing(server, agent, clock):
    visitors, _ = await start_conversations(server, agent, clock, "AB")
    clock.advance(minutes=1)

    await visitors["A"].send_message(sent_at="2001-01-01T00:00:00Z")

    assert await fetch_customer_names(agent) == ["A", "B"]


async def test_new_conversation_does_not_shift_the_next_page(server, agent, store_id, clock):
    await start_conversations(server, agent, clock, "ABC")
    first_page = await agent.fetch_json(f"/stores/{store_id}/conversations", limit=2)

    await start_conversations(server, agent, clock, "D")

    assert await fetch_customer_names(agent, cursor=first_page["next_cursor"]) == ["A"]


@pytest.mark.parametrize("limit", [1, 50])
async def test_query_count_does_not_depend_on_the_page_size(server, agent, clock, limit):
    await start_conversations(server, agent, clock, "ABCDEF")

    with record_statements(server.context.engine.sync_engine) as statements:
        await agent.fetch_inbox(limit=limit)

    assert len(statements) == 3


async def randomize_conversations(server, agent, colleague, clock, generator):
    """Times come from three values, so most pages end inside a run of equal sort keys."""
    times = [clock.get_time() + timedelta(milliseconds=offset) for offset in range(3)]
    async with server.begin_transaction() as session:
        conversations = await session.scalars(select(Conversation).order_by("created_at"))
        for conversation in conversations.all():
            conversation.created_at = generator.choice(times)
            conversation.last_message_at = generator.choice(times)
            conversation.last_customer_message_at = generator.choice(times)
            conversation.unanswered_since = generator.choice([*times, None, None])
            conversation.status = generator.choice(list(ConversationStatus))
            conversation.has_critical = generator.random() < 0.5
            conversation.assignee_id = generator.choice(
                [None, UUID(agent.agent_id), UUID(colleague.agent_id)]
            )
            session.add(
                ReadState(
                    conversation_id=conversation.id,
                    agent_id=UUID(generator.choice([agent, colleague]).agent_id),
                    read_message_count=1,
                    last_read_at=times[0],
                )
            )


def sort_conversations(items, sort):
    def sort_by_time(items, name, *, reverse):
        # "12:00:00Z" must precede "12:00:00.001000Z".
        return sorted(items, key=lambda item: (item[name][:-1], item["id"]), reverse=reverse)

    match sort:
        case "newest":
            return sort_by_time(items, "last_message_at", reverse=True)
        case "latest":
            return sort_by_time(items, "last_customer_message_at", reverse=True)
        case "oldest":
            return sort_by_time(items, "created_at", reverse=False)
    waiting = [item for item in items if item["unanswered_since"]]
    others = [item for item in items if not item["unanswered_since"]]
    return sort_by_time(waiting, "unanswered_since", reverse=False) + sort_conversations(
        others, "newest"
    )


@pytest.mark.parametrize("seed", range(2))
async def test_pages_concatenate_to_the_filtered_and_sorted_list(
    server, agent, colleague, clock, seed
):
    generator = random.Random(seed)
    await start_conversations(server, agent, clock, "ABCDEFGHIJKLMNOP")
    await randomize_conversations(server, agent, colleague, clock, generator)
    all_items = await agent.fetch_inbox()
    filters = [
        ({}, lambda item: True),
        ({"scope": "mine"}, lambda item: item["assignee_id"] == agent.agent_id),
        ({"unread": True}, lambda item: item["unread_count"] > 0),
        ({"unassigned": True}, lambda item: item["assignee_id"] is None),
        ({"status": ["open", "closed"]}, lambda item: item["status"] != "waiting_customer"),
        (
            {"critical": True, "unread": True},
            lambda item: item["has_critical"] and item["unread_count"] > 0,
        ),
    ]

    for sort, (query, predicate) in product(
        ["newest", "latest", "oldest", "longest_waiting"], filters
    ):
        items = await fetch_all_pages(agent, **query, sort=sort, limit=generator.randint(1, 6))

        assert items == sort_conversations(list(filter(predicate, all_items)), sort)


async def test_unread_conversation_behind_many_read_ones_is_listed(
    server, agent, store_id, conversation_id, clock
):
    clock.advance(minutes=1)
    visitors = [
        Visitor(store_id=UUID(store_id), created_at=clock.get_time())
        for _ in range(UNREAD_PROBE_COUNT)
    ]
    async with server.begin_transaction() as session:
        session.add_all(visitors)
        await session.flush()
        # A conversation without customer messages has nothing unread.
        session.add_all(
            Conversation(
                store_id=visitor.store_id,
                customer=Customer(store_id=visitor.store_id, external_ref=visitor.id, name=""),
                created_at=visitor.created_at,
                last_message_at=visitor.created_at,
                last_customer_message_at=visitor.created_at,
            )
            for visitor in visitors
        )

    items = await agent.fetch_inbox(unread=True)

    assert [item["id"] for item in items] == [conversation_id]
