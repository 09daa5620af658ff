from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shopbell.auth.dependencies import CurrentAgent
from shopbell.context import Context, Now, Session
from shopbell.conversations.models import Conversation
from shopbell.conversations.service import get_conversation
from shopbell.messages import actions, history, service
from shopbell.messages.events import serialize_message
from shopbell.messages.schemas import (
    MessageCreate,
    MessageList,
    MessagePage,
    MessageQuery,
    MessageRead,
    MessageUpdate,
)

router = APIRouter(tags=["messages"])


async def get_requested_conversation(
    conversation_id: UUID, principal: CurrentAgent, session: Session
) -> Conversation:
    return await get_conversation(session, principal=principal, conversation_id=conversation_id)


RequestedConversation = Annotated[Conversation, Depends(get_requested_conversation)]


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    query: Annotated[MessageQuery, Query()],
    conversation: RequestedConversation,
    context: Context,
    session: Session,
) -> MessagePage:
    return await history.list_messages(
        session, conversation=conversation, query=query, signer=context.signer
    )


@router.get("/conversations/{conversation_id}/pins")
async def list_pinned_messages(
    conversation: RequestedConversation, context: Context, session: Session
) -> MessageList:
    return await history.list_pinned_messages(
        session, conversation=conversation, signer=context.signer
    )


@router.get("/conversations/{conversation_id}/media")
async def list_media_messages(
    conversation: RequestedConversation, context: Context, session: Session
) -> MessageList:
    """The 50 newest messages that have attachments."""
    return await history.list_media_messages(
        session, conversation=conversation, signer=context.signer
    )


@router.post("/conversations/{conversation_id}/messages")
async def send_message(
    conversation_id: UUID,
    form: MessageCreate,
    principal: CurrentAgent,
    context: Context,
    session: Session,
    now: Now,
) -> MessageRead:
    """A repeated `client_id` returns the original message and changes nothing."""
    message = await service.send_agent_message(
        session, principal=principal, conversation_id=conversation_id, form=form, now=now
    )
    return serialize_message(message, context.signer)


@router.patch("/messages/{message_id}")
async def edit_message(
    message_id: UUID,
    form: MessageUpdate,
    principal: CurrentAgent,
    context: Context,
    session: Session,
    now: Now,
) -> MessageRead:
    message = await actions.edit_message(
        session, principal=principal, message_id=message_id, body=form.body, now=now
    )
    return serialize_message(message, context.signer)


@router.delete("/messages/{message_id}")
async def delete_message(
    message_id: UUID, principal: CurrentAgent, context: Context, session: Session, now: Now
) -> MessageRead:
    message = await actions.delete_message(
        session, principal=principal, message_id=message_id, now=now
    )
    return serialize_message(message, context.signer)


@router.put("/messages/{message_id}/pin")
async def pin_message(
    message_id: UUID, principal: CurrentAgent, context: Context, session: Session, now: Now
) -> MessageRead:
    message = await actions.pin_message(
        session, principal=principal, message_id=message_id, now=now
    )
    return serialize_message(message, context.signer)


@router.delete("/messages/{message_id}/pin")
async def unpin_message(
    message_id: UUID, principal: CurrentAgent, context: Context, session: Session
) -> MessageRead:
    message = await actions.unpin_message(session, principal=principal, message_id=message_id)
    return serialize_message(message, context.signer)


@router.put("/messages/{message_id}/reactions/{emoji}")
async def add_reaction(
    message_id: UUID,
    emoji: str,
    principal: CurrentAgent,
    context: Context,
    session: Session,
    now: Now,
) -> MessageRead:
    message = await actions.add_reaction(
        session, principal=principal, message_id=message_id, emoji=emoji, now=now
    )
    return serialize_message(message, context.signer)


@router.delete("/messages/{message_id}/reactions/{emoji}")
async def remove_reaction(
    message_id: UUID, emoji: str, principal: CurrentAgent, context: Context, session: Session
) -> MessageRead:
    message = await actions.remove_reaction(
        session, principal=principal, message_id=message_id, emoji=emoji
    )
    return serialize_message(message, context.signer)
