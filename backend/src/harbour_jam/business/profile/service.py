from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.business.profile.photos import set_photos
from harbour_jam.business.profile.schemas import CreateBusinessRequest, ProfileRequest
from harbour_jam.core.errors import InvalidInputError
from harbour_jam.providers.codes import ProviderKind, RoomType
from harbour_jam.providers.models import Provider
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.providers.service import find_user_provider
from harbour_jam.users.models import User, UserRole


def create_provider(
    session: Session, *, user_id: UUID, request: CreateBusinessRequest, now: datetime
) -> Provider:
    """Make user_id a provider, or return their existing profile unchanged."""
    user = session.get_one(User, user_id, with_for_update={"key_share": True})
    if existing_provider := find_user_provider(session, user_id=user_id):
        return existing_provider
    provider = Provider(
        user_id=user_id, kind=request.kind, created_at=now, photo_ids=[], offerings=[]
    )
    update_profile(session, provider=provider, request=request, now=now)
    session.add(provider)
    if user.role is UserRole.CLIENT:
        user.role = UserRole(request.kind)
    session.flush()
    return provider


def update_profile(
    session: Session, *, provider: Provider, request: ProfileRequest, now: datetime
) -> None:
    is_venue = provider.kind is ProviderKind.VENUE
    if any(isinstance(category, RoomType) != is_venue for category in request.categories):
        raise InvalidInputError(field="categories", problem=f"must match kind={provider.kind}")
    if is_venue and not request.address:
        raise InvalidInputError(field="address", problem="a venue requires an address")
    set_photos(session, provider, image_ids=request.photo_ids, owner_id=provider.user_id, now=now)
    provider.name = request.name
    provider.bio = request.bio
    provider.categories = list(request.categories)
    provider.instruments = list(request.instruments)
    provider.experience_years = request.experience_years
    provider.district = request.district
    provider.address = request.address
    update_search_index(provider)
