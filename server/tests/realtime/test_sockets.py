import asyncio
from datetime import timedelta

import pytest
from websockets.asyncio.client import connect

from shopbell.auth.tokens import Audience
from shopbell.realtime.connection import MAX_FRAMES_PER_MINUTE
from shopbell.realtime.schemas import CloseCode


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


@pytest.mark.parametrize("path", ["/ws", "/widget/ws"])
async def test_socket_without_a_token_is_closed(anonymous, path):
    socket = await anonymous.open_socket(path)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_visitor_cannot_open_the_agent_socket(visitor):
    socket = await visitor.open_socket("/ws")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_agent_cannot_open_the_widget_socket(agent):
    socket = await agent.open_socket("/widget/ws")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_token_in_the_query_string_is_ignored(anonymous, agent):
    socket = await anonymous.open_socket(f"/ws?token={get_token(agent)}")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_browser_authenticates_with_subprotocols(server, visitor):
    url = server.url.replace("http", "ws", 1) + "/widget/ws"

    async with connect(url, subprotocols=["bearer", get_token(visitor)]) as connection:
        assert connection.subprotocol == "bearer"
        assert await connection.recv() == '{"type":"ready"}'


async def test_socket_closes_when_its_token_expires(server, agent, clock):
    token = server.context.tokens.encode_token(
        Audience.AGENT,
        subject_id=agent.session_id,
        expires_at=clock.get_time() + timedelta(seconds=1),
    )
    clock.advance(milliseconds=900)

    socket = await (await server.create_client(token)).open_socket("/ws")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_sign_out_closes_the_socket(agent):
    socket = await agent.subscribe()

    await agent.delete("/auth/session")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_ended_session_cannot_open_a_socket(agent):
    await agent.delete("/auth/session")

    socket = await agent.open_socket("/ws")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_revoked_member_cannot_subscribe(server, store_id):
    revoked_member = await server.create_agent(store_id, active=False)
    socket = await revoked_member.open_socket("/ws")

    await socket.send_command("subscribe", store_id=store_id)

    assert await socket.wait_for_close_code() == CloseCode.FORBIDDEN


async def test_member_of_another_store_cannot_subscribe(server, store_id):
    outsider = await server.create_agent(await server.create_store())
    socket = await outsider.subscribe()

    await socket.send_command("subscribe", store_id=store_id)

    assert await socket.wait_for_close_code() == CloseCode.FORBIDDEN


async def test_member_of_another_store_receives_nothing(server, visitor):
    outsider = await server.create_agent(await server.create_store())
    socket = await outsider.subscribe()

    await visitor.send_message()

    assert await socket.receive_pending_events() == []


async def test_new_subscription_replaces_the_previous_one(server, agent, conversation_id):
    other_store_id = await server.create_store()
    await server.add_membership(other_store_id, agent.agent_id)
    socket = await agent.subscribe()
    await socket.send_command("subscribe", store_id=other_store_id)
    await socket.receive_event("subscribed")

    await agent.send_message(conversation_id)

    assert await socket.receive_pending_events() == []


@pytest.mark.parametrize("frame", ["", "[]", '{"type":"other"}', '{"type":"subscribe"}', b"\xff"])
async def test_invalid_frame_closes_the_socket(agent, frame):
    socket = await agent.subscribe()

    await socket.connection.send(frame)

    assert await socket.wait_for_close_code() == CloseCode.INVALID_FRAME


async def test_frame_limit_is_shared_by_the_sockets_of_one_visitor(visitor):
    first_socket, second_socket = await visitor.subscribe(), await visitor.subscribe()
    await asyncio.gather(*(first_socket.send_command("ping") for _ in range(MAX_FRAMES_PER_MINUTE)))
    for _ in range(MAX_FRAMES_PER_MINUTE):
        await first_socket.receive_event("pong")

    await second_socket.send_command("ping")

    assert await second_socket.wait_for_close_code() == CloseCode.RATE_LIMITED
