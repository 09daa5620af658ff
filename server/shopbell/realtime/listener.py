"""Receives PostgreSQL notifications and delivers them to this process's sockets."""

import asyncio
import logging
from collections.abc import Mapping
from uuid import UUID

import psycopg
from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from shopbell.context import AppContext
from shopbell.database import NOTIFICATION_CHANNEL, create_database_engine
from shopbell.realtime.publisher import (
    CloseNotification,
    EntityNotification,
    EventLoader,
    FrameNotification,
    Notification,
)

APPLICATION_NAME = "shopbell_listener"
HEARTBEAT_INTERVAL_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5
NOTIFICATIONS_PER_YIELD = 10

notification_adapter: TypeAdapter[Notification] = TypeAdapter(Notification)
logger = logging.getLogger(__name__)


async def run_event_listener(context: AppContext, loaders: Mapping[str, EventLoader]) -> None:
    while True:
        # An engine of its own keeps delivery going while requests occupy the shared pool.
        engine = create_database_engine(context.settings)
        try:
            await receive_notifications(
                context, loaders, engine.execution_options(isolation_level="AUTOCOMMIT")
            )
        except Exception:
            logger.exception("The event listener failed; closing all sockets and reconnecting")
        finally:
            context.hub.stop_listening()
            await engine.dispose()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def receive_notifications(
    context: AppContext, loaders: Mapping[str, EventLoader], engine: AsyncEngine
) -> None:
    async with (
        await psycopg.AsyncConnection.connect(
            context.settings.database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=QUERY_TIMEOUT_SECONDS,
        ) as connection,
        # The session keeps its connection, so that no event waits for a checkout.
        AsyncSession(engine) as session,
    ):
        await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
        context.hub.start_listening()
        while True:
            # `stop_after` is a minimum: the batch has all that arrived during the last delivery.
            received = connection.notifies(timeout=HEARTBEAT_INTERVAL_SECONDS, stop_after=1)
            batch = [notification_adapter.validate_json(item.payload) async for item in received]
            async with asyncio.timeout(QUERY_TIMEOUT_SECONDS):
                if batch:
                    await deliver_batch(context, loaders, session, batch)
                else:
                    await connection.execute("SELECT 1")


async def deliver_batch(
    context: AppContext,
    loaders: Mapping[str, EventLoader],
    session: AsyncSession,
    batch: list[Notification],
) -> None:
    """Deliver in commit order, with one load per loader however many sockets are subscribed."""
    batch = [item for item in batch if context.hub.get_subscribers(item.topic)]
    frames_by_loader: dict[str, dict[UUID, str]] = {}

    async def load_frames(loader_name: str) -> dict[UUID, str]:
        # The frames that are already queued are written before the query is built.
        await asyncio.sleep(0)
        entity_ids = {
            item.entity_id
            for item in batch
            if isinstance(item, EntityNotification) and item.loader_name == loader_name
        }
        # An instance from an earlier load would hide the current row.
        session.expunge_all()
        events = await loaders[loader_name](session, entity_ids, context.signer)
        return {entity_id: event.model_dump_json() for entity_id, event in events.items()}

    def send_frame(topic: str, frame: str) -> None:
        for subscriber in context.hub.get_subscribers(topic):
            subscriber.queue_frame(frame)

    for count, notification in enumerate(batch, start=1):
        match notification:
            case FrameNotification(topic=topic, frame=frame):
                send_frame(topic, frame)
            case EntityNotification(topic=topic, loader_name=loader_name, entity_id=entity_id):
                if loader_name not in frames_by_loader:
                    frames_by_loader[loader_name] = await load_frames(loader_name)
                if entity_id in frames_by_loader[loader_name]:
                    send_frame(topic, frames_by_loader[loader_name][entity_id])
            case CloseNotification(topic=topic, close_code=close_code):
                for subscriber in context.hub.get_subscribers(topic):
                    subscriber.request_close(close_code)
        # Yielding lets the sockets write, so a large batch does not overflow their queues.
        if count % NOTIFICATIONS_PER_YIELD == 0:
            await asyncio.sleep(0)
