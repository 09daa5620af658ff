from uuid import UUID

from fastapi import APIRouter, Depends

from shopbell.auth.dependencies import StoreAdmin, StoreMember, authenticate_agent
from shopbell.context import Now, Session
from shopbell.rules import auto_replies, settings, time_zones
from shopbell.rules.schemas import (
    AutoReplyList,
    AutoReplyRead,
    AutoReplyWrite,
    StoreSettingsRead,
    StoreSettingsUpdate,
    TimeZone,
    TimeZoneList,
)

router = APIRouter(tags=["rules"])


@router.get("/stores/{store_id}/settings")
async def get_store_settings(membership: StoreMember, session: Session) -> StoreSettingsRead:
    return await settings.get_settings(session, store_id=membership.store_id)


@router.patch("/stores/{store_id}/settings")
async def update_store_settings(
    form: StoreSettingsUpdate, membership: StoreAdmin, session: Session
) -> StoreSettingsRead:
    return await settings.update_settings(session, store_id=membership.store_id, form=form)


@router.get("/stores/{store_id}/auto-replies")
async def list_auto_replies(membership: StoreMember, session: Session) -> AutoReplyList:
    items = await auto_replies.list_auto_replies(session, store_id=membership.store_id)
    return AutoReplyList(items=[AutoReplyRead.model_validate(item) for item in items])


@router.post("/stores/{store_id}/auto-replies", status_code=201)
async def create_auto_reply(
    form: AutoReplyWrite, membership: StoreAdmin, session: Session, now: Now
) -> AutoReplyRead:
    """A store's 51st auto-reply is refused with `auto_reply_limit_exceeded`."""
    auto_reply = await auto_replies.create_auto_reply(
        session, store_id=membership.store_id, form=form, now=now
    )
    return AutoReplyRead.model_validate(auto_reply)


@router.put("/stores/{store_id}/auto-replies/{auto_reply_id}")
async def replace_auto_reply(
    auto_reply_id: UUID, form: AutoReplyWrite, membership: StoreAdmin, session: Session
) -> AutoReplyRead:
    auto_reply = await auto_replies.replace_auto_reply(
        session, store_id=membership.store_id, auto_reply_id=auto_reply_id, form=form
    )
    return AutoReplyRead.model_validate(auto_reply)


@router.delete("/stores/{store_id}/auto-replies/{auto_reply_id}", status_code=204)
async def delete_auto_reply(auto_reply_id: UUID, membership: StoreAdmin, session: Session) -> None:
    await auto_replies.delete_auto_reply(
        session, store_id=membership.store_id, auto_reply_id=auto_reply_id
    )


@router.get("/time-zones", dependencies=[Depends(authenticate_agent)])
async def list_time_zones(now: Now) -> TimeZoneList:
    """The IANA zones of inhabited locations, and UTC, sorted by name."""
    return TimeZoneList(
        items=[
            TimeZone(name=name, utc_offset_minutes=time_zones.get_utc_offset_minutes(name, now))
            for name in time_zones.LISTED_TIME_ZONES
        ]
    )
