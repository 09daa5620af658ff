"""Publishes to the sockets of every API process when the current transaction commits."""

from collections.abc import Awaitable, Callable, Collection, Mapping
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.database import queue_notification
from shopbell.media.signing import MediaUrlSigner
from shopbell.realtime.schemas import CloseCode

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
    """Publish an event of small, bounded size: a NOTIFY payload holds under 8,000 bytes."""
    notification = FrameNotification(topic=topic, frame=event.model_dump_json())
    queue_notification(session, notification.model_dump_json())


def publish_entity(session: AsyncSession, topic: str, loader_name: str, entity_id: UUID) -> None:
    """Publish an id. Each process with subscribers builds the event through `loader_name`."""
    notification = EntityNotification(topic=topic, loader_name=loader_name, entity_id=entity_id)
    queue_notification(session, notification.model_dump_json())


def close_sockets(session: AsyncSession, topic: str, close_code: CloseCode) -> None:
    notification = CloseNotification(topic=topic, close_code=close_code)
    queue_notification(session, notification.model_dump_json())
