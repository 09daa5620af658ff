import pytest

from shopbell.privacy.tasks import delete_expired_records
from tests.support.database import dump_tables


@pytest.fixture
async def invite(admin):
    form = {"email": "new@example.com", "role": "agent"}
    (await admin.post(f"/stores/{admin.store_id}/invites", json=form)).raise_for_status()


@pytest.mark.usefixtures("invite", "visitor")
@pytest.mark.parametrize(
    ("table_name", "day_count", "expected_row_count"),
    [
        ("agent_sessions", 29, 1),
        ("agent_sessions", 30, 0),
        ("invites", 13, 1),
        ("invites", 14, 0),
        ("visitors", 29, 1),
        ("visitors", 30, 0),
    ],
)
async def test_unused_record_is_kept_until_it_expires(
    server, settings, clock, table_name, day_count, expected_row_count
):
    clock.advance(days=day_count)

    await delete_expired_records(server.context)

    assert len(dump_tables(settings.database_url)[table_name]) == expected_row_count


async def test_visitor_who_wrote_is_kept(server, visitor, clock):
    message = await visitor.send_message()
    clock.advance(days=100)

    await delete_expired_records(server.context)

    assert await visitor.fetch_messages() == [message]
