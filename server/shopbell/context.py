"""The objects that live as long as a process, and the dependencies that expose them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from starlette.requests import HTTPConnection

from shopbell.auth.identity_provider import IdentityProviderClient
from shopbell.auth.tokens import TokenCodec
from shopbell.clock import Clock
from shopbell.config import Settings
from shopbell.database import begin_transaction, create_database_engine
from shopbell.media.pdfs import PdfReader
from shopbell.media.processing import FileProcessor
from shopbell.media.signing import MediaUrlSigner
from shopbell.media.storage import MediaStorage
from shopbell.rate_limit import RateLimiter
from shopbell.realtime.hub import Hub


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    file_processor: FileProcessor
    hub: Hub
    identity_provider: IdentityProviderClient
    pdf_reader: PdfReader
    rate_limiter: RateLimiter
    signer: MediaUrlSigner
    storage: MediaStorage
    tokens: TokenCodec


def create_context(settings: Settings, clock: Clock) -> AppContext:
    tokens = TokenCodec(secret_key=settings.secret_key.get_secret_value(), clock=clock)
    pdf_reader = PdfReader()
    return AppContext(
        settings=settings,
        clock=clock,
        engine=create_database_engine(settings),
        file_processor=FileProcessor(pdf_reader),
        hub=Hub(),
        identity_provider=IdentityProviderClient(settings),
        pdf_reader=pdf_reader,
        rate_limiter=RateLimiter(clock),
        signer=MediaUrlSigner(public_url=settings.public_url, tokens=tokens, clock=clock),
        storage=MediaStorage(settings.media_directory),
        tokens=tokens,
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    """Dependencies of every request call this directly: FastAPI resolves each nested one anew."""
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with begin_transaction(context.engine) as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_request_time(request: Request) -> datetime:
    context = await get_context(request)
    return context.clock.get_time()


Now = Annotated[datetime, Depends(get_request_time)]


async def limit_new_sessions(request: Request, context: Context) -> None:
    context.rate_limiter.count_request(
        limit_name="sessions_per_minute",
        limit=context.settings.sessions_per_minute,
        key=(request.url.path, request.client.host if request.client else None),
    )
