"""Each function expects a provider that the caller has locked."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from harbour_jam.business.calendar.blocked_dates import inherit_blocked_dates
from harbour_jam.business.calendar.time_blocks import delete_time_blocks
from harbour_jam.business.profile.errors import TooManyOfferingsError
from harbour_jam.business.profile.photos import set_photos
from harbour_jam.business.profile.schemas import OfferingRequest, RoomRequest, ServiceRequest
from harbour_jam.core.errors import InvalidInputError, NotFoundError
from harbour_jam.media.attachments import detach_images
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Offering, Provider, Room, Service
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.providers.service import get_own_offering

MAX_OFFERING_COUNT = 40

OfferingClass = TypeVar("OfferingClass", Service, Room)


def save_service(
    session: Session,
    *,
    provider: Provider,
    service_id: UUID,
    request: ServiceRequest,
    now: datetime,
) -> None:
    stored_service = _find_offering(session, Service, provider=provider, offering_id=service_id)
    service = stored_service or Service(id=service_id, created_at=now)
    service.duration_min = request.duration_min
    service.price_hkd = request.price_hkd
    service.location_type = request.location_type
    _save_offering(service, provider=provider, request=request)
    if stored_service is None:
        inherit_blocked_dates(session, service, now=now)


def save_room(
    session: Session, *, provider: Provider, room_id: UUID, request: RoomRequest, now: datetime
) -> None:
    room = _find_offering(session, Room, provider=provider, offering_id=room_id)
    room = room or Room(id=room_id, photo_ids=[], created_at=now)
    set_photos(session, room, image_ids=request.photo_ids, owner_id=provider.user_id, now=now)
    room.room_type = request.type
    room.capacity = request.capacity
    room.amenities = list(request.amenities)
    room.price_hkd = request.hourly_hkd
    room.min_hours = request.min_hours
    room.max_hours = request.max_hours
    _save_offering(room, provider=provider, request=request)


def set_active(offering: Offering, *, provider: Provider, active: bool) -> None:
    """Show or hide offering. Either restores it from the archive."""
    offering.active = active
    offering.is_archived = False
    if sum(not other.is_archived for other in provider.offerings) > MAX_OFFERING_COUNT:
        raise TooManyOfferingsError(max_count=MAX_OFFERING_COUNT)
    update_search_index(provider)


def remove_offering(
    session: Session, *, provider: Provider, offering_id: UUID, now: datetime
) -> None:
    """Delete the offering, or archive it if a booking or any other row refers to it."""
    offering = get_own_offering(session, provider_id=provider.id, offering_id=offering_id)
    try:
        with session.begin_nested():
            session.execute(delete(Offering).where(Offering.id == offering_id))
            delete_time_blocks(session, resource_ids=[offering_id])
            detach_images(session, image_ids=offering.photo_ids, now=now)
    except IntegrityError:
        offering.active = False
        offering.is_archived = True
    session.expire(provider, ["offerings"])
    update_search_index(provider)


def _find_offering(
    session: Session, offering_class: type[OfferingClass], *, provider: Provider, offering_id: UUID
) -> OfferingClass | None:
    """Return the provider's offering, or None if offering_id is unused."""
    offering = session.get(Offering, offering_id)
    if offering is not None and offering.provider_id != provider.id:
        raise NotFoundError(entity_name="offering", entity_id=offering_id)
    if (offering_class is Room) != (provider.kind is ProviderKind.VENUE):
        raise InvalidInputError(
            field="kind", problem=f"kind={provider.kind} has no {offering_class.__name__}"
        )
    return offering if isinstance(offering, offering_class) else None


def _save_offering(offering: Offering, *, provider: Provider, request: OfferingRequest) -> None:
    offering.name = request.name
    offering.instant_booking = request.instant_booking
    offering.buffer_min = request.buffer_min
    offering.access_instructions = request.access_instructions
    if offering not in provider.offerings:
        provider.offerings.append(offering)
    set_active(offering, provider=provider, active=request.active)
