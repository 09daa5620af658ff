"""Each recipient's own read state of an alert."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.feed import build_recipient_condition
from shopbell.alerts.models import Alert, AlertRecipient
from shopbell.errors import NotFoundError
from shopbell.stores.events import publish_store_update
from shopbell.stores.models import Membership


async def mark_alert_read(session: AsyncSession, *, membership: Membership, alert_id: UUID) -> None:
    recipient = await session.get(AlertRecipient, (alert_id, membership.agent_id))
    if recipient is None or recipient.store_id != membership.store_id:
        raise NotFoundError("alert", alert_id)
    await mark_matching_alerts_read(session, membership, AlertRecipient.alert_id == alert_id)


async def mark_all_alerts_read(session: AsyncSession, *, membership: Membership) -> None:
    await mark_matching_alerts_read(session, membership)


async def mark_conversation_alerts_read(
    session: AsyncSession, *, membership: Membership, conversation_id: UUID, read_message_count: int
) -> None:
    """An alert about a message that the agent has not displayed yet stays unread."""
    alert_ids = select(Alert.id).where(
        Alert.conversation_id == conversation_id,
        Alert.customer_message_count <= read_message_count,
    )
    await mark_matching_alerts_read(session, membership, AlertRecipient.alert_id.in_(alert_ids))


async def mark_matching_alerts_read(
    session: AsyncSession, membership: Membership, *conditions: ColumnElement[bool]
) -> None:
    unread_alert_ids = (
        select(AlertRecipient.alert_id)
        .where(build_recipient_condition(membership), ~AlertRecipient.read, *conditions)
        # A fixed lock order prevents a deadlock between two devices of one agent.
        .order_by(AlertRecipient.alert_id)
        .with_for_update()
    )
    updated_ids = await session.scalars(
        update(AlertRecipient)
        .where(
            AlertRecipient.agent_id == membership.agent_id,
            AlertRecipient.alert_id.in_(unread_alert_ids),
        )
        .values(read=True, mail_due_at=None)
        .returning(AlertRecipient.alert_id)
    )
    if updated_ids.first():
        publish_store_update(
            session, store_id=membership.store_id, resource="alerts", agent_id=membership.agent_id
        )
