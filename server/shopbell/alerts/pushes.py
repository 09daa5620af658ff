"""The pushes that are not alerts. They are published and never stored."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.schemas import PushEvent
from shopbell.auth.models import Agent
from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import MessagePreview
from shopbell.realtime.publisher import publish_event
from shopbell.realtime.topics import get_push_topic


def publish_message_push(session: AsyncSession, *, conversation: Conversation) -> None:
    """Announce the customer message that was just appended."""
    publish_push(session, conversation, kind="message", now=conversation.last_customer_message_at)


async def publish_assignment_push(
    session: AsyncSession, *, conversation: Conversation, assigner_id: UUID, now: datetime
) -> None:
    assigner = await session.get_one(Agent, assigner_id)
    publish_push(
        session, conversation, kind="assignment", now=now, assigned_by_name=assigner.display_name
    )


def publish_push(
    session: AsyncSession,
    conversation: Conversation,
    *,
    kind: Literal["message", "assignment"],
    now: datetime,
    assigned_by_name: str | None = None,
) -> None:
    last_message = MessagePreview.model_validate(conversation.last_message)
    push = PushEvent(
        id=uuid4(),
        kind=kind,
        store_id=conversation.store_id,
        conversation_id=conversation.id,
        customer_name=conversation.customer.name,
        customer_message_count=conversation.customer_message_count,
        message_id=last_message.id,
        preview=last_message.text,
        attachment_kind=last_message.attachment_kind,
        is_unassigned=conversation.assignee_id is None,
        assigned_by_name=assigned_by_name,
        created_at=now,
    )
    publish_event(session, get_push_topic(conversation.store_id, conversation.assignee_id), push)
