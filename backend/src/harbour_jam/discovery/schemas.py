from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from harbour_jam.core.pagination import DEFAULT_PAGE_SIZE, MAX_OFFSET, MAX_PAGE_SIZE, Page
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import AmountHkd, CalendarDate, constrain_text
from harbour_jam.media.schemas import Photo
from harbour_jam.providers.codes import Category, District, ProviderKind
from harbour_jam.providers.schemas import ProviderSummary, RoomResponse, ServiceResponse


class SearchSort(StrEnum):
    RATING = "rating"
    REVIEW_COUNT = "review_count"
    PRICE_ASCENDING = "price_ascending"
    PRICE_DESCENDING = "price_descending"


class SearchQuery(ApiModel):
    """Prices are per session for a service and per hour for a room."""

    kind: ProviderKind | None = None
    text: Annotated[str, constrain_text(max_length=100)] = ""
    category: Category | None = None
    district: Annotated[list[District], Field(max_length=len(District))] = []
    min_price_hkd: AmountHkd | None = None
    max_price_hkd: AmountHkd | None = None
    date: CalendarDate | None = None
    sort: SearchSort = SearchSort.RATING
    offset: Annotated[int, Field(ge=0, le=MAX_OFFSET)] = 0
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class RoomStatistics(ApiModel):
    count: int
    min_capacity: int
    max_capacity: int


class ProviderCard(ProviderSummary):
    """The added fields describe only the services or rooms that match the filters."""

    from_price_hkd: int
    instant_booking: bool
    rooms: RoomStatistics | None
    next_starts: list[datetime]


class SearchResponse(Page[ProviderCard]):
    """totalCount is a lower bound unless isTotalExact."""

    total_count: int
    is_total_exact: bool


class ProviderProfile(ProviderSummary):
    bio: str
    address: str | None
    photos: list[Photo]
    services: list[ServiceResponse]
    rooms: list[RoomResponse]
