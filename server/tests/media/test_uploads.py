import asyncio
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import pytest

from shopbell.config import MEGABYTE
from tests.support.database import dump_tables
from tests.support.files import list_stored_files, post_file, upload_file
from tests.support.waiting import TIMEOUT_SECONDS

HALF_MEGABYTE = b"x" * (MEGABYTE // 2)


@pytest.fixture
def settings(settings):
    quotas = {"visitor_upload_megabytes_per_day": 1, "store_visitor_upload_megabytes_per_day": 2}
    return settings.model_copy(update=quotas)


@asynccontextmanager
async def start_upload(agent, *, content_length):
    """Send the request's headers only, and yield the first status line with the writer."""
    url = urlsplit(agent.server.url)
    reader, writer = await asyncio.open_connection(url.hostname, url.port)
    writer.write(
        f"POST /media?store_id={agent.store_id} HTTP/1.1\r\nHost: {url.netloc}\r\n"
        f"Authorization: {agent.headers['Authorization']}\r\nExpect: 100-continue\r\n"
        f"Content-Type: multipart/form-data; boundary=b\r\n"
        f"Content-Length: {content_length}\r\n\r\n".encode()
    )
    try:
        yield await asyncio.wait_for(reader.readline(), TIMEOUT_SECONDS), writer
    finally:
        writer.close()
        await writer.wait_closed()


async def test_visitor_upload_reaches_the_agent_in_a_message(agent, visitor, conversation_id):
    upload = await upload_file(visitor)

    await visitor.send_message(None, attachments=[upload])

    assert (await agent.fetch_messages(conversation_id))[-1]["attachments"] == [upload]


async def test_invalid_token_is_refused_before_the_body_is_read(agent):
    agent.headers["Authorization"] = "Bearer invalid"

    async with start_upload(agent, content_length=MEGABYTE) as (status_line, _):
        assert status_line.startswith(b"HTTP/1.1 401")


async def test_declared_size_over_the_limit_is_refused_before_the_body_is_read(agent):
    async with start_upload(agent, content_length=200 * MEGABYTE) as (status_line, _):
        assert status_line.startswith(b"HTTP/1.1 413")


async def test_upload_in_progress_holds_no_database_connection(server, agent):
    async with start_upload(agent, content_length=MEGABYTE) as (status_line, _):
        assert status_line.startswith(b"HTTP/1.1 100")
        assert server.context.engine.pool.checkedout() == 0


async def test_disconnect_leaves_nothing_behind(agent, settings):
    async with start_upload(agent, content_length=3 * MEGABYTE) as (_, writer):
        writer.write(
            b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n'
        )
        writer.write(HALF_MEGABYTE * 4)
        await writer.drain()
    await agent.fetch_inbox()

    assert list_stored_files(settings) == dump_tables(settings.database_url)["media"] == []


async def test_form_without_a_file_is_refused(agent):
    response = await agent.post(f"/media?store_id={agent.store_id}", data={"file": "photo.jpg"})

    assert (response.status_code, response.json()["code"]) == (422, "file_missing")


async def test_storage_failure_is_a_503_and_leaves_no_row(agent, settings):
    settings.media_directory.write_text("not a directory")

    response = await post_file(agent, "note.txt", b"Hello")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert dump_tables(settings.database_url)["media"] == []


async def test_parallel_uploads_cannot_exceed_the_visitor_quota(visitor):
    responses = await asyncio.gather(
        *(post_file(visitor, "a.txt", HALF_MEGABYTE) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 429, 429]


async def test_quota_refusal_names_the_limit_and_the_wait(visitor, clock):
    await upload_file(visitor, "a.txt", HALF_MEGABYTE * 2)
    clock.advance(hours=23)

    response = await post_file(visitor, "b.txt", b"x")

    assert "visitor_upload_megabytes_per_day=1" in response.json()["detail"]
    assert response.headers["Retry-After"] == "3601"


async def test_visitor_quota_is_free_again_after_a_day(visitor, clock):
    await upload_file(visitor, "a.txt", HALF_MEGABYTE * 2)
    clock.advance(days=1)

    assert (await post_file(visitor, "b.txt", b"x")).status_code == 201


async def test_visitors_of_a_store_share_a_quota(server, store_id, visitor):
    for _ in range(2):
        await upload_file(await server.create_visitor(store_id), "a.txt", HALF_MEGABYTE * 2)

    response = await post_file(visitor, "b.txt", b"x")

    assert "store_visitor_upload_megabytes_per_day=2" in response.json()["detail"]


async def test_agent_uploads_do_not_use_the_store_quota(agent, visitor):
    await upload_file(agent, "catalog.txt", HALF_MEGABYTE * 6)

    assert (await post_file(visitor, "b.txt", b"x")).status_code == 201


@pytest.mark.parametrize("content", [b"no boundary", b"--b\r\nbad header\r\n\r\n", b"--b\r\n"])
async def test_malformed_multipart_body_is_refused(visitor, content):
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = await visitor.post("/widget/media", headers=headers, content=content)

    assert response.status_code in (400, 422)
