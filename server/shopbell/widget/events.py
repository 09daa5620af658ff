from collections.abc import Collection
from functools import partial
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.models import Conversation
from shopbell.media.signing import MediaUrlSigner
from shopbell.messages.models import Message
from shopbell.realtime.publisher import EventLoader, publish_entity, publish_event
from shopbell.realtime.topics import get_visitor_topic
from shopbell.widget.schemas import (
    WidgetMessageDeletedEvent,
    WidgetMessageEvent,
    WidgetMessageEventType,
)
from shopbell.widget.visibility import SELECT_VISIBLE_MESSAGES, serialize_widget_message

SELECT_MESSAGES = SELECT_VISIBLE_MESSAGES.where(Message.id.in_(bindparam("ids")))


def publish_new_message_to_visitor(
    session: AsyncSession, conversation: Conversation, message: Message, sender_name: str | None
) -> None:
    if message.is_staff_only:
        return
    event = None
    # Attachments need signed URLs, which only the loader can build.
    if not message.attachments:
        widget_message = serialize_widget_message(message, sender_name, attachments=[])
        event = WidgetMessageEvent(type="message.created", message=widget_message)
    topic = get_visitor_topic(conversation.customer.external_ref)
    publish_entity(session, topic, "widget.message.created", message.id, event)


def publish_message_change_to_visitor(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    if message.is_staff_only:
        return
    topic = get_visitor_topic(conversation.customer.external_ref)
    if message.deleted:
        publish_event(session, topic, WidgetMessageDeletedEvent(message_id=message.id))
    else:
        publish_entity(session, topic, "widget.message.updated", message.id)


async def load_widget_message_events(
    event_type: WidgetMessageEventType,
    session: AsyncSession,
    message_ids: Collection[UUID],
    signer: MediaUrlSigner,
) -> dict[UUID, WidgetMessageEvent]:
    rows = await session.execute(SELECT_MESSAGES, {"ids": list(message_ids)})
    return {
        message.id: WidgetMessageEvent(
            type=event_type,
            message=serialize_widget_message(
                message, sender_name, signer.sign_attachments(message.attachments)
            ),
        )
        for message, sender_name in rows.unique()
    }


EVENT_LOADERS: dict[str, EventLoader] = {
    f"widget.{event_type}": partial(load_widget_message_events, event_type)
    for event_type in get_args(WidgetMessageEventType)
}
