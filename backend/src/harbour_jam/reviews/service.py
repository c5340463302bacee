from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.core.pagination import PageRequest
from harbour_jam.providers.models import Provider
from harbour_jam.reviews.models import Review


def list_reviews(session: Session, *, provider_id: UUID, page: PageRequest) -> Sequence[Review]:
    return session.scalars(
        select(Review)
        .where(Review.provider_id == provider_id)
        .options(joinedload(Review.author, innerjoin=True))
        .order_by(Review.created_at.desc(), Review.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def recompute_rating(session: Session, *, provider_id: UUID) -> None:
    provider = session.get_one(Provider, provider_id, with_for_update={"key_share": True})
    provider.rating_count, provider.rating_avg = session.execute(
        select(func.count(), func.coalesce(func.avg(Review.stars), 0)).where(
            Review.provider_id == provider_id
        )
    ).one()
