"""Builds a queued mail's text from the rows as they are when it is sent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.feed import SELECT_ALERTS, serialize_alert
from shopbell.alerts.models import Alert, AlertKind, AlertRecipient
from shopbell.alerts.schemas import AlertRead
from shopbell.auth.models import Agent
from shopbell.mail.models import QueuedMail
from shopbell.mail.schemas import MailContent, MailSection
from shopbell.stores.models import Invite, Membership, Store

MAX_LISTED_ALERTS = 20


async def build_mail_content(
    session: AsyncSession, *, mail: QueuedMail, now: datetime
) -> MailContent | None:
    """Return None if the mail has become unnecessary."""
    if mail.email:
        return build_deletion_confirmation(mail.email)
    if mail.invite_id:
        return await build_invite_mail(session, mail.invite_id)
    return await build_alert_mail(session, mail.agent_id, now)


def build_deletion_confirmation(email: str) -> MailContent:
    return MailContent(
        recipient=email,
        subject="Your Shopbell data has been deleted",
        sections=[
            MailSection(
                text="As you asked, we deleted your name, email address, picture, sign-ins, store"
                " memberships, quick replies and reactions."
            ),
            MailSection(
                text="Messages that you sent remain part of each store's records. They now show"
                " “Former agent” instead of your name."
            ),
        ],
        footer="This is the last email that you will get from us.",
    )


async def build_invite_mail(session: AsyncSession, invite_id: UUID) -> MailContent | None:
    rows = await session.execute(
        select(Invite, Store.name).join(Store).where(Invite.id == invite_id)
    )
    row = rows.one_or_none()
    if row is None:
        return None
    invite, store_name = row
    return MailContent(
        recipient=invite.email,
        subject=f"Join {store_name} on Shopbell",
        sections=[
            MailSection(
                text=f"You are invited to answer the customers of {store_name} as an {invite.role}."
            ),
            MailSection(
                text="Open the Shopbell app, tap “Continue with work account” and sign in as"
                f" {invite.email}."
            ),
        ],
        footer=f"This invite expires on {invite.expires_at:%d %B %Y}. If you did not expect it,"
        " you can ignore this email.",
    )


async def build_alert_mail(
    session: AsyncSession, agent_id: UUID | None, now: datetime
) -> MailContent | None:
    result = await session.execute(
        SELECT_ALERTS.add_columns(Store.name, Agent.email, func.count().over())
        .join(AlertRecipient, AlertRecipient.alert_id == Alert.id)
        .join(Store, Store.id == Alert.store_id)
        .join(Agent, Agent.id == AlertRecipient.agent_id)
        .join(Membership, (Membership.store_id == Store.id) & (Membership.agent_id == Agent.id))
        .where(
            AlertRecipient.agent_id == agent_id,
            AlertRecipient.mail_due_at <= now,
            Membership.active,
            Membership.push_enabled,
            Agent.is_email_verified,
        )
        .order_by(Alert.created_at.desc())
        .limit(MAX_LISTED_ALERTS)
    )
    rows = result.all()
    if not rows:
        return None
    *_, email, alert_count = rows[0]
    sections = [
        describe_alert(serialize_alert(alert, customer_name, message), store_name)
        for alert, customer_name, message, store_name, *_ in rows
    ]
    if alert_count > len(rows):
        sections.append(MailSection(text=f"And {alert_count - len(rows)} more in the app."))
    return MailContent(
        recipient=email,
        subject=f"You missed {format_count(alert_count, 'alert')} in Shopbell",
        sections=sections,
        footer="Open Shopbell to answer. To stop these emails, turn off the store's notifications"
        " in the app's Settings.",
    )


def describe_alert(alert: AlertRead, store_name: str) -> MailSection:
    customer_name = alert.customer_name or "A visitor"
    duration = format_duration(alert.minutes or 0)
    match alert.kind:
        case AlertKind.CRITICAL:
            title = f"{customer_name} wrote “{alert.keywords[0]}”"
            text = alert.preview or ""
        case AlertKind.AGENT_DELAY:
            title = f"{customer_name} is waiting"
            text = f"No reply for {duration}."
        case AlertKind.CUSTOMER_IDLE:
            title = f"{customer_name} went quiet"
            text = f"No answer for {duration}. Follow up or close the chat."
    return MailSection(title=f"{store_name}: {title}", text=text)


def format_duration(minutes: int) -> str:
    hours, remaining_minutes = divmod(minutes, 60)
    counts = {"hour": hours, "minute": remaining_minutes}
    return " ".join(format_count(count, unit) for unit, count in counts.items() if count)


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
