"""Receives an upload. No database connection is held while a file is read or written."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from fastapi import Request
from starlette.datastructures import UploadFile

from shopbell.config import MEGABYTE
from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.errors import InvalidInputError, NotFoundError
from shopbell.media.errors import FileTooLargeError
from shopbell.media.models import Media
from shopbell.media.names import clean_file_name, match_extension
from shopbell.media.processing import ProcessedFile
from shopbell.media.quotas import enforce_visitor_quotas
from shopbell.media.service import delete_media, get_media
from shopbell.media.sizes import MAX_FILE_SIZE_BYTES, get_file_size
from shopbell.media.storage import translate_storage_errors
from shopbell.middleware.body_limit import limit_request_body

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)
MULTIPART_OVERHEAD_BYTES = MEGABYTE
MAX_FORM_FIELD_COUNT = 5


async def receive_upload(
    request: Request,
    context: AppContext,
    *,
    store_id: UUID,
    agent_id: UUID | None = None,
    visitor_id: UUID | None = None,
) -> Media:
    receive = limit_request_body(
        request.scope,
        request.receive,
        max_size_bytes=MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
        error=FileTooLargeError(max_size_bytes=MAX_FILE_SIZE_BYTES),
    )
    limited_request = Request(request.scope, receive)
    media = Media(store_id=store_id, uploader_agent_id=agent_id, uploader_visitor_id=visitor_id)
    # The parser spools to a temporary file without a name, which no exit path can leave behind.
    with translate_storage_errors():
        async with limited_request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("file_missing", "multipart field `file` must be a file")
            await store_upload(context, media, upload.file, clean_file_name(upload.filename or ""))
    return media


async def store_upload(context: AppContext, media: Media, file: BinaryIO, name: str) -> None:
    processed = await context.file_processor.process_file(file, name=name)
    media.kind = processed.file_format.kind
    media.mime = processed.file_format.mime
    media.name = match_extension(name, processed.file_format)
    media.size_bytes = get_file_size(processed.content)
    media.width, media.height = processed.width, processed.height
    media.page_count = processed.page_count
    media.created_at = now = context.clock.get_time()
    media.delete_after = now + UNUSED_UPLOAD_LIFETIME

    # The row comes first, so the deletion job finds the files even if this process is killed.
    async with begin_transaction(context.engine) as session:
        if media.uploader_visitor_id:
            await enforce_visitor_quotas(session, media=media, settings=context.settings, now=now)
        session.add(media)
    await write_media_files(context, media.id, processed)


async def write_media_files(context: AppContext, media_id: UUID, processed: ProcessedFile) -> None:
    storage = context.storage
    try:
        await asyncio.to_thread(
            storage.write_files, media_id, processed.content, processed.thumbnail
        )
        # An erasure during the write may have deleted the row before the files existed.
        async with begin_transaction(context.engine) as session:
            await get_media(session, media_id=media_id, now=context.clock.get_time())
    except (OSError, NotFoundError):
        with suppress(OSError):
            async with begin_transaction(context.engine) as session:
                await delete_media(session, media_ids=[media_id], storage=storage)
        raise
