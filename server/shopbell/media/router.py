import asyncio
import os
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import FileResponse

from shopbell.auth.dependencies import CurrentAgent, StoreMember
from shopbell.auth.tokens import Audience
from shopbell.context import Context, Now, Session
from shopbell.errors import NotFoundError, UnauthorizedError
from shopbell.media import formats, service
from shopbell.media.models import Media, MediaKind
from shopbell.media.schemas import Attachment, StoredAttachment
from shopbell.media.storage import translate_storage_errors
from shopbell.media.uploads import receive_upload
from shopbell.widget.dependencies import CurrentVisitor

MAX_PAGE_RENDERS_PER_MINUTE = 300
DOWNLOAD_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_FORM_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
# An `UploadFile` parameter would make FastAPI read the whole body before authentication.
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
    }
}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}
}

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def upload_media(
    request: Request, membership: StoreMember, context: Context, session: Session
) -> Attachment:
    """Send the response back in a message's `attachments` within 24 hours."""
    await session.close()
    media = await receive_upload(
        request, context, store_id=membership.store_id, agent_id=membership.agent_id
    )
    return context.signer.sign_attachment(StoredAttachment.model_validate(media))


@router.post("/widget/media", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def upload_visitor_media(
    request: Request, visitor: CurrentVisitor, context: Context, session: Session
) -> Attachment:
    """Send the response back in a message's `attachments` within 24 hours."""
    await session.close()
    context.rate_limiter.count_request(
        limit_name="visitor_uploads_per_minute",
        limit=context.settings.visitor_uploads_per_minute,
        key=visitor.id,
    )
    media = await receive_upload(request, context, store_id=visitor.store_id, visitor_id=visitor.id)
    return context.signer.sign_attachment(StoredAttachment.model_validate(media))


@router.get("/media/{media_id}/url")
async def renew_media_url(
    media_id: UUID, principal: CurrentAgent, context: Context, session: Session, now: Now
) -> Attachment:
    media = await service.get_member_media(session, principal=principal, media_id=media_id, now=now)
    return context.signer.sign_attachment(StoredAttachment.model_validate(media))


async def get_signed_media(
    media_id: UUID, context: Context, session: Session, now: Now, token: str = ""
) -> Media:
    if context.tokens.decode_token(Audience.MEDIA, token).subject_id != media_id:
        raise UnauthorizedError("token_invalid", f"the token is not valid for media_id={media_id}")
    media = await service.get_media(session, media_id=media_id, now=now)
    # Slow storage or a slow render must not occupy a database connection.
    await session.close()
    return media


SignedMedia = Annotated[Media, Depends(get_signed_media)]


@router.get("/media/{media_id}", response_class=FileResponse, responses=FILE_RESPONSES)
async def download_media(media: SignedMedia, context: Context) -> FileResponse:
    """The attachment's `url`. Supports Range."""
    path = context.storage.get_content_path(media.id)
    is_inline = media.kind != MediaKind.DOCUMENT or media.mime == formats.PDF.mime
    return FileResponse(
        path,
        stat_result=await get_file_status(path),
        # An explicit header keeps Starlette from declaring every text file to be UTF-8.
        headers=DOWNLOAD_HEADERS | {"Content-Type": media.mime},
        filename=media.name,
        content_disposition_type="inline" if is_inline else "attachment",
    )


@router.get("/media/{media_id}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
async def download_thumbnail(media: SignedMedia, context: Context) -> FileResponse:
    """The attachment's `thumbnail_url`: a JPEG of at most 800 pixels a side."""
    if media.kind != MediaKind.IMAGE:
        raise NotFoundError("thumbnail", media.id)
    path = context.storage.get_thumbnail_path(media.id)
    return FileResponse(
        path,
        stat_result=await get_file_status(path),
        headers=DOWNLOAD_HEADERS,
        media_type=formats.JPEG.mime,
    )


@router.get(
    "/media/{media_id}/pages/{page_number}", response_class=Response, responses=FILE_RESPONSES
)
async def render_pdf_page(page_number: int, media: SignedMedia, context: Context) -> Response:
    """A page from 1 to `page_count` as a JPEG. `token` is that of the attachment's `url`."""
    if not 1 <= page_number <= (media.page_count or 0):
        raise NotFoundError("page", page_number)
    context.rate_limiter.count_request(
        limit_name="page_renders_per_minute", limit=MAX_PAGE_RENDERS_PER_MINUTE, key=media.id
    )
    with translate_storage_errors():
        image = await context.pdf_reader.render_page(
            context.storage.get_content_path(media.id), page_number=page_number
        )
    return Response(image, headers=DOWNLOAD_HEADERS, media_type=formats.JPEG.mime)


async def get_file_status(path: Path) -> os.stat_result:
    with translate_storage_errors():
        return await asyncio.to_thread(path.stat)
