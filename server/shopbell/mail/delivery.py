"""Sends queued mail at least once. No transaction is open while the SMTP server is contacted."""

import logging
from datetime import datetime, timedelta

from fastapi_mail import ConnectionConfig
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from shopbell.alerts.models import AlertRecipient
from shopbell.database import begin_transaction
from shopbell.mail.content import build_mail_content
from shopbell.mail.models import QueuedMail
from shopbell.mail.smtp import PermanentMailError, TemporaryMailError, send_mail

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 30, 60)]
MAX_MAIL_AGE = timedelta(days=7)

logger = logging.getLogger(__name__)


async def deliver_next_mail(engine: AsyncEngine, config: ConnectionConfig, now: datetime) -> bool:
    """Return whether a mail left the queue: False if none is due or the attempt must be retried."""
    async with begin_transaction(engine) as session:
        mail = await claim_due_mail(session, now)
    if mail is None:
        return False
    async with begin_transaction(engine) as session:
        content = await build_mail_content(session, mail=mail, now=now)
    try:
        if content:
            await send_mail(config, content)
    except TemporaryMailError as error:
        logger.warning("Attempt %d of mail_id=%s failed: %s", mail.attempt_count, mail.id, error)
        return False
    except PermanentMailError as error:
        logger.error("Abandoning mail_id=%s: %s", mail.id, error)
    async with begin_transaction(engine) as session:
        await dequeue_mail(session, mail, now)
    return True


async def claim_due_mail(session: AsyncSession, now: datetime) -> QueuedMail | None:
    """Schedule the retry before the attempt: it excludes other workers and survives a crash."""
    mail = await session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now)
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail:
        mail.next_attempt_at = now + RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS) - 1)]
        mail.attempt_count += 1
    return mail


async def dequeue_mail(session: AsyncSession, mail: QueuedMail, now: datetime) -> None:
    if mail.agent_id:
        await session.execute(
            update(AlertRecipient)
            .where(AlertRecipient.agent_id == mail.agent_id, AlertRecipient.mail_due_at <= now)
            .values(mail_due_at=None)
        )
    await session.execute(delete(QueuedMail).where(QueuedMail.id == mail.id))


async def abandon_expired_mails(session: AsyncSession, *, now: datetime) -> None:
    mails = await session.scalars(
        select(QueuedMail)
        .where(QueuedMail.created_at <= now - MAX_MAIL_AGE)
        .with_for_update(skip_locked=True)
    )
    for mail in mails.all():
        logger.error("Abandoning mail_id=%s: unsent after max_age=%s", mail.id, MAX_MAIL_AGE)
        await dequeue_mail(session, mail, now)


async def count_queued_mails(session: AsyncSession) -> int:
    return (await session.scalars(select(func.count()).select_from(QueuedMail))).one()
