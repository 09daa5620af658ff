from datetime import timedelta

import pytest
from sqlalchemy import text

from shopbell.search.matching import MESSAGE_LIMITS
from tests.support.database import create_temporary_database, dump_tables


@pytest.fixture(scope="module")
def migrated_database_url():
    """In the C locale PostgreSQL knows neither the case nor the class of non-ASCII letters."""
    with create_temporary_database("TEMPLATE template0 ENCODING UTF8 LOCALE 'C'") as url:
        yield url


async def search_store(agent, query):
    return (await agent.fetch_json(f"/stores/{agent.store_id}/search", query=query))["items"]


def format_segments(segments):
    return "".join(f"[{item['text']}]" if item["is_match"] else item["text"] for item in segments)


async def search_snippets(agent, query):
    results = await search_store(agent, query)
    return [format_segments(result["message"]["snippet"]) for result in results]


async def append_unrelated_messages(server):
    """Fill the range of recent rows, so that only the trigram index finds older messages."""
    row_count = MESSAGE_LIMITS.recent_row_count
    async with server.begin_transaction() as session:
        await session.execute(
            text("""
                INSERT INTO messages (id, store_id, conversation_id, client_id, sequence, revision,
                    customer_message_count, sender_type, attachments, is_note, critical_keywords,
                    created_at, deleted)
                SELECT gen_random_uuid(), store_id, id, gen_random_uuid(), revision + n,
                    revision + n, 1, 'agent', '[]', false, '{}', created_at + :delay, true
                FROM conversations, generate_series(1, :row_count) AS n
            """),
            {"row_count": row_count, "delay": timedelta(days=1)},
        )


MATCHES = [
    ("Order #48213 is late", "4821", "Order #[4821]3 is late"),
    ("I want a REFUND", "refund", "I want a [REFUND]"),
    ("Crème brûlée", "BRULEE", "Crème [brûlée]"),
    ("Creme brulee", "crème", "[Creme] brulee"),
    ("Где мой ЗАКАЗ?", "заказ", "Где мой [ЗАКАЗ]?"),
    ("注文番号を教えて", "文番号", "注[文番号]を教えて"),
    ("Is it 50% off?", "50%", "Is it [50%] off?"),
    ("The boots need a refund", "refund  boots", "The [boots] need a [refund]"),
    ("C:\\temp\\a_b", "\\a_", "C:\\temp[\\a_]b"),
]


@pytest.mark.parametrize(
    ("body", "query", "expected_snippet"), [*MATCHES, ("返金して", "返金", "[返金]して")]
)
async def test_message_text_is_found(agent, visitor, body, query, expected_snippet):
    await visitor.send_message(body)

    assert await search_snippets(agent, query) == [expected_snippet]


async def test_old_messages_are_found_through_the_index(server, agent, visitor):
    for body, _, _ in MATCHES:
        await visitor.send_message(body)
    await append_unrelated_messages(server)

    for _, query, expected_snippet in MATCHES:
        assert expected_snippet in await search_snippets(agent, query)


@pytest.mark.parametrize("query", ["%", "%%%", "a_c", "a%c", "\\", "\u0301"])
async def test_wildcards_are_ordinary_characters(agent, visitor, query):
    await visitor.send_message("abc bbb axc")

    assert await search_store(agent, query) == []


async def test_customer_is_found_by_name(agent, visitor):
    await visitor.send_message(visitor_name="Zoë Łukasz")

    [result] = await search_store(agent, "zoe luk")

    assert format_segments(result["customer_name"]) == "[Zoë] [Łuk]asz"
    assert result["message"] is None


async def test_customer_is_found_by_email(agent, visitor):
    await visitor.send_message(visitor_email="m.okafor@example.com")

    [result] = await search_store(agent, "FOR@EX")

    assert format_segments(result["customer_email"]) == "m.oka[for@ex]ample.com"


async def test_renamed_customer_is_not_found_by_the_previous_name(agent, visitor):
    await visitor.send_message(visitor_name="Guest")
    await visitor.send_message(visitor_name="Maya")

    assert await search_store(agent, "guest") == []


async def test_result_locates_the_message_in_its_conversation(agent, conversation_id):
    note = await agent.send_message(conversation_id, "Ask the courier", is_note=True)

    [result] = await search_store(agent, "courier")

    assert result["conversation"] == await agent.fetch_conversation(conversation_id)
    for name in ["id", "sequence", "created_at", "is_note"]:
        assert result["message"][name] == note[name]


async def test_results_are_the_newest_30_messages(agent, visitor, clock):
    for index in range(32):
        clock.advance(seconds=1)
        await visitor.send_message(f"parcel {index}")

    snippets = await search_snippets(agent, "parcel")

    assert snippets == [f"[parcel] {index}" for index in range(31, 1, -1)]


async def test_edited_message_is_found_by_its_new_text_only(agent, conversation_id):
    message = await agent.send_message(conversation_id, "It ships on Monday")

    await agent.patch(f"/messages/{message['id']}", json={"body": "It ships on Friday"})

    assert await search_snippets(agent, "monday") == []
    assert await search_snippets(agent, "friday") == ["It ships on [Friday]"]


async def test_deleted_text_is_neither_found_nor_stored(agent, conversation_id, database_url):
    message = await agent.send_message(conversation_id, "Voucher zebra")

    await agent.delete(f"/messages/{message['id']}")

    assert await search_store(agent, "zebra") == []
    assert "zebra" not in str(dump_tables(database_url))


async def test_another_store_is_not_searched(server, agent):
    other_visitor = await server.create_visitor(await server.create_store(), name="Zebra")
    await other_visitor.send_message("zebra")

    assert await search_store(agent, "zebra") == []
