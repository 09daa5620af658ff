"""Queues mail in the transaction that causes it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.models import AlertRecipient
from shopbell.mail.models import QueuedMail


async def queue_invite_mail(session: AsyncSession, *, invite_id: UUID, now: datetime) -> None:
    schedule = {"attempt_count": 0, "next_attempt_at": now, "created_at": now}
    await session.execute(
        insert(QueuedMail)
        .values(invite_id=invite_id, **schedule)
        .on_conflict_do_update(index_elements=[QueuedMail.invite_id], set_=schedule)
    )


async def queue_deletion_confirmation(session: AsyncSession, *, email: str, now: datetime) -> None:
    """`email` stays in the queue only until the mail is sent or abandoned."""
    await session.execute(
        insert(QueuedMail).values(email=email, next_attempt_at=now, created_at=now)
    )


async def queue_alert_mails(session: AsyncSession, *, now: datetime) -> None:
    """Queue one mail per agent who has missed alerts, unless one is queued already."""
    agents = (
        select(AlertRecipient.agent_id, literal(now), literal(now))
        .where(AlertRecipient.mail_due_at <= now)
        .group_by(AlertRecipient.agent_id)
        # A fixed insertion order prevents a deadlock between two workers.
        .order_by(AlertRecipient.agent_id)
    )
    await session.execute(
        insert(QueuedMail)
        .from_select(["agent_id", "next_attempt_at", "created_at"], agents)
        .on_conflict_do_nothing()
    )
