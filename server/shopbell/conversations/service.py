"""Loads a conversation on behalf of an agent."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.access import Principal, require_membership
from shopbell.conversations.models import Conversation
from shopbell.errors import NotFoundError


def add_row_lock(statement: Select[Conversation]) -> Select[Conversation]:
    # FOR NO KEY UPDATE does not block inserts that only reference the conversation.
    return statement.with_for_update(of=Conversation, key_share=True).execution_options(
        populate_existing=True
    )


SELECT_CONVERSATION = select(Conversation).where(Conversation.id == bindparam("conversation_id"))
LOCK_CONVERSATION = add_row_lock(SELECT_CONVERSATION)


async def get_conversation(
    session: AsyncSession, *, principal: Principal, conversation_id: UUID
) -> Conversation:
    conversation = await session.scalar(SELECT_CONVERSATION, {"conversation_id": conversation_id})
    return authorize_conversation(principal, conversation_id, conversation)


async def lock_conversation(
    session: AsyncSession, *, principal: Principal, conversation_id: UUID
) -> Conversation:
    """Take the lock that every write needs, so that revisions follow commit order."""
    conversation = await session.scalar(LOCK_CONVERSATION, {"conversation_id": conversation_id})
    return authorize_conversation(principal, conversation_id, conversation)


def authorize_conversation(
    principal: Principal, conversation_id: UUID, conversation: Conversation | None
) -> Conversation:
    not_found_error = NotFoundError("conversation", conversation_id)
    if conversation is None:
        raise not_found_error
    require_membership(principal, store_id=conversation.store_id, not_found_error=not_found_error)
    return conversation
