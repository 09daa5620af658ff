from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shopbell.auth.dependencies import CurrentAgent, StoreMember
from shopbell.context import Now, Session
from shopbell.conversations import assignment, inbox, read_state, service, status
from shopbell.conversations.schemas import (
    AssigneeUpdate,
    InboxConversation,
    InboxPage,
    InboxQuery,
    ReadStateRead,
    ReadStateUpdate,
    StatusUpdate,
)

router = APIRouter(tags=["conversations"])


@router.get("/stores/{store_id}/conversations")
async def list_conversations(
    query: Annotated[InboxQuery, Query()], membership: StoreMember, session: Session
) -> InboxPage:
    return await inbox.list_inbox(session, membership=membership, query=query)


@router.put("/stores/{store_id}/read-state", status_code=204)
async def mark_inbox_read(membership: StoreMember, session: Session, now: Now) -> None:
    await read_state.mark_inbox_read(session, membership=membership, now=now)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, principal: CurrentAgent, session: Session
) -> InboxConversation:
    conversation = await service.get_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    return await inbox.add_read_state(
        session, conversation=conversation, agent_id=principal.agent_id
    )


@router.put("/conversations/{conversation_id}/assignee")
async def update_assignee(
    conversation_id: UUID, form: AssigneeUpdate, principal: CurrentAgent, session: Session, now: Now
) -> InboxConversation:
    conversation = await assignment.update_assignee(
        session, principal=principal, conversation_id=conversation_id, form=form, now=now
    )
    return await inbox.add_read_state(
        session, conversation=conversation, agent_id=principal.agent_id
    )


@router.put("/conversations/{conversation_id}/status")
async def update_status(
    conversation_id: UUID, form: StatusUpdate, principal: CurrentAgent, session: Session, now: Now
) -> InboxConversation:
    conversation = await status.update_status(
        session, principal=principal, conversation_id=conversation_id, form=form, now=now
    )
    return await inbox.add_read_state(
        session, conversation=conversation, agent_id=principal.agent_id
    )


@router.put("/conversations/{conversation_id}/read-state")
async def mark_conversation_read(
    conversation_id: UUID,
    form: ReadStateUpdate,
    principal: CurrentAgent,
    session: Session,
    now: Now,
) -> ReadStateRead:
    return await read_state.mark_conversation_read(
        session,
        principal=principal,
        conversation_id=conversation_id,
        sequence=form.sequence,
        now=now,
    )
