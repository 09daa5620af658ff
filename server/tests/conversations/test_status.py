from uuid import UUID

from shopbell.conversations.models import Conversation
from tests.support.clients import get_error


async def test_close_and_reopen_add_activity_lines(agent, conversation_id):
    await agent.update_status(conversation_id, "closed")
    await agent.update_status(conversation_id, "open")

    _, *lines = await agent.fetch_messages(conversation_id)

    assert [(line["activity"]["kind"], line["sender_agent_id"]) for line in lines] == [
        ("closed", agent.agent_id),
        ("reopened", agent.agent_id),
    ]


async def test_any_member_may_close(colleague, conversation_id, agent_message):
    response = await colleague.update_status(conversation_id, "closed")

    assert response.json()["status"] == "closed"


async def test_repeated_close_changes_nothing(agent, conversation_id):
    first_response = await agent.update_status(conversation_id, "closed")

    response = await agent.update_status(conversation_id, "closed")

    assert response.json() == first_response.json()


async def test_close_keeps_the_preview(agent, conversation_id):
    response = await agent.update_status(conversation_id, "closed")

    assert response.json()["last_message"]["text"] == "Where is my order?"


async def test_close_clears_the_critical_flag(server, agent, conversation_id):
    async with server.begin_transaction() as session:
        (await session.get(Conversation, UUID(conversation_id))).has_critical = True

    response = await agent.update_status(conversation_id, "closed")

    assert response.json()["has_critical"] is False


async def test_close_is_refused_after_an_unseen_customer_message(agent, visitor, conversation_id):
    await visitor.send_message("One more thing")

    response = await agent.update_status(conversation_id, "closed", last_seen_sequence=1)

    assert get_error(response) == (409, "unseen_customer_message")


async def test_unseen_reply_does_not_prevent_close(colleague, conversation_id, agent_message):
    response = await colleague.update_status(conversation_id, "closed", last_seen_sequence=1)

    assert response.json()["status"] == "closed"


async def test_customer_message_reopens_the_same_conversation(agent, visitor, conversation_id):
    await agent.update_status(conversation_id, "closed")

    await visitor.send_message()

    items = await agent.fetch_inbox()
    assert [(item["id"], item["status"]) for item in items] == [(conversation_id, "open")]


async def test_close_stops_the_delay_timer(agent, conversation_id):
    response = await agent.update_status(conversation_id, "closed")

    assert response.json()["unanswered_since"] is None


async def test_reopen_restarts_the_delay_timer_if_unanswered(agent, conversation_id, clock):
    await agent.update_status(conversation_id, "closed")
    clock.advance(hours=1)

    response = await agent.update_status(conversation_id, "open")

    assert response.json()["unanswered_since"] == "2027-01-11T13:00:00Z"


async def test_reopen_starts_no_delay_timer_if_answered(agent, conversation_id, agent_message):
    await agent.update_status(conversation_id, "closed")

    conversation = (await agent.update_status(conversation_id, "open")).json()

    assert (conversation["status"], conversation["unanswered_since"]) == ("open", None)


async def test_undo_of_close_restores_waiting_customer(agent, conversation_id, agent_message):
    await agent.update_status(conversation_id, "closed")

    response = await agent.update_status(conversation_id, "waiting_customer")

    assert response.json()["status"] == "waiting_customer"


async def test_unanswered_conversation_cannot_wait_for_the_customer(agent, conversation_id):
    await agent.update_status(conversation_id, "closed")

    response = await agent.update_status(conversation_id, "waiting_customer")

    assert get_error(response) == (409, "unanswered_customer_message")


async def test_reopen_unassigns_a_revoked_member(admin, agent, conversation_id, agent_message):
    await agent.update_status(conversation_id, "closed")
    await admin.delete(f"/stores/{admin.store_id}/members/{agent.agent_id}")

    response = await admin.update_status(conversation_id, "open")

    assert response.json()["assignee_id"] is None
