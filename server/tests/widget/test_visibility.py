"""The widget receives no staff-only data, by any route or event."""

import json

import pytest

from tests.support.files import upload_file

MESSAGE_FIELDS = {
    "attachments",
    "body",
    "client_id",
    "created_at",
    "edited_at",
    "id",
    "reactions",
    "sender_name",
    "sender_type",
}


async def test_staff_only_actions_emit_nothing_and_leave_the_history_unchanged(
    admin, agent, visitor, store_id, conversation_id, agent_message
):
    note = await admin.send_message(conversation_id, "Private", is_note=True)
    note_path, message_path = f"/messages/{note['id']}", f"/messages/{agent_message['id']}"
    attachment = await upload_file(admin)
    actions = {
        "note": lambda: admin.post_message(conversation_id, is_note=True, attachments=[attachment]),
        "edit a note": lambda: admin.patch(note_path, json={"body": "Still private"}),
        "react to a note": lambda: admin.put(f"{note_path}/reactions/👍"),
        "remove the reaction": lambda: admin.delete(f"{note_path}/reactions/👍"),
        "pin a note": lambda: admin.put(f"{note_path}/pin"),
        "delete a note": lambda: admin.delete(note_path),
        "pin": lambda: admin.put(f"{message_path}/pin"),
        "unpin": lambda: admin.delete(f"{message_path}/pin"),
        "unassign": lambda: admin.update_assignee(conversation_id, None),
        "assign": lambda: admin.update_assignee(conversation_id, agent.agent_id),
        "close": lambda: admin.update_status(conversation_id, "closed"),
        "reopen": lambda: admin.update_status(conversation_id, "open"),
        "mark read": lambda: admin.mark_read(conversation_id, sequence=1),
        "mark all read": lambda: admin.put(f"/stores/{store_id}/read-state"),
        "settings": lambda: admin.patch(f"/stores/{store_id}/settings", json={"keywords": ["a"]}),
        "revoke the assignee": lambda: admin.delete(f"/stores/{store_id}/members/{agent.agent_id}"),
    }
    expected_messages = await visitor.fetch_messages()
    socket = await visitor.subscribe()

    for name, action in actions.items():
        (await action()).raise_for_status()

        assert await socket.receive_pending_events() == [], name
        assert await visitor.fetch_messages() == expected_messages, name


async def test_visible_actions_expose_only_the_allowed_fields(
    admin, visitor, store_id, conversation_id
):
    await admin.patch(f"/stores/{store_id}/settings", json={"keywords": ["REFUND"]})
    socket = await visitor.subscribe()
    critical_message = await visitor.send_message("I want a refund")
    reply = await admin.send_message(conversation_id, attachments=[await upload_file(admin)])
    await admin.put(f"/messages/{reply['id']}/pin")
    await admin.patch(f"/messages/{reply['id']}", json={"body": "Edited"})
    await admin.put(f"/messages/{critical_message['id']}/reactions/👍")

    events = await socket.receive_pending_events()
    messages = [critical_message, *await visitor.fetch_messages()]

    assert [set(event) for event in events] == [{"type", "message"}] * 4
    for message in messages + [event["message"] for event in events]:
        assert set(message) == MESSAGE_FIELDS
        for staff_value in [admin.agent_id, admin.email, reply["client_id"], "REFUND"]:
            assert staff_value not in json.dumps(message)


@pytest.mark.parametrize("is_note", [True, False])
async def test_only_a_reply_can_be_marked_as_seen(agent, visitor, conversation_id, is_note):
    message = await agent.send_message(conversation_id, is_note=is_note)

    response = await visitor.put("/widget/read-state", json={"message_id": message["id"]})

    assert response.status_code == (404 if is_note else 204)
