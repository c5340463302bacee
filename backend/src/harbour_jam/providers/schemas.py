from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from harbour_jam.core.schemas import ApiModel
from harbour_jam.media.schemas import Photo, build_first_photo, build_photo
from harbour_jam.providers.codes import (
    Amenity,
    Category,
    District,
    Instrument,
    LocationType,
    ProviderKind,
    RoomType,
)
from harbour_jam.providers.models import Provider, Room
from harbour_jam.providers.price_rules import PriceRule

MAX_SESSION_HOURS = 24


class OfferingSelection(ApiModel):
    """Exactly one of serviceId and roomId. hours applies to a room."""

    service_id: UUID | None = None
    room_id: UUID | None = None
    hours: Annotated[int, Field(ge=1, le=MAX_SESSION_HOURS)] | None = None

    @model_validator(mode="after")
    def require_one_offering(self) -> Self:
        if (self.service_id is None) == (self.room_id is None):
            raise ValueError("exactly one of serviceId and roomId is required")
        return self

    @property
    def offering_id(self) -> UUID:
        offering_id = self.service_id or self.room_id
        assert offering_id is not None
        return offering_id


class ProviderSummary(ApiModel):
    id: UUID
    user_id: UUID
    kind: ProviderKind
    name: str
    verified: bool
    categories: list[Category]
    instruments: list[Instrument]
    experience_years: int | None
    district: District
    rating_avg: float
    rating_count: int
    photo: Photo | None


class ServiceResponse(ApiModel):
    id: UUID
    name: str
    duration_min: int
    price_hkd: int
    location_type: LocationType
    instant_booking: bool


class RoomResponse(ApiModel):
    id: UUID
    name: str
    type: RoomType
    capacity: int
    amenities: list[Amenity]
    hourly_hkd: int
    price_rules: list[PriceRule]
    min_hours: int
    max_hours: int
    instant_booking: bool
    photos: list[Photo]


def build_provider_summary(provider: Provider) -> ProviderSummary:
    return ProviderSummary(
        id=provider.id,
        user_id=provider.user_id,
        kind=provider.kind,
        name=provider.name,
        verified=provider.verified,
        categories=provider.categories,
        instruments=provider.instruments,
        experience_years=provider.experience_years,
        district=provider.district,
        rating_avg=provider.rating_avg,
        rating_count=provider.rating_count,
        photo=build_first_photo(provider.photo_ids),
    )


def build_room_response(room: Room) -> RoomResponse:
    return RoomResponse(
        id=room.id,
        name=room.name,
        type=room.room_type,
        capacity=room.capacity,
        amenities=room.amenities,
        hourly_hkd=room.price_hkd,
        price_rules=room.price_rules,
        min_hours=room.min_hours,
        max_hours=room.max_hours,
        instant_booking=room.instant_booking,
        photos=[build_photo(photo_id) for photo_id in room.photo_ids],
    )
