from typing import Annotated

from fastapi import APIRouter, Query

from shopbell.auth.dependencies import StoreMember
from shopbell.context import Session
from shopbell.search import service
from shopbell.search.schemas import SearchQuery, SearchResultList

router = APIRouter(tags=["search"])


@router.get("/stores/{store_id}/search")
async def search_store(
    form: Annotated[SearchQuery, Query()], membership: StoreMember, session: Session
) -> SearchResultList:
    """Searches customer names, emails and message text, ignoring letter case and accents."""
    results = await service.search_store(session, membership=membership, query=form.query)
    return SearchResultList(items=results)
