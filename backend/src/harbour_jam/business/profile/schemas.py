from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import (
    LongText,
    Name,
    PriceHkd,
    ShortText,
)
from harbour_jam.media.schemas import Photo
from harbour_jam.payouts.schemas import PayoutAccountResponse
from harbour_jam.providers.codes import (
    Amenity,
    Category,
    District,
    Instrument,
    LocationType,
    ProviderKind,
    RoomType,
)
from harbour_jam.providers.schemas import (
    MAX_SESSION_HOURS,
    ProviderSummary,
    RoomResponse,
    ServiceResponse,
)

MAX_PHOTO_COUNT = 9
MAX_BUFFER_MIN = 240
MAX_CODE_COUNT = 30

Item = TypeVar("Item")


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


CodeList = Annotated[
    list[Item], Field(max_length=MAX_CODE_COUNT), AfterValidator(remove_duplicates)
]
PhotoIds = Annotated[
    list[UUID], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
]


class ProfileRequest(ApiModel):
    name: Name
    bio: LongText = ""
    categories: Annotated[CodeList[Category], Field(min_length=1)]
    instruments: CodeList[Instrument] = []
    experience_years: Annotated[int, Field(ge=0, le=99)] | None = None
    district: District
    address: ShortText = ""
    photo_ids: PhotoIds = []


class CreateBusinessRequest(ProfileRequest):
    kind: ProviderKind


class OfferingRequest(ApiModel):
    name: Name
    instant_booking: bool = True
    buffer_min: Annotated[int, Field(ge=0, le=MAX_BUFFER_MIN)] = 0
    access_instructions: LongText = ""
    active: bool = True


class ServiceRequest(OfferingRequest):
    duration_min: Annotated[int, Field(ge=15, le=MAX_SESSION_HOURS * 60)]
    price_hkd: PriceHkd
    location_type: LocationType = LocationType.PROVIDER


class RoomRequest(OfferingRequest):
    type: RoomType
    capacity: Annotated[int, Field(ge=1, le=5000)]
    amenities: CodeList[Amenity] = []
    hourly_hkd: PriceHkd
    min_hours: Annotated[int, Field(ge=1, le=MAX_SESSION_HOURS)]
    max_hours: Annotated[int, Field(ge=1, le=MAX_SESSION_HOURS)]
    photo_ids: PhotoIds = []

    @field_validator("max_hours")
    @classmethod
    def require_ordered_hours(cls, max_hours: int, info: ValidationInfo) -> int:
        if max_hours < info.data.get("min_hours", 1):
            raise ValueError("maxHours must not be less than minHours")
        return max_hours


class OfferingStateRequest(ApiModel):
    active: bool


class OfferingSettings(ApiModel):
    """The fields of an offering that only its provider sees."""

    buffer_min: int
    access_instructions: str
    active: bool
    is_archived: bool
    has_hours: bool


class OwnService(OfferingSettings, ServiceResponse):
    pass


class OwnRoom(OfferingSettings, RoomResponse):
    pass


class SetupStep(StrEnum):
    OFFERING = "offering"
    HOURS = "hours"
    ADDRESS = "address"
    PHOTO = "photo"
    PAYOUT_ACCOUNT = "payout_account"
    VERIFICATION = "verification"


class ChecklistItem(ApiModel):
    step: SetupStep
    is_done: bool


class BusinessResponse(ProviderSummary):
    """isBookable means that an active offering has weekly hours."""

    bio: str
    address: str
    photos: list[Photo]
    services: list[OwnService]
    rooms: list[OwnRoom]
    payout_account: PayoutAccountResponse | None
    fee_percent: int
    is_bookable: bool
    checklist: list[ChecklistItem]


class BusinessLookup(ApiModel):
    """business is null unless the caller is a provider."""

    business: BusinessResponse | None
