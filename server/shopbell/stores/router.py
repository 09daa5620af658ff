from uuid import UUID

from fastapi import APIRouter

from shopbell.auth.dependencies import StoreAdmin, StoreMember
from shopbell.context import Now, Session
from shopbell.stores import invites, service, team
from shopbell.stores.schemas import (
    InviteCreate,
    InviteList,
    InviteRead,
    MemberList,
    MemberRead,
    MembershipRead,
    MembershipUpdate,
    MemberUpdate,
)

router = APIRouter(prefix="/stores/{store_id}", tags=["team"])


@router.patch("/membership")
async def update_membership(
    form: MembershipUpdate, membership: StoreMember, session: Session
) -> MembershipRead:
    """Turns the caller's pushes and alert mail for this store on or off."""
    return await service.update_push_enabled(
        session, membership=membership, push_enabled=form.push_enabled
    )


@router.get("/members")
async def list_members(membership: StoreMember, session: Session) -> MemberList:
    return MemberList(items=await service.list_members(session, store_id=membership.store_id))


@router.patch("/members/{agent_id}")
async def update_member(
    agent_id: UUID, form: MemberUpdate, membership: StoreAdmin, session: Session
) -> MemberRead:
    """Demoting the only admin is refused with `last_admin`."""
    return await team.change_role(
        session, store_id=membership.store_id, agent_id=agent_id, role=form.role
    )


@router.delete("/members/{agent_id}", status_code=204)
async def revoke_member(agent_id: UUID, membership: StoreAdmin, session: Session, now: Now) -> None:
    """Revoking the only admin is refused with `last_admin`."""
    await team.revoke_membership(session, admin=membership, agent_id=agent_id, now=now)


@router.get("/invites")
async def list_invites(membership: StoreAdmin, session: Session, now: Now) -> InviteList:
    items = await invites.list_invites(session, store_id=membership.store_id, now=now)
    return InviteList(items=[InviteRead.model_validate(item) for item in items])


@router.post("/invites", status_code=201)
async def create_invite(
    form: InviteCreate, membership: StoreAdmin, session: Session, now: Now
) -> InviteRead:
    invite = await invites.create_invite(session, store_id=membership.store_id, form=form, now=now)
    return InviteRead.model_validate(invite)


@router.delete("/invites/{invite_id}", status_code=204)
async def cancel_invite(invite_id: UUID, membership: StoreAdmin, session: Session) -> None:
    await invites.cancel_invite(session, store_id=membership.store_id, invite_id=invite_id)
