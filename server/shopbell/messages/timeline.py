"""Gives messages their sequence and revision. Callers hold the conversation's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.events import publish_conversation_change, record_conversation_change
from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import MessagePreview
from shopbell.messages.events import publish_message_change_to_staff, publish_new_message_to_staff
from shopbell.messages.models import Message, SenderType
from shopbell.messages.schemas import Activity, MessageEventType
from shopbell.widget.events import publish_message_change_to_visitor, publish_new_message_to_visitor

MAX_PREVIEW_LENGTH = 140


def append_message(
    session: AsyncSession,
    *,
    conversation: Conversation,
    message: Message,
    now: datetime,
    sender_name: str | None = None,
) -> None:
    conversation.revision += 1
    conversation.last_sequence += 1
    message.store_id = conversation.store_id
    message.conversation_id = conversation.id
    message.revision = conversation.revision
    message.sequence = conversation.last_sequence
    # An unset relationship would be lazy-loaded if the message is serialized after a flush.
    message.reactions = []
    # `now` was read before the lock was granted, so it can precede the previous message.
    message.created_at = max(now, conversation.last_message_at)

    if message.sender_type == SenderType.CUSTOMER:
        conversation.customer_message_count += 1
        conversation.last_customer_sequence = message.sequence
        conversation.last_customer_message_at = message.created_at
    message.customer_message_count = conversation.customer_message_count

    # The inbox shows what a person wrote last, so an auto-reply never hides a question.
    if message.sender_type != SenderType.SYSTEM_AUTO and message.activity is None:
        conversation.last_message = build_preview(message)
        conversation.last_message_at = message.created_at

    session.add(message)
    publish_new_message_to_visitor(session, conversation, message, sender_name)
    publish_new_message_to_staff(session, message)
    publish_conversation_change(session, conversation)


def append_activity(
    session: AsyncSession,
    *,
    conversation: Conversation,
    agent_id: UUID,
    activity: Activity,
    now: datetime,
) -> None:
    message = Message(
        sender_type=SenderType.AGENT,
        sender_agent_id=agent_id,
        activity=activity.model_dump(mode="json"),
    )
    append_message(session, conversation=conversation, message=message, now=now)


def record_message_change(
    session: AsyncSession,
    *,
    conversation: Conversation,
    message: Message,
    event_type: MessageEventType = "message.updated",
    is_visible_to_customer: bool = True,
) -> None:
    if conversation.last_message and conversation.last_message["id"] == str(message.id):
        conversation.last_message = build_preview(message)
    if is_visible_to_customer:
        publish_message_change_to_visitor(session, conversation, message)
    publish_message_change_to_staff(session, message, event_type)
    message.revision = record_conversation_change(session, conversation)


def build_preview(message: Message) -> dict[str, object]:
    attachment = message.attachments[0] if message.attachments else {}
    return MessagePreview(
        id=message.id,
        sender_type=message.sender_type,
        sender_agent_id=message.sender_agent_id,
        text=" ".join(message.body.split())[:MAX_PREVIEW_LENGTH] if message.body else None,
        attachment_kind=attachment.get("kind"),
        attachment_name=attachment.get("name"),
        is_note=message.is_note,
        deleted=message.deleted,
    ).model_dump(mode="json")
