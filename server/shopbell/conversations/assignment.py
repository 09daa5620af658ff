from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.pushes import publish_assignment_push
from shopbell.auth.access import Principal, require_admin
from shopbell.conversations.models import Conversation, ConversationStatus
from shopbell.conversations.schemas import AssigneeUpdate
from shopbell.conversations.service import add_row_lock, lock_conversation
from shopbell.errors import ConflictError, InvalidInputError
from shopbell.messages.schemas import Activity
from shopbell.messages.timeline import append_activity
from shopbell.stores.models import Membership, Role


async def update_assignee(
    session: AsyncSession,
    *,
    principal: Principal,
    conversation_id: UUID,
    form: AssigneeUpdate,
    now: datetime,
) -> Conversation:
    conversation = await lock_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    if form.assignee_id == conversation.assignee_id:
        return conversation
    authorize_assignment(principal.memberships[conversation.store_id], conversation, form)
    if form.assignee_id and not await lock_active_member(
        session, store_id=conversation.store_id, agent_id=form.assignee_id
    ):
        raise InvalidInputError(
            "assignee_not_member", f"assignee_id={form.assignee_id} is not an active member"
        )

    conversation.assignee_id = form.assignee_id
    append_activity(
        session,
        conversation=conversation,
        agent_id=principal.agent_id,
        activity=Activity(
            kind="assigned" if form.assignee_id else "unassigned", assignee_id=form.assignee_id
        ),
        now=now,
    )
    if form.assignee_id not in (None, principal.agent_id):
        await publish_assignment_push(
            session, conversation=conversation, assigner_id=principal.agent_id, now=now
        )
    return conversation


def authorize_assignment(
    membership: Membership, conversation: Conversation, form: AssigneeUpdate
) -> None:
    is_taking = form.assignee_id == membership.agent_id
    is_releasing = form.assignee_id is None and conversation.assignee_id == membership.agent_id
    if not (is_taking or is_releasing):
        require_admin(membership)
    requires_unassigned = form.only_if_unassigned or (is_taking and membership.role != Role.ADMIN)
    if requires_unassigned and conversation.assignee_id is not None:
        raise ConflictError(
            "already_assigned", f"the conversation has assignee_id={conversation.assignee_id}"
        )


async def lock_active_member(session: AsyncSession, *, store_id: UUID, agent_id: UUID) -> bool:
    """The shared lock makes a concurrent revocation wait, and then unassign this chat too."""
    is_active = await session.scalar(
        select(Membership.active)
        .where(Membership.store_id == store_id, Membership.agent_id == agent_id)
        .with_for_update(read=True)
    )
    return bool(is_active)


async def unassign_member_conversations(
    session: AsyncSession, *, membership: Membership, actor_id: UUID, now: datetime
) -> None:
    """Unassign the chats that are not closed. The caller has already deactivated `membership`.

    An assignment locks a conversation and then a membership, the reverse of this order. They do
    not deadlock, because an assignment never locks the membership of the current assignee.
    """
    conversations = await session.scalars(
        add_row_lock(
            select(Conversation)
            .where(
                Conversation.store_id == membership.store_id,
                Conversation.assignee_id == membership.agent_id,
                Conversation.status != ConversationStatus.CLOSED,
            )
            .order_by(Conversation.id)
        )
    )
    for conversation in conversations.all():
        conversation.assignee_id = None
        append_activity(
            session,
            conversation=conversation,
            agent_id=actor_id,
            activity=Activity(kind="unassigned"),
            now=now,
        )


async def release_revoked_assignee(session: AsyncSession, *, conversation: Conversation) -> None:
    """Call before reopening a locked conversation: a closed one keeps its revoked assignee."""
    if conversation.assignee_id is None:
        return
    membership = await session.get(Membership, (conversation.store_id, conversation.assignee_id))
    if membership is None or not membership.active:
        conversation.assignee_id = None
