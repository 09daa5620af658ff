"""Reads a conversation's messages by sequence (history) or by revision (sync)."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.models import Conversation
from shopbell.media.signing import MediaUrlSigner
from shopbell.messages.events import serialize_message
from shopbell.messages.models import Message
from shopbell.messages.schemas import MessageList, MessagePage, MessageQuery

PAGE_SIZE = 50


async def list_messages(
    session: AsyncSession,
    *,
    conversation: Conversation,
    query: MessageQuery,
    signer: MediaUrlSigner,
) -> MessagePage:
    if query.after is not None:
        return await list_changes(session, conversation, query.after, signer)

    # Sequences have no gaps, so a page is a range of them.
    if query.after_sequence is not None:
        first_sequence = min(query.after_sequence, conversation.last_sequence) + 1
        last_sequence = first_sequence + PAGE_SIZE - 1
        has_more = last_sequence < conversation.last_sequence
    else:
        last_sequence = conversation.last_sequence
        if query.before_sequence is not None:
            last_sequence = min(last_sequence, query.before_sequence - 1)
        if query.around_sequence is not None:
            last_sequence = min(
                last_sequence, max(query.around_sequence + PAGE_SIZE // 2, PAGE_SIZE)
            )
        first_sequence = last_sequence - PAGE_SIZE + 1
        has_more = first_sequence > 1

    messages = await select_messages(
        session,
        conversation,
        Message.sequence.between(first_sequence, last_sequence),
        order=Message.sequence.asc(),
    )
    # The conversation was read first, so a change during this request has a later revision.
    return MessagePage(
        items=[serialize_message(message, signer) for message in messages],
        revision=conversation.revision,
        has_more=has_more,
    )


async def list_changes(
    session: AsyncSession, conversation: Conversation, revision: int, signer: MediaUrlSigner
) -> MessagePage:
    messages = await select_messages(
        session,
        conversation,
        Message.revision > revision,
        order=Message.revision.asc(),
        limit=PAGE_SIZE + 1,
    )
    items = [serialize_message(message, signer) for message in messages[:PAGE_SIZE]]
    return MessagePage(
        items=items,
        revision=items[-1].revision if items else revision,
        has_more=len(messages) > PAGE_SIZE,
    )


async def list_pinned_messages(
    session: AsyncSession, *, conversation: Conversation, signer: MediaUrlSigner
) -> MessageList:
    messages = await select_messages(
        session, conversation, Message.pinned_at.is_not(None), order=Message.pinned_at.desc()
    )
    return MessageList(items=[serialize_message(message, signer) for message in messages])


async def list_media_messages(
    session: AsyncSession, *, conversation: Conversation, signer: MediaUrlSigner
) -> MessageList:
    messages = await select_messages(
        session,
        conversation,
        func.jsonb_array_length(Message.attachments) > 0,
        order=Message.sequence.desc(),
        limit=PAGE_SIZE,
    )
    return MessageList(items=[serialize_message(message, signer) for message in messages])


async def select_messages(
    session: AsyncSession,
    conversation: Conversation,
    condition: ColumnElement[bool],
    *,
    order: ColumnElement[Any],
    limit: int | None = None,
) -> Sequence[Message]:
    messages = await session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation.id, condition)
        .order_by(order)
        .limit(limit)
    )
    return messages.unique().all()
