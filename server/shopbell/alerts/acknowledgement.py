from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.models import AlertRecipient


async def acknowledge_push(session: AsyncSession, *, agent_id: UUID, push_id: UUID) -> None:
    """Cancel the mail for an alert that reached a device. Other pushes have no stored state."""
    await session.execute(
        update(AlertRecipient)
        .where(AlertRecipient.alert_id == push_id, AlertRecipient.agent_id == agent_id)
        .values(mail_due_at=None)
    )
