from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import ConversationRead, ConversationUpdatedEvent
from shopbell.media.signing import MediaUrlSigner
from shopbell.realtime.publisher import EventLoader, publish_entity
from shopbell.realtime.topics import get_store_topic

SELECT_CONVERSATIONS = select(Conversation).where(Conversation.id.in_(bindparam("ids")))


def record_conversation_change(session: AsyncSession, conversation: Conversation) -> int:
    """Take the next revision of a locked conversation, publish the change and return it."""
    conversation.revision += 1
    publish_conversation_change(session, conversation)
    return conversation.revision


def publish_conversation_change(session: AsyncSession, conversation: Conversation) -> None:
    topic = get_store_topic(conversation.store_id)
    publish_entity(session, topic, "conversation.updated", conversation.id)


async def load_conversation_events(
    session: AsyncSession, conversation_ids: Collection[UUID], signer: MediaUrlSigner
) -> dict[UUID, ConversationUpdatedEvent]:
    conversations = await session.scalars(SELECT_CONVERSATIONS, {"ids": list(conversation_ids)})
    return {
        conversation.id: ConversationUpdatedEvent(
            conversation=ConversationRead.model_validate(conversation)
        )
        for conversation in conversations
    }


EVENT_LOADERS: dict[str, EventLoader] = {"conversation.updated": load_conversation_events}
