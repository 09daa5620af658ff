async def fetch_unread_count(agent, conversation_id):
    return (await agent.fetch_conversation(conversation_id))["unread_count"]


async def test_only_customer_messages_are_unread(
    colleague, visitor, conversation_id, agent_message
):
    await visitor.send_message()

    assert await fetch_unread_count(colleague, conversation_id) == 2


async def test_messages_after_the_read_position_stay_unread(agent, visitor, conversation_id):
    await visitor.send_message()
    await visitor.send_message()

    await agent.mark_read(conversation_id, sequence=1)

    assert await fetch_unread_count(agent, conversation_id) == 2


async def test_read_position_never_moves_back(agent, visitor, conversation_id):
    await visitor.send_message()
    await agent.mark_read(conversation_id, sequence=2)

    response = await agent.mark_read(conversation_id, sequence=1)

    assert response.json()["read_message_count"] == 2


async def test_read_state_is_per_agent(agent, colleague, conversation_id):
    await agent.mark_read(conversation_id, sequence=1)

    assert await fetch_unread_count(colleague, conversation_id) == 1


async def test_read_position_reaches_only_the_devices_of_the_agent(
    agent, colleague, conversation_id
):
    own_socket, colleague_socket = await agent.subscribe(), await colleague.subscribe()

    await agent.mark_read(conversation_id, sequence=1)

    assert await own_socket.receive_pending_events() == [
        {"type": "read_state.updated", "conversation_id": conversation_id, "read_message_count": 1}
    ]
    assert await colleague_socket.receive_pending_events() == []


async def test_mark_all_as_read_empties_the_unread_list(server, agent, store_id, conversation_id):
    await (await server.create_visitor(store_id)).send_message()

    await agent.put(f"/stores/{store_id}/read-state")

    assert await agent.fetch_inbox(unread=True) == []


async def test_mark_all_as_read_notifies_the_devices_of_the_agent(agent, store_id, conversation_id):
    socket = await agent.subscribe()

    await agent.put(f"/stores/{store_id}/read-state")

    assert (await socket.receive_event("store.updated"))["resource"] == "read_states"


async def test_mark_all_as_read_leaves_another_store_unread(server, agent, conversation_id):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)

    await agent.put(f"/stores/{other_store_id}/read-state")

    assert await fetch_unread_count(agent, conversation_id) == 1


async def test_message_after_mark_all_as_read_is_unread(agent, visitor, store_id, conversation_id):
    await agent.put(f"/stores/{store_id}/read-state")

    await visitor.send_message()

    assert await fetch_unread_count(agent, conversation_id) == 1
