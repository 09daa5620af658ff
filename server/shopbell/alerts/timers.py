"""Turns due agent-delay and customer-idle timers into alerts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Interval, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shopbell.alerts.models import Alert, AlertKind
from shopbell.alerts.service import create_alerts
from shopbell.conversations.models import Conversation
from shopbell.messages.models import Message
from shopbell.stores.models import Membership, StoreSettings

BATCH_SIZE = 100


@dataclass(frozen=True)
class Timer:
    kind: AlertKind
    started_at: InstrumentedAttribute[datetime | None]
    is_alert_raised: InstrumentedAttribute[bool]
    limit_minutes: InstrumentedAttribute[int]


TIMERS = [
    Timer(
        kind=AlertKind.AGENT_DELAY,
        started_at=Conversation.unanswered_since,
        is_alert_raised=Conversation.is_delay_alert_raised,
        limit_minutes=StoreSettings.agent_delay_minutes,
    ),
    Timer(
        kind=AlertKind.CUSTOMER_IDLE,
        started_at=Conversation.idle_since,
        is_alert_raised=Conversation.is_idle_alert_raised,
        limit_minutes=StoreSettings.customer_idle_minutes,
    ),
]


async def raise_timer_alerts(session: AsyncSession, *, timer: Timer, now: datetime) -> int:
    """Raise the alerts of at most BATCH_SIZE due timers, and return their count."""
    conversation_ids = await lock_due_conversations(session, timer=timer, now=now)
    if conversation_ids:
        await create_alerts(session, await build_alerts(session, timer, conversation_ids, now))
        await session.execute(
            update(Conversation)
            .where(Conversation.id.in_(conversation_ids))
            .values({timer.is_alert_raised: True})
        )
    return len(conversation_ids)


async def lock_due_conversations(
    session: AsyncSession, *, timer: Timer, now: datetime
) -> list[UUID]:
    """The due time is computed here and never stored, so changed minutes apply to waiting chats."""
    # The arguments are years, months, weeks, days, hours and minutes.
    limit = func.make_interval(0, 0, 0, 0, 0, timer.limit_minutes, type_=Interval)
    # LATERAL reads one range of the timer's partial index per store, and no timer that is not due.
    due_conversations = (
        select(Conversation.id)
        .where(
            Conversation.store_id == StoreSettings.store_id,
            ~timer.is_alert_raised,
            timer.started_at <= now - limit,
        )
        .order_by(timer.started_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .lateral()
    )
    conversation_ids = await session.scalars(
        select(due_conversations.c.id)
        .select_from(StoreSettings)
        .join(due_conversations, true())
        .limit(BATCH_SIZE)
    )
    return list(conversation_ids)


async def build_alerts(
    session: AsyncSession, timer: Timer, conversation_ids: list[UUID], now: datetime
) -> list[Alert]:
    # The outer join yields no agent for a revoked assignee, so that the whole team is alerted.
    rows = await session.execute(
        select(Conversation, Membership.agent_id, Message.id)
        .outerjoin(
            Membership,
            (Membership.store_id == Conversation.store_id)
            & (Membership.agent_id == Conversation.assignee_id)
            & Membership.active,
        )
        .outerjoin(
            Message,
            (Message.conversation_id == Conversation.id)
            & (Message.sequence == Conversation.last_customer_sequence),
        )
        .where(Conversation.id.in_(conversation_ids))
    )
    alerts = []
    for conversation, active_assignee_id, customer_message_id in rows:
        started_at = getattr(conversation, timer.started_at.key)
        alerts.append(
            Alert(
                kind=timer.kind,
                store_id=conversation.store_id,
                conversation_id=conversation.id,
                agent_id=active_assignee_id,
                message_id=customer_message_id if timer.kind == AlertKind.AGENT_DELAY else None,
                customer_message_count=conversation.customer_message_count,
                minutes=(now - started_at) // timedelta(minutes=1),
                timer_started_at=started_at,
                created_at=now,
            )
        )
    return alerts
