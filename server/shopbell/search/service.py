from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.inbox import load_inbox_conversations
from shopbell.conversations.schemas import InboxConversation
from shopbell.database import use_custom_plans
from shopbell.messages.models import Message
from shopbell.search.highlight import build_snippet, highlight_text
from shopbell.search.matching import find_conversation_ids, find_message_ids
from shopbell.search.schemas import MatchedMessage, SearchResult
from shopbell.search.text import split_terms
from shopbell.stores.models import Membership


async def search_store(
    session: AsyncSession, *, membership: Membership, query: str
) -> list[SearchResult]:
    terms = split_terms(query)
    if not terms:
        return []
    await use_custom_plans(session)
    conversation_ids = await find_conversation_ids(
        session, store_id=membership.store_id, terms=terms
    )
    message_ids = await find_message_ids(session, store_id=membership.store_id, terms=terms)
    messages = await session.scalars(
        select(Message)
        .where(Message.id.in_(message_ids), ~Message.deleted)
        .order_by(Message.created_at.desc(), Message.sequence.desc())
    )
    matches: list[tuple[UUID, Message | None]] = [
        *((conversation_id, None) for conversation_id in conversation_ids),
        *((message.conversation_id, message) for message in messages.unique()),
    ]
    conversations = await load_inbox_conversations(
        session,
        agent_id=membership.agent_id,
        conversation_ids={conversation_id for conversation_id, _ in matches},
    )
    return [
        build_result(conversations[conversation_id], message, terms)
        for conversation_id, message in matches
        # A conversation can be erased between the statements above.
        if conversation_id in conversations
    ]


def build_result(
    conversation: InboxConversation, message: Message | None, terms: list[str]
) -> SearchResult:
    return SearchResult(
        conversation=conversation,
        customer_name=highlight_text(conversation.customer.name, terms),
        customer_email=highlight_text(conversation.customer.email or "", terms),
        message=serialize_matched_message(message, terms) if message else None,
    )


def serialize_matched_message(message: Message, terms: list[str]) -> MatchedMessage:
    return MatchedMessage(
        id=message.id,
        sequence=message.sequence,
        created_at=message.created_at,
        sender_type=message.sender_type,
        is_note=message.is_note,
        snippet=build_snippet(message.body or "", terms),
    )
