import asyncio
from datetime import timedelta

from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob
from shopbell.media import service


async def delete_expired_media(context: AppContext) -> None:
    """Delete the files of deleted messages, erased customers and unused uploads."""
    while True:
        async with begin_transaction(context.engine) as session:
            media_ids = await service.claim_due_media_ids(session, now=context.clock.get_time())
            if not media_ids:
                return
            # On an unmounted volume every file would look deleted already.
            if not await asyncio.to_thread(context.storage.directory.is_dir):
                raise NotADirectoryError(f"media_directory={context.storage.directory} is missing")
            await service.delete_media(session, media_ids=media_ids, storage=context.storage)


PERIODIC_JOBS = [PeriodicJob("delete_expired_media", timedelta(seconds=5), delete_expired_media)]
