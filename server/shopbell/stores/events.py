from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.realtime.publisher import close_sockets, publish_event
from shopbell.realtime.schemas import CloseCode
from shopbell.realtime.topics import get_agent_topic, get_member_topic, get_store_topic
from shopbell.stores.schemas import StoreResource, StoreUpdatedEvent


def publish_store_update(
    session: AsyncSession, *, store_id: UUID, resource: StoreResource, agent_id: UUID | None = None
) -> None:
    """Notify every member's devices, or only those of `agent_id`."""
    topic = get_member_topic(store_id, agent_id) if agent_id else get_store_topic(store_id)
    publish_event(session, topic, StoreUpdatedEvent(store_id=store_id, resource=resource))


def publish_membership_change(session: AsyncSession, *, store_id: UUID, agent_id: UUID) -> None:
    """A socket's topics follow from its agent's memberships, so it must subscribe again."""
    close_sockets(session, get_agent_topic(agent_id), CloseCode.MEMBERSHIP_CHANGED)
    publish_store_update(session, store_id=store_id, resource="members")
