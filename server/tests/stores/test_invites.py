import pytest

from shopbell.stores.models import Role
from tests.support.rules import create_invite, receive_updated_resources, revoke_member


@pytest.fixture
async def invitee(server):
    return await server.create_agent(None, name="Lee Chen")


async def fetch_invites(admin):
    return (await admin.fetch_json(f"/stores/{admin.store_id}/invites"))["items"]


async def fetch_roles(agent):
    return [membership["role"] for membership in (await agent.fetch_json("/me"))["memberships"]]


async def test_invite_is_listed(admin):
    invite = await create_invite(admin)

    assert await fetch_invites(admin) == [invite]


async def test_inviting_again_replaces_the_role(admin):
    await create_invite(admin, role="agent")

    await create_invite(admin, role="admin")

    assert [invite["role"] for invite in await fetch_invites(admin)] == ["admin"]


async def test_invite_is_claimed_whatever_the_case_of_the_address(admin, invitee):
    await create_invite(admin, f" {invitee.email.upper()} ", role="admin")

    assert await fetch_roles(invitee) == ["admin"]


async def test_invite_works_once(admin, store_id, invitee):
    await create_invite(admin, invitee.email)
    await invitee.get("/me")

    await revoke_member(admin, invitee)

    assert await fetch_roles(invitee) == []


async def test_revoked_member_can_be_invited_again(admin, agent):
    await revoke_member(admin, agent)

    await create_invite(admin, agent.email)

    assert await fetch_roles(agent) == ["agent"]


async def test_expired_invite_is_neither_listed_nor_claimed(admin, invitee, clock):
    await create_invite(admin, invitee.email)

    clock.advance(days=14)

    assert (await fetch_invites(admin), await fetch_roles(invitee)) == ([], [])


async def test_cancelled_invite_is_not_claimed(admin, store_id, invitee):
    invite = await create_invite(admin, invitee.email)

    await admin.delete(f"/stores/{store_id}/invites/{invite['id']}")

    assert await fetch_roles(invitee) == []


async def test_creating_and_cancelling_are_published(admin, store_id):
    socket = await admin.subscribe()

    invite = await create_invite(admin)
    await admin.delete(f"/stores/{store_id}/invites/{invite['id']}")

    assert await receive_updated_resources(socket) == ["invites", "invites"]


async def test_invite_of_another_store_is_not_found(server, admin, store_id):
    other_admin = await server.create_agent(await server.create_store(), role=Role.ADMIN)
    invite = await create_invite(other_admin)

    response = await admin.delete(f"/stores/{store_id}/invites/{invite['id']}")

    assert response.json()["code"] == "invite_not_found"


async def test_active_member_cannot_be_invited(admin, agent, store_id):
    form = {"email": agent.email, "role": "admin"}

    response = await admin.post(f"/stores/{store_id}/invites", json=form)

    assert (response.status_code, response.json()["code"]) == (409, "already_member")
