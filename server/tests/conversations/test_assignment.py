import asyncio

import pytest

from tests.support.clients import get_error


@pytest.fixture
async def assigned_id(agent, conversation_id):
    """The conversation, assigned to `agent`."""
    (await agent.update_assignee(conversation_id, agent.agent_id)).raise_for_status()
    return conversation_id


async def fetch_own_ids(agent):
    return [item["id"] for item in await agent.fetch_inbox(scope="mine")]


async def test_taken_conversation_is_listed_under_mine(agent, colleague, assigned_id):
    assert await fetch_own_ids(agent) == [assigned_id]
    assert await fetch_own_ids(colleague) == []


async def test_one_of_two_parallel_takes_wins_and_the_other_is_told_who(
    agent, colleague, conversation_id
):
    responses = await asyncio.gather(
        *(client.update_assignee(conversation_id, client.agent_id) for client in (agent, colleague))
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "already_assigned")
    assert accepted.json()["assignee_id"] in refused.json()["detail"]


async def test_take_by_an_admin_does_not_replace_the_assignee(admin, assigned_id):
    response = await admin.update_assignee(assigned_id, admin.agent_id, only_if_unassigned=True)

    assert get_error(response) == (409, "already_assigned")


async def test_repeated_take_changes_nothing(agent, assigned_id):
    expected_conversation = await agent.fetch_conversation(assigned_id)

    response = await agent.update_assignee(assigned_id, agent.agent_id)

    assert response.json() == expected_conversation


async def test_admin_moves_a_conversation_between_agents(admin, agent, colleague, assigned_id):
    await admin.update_assignee(assigned_id, colleague.agent_id)

    assert await fetch_own_ids(agent) == []
    assert await fetch_own_ids(colleague) == [assigned_id]


async def test_agent_may_unassign_their_own_conversation(agent, assigned_id):
    response = await agent.update_assignee(assigned_id, None)

    assert response.json()["assignee_id"] is None


async def test_agent_cannot_unassign_a_colleague(colleague, assigned_id):
    response = await colleague.update_assignee(assigned_id, None)

    assert get_error(response) == (403, "admin_required")


async def test_agent_cannot_assign_a_colleague(agent, colleague, conversation_id):
    response = await agent.update_assignee(conversation_id, colleague.agent_id)

    assert get_error(response) == (403, "admin_required")


async def test_revoked_member_cannot_be_assigned(server, admin, store_id, conversation_id):
    revoked_member = await server.create_agent(store_id, active=False)

    response = await admin.update_assignee(conversation_id, revoked_member.agent_id)

    assert get_error(response) == (422, "assignee_not_member")


async def test_member_of_another_store_cannot_be_assigned(server, admin, conversation_id):
    outsider = await server.create_agent(await server.create_store())

    response = await admin.update_assignee(conversation_id, outsider.agent_id)

    assert get_error(response) == (422, "assignee_not_member")


async def test_assignment_changes_add_activity_lines(admin, agent, assigned_id):
    await admin.update_assignee(assigned_id, None)

    _, *lines = await agent.fetch_messages(assigned_id)

    assert [(line["sender_agent_id"], line["activity"]) for line in lines] == [
        (agent.agent_id, {"kind": "assigned", "assignee_id": agent.agent_id}),
        (admin.agent_id, {"kind": "unassigned", "assignee_id": None}),
    ]
