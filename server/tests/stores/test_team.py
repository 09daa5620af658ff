import asyncio

import pytest

from shopbell.realtime.schemas import CloseCode
from shopbell.stores.models import Role
from tests.support.rules import (
    assign_conversation,
    disable_pushes,
    receive_events_of_type,
    receive_updated_resources,
    revoke_member,
    update_status,
)


def build_member_path(member):
    return f"/stores/{member.store_id}/members/{member.agent_id}"


async def fetch_members(agent):
    items = (await agent.fetch_json(f"/stores/{agent.store_id}/members"))["items"]
    return {item["agent_id"]: item for item in items}


async def fetch_assignee_id(agent, conversation_id):
    return (await agent.fetch_conversation(conversation_id))["assignee_id"]


async def test_admin_promotes_an_agent(admin, agent):
    response = await admin.patch(build_member_path(agent), json={"role": "admin"})

    assert response.json()["role"] == "admin"
    assert (await fetch_members(agent))[agent.agent_id] == response.json()


async def test_role_change_is_published_to_the_team(admin, agent, colleague):
    socket = await colleague.subscribe()

    await admin.patch(build_member_path(agent), json={"role": "admin"})

    assert await receive_updated_resources(socket) == ["members"]


async def test_revoked_member_has_no_role_to_change(admin, agent):
    await revoke_member(admin, agent)

    response = await admin.patch(build_member_path(agent), json={"role": "admin"})

    assert response.json()["code"] == "member_not_found"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_member_of_another_store_is_not_found(server, admin, store_id, method):
    other_agent = await server.create_agent(await server.create_store())

    response = await admin.request(
        method, f"/stores/{store_id}/members/{other_agent.agent_id}", json={"role": "admin"}
    )

    assert response.json()["code"] == "member_not_found"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_last_active_admin_cannot_be_removed(server, admin, store_id, method):
    await server.create_agent(store_id, role=Role.ADMIN, active=False)

    response = await admin.request(method, build_member_path(admin), json={"role": "agent"})

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_parallel_removals_leave_one_admin(server, agent, store_id, method):
    admins = [await server.create_agent(store_id, role=Role.ADMIN) for _ in range(5)]

    await asyncio.gather(
        *(item.request(method, build_member_path(item), json={"role": "agent"}) for item in admins)
    )

    members = (await fetch_members(agent)).values()
    assert sum(member["active"] and member["role"] == "admin" for member in members) == 1


async def test_revoked_member_is_refused(admin, agent, store_id):
    await revoke_member(admin, agent)

    response = await agent.get(f"/stores/{store_id}/conversations")

    assert (response.status_code, response.json()["code"]) == (403, "membership_revoked")


async def test_revoked_member_stays_listed(admin, agent):
    await revoke_member(admin, agent)

    assert (await fetch_members(admin))[agent.agent_id]["active"] is False


async def test_revocation_closes_the_socket(admin, agent):
    socket = await agent.subscribe()

    await revoke_member(admin, agent)

    assert await socket.wait_for_close_code() == CloseCode.MEMBERSHIP_CHANGED


async def test_revocation_unassigns_an_open_chat_live(admin, agent, conversation_id):
    await assign_conversation(agent, conversation_id, agent)
    socket = await admin.subscribe()

    await revoke_member(admin, agent)

    events = await receive_events_of_type(socket, "conversation.updated")
    assert events[-1]["conversation"]["assignee_id"] is None


async def test_revocation_leaves_the_chats_of_other_stores(server, admin, agent):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)
    await (await server.create_visitor(other_store_id)).send_message()
    [conversation] = (await agent.fetch_json(f"/stores/{other_store_id}/conversations"))["items"]
    await assign_conversation(agent, conversation["id"], agent)

    await revoke_member(admin, agent)

    assert await fetch_assignee_id(agent, conversation["id"]) == agent.agent_id


async def test_closed_chat_keeps_a_revoked_assignee_until_the_customer_writes(
    admin, agent, visitor, conversation_id
):
    await assign_conversation(agent, conversation_id, agent)
    await update_status(agent, conversation_id, "closed")
    await revoke_member(admin, agent)
    assert await fetch_assignee_id(admin, conversation_id) == agent.agent_id

    await visitor.send_message()

    assert await fetch_assignee_id(admin, conversation_id) is None


async def test_replies_parallel_to_a_revocation_leave_no_chat_assigned(
    server, admin, agent, store_id
):
    for _ in range(6):
        await (await server.create_visitor(store_id)).send_message()
    replies = [agent.post_message(item["id"]) for item in await admin.fetch_inbox()]

    await asyncio.gather(*replies[:3], revoke_member(admin, agent), *replies[3:])

    assert [item["assignee_id"] for item in await admin.fetch_inbox()] == [None] * 6


async def test_push_switch_is_stored(agent):
    await disable_pushes(agent)

    assert (await agent.fetch_json("/me"))["memberships"][0]["push_enabled"] is False


async def test_push_switch_makes_the_socket_subscribe_again(agent):
    socket = await agent.subscribe()

    await disable_pushes(agent)

    assert await socket.wait_for_close_code() == CloseCode.MEMBERSHIP_CHANGED
