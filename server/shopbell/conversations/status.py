"""Close and Reopen."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.access import Principal
from shopbell.conversations.assignment import release_revoked_assignee
from shopbell.conversations.models import Conversation, ConversationStatus
from shopbell.conversations.schemas import StatusUpdate
from shopbell.conversations.service import lock_conversation
from shopbell.conversations.transitions import apply_status
from shopbell.errors import ConflictError
from shopbell.messages.schemas import Activity
from shopbell.messages.timeline import append_activity


async def update_status(
    session: AsyncSession,
    *,
    principal: Principal,
    conversation_id: UUID,
    form: StatusUpdate,
    now: datetime,
) -> Conversation:
    """Close, or reopen. Reopening as `waiting_customer` undoes the Close of an answered chat."""
    conversation = await lock_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    is_closing = form.status == ConversationStatus.CLOSED
    if is_closing == (conversation.status == ConversationStatus.CLOSED):
        return conversation

    last_seen_sequence = form.last_seen_sequence
    if (
        is_closing
        and last_seen_sequence is not None
        and last_seen_sequence < conversation.last_customer_sequence
    ):
        raise ConflictError(
            "unseen_customer_message",
            f"the customer wrote after last_seen_sequence={last_seen_sequence}",
        )
    if form.status == ConversationStatus.WAITING_CUSTOMER and conversation.has_unanswered_message:
        raise ConflictError(
            "unanswered_customer_message", f"status={form.status} requires an agent's reply"
        )

    if not is_closing:
        await release_revoked_assignee(session, conversation=conversation)
    apply_status(conversation, form.status, now)
    append_activity(
        session,
        conversation=conversation,
        agent_id=principal.agent_id,
        activity=Activity(kind="closed" if is_closing else "reopened"),
        now=now,
    )
    return conversation
