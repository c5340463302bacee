from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, contains_eager

from harbour_jam.core.errors import NotFoundError
from harbour_jam.providers.models import Offering, Provider

_USER_PROVIDER_QUERY = select(Provider).where(Provider.user_id == bindparam("user_id"))
_BOOKABLE_OFFERING_QUERY = (
    select(Offering)
    .join(Offering.provider)
    .where(Offering.id == bindparam("offering_id"), Offering.active, Provider.is_listed)
    .options(contains_eager(Offering.provider))
)


def find_user_provider(session: Session, *, user_id: UUID) -> Provider | None:
    return session.scalar(_USER_PROVIDER_QUERY, {"user_id": user_id})


def lock_provider(session: Session, *, provider_id: UUID) -> Provider:
    """Serialise edits to a profile and its offerings. New bookings do not wait for this lock."""
    return session.get_one(
        Provider, provider_id, with_for_update={"key_share": True}, populate_existing=True
    )


def get_listed_provider(session: Session, *, provider_id: UUID) -> Provider:
    provider = session.get(Provider, provider_id)
    if provider is None or not provider.is_listed:
        raise NotFoundError(entity_name="provider", entity_id=provider_id)
    return provider


def get_bookable_offering(session: Session, *, offering_id: UUID) -> Offering:
    """Return an active offering of a listed provider, with the provider loaded."""
    offering = session.scalar(_BOOKABLE_OFFERING_QUERY, {"offering_id": offering_id})
    if offering is None:
        raise NotFoundError(entity_name="offering", entity_id=offering_id)
    return offering


def get_own_offering(session: Session, *, provider_id: UUID, offering_id: UUID) -> Offering:
    offering = session.get(Offering, offering_id)
    if offering is None or offering.provider_id != provider_id:
        raise NotFoundError(entity_name="offering", entity_id=offering_id)
    return offering
