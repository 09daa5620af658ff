import pytest

from shopbell.media.tasks import delete_expired_media
from tests.support.database import dump_tables
from tests.support.files import download_url, list_stored_files, upload_file


async def test_files_of_a_deleted_message_are_deleted(server, agent, conversation_id, settings):
    message = await agent.send_message(conversation_id, attachments=[await upload_file(agent)])
    await agent.delete(f"/messages/{message['id']}")

    await delete_expired_media(server.context)

    assert list_stored_files(settings) == dump_tables(settings.database_url)["media"] == []


async def test_unused_upload_is_deleted_after_24_hours(server, agent, settings, clock):
    await upload_file(agent)
    clock.advance(hours=24)

    await delete_expired_media(server.context)

    assert list_stored_files(settings) == []


async def test_unused_upload_is_kept_for_24_hours(server, agent, clock):
    upload = await upload_file(agent)
    clock.advance(hours=23, minutes=59)

    await delete_expired_media(server.context)

    assert (await download_url(agent, upload["url"])).status_code == 200


async def test_sent_file_is_kept(server, agent, conversation_id, clock):
    await agent.send_message(conversation_id, attachments=[await upload_file(agent)])
    clock.advance(days=100)

    await delete_expired_media(server.context)

    [attachment] = (await agent.fetch_messages(conversation_id))[-1]["attachments"]
    assert (await download_url(agent, attachment["url"])).status_code == 200


async def test_deletion_waits_for_a_missing_volume(server, agent, settings, clock, tmp_path):
    await upload_file(agent)
    clock.advance(hours=24)
    unmounted_directory = settings.media_directory.rename(tmp_path / "unmounted")
    with pytest.raises(NotADirectoryError):
        await delete_expired_media(server.context)
    unmounted_directory.rename(settings.media_directory)

    await delete_expired_media(server.context)

    assert list_stored_files(settings) == []
