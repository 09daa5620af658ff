from uuid import uuid4

from tests.support.database import dump_tables


async def send_typing(client, **fields):
    """Return after the server has handled the frame, which it does before it answers a ping."""
    socket = await client.subscribe()
    await socket.send_command("typing", **fields)
    await socket.send_command("ping")
    await socket.receive_event("pong")


async def test_agent_typing_reaches_the_customer(agent, visitor, conversation_id):
    socket = await visitor.subscribe()

    await send_typing(agent, conversation_id=conversation_id)

    assert await socket.receive_pending_events() == [{"type": "typing"}]


async def test_agent_typing_reaches_a_colleague(agent, colleague, conversation_id):
    socket = await colleague.subscribe()

    await send_typing(agent, conversation_id=conversation_id, is_note=True)

    assert await socket.receive_event("typing") == {
        "type": "typing",
        "conversation_id": conversation_id,
        "agent_id": agent.agent_id,
        "is_note": True,
    }


async def test_typing_a_note_shows_the_customer_nothing(agent, visitor, conversation_id):
    socket = await visitor.subscribe()

    await send_typing(agent, conversation_id=conversation_id, is_note=True)

    assert await socket.receive_pending_events() == []


async def test_customer_typing_reaches_the_agents(agent, visitor, conversation_id):
    socket = await agent.subscribe()

    await send_typing(visitor)

    event = await socket.receive_event("typing")
    assert (event["conversation_id"], event["agent_id"]) == (conversation_id, None)


async def test_typing_before_the_first_message_publishes_nothing(agent, visitor):
    socket = await agent.subscribe()

    await send_typing(visitor)

    assert await socket.receive_pending_events() == []


async def test_typing_in_another_store_publishes_nothing(server, visitor, conversation_id):
    outsider = await server.create_agent(await server.create_store())
    socket = await visitor.subscribe()

    await send_typing(outsider, conversation_id=conversation_id)

    assert await socket.receive_pending_events() == []


async def test_typing_in_an_unknown_conversation_keeps_the_socket_open(agent):
    socket = await agent.subscribe()

    await socket.send_command("typing", conversation_id=str(uuid4()))
    await socket.send_command("ping")

    assert await socket.receive_until("pong") == [{"type": "pong"}]


async def test_typing_is_not_stored(agent, visitor, conversation_id, database_url):
    expected_tables = dump_tables(database_url)

    await send_typing(agent, conversation_id=conversation_id)
    await send_typing(visitor)

    assert dump_tables(database_url) == expected_tables
