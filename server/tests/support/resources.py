from uuid import uuid4

from tests.support.files import upload_file

# Each route ignores the fields of the others, so one body is valid for all of them.
FORM = {
    "assignee_id": None,
    "body": "Text",
    "client_id": str(uuid4()),
    "email": "invitee@example.com",
    "keywords": ["refund"],
    "push_enabled": False,
    "role": "admin",
    "sequence": 1,
    "status": "closed",
    "title": "Title",
    "trigger": "first_message",
}


async def create_resources(admin, agent, visitor, store_id):
    """Return a value for every path parameter. Each resource exists, and `admin` may use it."""

    async def create_resource(name):
        response = await admin.post(f"/stores/{store_id}/{name}", json=FORM)
        return response.raise_for_status().json()["id"]

    await admin.patch(f"/stores/{store_id}/settings", json=FORM)
    await visitor.send_message("I want a refund")
    [alert] = (await admin.fetch_json(f"/stores/{store_id}/alerts"))["items"]
    attachment = await upload_file(admin)
    message = await admin.send_message(alert["conversation_id"], attachments=[attachment])
    return {
        "agent_id": agent.agent_id,
        "alert_id": alert["id"],
        "auto_reply_id": await create_resource("auto-replies"),
        "conversation_id": alert["conversation_id"],
        "emoji": "👍",
        "invite_id": await create_resource("invites"),
        "media_id": attachment["id"],
        "message_id": message["id"],
        "page_number": 1,
        "quick_reply_id": await create_resource("quick-replies"),
        "store_id": store_id,
    }
