"""Compares search with a scan in Python, on more rows than the recent range holds."""

import random
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import psycopg
import pytest
from sqlalchemy import func, select

from shopbell.search.matching import (
    CUSTOMER_LIMITS,
    MESSAGE_LIMITS,
    find_conversation_ids,
    find_message_ids,
)
from shopbell.search.text import build_search_columns, split_terms

START_TIME = datetime(2024, 1, 1, tzinfo=UTC)
OLD_ROW_COUNT = 4_000
WEIGHTS_BY_WORD = {"parcel": 200, "courier": 20, "заказ": 5, "#48213": 1, "ok": 50}
QUERIES = ["parcel", "urie", "ЗАКАЗ", "4821", "4821 заказ", "courier ok", "latest", "zebra"]


def generate_rows(*, recent_row_count):
    """Return (id, time, text), oldest first. Only old rows, which span years, have the words."""
    generator = random.Random(0)
    words, weights = list(WEIGHTS_BY_WORD), list(WEIGHTS_BY_WORD.values())
    texts = [" ".join(generator.choices(words, weights, k=3)) for _ in range(OLD_ROW_COUNT)]
    texts += ["hello"] * recent_row_count + ["latest"]
    hours = sorted(generator.sample(range(30_000), len(texts)))
    return [
        (uuid4(), START_TIME + timedelta(hours=hour), text)
        for hour, text in zip(hours, texts, strict=True)
    ]


def find_expected_ids(rows, terms, *, result_count):
    ids = [row_id for row_id, _, text in reversed(rows) if all(term in text for term in terms)]
    return ids[:result_count]


def insert_rows(database_url, rows, statement):
    """Run `statement`, which reads the temporary table `generated`."""
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "CREATE TEMP TABLE generated"
            " (index serial, id uuid, time timestamptz, search_text text, search_key text)"
        )
        copy_statement = "COPY generated (id, time, search_text, search_key) FROM STDIN"
        with connection.cursor().copy(copy_statement) as copy:
            for row_id, time, text in rows:
                copy.write_row((row_id, time, *build_search_columns(text)))
        connection.execute(statement)


@pytest.mark.usefixtures("conversation_id")
@pytest.mark.parametrize("time_zone", ["UTC", "Europe/Berlin"])
async def test_messages_are_the_newest_matches(server, database_url, store_id, time_zone):
    rows = generate_rows(recent_row_count=MESSAGE_LIMITS.recent_row_count)
    insert_rows(
        database_url,
        rows,
        """
        INSERT INTO messages (id, store_id, conversation_id, client_id, sequence, revision,
            customer_message_count, sender_type, attachments, is_note, critical_keywords,
            created_at, deleted, search_text, search_key)
        SELECT generated.id, store_id, conversations.id, generated.id, revision + index,
            revision + index, 1, 'agent', '[]', false, '{}', time, false, search_text, search_key
        FROM conversations, generated
        """,
    )

    async with server.begin_transaction() as session:
        await session.execute(select(func.set_config("timezone", time_zone, True)))
        for terms in map(split_terms, QUERIES):
            ids = await find_message_ids(session, store_id=UUID(store_id), terms=terms)
            assert ids == find_expected_ids(rows, terms, result_count=30), terms


async def test_customers_are_the_matches_with_the_newest_messages(server, database_url, store_id):
    rows = generate_rows(recent_row_count=CUSTOMER_LIMITS.recent_row_count)
    insert_rows(
        database_url,
        rows,
        """
        INSERT INTO visitors (id, store_id, created_at)
        SELECT generated.id, stores.id, time FROM stores, generated;

        INSERT INTO customers (id, store_id, external_ref, name, search_text, search_key)
        SELECT generated.id, stores.id, generated.id, search_text, search_text, search_key
        FROM stores, generated;

        INSERT INTO conversations (id, store_id, customer_id, status, has_critical, created_at,
            last_message_at, last_customer_message_at, revision, last_sequence,
            last_customer_sequence, customer_message_count, customer_read_sequence,
            has_unanswered_message, is_delay_alert_raised, is_idle_alert_raised)
        SELECT generated.id, stores.id, generated.id, 'closed', false, time, time, time,
            0, 0, 0, 0, 0, false, false, false
        FROM stores, generated
        """,
    )

    async with server.begin_transaction() as session:
        for terms in map(split_terms, QUERIES):
            ids = await find_conversation_ids(session, store_id=UUID(store_id), terms=terms)
            assert ids == find_expected_ids(rows, terms, result_count=20), terms
