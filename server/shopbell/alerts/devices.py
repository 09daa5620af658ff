from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.models import Device
from shopbell.alerts.schemas import DeviceUpdate


async def register_device(
    session: AsyncSession, *, session_id: UUID, form: DeviceUpdate, now: datetime
) -> None:
    """A session has one device, which is deleted when the session ends."""
    values = {**form.model_dump(), "updated_at": now}
    await session.execute(
        insert(Device)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=[Device.session_id], set_=values)
    )
