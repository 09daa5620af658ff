import secrets

import pytest
from sqlalchemy import Engine, text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from shopbell.realtime.listener import APPLICATION_NAME
from shopbell.realtime.publisher import publish_event
from shopbell.realtime.schemas import CloseCode, PongEvent
from shopbell.realtime.topics import get_store_topic, get_visitor_topic
from tests.support.database import record_statements
from tests.support.server import run_api_server
from tests.support.waiting import wait_until


@pytest.fixture
async def second_server(settings, clock):
    """An application that shares only the database with `server`, as another process does."""
    async with run_api_server(settings, clock) as server:
        yield server


async def terminate_listen_connection(server):
    async with server.begin_transaction() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )


async def test_message_reaches_a_socket_of_another_application(
    second_server, store_id, agent, conversation_id
):
    socket = await (await second_server.create_agent(store_id)).subscribe()

    message = await agent.send_message(conversation_id)

    assert (await socket.receive_event("message.created"))["message"] == message


async def test_sign_out_closes_a_socket_of_another_application(second_server, agent):
    socket = await agent.subscribe()
    client = await second_server.create_client()

    await client.delete("/auth/session", headers=agent.headers)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_rolled_back_transaction_publishes_nothing(server, agent, store_id):
    socket = await agent.subscribe()

    async def publish_and_fail():
        async with server.begin_transaction() as session:
            publish_event(session, get_store_topic(store_id), PongEvent())
            raise LookupError

    with pytest.raises(LookupError):
        await publish_and_fail()

    assert await socket.receive_pending_events() == []


async def test_lost_listen_connection_closes_every_socket(server, agent, visitor):
    sockets = [await agent.subscribe(), await visitor.subscribe()]

    await terminate_listen_connection(server)

    assert [await socket.wait_for_close_code() for socket in sockets] == [CloseCode.TRY_AGAIN] * 2


async def test_delivery_resumes_after_a_lost_listen_connection(server, agent, visitor):
    closed_socket = await agent.subscribe()
    await terminate_listen_connection(server)
    await closed_socket.wait_for_close_code()
    await wait_until(lambda: server.context.hub.is_listening)
    socket = await agent.subscribe()

    message = await visitor.send_message()

    assert (await socket.receive_event("message.created"))["message"]["id"] == message["id"]


async def test_subscriber_that_stops_reading_is_closed(server, visitor):
    url = server.url.replace("http", "ws", 1) + "/widget/ws"
    headers = {"Authorization": visitor.headers["Authorization"]}
    async with connect(url, additional_headers=headers, compression=None) as connection:
        await connection.recv()
        connection.transport.pause_reading()
        [subscriber] = server.context.hub.get_subscribers(get_visitor_topic(visitor.visitor_ref))
        frame = secrets.token_hex(8 * 1024)

        def queue_frames_and_check_closed():
            for _ in range(50):
                subscriber.queue_frame(frame)
            return subscriber.close_code.done()

        await wait_until(queue_frames_and_check_closed)

        connection.transport.resume_reading()
        with pytest.raises(ConnectionClosed):
            await receive_forever(connection)
    assert connection.close_code == CloseCode.TRY_AGAIN


async def receive_forever(connection):
    while True:
        await connection.recv()


async def test_closed_socket_leaves_its_topics(server, agent, store_id):
    socket = await agent.subscribe()
    [subscriber] = server.context.hub.get_subscribers(get_store_topic(store_id))

    await socket.connection.close()

    await wait_until(lambda: not subscriber.topics)
    assert server.context.hub.get_subscribers(get_store_topic(store_id)) == set()


async def test_query_count_does_not_depend_on_the_subscriber_count(
    agent, conversation_id, agent_message
):
    async def count_statements(sockets):
        await sockets[0].receive_pending_events()
        with record_statements(Engine) as statements:
            await agent.send_message(conversation_id)
            for socket in sockets:
                await socket.receive_event("conversation.updated")
        return len(statements)

    expected_count = await count_statements([await agent.subscribe()])

    assert await count_statements([await agent.subscribe() for _ in range(10)]) == expected_count
