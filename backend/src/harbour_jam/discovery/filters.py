"""Translates a search into SQL. Free slots are checked afterwards, in search.py."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select

from harbour_jam.availability.candidates import build_candidate_condition
from harbour_jam.discovery.schemas import SearchQuery, SearchSort
from harbour_jam.providers.codes import MusicianCategory, RoomType
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.providers.search_terms import parse_search_terms

_PRICE_ORDERINGS = {
    SearchSort.PRICE_ASCENDING: func.min(Offering.price_hkd).asc(),
    SearchSort.PRICE_DESCENDING: func.min(Offering.price_hkd).desc(),
}


def build_offering_conditions(query: SearchQuery, *, now: datetime) -> list[ColumnElement[bool]]:
    """Return the conditions that one and the same offering must meet."""
    conditions: list[ColumnElement[bool]] = [Offering.active.expression]
    if isinstance(query.category, RoomType):
        conditions.append(Offering.__table__.c.room_type == query.category)
    if query.min_price_hkd is not None:
        conditions.append(Offering.price_hkd >= query.min_price_hkd)
    if query.max_price_hkd is not None:
        conditions.append(Offering.price_hkd <= query.max_price_hkd)
    if query.date:
        conditions.append(build_candidate_condition(query.date, now=now))
    return conditions


def select_provider_ids(
    query: SearchQuery, offering_conditions: Sequence[ColumnElement[bool]]
) -> Select[UUID]:
    """Select the ids of the matching providers, in the order of query.sort."""
    id_query = select(Provider.id).where(*_build_provider_conditions(query))
    if query.sort in _PRICE_ORDERINGS:
        return (
            id_query.join(Provider.offerings)
            .where(*offering_conditions)
            .group_by(Provider.id)
            .order_by(_PRICE_ORDERINGS[query.sort], Provider.id)
        )
    score = Provider.ranking_score if query.sort is SearchSort.RATING else Provider.rating_count
    # Sorting in a subquery lets PostgreSQL stop checking offerings once it reaches the limit.
    ranked = (
        id_query.add_columns(score.label("score")).order_by(score.desc(), Provider.id).subquery()
    )
    return (
        select(ranked.c.id)
        .where(exists().where(Offering.provider_id == ranked.c.id, *offering_conditions))
        .order_by(ranked.c.score.desc(), ranked.c.id)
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
