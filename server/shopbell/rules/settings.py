from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.rules.schemas import StoreSettingsRead, StoreSettingsUpdate
from shopbell.stores.events import publish_store_update
from shopbell.stores.models import Store, StoreSettings


async def get_settings(session: AsyncSession, *, store_id: UUID) -> StoreSettingsRead:
    store = await session.get_one(Store, store_id)
    return serialize_settings(store, await session.get_one(StoreSettings, store_id))


async def update_settings(
    session: AsyncSession, *, store_id: UUID, form: StoreSettingsUpdate
) -> StoreSettingsRead:
    store = await session.get_one(Store, store_id)
    settings = await session.get_one(StoreSettings, store_id)
    if "dashboard_url" in form.model_fields_set:
        store.dashboard_url = form.dashboard_url
    for name, value in form.model_dump(exclude={"dashboard_url"}, exclude_none=True).items():
        setattr(settings, name, value)
    publish_store_update(session, store_id=store_id, resource="settings")
    return serialize_settings(store, settings)


def serialize_settings(store: Store, settings: StoreSettings) -> StoreSettingsRead:
    return StoreSettingsRead(
        store_id=store.id,
        agent_delay_minutes=settings.agent_delay_minutes,
        customer_idle_minutes=settings.customer_idle_minutes,
        keywords=settings.keywords,
        dashboard_url=store.dashboard_url,
    )
