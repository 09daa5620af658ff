from fastapi import APIRouter

from shopbell.auth.dependencies import StoreAdmin, StoreMember
from shopbell.context import Now, Session
from shopbell.stores import invites, service
from shopbell.stores.schemas import InviteCreate, InviteRead, MemberList

router = APIRouter(prefix="/stores/{store_id}", tags=["team"])


@router.get("/members")
async def list_members(membership: StoreMember, session: Session) -> MemberList:
    return MemberList(items=await service.list_members(session, store_id=membership.store_id))


@router.post("/invites", status_code=201)
async def create_invite(
    form: InviteCreate, membership: StoreAdmin, session: Session, now: Now
) -> InviteRead:
    invite = await invites.create_invite(session, store_id=membership.store_id, form=form, now=now)
    return InviteRead.model_validate(invite)
