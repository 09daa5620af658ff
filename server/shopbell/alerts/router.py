from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shopbell.alerts import devices, feed, read_state
from shopbell.alerts.schemas import AlertPage, AlertQuery, DeviceUpdate, UnreadAlertCount
from shopbell.auth.dependencies import CurrentAgent, StoreMember
from shopbell.context import Now, Session

router = APIRouter(tags=["alerts"])


@router.get("/stores/{store_id}/alerts")
async def list_alerts(
    query: Annotated[AlertQuery, Query()], membership: StoreMember, session: Session
) -> AlertPage:
    """The alerts that were addressed to the caller, newest first."""
    return await feed.list_alerts(session, membership=membership, query=query)


@router.put("/stores/{store_id}/alerts/read-state")
async def mark_all_alerts_read(membership: StoreMember, session: Session) -> UnreadAlertCount:
    await read_state.mark_all_alerts_read(session, membership=membership)
    unread_count = await feed.count_unread_alerts(session, membership=membership)
    return UnreadAlertCount(unread_count=unread_count)


@router.put("/stores/{store_id}/alerts/{alert_id}/read-state")
async def mark_alert_read(
    alert_id: UUID, membership: StoreMember, session: Session
) -> UnreadAlertCount:
    await read_state.mark_alert_read(session, membership=membership, alert_id=alert_id)
    unread_count = await feed.count_unread_alerts(session, membership=membership)
    return UnreadAlertCount(unread_count=unread_count)


@router.put("/me/device", status_code=204)
async def register_device(
    form: DeviceUpdate, principal: CurrentAgent, session: Session, now: Now
) -> None:
    await devices.register_device(session, session_id=principal.session_id, form=form, now=now)
