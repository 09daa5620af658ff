from uuid import UUID

from fastapi import APIRouter

from shopbell.auth.access import require_admin
from shopbell.auth.dependencies import CurrentAgent, StoreMember
from shopbell.context import Now, Session
from shopbell.conversations.service import get_conversation
from shopbell.privacy import customer_erasure, deletion_requests
from shopbell.privacy.schemas import DeletionRequestRead, ErasedConversationList
from shopbell.schemas import Timestamp
from shopbell.widget.dependencies import CurrentVisitor

router = APIRouter(tags=["privacy"])


@router.post("/me/deletion-request", status_code=202)
async def create_deletion_request(
    principal: CurrentAgent, session: Session, now: Now
) -> DeletionRequestRead:
    """The worker erases the calling agent within seconds, which ends all their sessions."""
    request = await deletion_requests.create_deletion_request(
        session, agent_id=principal.agent_id, now=now
    )
    return DeletionRequestRead.model_validate(request)


@router.delete("/widget/customer", status_code=204)
async def erase_visitor(visitor: CurrentVisitor, session: Session, now: Now) -> None:
    """Erases the calling visitor's conversation and files, and invalidates their token."""
    await customer_erasure.erase_customer(session, visitor_id=visitor.id, now=now)


@router.delete("/conversations/{conversation_id}/customer", status_code=204)
async def erase_customer(
    conversation_id: UUID, principal: CurrentAgent, session: Session, now: Now
) -> None:
    """Erases the customer with the conversation and its files. Admins only."""
    conversation = await get_conversation(
        session, principal=principal, conversation_id=conversation_id
    )
    require_admin(principal.memberships[conversation.store_id])
    await customer_erasure.erase_customer(
        session, visitor_id=conversation.customer.external_ref, now=now
    )


@router.get("/stores/{store_id}/erased-conversations")
async def list_erased_conversations(
    since: Timestamp, membership: StoreMember, session: Session
) -> ErasedConversationList:
    """The ids erased after `since`, a server time, or in the five minutes before it."""
    conversation_ids = await customer_erasure.list_erased_conversation_ids(
        session, store_id=membership.store_id, since=since
    )
    return ErasedConversationList(items=conversation_ids)
