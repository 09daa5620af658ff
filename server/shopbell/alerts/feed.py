"""An agent's alerts in one store, newest first, paged by keyset."""

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from shopbell.alerts.models import Alert, AlertKind, AlertRecipient
from shopbell.alerts.schemas import AlertPage, AlertQuery, AlertRead
from shopbell.conversations.models import Conversation
from shopbell.conversations.schemas import MessagePreview
from shopbell.cursors import Cursor, decode_cursor, encode_cursor
from shopbell.customers.models import Customer
from shopbell.database import use_custom_plans
from shopbell.messages.models import Message
from shopbell.messages.timeline import build_preview
from shopbell.stores.models import Membership

SELECT_ALERTS = (
    select(Alert, Customer.name, Message)
    .join(Conversation, Conversation.id == Alert.conversation_id)
    .join(Customer, Customer.id == Conversation.customer_id)
    .outerjoin(Message, Message.id == Alert.message_id)
    .options(raiseload(Message.reactions))
)
"""Its rows are the positional arguments of `serialize_alert`."""


async def list_alerts(
    session: AsyncSession, *, membership: Membership, query: AlertQuery
) -> AlertPage:
    await use_custom_plans(session)
    statement = (
        SELECT_ALERTS.add_columns(AlertRecipient.read)
        .join(AlertRecipient, AlertRecipient.alert_id == Alert.id)
        .where(build_recipient_condition(membership))
        .order_by(AlertRecipient.created_at.desc(), AlertRecipient.alert_id.desc())
    )
    if query.cursor:
        cursor = decode_cursor(query.cursor)
        key = tuple_(AlertRecipient.created_at, AlertRecipient.alert_id)
        statement = statement.where(key < (cursor.time, cursor.id))
    # One row beyond the limit shows whether another page exists.
    rows = (await session.execute(statement.limit(query.limit + 1))).all()
    items = [serialize_alert(*row) for row in rows[: query.limit]]
    has_more = len(rows) > query.limit
    next_cursor = Cursor(time=items[-1].created_at, id=items[-1].id) if has_more else None
    return AlertPage(
        items=items,
        next_cursor=encode_cursor(next_cursor) if next_cursor else None,
        unread_count=await count_unread_alerts(session, membership=membership),
    )


async def count_unread_alerts(session: AsyncSession, *, membership: Membership) -> int:
    counts = await session.scalars(
        select(func.count()).where(build_recipient_condition(membership), ~AlertRecipient.read)
    )
    return counts.one()


def build_recipient_condition(membership: Membership) -> ColumnElement[bool]:
    return (AlertRecipient.agent_id == membership.agent_id) & (
        AlertRecipient.store_id == membership.store_id
    )


def serialize_alert(
    alert: Alert, customer_name: str, message: Message | None, read: bool = False
) -> AlertRead:
    preview = MessagePreview.model_validate(build_preview(message)) if message else None
    return AlertRead(
        id=alert.id,
        kind=alert.kind,
        store_id=alert.store_id,
        conversation_id=alert.conversation_id,
        customer_name=customer_name,
        customer_message_count=alert.customer_message_count,
        message_id=alert.message_id,
        preview=preview.text if preview else None,
        attachment_kind=preview.attachment_kind if preview else None,
        keywords=message.critical_keywords if message and alert.kind == AlertKind.CRITICAL else [],
        minutes=alert.minutes,
        is_unassigned=alert.agent_id is None,
        created_at=alert.created_at,
        read=read,
    )
