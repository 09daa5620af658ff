from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.feed import SELECT_ALERTS, serialize_alert
from shopbell.alerts.models import Alert
from shopbell.alerts.schemas import AlertCreatedEvent, PushEvent
from shopbell.media.signing import MediaUrlSigner
from shopbell.realtime.publisher import EventLoader, publish_entity
from shopbell.realtime.topics import get_member_topic, get_push_topic, get_store_topic


def publish_alert(session: AsyncSession, alert: Alert) -> None:
    store_id, agent_id = alert.store_id, alert.agent_id
    feed_topic = get_member_topic(store_id, agent_id) if agent_id else get_store_topic(store_id)
    publish_entity(session, feed_topic, "alert.created", alert.id)
    publish_entity(session, get_push_topic(store_id, agent_id), "alert.push", alert.id)


async def load_alert_events(
    session: AsyncSession, alert_ids: Collection[UUID], signer: MediaUrlSigner
) -> dict[UUID, AlertCreatedEvent]:
    rows = await session.execute(SELECT_ALERTS.where(Alert.id.in_(alert_ids)))
    alerts = [serialize_alert(*row) for row in rows]
    return {alert.id: AlertCreatedEvent(alert=alert) for alert in alerts}


async def load_alert_pushes(
    session: AsyncSession, alert_ids: Collection[UUID], signer: MediaUrlSigner
) -> dict[UUID, PushEvent]:
    events = await load_alert_events(session, alert_ids, signer)
    return {
        alert_id: PushEvent.model_validate(event.alert.model_dump(mode="json"))
        for alert_id, event in events.items()
    }


EVENT_LOADERS: dict[str, EventLoader] = {
    "alert.created": load_alert_events,
    "alert.push": load_alert_pushes,
}
