from uuid import UUID, uuid4

from fastapi import APIRouter

from shopbell.auth.dependencies import StoreMember
from shopbell.context import Context, Now, Session
from shopbell.quick_replies import service
from shopbell.quick_replies.schemas import (
    QuickReplyList,
    QuickReplyRead,
    QuickReplyUpdate,
    QuickReplyWrite,
)

router = APIRouter(prefix="/stores/{store_id}/quick-replies", tags=["quick_replies"])


@router.get("")
async def list_quick_replies(membership: StoreMember, session: Session) -> QuickReplyList:
    replies = await service.list_quick_replies(session, membership=membership)
    return QuickReplyList(items=[QuickReplyRead.model_validate(reply) for reply in replies])


@router.post("", status_code=201)
async def create_quick_reply(
    form: QuickReplyWrite, membership: StoreMember, context: Context, session: Session, now: Now
) -> QuickReplyRead:
    return await save_quick_reply(uuid4(), form, membership, context, session, now)


@router.put("/{quick_reply_id}")
async def save_quick_reply(
    quick_reply_id: UUID,
    form: QuickReplyWrite,
    membership: StoreMember,
    context: Context,
    session: Session,
    now: Now,
) -> QuickReplyRead:
    """Creates or replaces the reply. The client chooses the id, so a retry is idempotent."""
    reply = await service.save_quick_reply(
        session,
        membership=membership,
        quick_reply_id=quick_reply_id,
        form=form,
        max_count=context.settings.quick_replies_per_agent,
        now=now,
    )
    return QuickReplyRead.model_validate(reply)


@router.patch("/{quick_reply_id}")
async def update_quick_reply(
    quick_reply_id: UUID,
    form: QuickReplyUpdate,
    membership: StoreMember,
    session: Session,
    now: Now,
) -> QuickReplyRead:
    reply = await service.update_quick_reply(
        session, membership=membership, quick_reply_id=quick_reply_id, form=form, now=now
    )
    return QuickReplyRead.model_validate(reply)


@router.delete("/{quick_reply_id}", status_code=204)
async def delete_quick_reply(
    quick_reply_id: UUID, membership: StoreMember, session: Session
) -> None:
    await service.delete_quick_reply(session, membership=membership, quick_reply_id=quick_reply_id)
