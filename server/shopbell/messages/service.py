"""Sending, and the content rules that agents and customers share."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.access import Principal
from shopbell.conversations.assignment import lock_active_member
from shopbell.conversations.service import lock_conversation
from shopbell.conversations.transitions import apply_agent_reply
from shopbell.errors import InvalidInputError
from shopbell.media.attachments import claim_attachments
from shopbell.messages.models import Message, SenderType
from shopbell.messages.schemas import MessageCreate
from shopbell.messages.timeline import append_message

MAX_TEXT_LENGTH = 4000
MAX_ATTACHMENT_COUNT = 10

SELECT_SENT_MESSAGE_ID = select(Message.id).where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.client_id == bindparam("client_id"),
    Message.sender_type == bindparam("sender_type"),
    Message.sender_agent_id.is_not_distinct_from(bindparam("sender_agent_id")),
)


async def send_agent_message(
    session: AsyncSession,
    *,
    principal: Principal,
    conversation_id: UUID,
    form: MessageCreate,
    now: datetime,
) -> Message:
    conversation = await lock_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    message = Message(
        client_id=form.client_id,
        sender_type=SenderType.AGENT,
        sender_agent_id=principal.agent_id,
        body=form.body or None,
        is_note=form.is_note,
    )
    if original := await find_original_message(
        session, conversation_id=conversation_id, message=message
    ):
        return original

    validate_content(text=message.body, attachment_count=len(form.attachments))
    message.attachments = await claim_attachments(
        session,
        references=form.attachments,
        store_id=conversation.store_id,
        uploader_id=principal.agent_id,
        message_id=message.id,
        now=now,
    )
    if not form.is_note:
        if conversation.assignee_id is None and await lock_active_member(
            session, store_id=conversation.store_id, agent_id=principal.agent_id
        ):
            conversation.assignee_id = principal.agent_id
        apply_agent_reply(conversation, now)
    append_message(
        session,
        conversation=conversation,
        message=message,
        now=now,
        sender_name=principal.display_name,
    )
    return message


async def find_original_message(
    session: AsyncSession, *, conversation_id: UUID, message: Message
) -> Message | None:
    """Return the stored message of which `message` is a retry. The conversation is locked."""
    message_id = await session.scalar(
        SELECT_SENT_MESSAGE_ID,
        {
            "conversation_id": conversation_id,
            "client_id": message.client_id,
            "sender_type": message.sender_type,
            "sender_agent_id": message.sender_agent_id,
        },
    )
    return await session.get(Message, message_id) if message_id else None


def validate_content(*, text: str | None, attachment_count: int) -> None:
    if not text and attachment_count == 0:
        raise InvalidInputError("message_empty", "a message requires text or an attachment")
    if text and len(text) > MAX_TEXT_LENGTH:
        raise InvalidInputError(
            "message_too_long", f"text length={len(text)} exceeds max_length={MAX_TEXT_LENGTH}"
        )
    if attachment_count > MAX_ATTACHMENT_COUNT:
        raise InvalidInputError(
            "too_many_attachments",
            f"attachment_count={attachment_count} exceeds max_count={MAX_ATTACHMENT_COUNT}",
        )
