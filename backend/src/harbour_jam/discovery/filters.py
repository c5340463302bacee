"""Translates a search into SQL. Free slots are checked afterwards, in search.py."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select

from harbour_jam.availability.models import AvailabilityRule
from harbour_jam.availability.policy import ONE_DAY, get_weekday
from harbour_jam.discovery.schemas import SearchQuery, SearchSort
from harbour_jam.providers.codes import MusicianCategory, RoomType
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.providers.search_terms import parse_search_terms


def build_offering_conditions(query: SearchQuery) -> list[ColumnElement[bool]]:
    """Return the conditions that one and the same offering must meet."""
    conditions: list[ColumnElement[bool]] = [Offering.active.expression]
    if isinstance(query.category, RoomType):
        conditions.append(Offering.__table__.c.room_type == query.category)
    if query.min_price_hkd is not None:
        conditions.append(Offering.price_hkd >= query.min_price_hkd)
    if query.max_price_hkd is not None:
        conditions.append(Offering.price_hkd <= query.max_price_hkd)
    if query.date:
        conditions.append(_build_open_condition(query.date))
    return conditions


def select_provider_ids(query: SearchQuery) -> Select[UUID]:
    """Select the ids of the matching providers, in the order of query.sort."""
    matching_offerings = select(Offering.id).where(
        Offering.provider_id == Provider.id, *build_offering_conditions(query)
    )
    from_price = matching_offerings.with_only_columns(func.min(Offering.price_hkd))
    return (
        select(Provider.id)
        .where(*_build_provider_conditions(query), matching_offerings.exists())
        .order_by(_build_ordering(query.sort, from_price.scalar_subquery()), Provider.id)
    )


def _build_open_condition(local_date: date) -> ColumnElement[bool]:
    """Exclude offerings without opening hours on local_date, whose calendars need no check."""
    starts_on_date = AvailabilityRule.weekday == get_weekday(local_date)
    runs_into_date = (AvailabilityRule.weekday == get_weekday(local_date - ONE_DAY)) & (
        AvailabilityRule.end_time <= AvailabilityRule.start_time
    )
    return exists().where(
        AvailabilityRule.offering_id == Offering.id, starts_on_date | runs_into_date
    )


def _build_provider_conditions(query: SearchQuery) -> list[ColumnElement[bool]]:
    conditions = [Provider.is_listed.expression, *_build_text_conditions(query.text)]
    if query.kind:
        conditions.append(Provider.kind == query.kind)
    if query.district:
        conditions.append(Provider.district.in_(query.district))
    if isinstance(query.category, MusicianCategory):
        conditions.append(Provider.categories.contains([query.category]))
    return conditions


def _build_text_conditions(text: str) -> list[ColumnElement[bool]]:
    terms = parse_search_terms(text)
    conditions = [
        Provider.search_text.contains(word, autoescape=True) for word in terms.other_words
    ]
    if terms.concepts:
        conditions.append(Provider.search_concepts.contains(sorted(terms.concepts)))
    for place_name, districts in terms.districts_by_place_name.items():
        # A place name can also be a provider's name, as Jordan is.
        is_named_so = Provider.search_name.contains(place_name, autoescape=True)
        conditions.append(Provider.district.in_(districts) | is_named_so)
    return conditions


def _build_ordering(sort: SearchSort, from_price: ColumnElement[int]) -> ColumnElement[Any]:
    match sort:
        case SearchSort.RATING:
            return Provider.ranking_score.desc()
        case SearchSort.REVIEW_COUNT:
            return Provider.rating_count.desc()
        case SearchSort.PRICE_ASCENDING:
            return from_price.asc()
        case SearchSort.PRICE_DESCENDING:
            return from_price.desc()
