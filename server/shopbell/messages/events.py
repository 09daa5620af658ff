from collections.abc import Collection
from functools import partial
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.media.signing import MediaUrlSigner
from shopbell.messages.models import Message
from shopbell.messages.schemas import MessageEvent, MessageEventType, MessageFields, MessageRead
from shopbell.realtime.publisher import EventLoader, publish_entity
from shopbell.realtime.topics import get_store_topic

SELECT_MESSAGES = select(Message).where(Message.id.in_(bindparam("ids")))


def serialize_message(message: Message, signer: MediaUrlSigner) -> MessageRead:
    return MessageRead(
        **vars(MessageFields.model_validate(message)),
        attachments=signer.sign_attachments(message.attachments),
    )


def publish_new_message_to_staff(session: AsyncSession, message: Message) -> None:
    event = None
    # Attachments need signed URLs, which only the loader can build.
    if not message.attachments:
        event = MessageEvent(type="message.created", message=MessageRead.model_validate(message))
    publish_entity(session, get_store_topic(message.store_id), "message.created", message.id, event)


def publish_message_change_to_staff(
    session: AsyncSession, message: Message, event_type: MessageEventType
) -> None:
    publish_entity(session, get_store_topic(message.store_id), event_type, message.id)


async def load_message_events(
    event_type: MessageEventType,
    session: AsyncSession,
    message_ids: Collection[UUID],
    signer: MediaUrlSigner,
) -> dict[UUID, MessageEvent]:
    messages = await session.scalars(SELECT_MESSAGES, {"ids": list(message_ids)})
    return {
        message.id: MessageEvent(type=event_type, message=serialize_message(message, signer))
        for message in messages.unique()
    }


EVENT_LOADERS: dict[str, EventLoader] = {
    event_type: partial(load_message_events, event_type)
    for event_type in get_args(MessageEventType)
}
