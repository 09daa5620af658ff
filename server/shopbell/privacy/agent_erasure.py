"""Erases an agent. Their messages remain the store's record, without a sender."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.models import Agent, AgentSession
from shopbell.auth.service import end_session
from shopbell.conversations.events import record_conversation_change
from shopbell.conversations.models import Conversation
from shopbell.conversations.service import LOCK_CONVERSATION
from shopbell.mail.service import queue_deletion_confirmation
from shopbell.media.models import Media
from shopbell.messages.models import Message, Reaction
from shopbell.messages.timeline import record_message_change
from shopbell.stores import team
from shopbell.stores.events import publish_membership_change, publish_store_update
from shopbell.stores.models import Invite, Membership, Role


async def end_agent_access(session: AsyncSession, *, agent_id: UUID, now: datetime) -> None:
    session_ids = await session.scalars(
        select(AgentSession.id).where(AgentSession.agent_id == agent_id)
    )
    for session_id in session_ids.all():
        await end_session(session, session_id=session_id)

    for store_id in await list_store_ids(session, agent_id=agent_id):
        await team.lock_team(session, store_id=store_id)
        membership = await session.get(Membership, (store_id, agent_id), populate_existing=True)
        if membership and membership.active:
            await team.deactivate_membership(
                session, membership=membership, actor_id=agent_id, now=now
            )
            if not await team.has_other_admin(session, store_id=store_id, agent_id=agent_id):
                await promote_longest_serving_member(session, store_id=store_id)


async def promote_longest_serving_member(session: AsyncSession, *, store_id: UUID) -> None:
    successor = await session.scalar(
        select(Membership)
        .where(Membership.store_id == store_id, Membership.active)
        .order_by(Membership.created_at, Membership.agent_id)
        .limit(1)
    )
    if successor:
        successor.role = Role.ADMIN
        publish_membership_change(session, store_id=store_id, agent_id=successor.agent_id)


async def list_store_ids(session: AsyncSession, *, agent_id: UUID) -> list[UUID]:
    store_ids = await session.scalars(
        select(Membership.store_id)
        .where(Membership.agent_id == agent_id)
        .order_by(Membership.store_id)
    )
    return list(store_ids)


def build_reference_condition(agent_id: UUID) -> ColumnElement[bool]:
    return or_(
        Message.sender_agent_id == agent_id,
        Message.pinned_by == agent_id,
        Message.activity["assignee_id"].astext == str(agent_id),
        Message.reactions.any(Reaction.agent_id == agent_id),
    )


async def list_referring_conversation_ids(session: AsyncSession, *, agent_id: UUID) -> list[UUID]:
    store_ids = await list_store_ids(session, agent_id=agent_id)
    conversation_ids = await session.scalars(
        union(
            select(Conversation.id).where(Conversation.assignee_id == agent_id),
            select(Message.conversation_id).where(
                Message.store_id.in_(store_ids), build_reference_condition(agent_id)
            ),
        )
    )
    return sorted(conversation_ids)


async def remove_agent_references(
    session: AsyncSession, *, agent_id: UUID, conversation_id: UUID
) -> None:
    """Foreign keys would clear most of these, but without the revisions that update caches."""
    conversation = await session.scalar(LOCK_CONVERSATION, {"conversation_id": conversation_id})
    if conversation is None:
        return
    if conversation.assignee_id == agent_id:
        conversation.assignee_id = None
        record_conversation_change(session, conversation)

    messages = await session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation_id, build_reference_condition(agent_id))
        .order_by(Message.sequence)
    )
    for message in messages.unique():
        is_sender = message.sender_agent_id == agent_id
        other_reactions = [item for item in message.reactions if item.agent_id != agent_id]
        is_visible_to_customer = is_sender or other_reactions != message.reactions
        message.reactions = other_reactions
        if is_sender:
            message.sender_agent_id = None
        if message.pinned_by == agent_id:
            message.pinned_by = None
        if message.activity and message.activity.get("assignee_id") == str(agent_id):
            message.activity = message.activity | {"assignee_id": None}
        record_message_change(
            session,
            conversation=conversation,
            message=message,
            is_visible_to_customer=is_visible_to_customer,
        )


async def delete_agent(session: AsyncSession, *, agent_id: UUID, now: datetime) -> None:
    # The row lock blocks new references. The agent can have signed in again since the first pass.
    agent = await session.get_one(Agent, agent_id, with_for_update=True)
    await end_agent_access(session, agent_id=agent_id, now=now)
    for conversation_id in await list_referring_conversation_ids(session, agent_id=agent_id):
        await remove_agent_references(session, agent_id=agent_id, conversation_id=conversation_id)

    await session.execute(
        update(Media)
        .where(Media.uploader_agent_id == agent_id, Media.message_id.is_(None))
        .values(delete_after=now)
    )
    # An unverified address can belong to someone else, who keeps their invites and gets no mail.
    if agent.is_email_verified:
        await queue_deletion_confirmation(session, email=agent.email, now=now)
        invited_store_ids = await session.scalars(
            delete(Invite).where(Invite.email == agent.email).returning(Invite.store_id)
        )
        for store_id in invited_store_ids:
            publish_store_update(session, store_id=store_id, resource="invites")
    for store_id in await list_store_ids(session, agent_id=agent_id):
        publish_store_update(session, store_id=store_id, resource="members")
    await session.execute(delete(Agent).where(Agent.id == agent_id))
