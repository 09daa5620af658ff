"""Raises alerts. Callers hold the lock of each alert's conversation."""

from datetime import timedelta

from sqlalchemy import case, false, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.events import publish_alert
from shopbell.alerts.models import Alert, AlertKind, AlertRecipient
from shopbell.alerts.pushes import publish_message_push
from shopbell.conversations.models import Conversation
from shopbell.messages.models import Message
from shopbell.stores.models import Membership

MAIL_DELAY = timedelta(minutes=2)


async def notify_staff_of_message(
    session: AsyncSession, *, conversation: Conversation, message: Message
) -> None:
    """Send one push for a customer's message: a critical alert's push replaces the ordinary one."""
    if not message.critical_keywords:
        publish_message_push(session, conversation=conversation)
        return
    alert = Alert(
        kind=AlertKind.CRITICAL,
        store_id=conversation.store_id,
        conversation_id=conversation.id,
        agent_id=conversation.assignee_id,
        message_id=message.id,
        customer_message_count=message.customer_message_count,
        created_at=message.created_at,
    )
    # The alert references the message, which must be inserted first.
    await session.flush()
    await create_alerts(session, [alert])


async def create_alerts(session: AsyncSession, alerts: list[Alert]) -> None:
    """Store `alerts` with their recipients, in two statements however many there are."""
    session.add_all(alerts)
    await session.flush()
    recipients = (
        select(
            Alert.id,
            Membership.agent_id,
            Alert.store_id,
            Alert.created_at,
            false(),
            case((Membership.push_enabled, Alert.created_at + MAIL_DELAY)),
        )
        .join(Membership, Membership.store_id == Alert.store_id)
        .where(
            Alert.id.in_([alert.id for alert in alerts]),
            Membership.active,
            or_(Alert.agent_id.is_(None), Alert.agent_id == Membership.agent_id),
        )
        # The lock skips a member who is being erased, instead of violating the foreign key.
        .with_for_update(of=Membership, read=True, key_share=True)
    )
    await session.execute(
        insert(AlertRecipient).from_select(
            ["alert_id", "agent_id", "store_id", "created_at", "read", "mail_due_at"], recipients
        )
    )
    for alert in alerts:
        publish_alert(session, alert)
