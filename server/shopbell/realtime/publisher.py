"""Publishes to the sockets of every API process when the current transaction commits."""

from collections.abc import Awaitable, Callable, Collection, Mapping
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.database import queue_notification
from shopbell.media.signing import MediaUrlSigner
from shopbell.realtime.schemas import CloseCode

MAX_PAYLOAD_BYTES = 7999

EventLoader = Callable[
    [AsyncSession, Collection[UUID], MediaUrlSigner], Awaitable[Mapping[UUID, BaseModel]]
]
"""Builds the events for a batch of entity ids. An id that is absent from the result is skipped."""


class FrameNotification(BaseModel):
    topic: str
    frame: str


class EntityNotification(BaseModel):
    topic: str
    loader_name: str
    entity_id: UUID


class CloseNotification(BaseModel):
    topic: str
    close_code: CloseCode


Notification = EntityNotification | FrameNotification | CloseNotification


def publish_event(session: AsyncSession, topic: str, event: BaseModel) -> None:
    """Publish an event of small, bounded size: a NOTIFY payload holds MAX_PAYLOAD_BYTES."""
    notification = FrameNotification(topic=topic, frame=event.model_dump_json())
    queue_notification(session, notification.model_dump_json())


def publish_entity(
    session: AsyncSession,
    topic: str,
    loader_name: str,
    entity_id: UUID,
    event: BaseModel | None = None,
) -> None:
    """Publish an id. Each process with subscribers builds the event through `loader_name`.

    A caller that has the `event` passes it. It is sent instead if it fits, which saves the query.
    """
    if event is not None:
        payload = FrameNotification(topic=topic, frame=event.model_dump_json()).model_dump_json()
        if len(payload.encode()) <= MAX_PAYLOAD_BYTES:
            queue_notification(session, payload)
            return
    notification = EntityNotification(topic=topic, loader_name=loader_name, entity_id=entity_id)
    queue_notification(session, notification.model_dump_json())


def close_sockets(session: AsyncSession, topic: str, close_code: CloseCode) -> None:
    notification = CloseNotification(topic=topic, close_code=close_code)
    queue_notification(session, notification.model_dump_json())
