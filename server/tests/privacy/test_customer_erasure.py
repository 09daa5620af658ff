import asyncio

import pytest

from shopbell.media.tasks import delete_expired_media
from tests.privacy.search import find_stored_values
from tests.support.database import dump_tables
from tests.support.files import download_url, upload_file


@pytest.fixture(params=["visitor", "admin"])
def erase_customer(request, admin, visitor, conversation_id):
    """Erases `visitor`, at their own request or at an admin's."""

    async def erase_customer():
        if request.param == "visitor":
            response = await visitor.delete("/widget/customer")
        else:
            response = await admin.delete(f"/conversations/{conversation_id}/customer")
        response.raise_for_status()

    return erase_customer


async def fetch_erased_ids(agent, since):
    path = f"/stores/{agent.store_id}/erased-conversations"
    return (await agent.fetch_json(path, since=since.isoformat()))["items"]


async def test_no_table_or_file_keeps_the_customer(
    server, settings, admin, visitor, conversation_id, erase_customer
):
    await admin.patch(f"/stores/{admin.store_id}/settings", json={"keywords": ["refund"]})
    sent_upload = await upload_file(visitor, "passport.txt", b"sent content")
    unsent_upload = await upload_file(visitor, "selfie.jpg")
    reply_upload = await upload_file(admin, "receipt.txt", b"reply content")
    message = await visitor.send_message(
        "Refund to Elm Street",
        attachments=[sent_upload],
        visitor_email="maya@okafor.example.com",
        page_url="https://shop.example.com/orders/4711",
    )
    await admin.put(f"/messages/{message['id']}/reactions/👍")
    await admin.send_message(conversation_id, "Calls often", is_note=True)
    await admin.send_message(conversation_id, None, attachments=[reply_upload])
    values = [
        *("Okafor", "Elm Street", "orders/4711", "Calls often", visitor.visitor_ref, message["id"]),
        *("passport", "selfie", "receipt", "sent content", "reply content", unsent_upload["id"]),
    ]
    assert {value for _, value in find_stored_values(settings, values)} == set(values)

    await erase_customer()
    await delete_expired_media(server.context)

    assert find_stored_values(settings, values) == []


async def test_other_customers_are_kept(server, store_id, agent, erase_customer):
    other_visitor = await server.create_visitor(store_id, name="Ines Duarte")
    await other_visitor.send_message()

    await erase_customer()

    assert [item["customer"]["name"] for item in await agent.fetch_inbox()] == ["Ines Duarte"]


async def test_agents_receive_the_deletion(agent, conversation_id, erase_customer):
    socket = await agent.subscribe()

    await erase_customer()

    event = await socket.receive_event("conversation.deleted")
    assert event["conversation_id"] == conversation_id


async def test_visitor_socket_is_closed(visitor, erase_customer):
    socket = await visitor.subscribe()

    await erase_customer()

    assert await socket.wait_for_close_code() == 4401


async def test_visitor_token_stops_working(visitor, erase_customer):
    await erase_customer()

    assert (await visitor.post_message()).status_code == 401


async def test_file_access_ends_before_the_deletion_job_runs(visitor, erase_customer):
    upload = await upload_file(visitor)
    await visitor.send_message(attachments=[upload])

    await erase_customer()

    assert (await download_url(visitor, upload["url"])).status_code == 404


async def test_agent_cannot_erase_a_customer(agent, conversation_id):
    response = await agent.delete(f"/conversations/{conversation_id}/customer")

    assert (response.status_code, response.json()["code"]) == (403, "admin_required")


async def test_visitor_who_never_wrote_can_be_erased(visitor, settings):
    await visitor.delete("/widget/customer")

    assert find_stored_values(settings, [visitor.visitor_ref]) == []


async def test_erasure_during_first_messages_leaves_no_message(visitor, settings):
    responses = await asyncio.gather(
        visitor.post_message(), visitor.delete("/widget/customer"), visitor.post_message()
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert dump_tables(settings.database_url)["messages"] == []


async def test_resync_lists_an_erasure_that_was_in_flight(
    agent, conversation_id, clock, erase_customer
):
    await erase_customer()
    clock.advance(seconds=30)

    assert await fetch_erased_ids(agent, clock.get_time()) == [conversation_id]


async def test_resync_omits_an_old_erasure(agent, clock, erase_customer):
    await erase_customer()
    clock.advance(minutes=6)

    assert await fetch_erased_ids(agent, clock.get_time()) == []


async def test_resync_omits_erasures_of_another_store(server, clock, erase_customer):
    outsider = await server.create_agent(await server.create_store("Other"))

    await erase_customer()

    assert await fetch_erased_ids(outsider, clock.get_time()) == []
