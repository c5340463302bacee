from uuid import UUID

from fastapi import APIRouter

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.pagination import Page, Pagination
from harbour_jam.providers.service import get_listed_provider
from harbour_jam.reviews import service
from harbour_jam.reviews.schemas import ReviewResponse

router = APIRouter(tags=["reviews"])


@router.get("/providers/{provider_id}/reviews")
def list_reviews(
    provider_id: UUID, user: AuthenticatedUser, page: Pagination, session_factory: SessionFactory
) -> Page[ReviewResponse]:
    with session_factory.begin() as session:
        provider = get_listed_provider(session, provider_id=provider_id)
        reviews = service.list_reviews(session, provider_id=provider.id, page=page)
        return page.build_page([ReviewResponse.model_validate(review) for review in reviews])
