import asyncio
from uuid import uuid4

from sqlalchemy import select, update

from shopbell.auth.models import Agent
from shopbell.mail.models import QueuedMail
from shopbell.media.tasks import delete_expired_media
from shopbell.privacy.models import DeletionRequest
from shopbell.privacy.tasks import process_deletion_requests
from shopbell.stores.models import Role
from tests.privacy.search import find_stored_values
from tests.support.files import download_url, upload_file


async def erase_agent(agent):
    (await agent.post("/me/deletion-request")).raise_for_status()
    await process_deletion_requests(agent.server.context)


async def fetch_roles(agent):
    members = (await agent.fetch_json(f"/stores/{agent.store_id}/members"))["items"]
    return {member["display_name"]: member["role"] for member in members}


async def select_values(server, column):
    async with server.begin_transaction() as session:
        return list(await session.scalars(select(column)))


async def test_no_table_or_file_keeps_the_agent(
    server, settings, admin, agent, visitor, conversation_id
):
    store_path, chat_path = f"/stores/{agent.store_id}", f"/conversations/{conversation_id}"
    other_admin = await server.create_agent(
        await server.create_store(), name="Ada", role=Role.ADMIN
    )
    invite = {"email": agent.email, "role": "agent"}
    quick_reply = {"title": "Thanks", "body": "My own greeting", "favorite": False}
    message = await visitor.send_message()
    responses = [
        await other_admin.post(f"/stores/{other_admin.store_id}/invites", json=invite),
        await admin.patch(f"{store_path}/settings", json={"keywords": ["refund"]}),
        await admin.put(f"{chat_path}/assignee", json={"assignee_id": agent.agent_id}),
        await visitor.post_message("I want a refund"),
        await agent.put("/me/device", json={"push_token": "phone-of-jo", "platform": "ios"}),
        await agent.put(f"{store_path}/quick-replies/{uuid4()}", json=quick_reply),
        await agent.put(f"{chat_path}/read-state", json={"sequence": 1}),
        await agent.put(f"/messages/{message['id']}/reactions/👍"),
        await agent.put(f"/messages/{message['id']}/pin"),
        await agent.post_message(conversation_id),
        await agent.put(f"{chat_path}/status", json={"status": "closed"}),
    ]
    for response in responses:
        response.raise_for_status()
    await upload_file(agent, "draft.txt", b"unsent content")
    values = [
        *(agent.agent_id, agent.email, str(agent.session_id), "Jo Park", "phone-of-jo"),
        *("My own greeting", "👍", "draft.txt", "unsent content"),
    ]
    assert {value for _, value in find_stored_values(settings, values)} == set(values)

    await erase_agent(agent)
    await delete_expired_media(server.context)

    # The confirmation's row is deleted when the mail is sent.
    assert find_stored_values(settings, values) == [("queued_mails", agent.email)]


async def test_sent_message_stays_without_a_sender(agent, colleague, conversation_id):
    await agent.send_message(conversation_id, "It ships today")

    await erase_agent(agent)

    message = (await colleague.fetch_messages(conversation_id))[1]
    assert (message["body"], message["sender_agent_id"]) == ("It ships today", None)


async def test_sent_file_stays(server, agent, colleague, conversation_id):
    upload = await upload_file(agent)
    await agent.send_message(conversation_id, attachments=[upload])

    await erase_agent(agent)
    await delete_expired_media(server.context)

    assert (await download_url(colleague, upload["url"])).status_code == 200


async def test_cache_converges_from_its_revision(agent, colleague, visitor, conversation_id):
    question = await visitor.send_message()
    await agent.put(f"/messages/{question['id']}/reactions/👍")
    await agent.send_message(conversation_id)
    page = await colleague.fetch_json(f"/conversations/{conversation_id}/messages")

    await erase_agent(agent)

    changes = await colleague.fetch_messages(conversation_id, after=page["revision"])
    cache = {message["id"]: message for message in page["items"] + changes}
    assert list(cache.values()) == await colleague.fetch_messages(conversation_id)


async def test_customer_no_longer_sees_the_name(agent, visitor, conversation_id):
    await agent.send_message(conversation_id)
    socket = await visitor.subscribe()

    await erase_agent(agent)

    assert (await socket.receive_event("message.updated"))["message"]["sender_name"] is None


async def test_open_chats_are_unassigned(agent, colleague, conversation_id):
    await agent.send_message(conversation_id)

    await erase_agent(agent)

    assert (await colleague.fetch_conversation(conversation_id))["assignee_id"] is None


async def test_socket_is_closed_as_unauthorized(agent):
    socket = await agent.subscribe()

    await erase_agent(agent)

    assert await socket.wait_for_close_code() == 4401


async def test_access_token_stops_working(agent):
    await erase_agent(agent)

    assert (await agent.get("/me")).status_code == 401


async def test_longest_serving_active_member_succeeds_the_last_admin(
    server, store_id, admin, clock
):
    await server.create_agent(store_id, name="Revoked", active=False)
    clock.advance(days=1)
    senior = await server.create_agent(store_id, name="Senior")
    clock.advance(days=1)
    await server.create_agent(store_id, name="Junior")

    await erase_agent(admin)

    assert await fetch_roles(senior) == {"Revoked": "agent", "Senior": "admin", "Junior": "agent"}


async def test_nobody_is_promoted_while_another_admin_remains(server, store_id, admin, agent):
    await server.create_agent(store_id, name="Ada", role=Role.ADMIN)

    await erase_agent(admin)

    assert await fetch_roles(agent) == {"Ada": "admin", "Jo Park": "agent"}


async def test_only_member_of_a_store_is_erased(server, admin):
    await erase_agent(admin)

    assert await select_values(server, DeletionRequest.status) == ["done"]


async def test_agent_without_a_store_is_erased(server, settings):
    agent = await server.create_agent(None)

    await erase_agent(agent)

    assert find_stored_values(settings, [agent.agent_id]) == []


async def test_repeated_request_returns_the_first(agent):
    first_response = await agent.post("/me/deletion-request")

    assert (await agent.post("/me/deletion-request")).json() == first_response.json()


async def test_two_workers_queue_one_confirmation(server, agent, conversation_id):
    await agent.send_message(conversation_id)
    await agent.post("/me/deletion-request")

    await asyncio.gather(*(process_deletion_requests(server.context) for _ in range(2)))

    assert await select_values(server, QueuedMail.email) == [agent.email]


async def test_unverified_address_gets_no_confirmation(server, agent):
    async with server.begin_transaction() as session:
        await session.execute(update(Agent).values(is_email_verified=False))

    await erase_agent(agent)

    assert await select_values(server, QueuedMail.email) == []
