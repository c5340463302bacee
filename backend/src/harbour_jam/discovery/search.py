from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, select
from sqlalchemy.orm import Session, defer

from harbour_jam.availability.next_slots import find_next_starts
from harbour_jam.availability.policy import MAX_LEAD_TIME, MIN_LEAD_TIME
from harbour_jam.core.hong_kong_time import get_local_date
from harbour_jam.discovery.filters import build_offering_conditions, select_provider_ids
from harbour_jam.discovery.responses import build_provider_card
from harbour_jam.discovery.schemas import SearchQuery, SearchResponse
from harbour_jam.providers.models import Offering, Provider

# Counting every match would take longer than finding a page. It exceeds the largest page size.
COUNT_LIMIT = 100
# A date search checks this many providers more than it needs, because some are fully booked.
SPARE_CANDIDATE_COUNT = 4
MAX_BATCH_SIZE = 1000
# Most providers are free within the first horizon, so few need a longer one.
NEXT_START_HORIZONS = (timedelta(days=1), timedelta(days=8), timedelta(days=60))

_PROVIDERS_QUERY = select(Provider).where(Provider.id == any_(bindparam("provider_ids")))
_OFFERINGS_QUERY = (
    select(Offering)
    .where(Offering.provider_id == any_(bindparam("provider_ids")))
    .options(defer(Offering.price_rules, raiseload=True), defer(Offering.photo_ids, raiseload=True))
)


@dataclass(kw_only=True)
class Match:
    provider_id: UUID
    offerings: list[Offering]
    next_starts: list[datetime] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class MatchPage:
    matches: list[Match]
    total_count: int
    is_total_exact: bool = True


def search_providers(
    session: Session, *, query: SearchQuery, viewer_id: UUID, now: datetime
) -> SearchResponse:
    if query.date is None:
        page = _find_matches(session, query=query, viewer_id=viewer_id, now=now)
    else:
        page = _find_free_matches(
            session, query=query, free_date=query.date, viewer_id=viewer_id, now=now
        )
    provider_ids = [match.provider_id for match in page.matches]
    providers = {
        provider.id: provider
        for provider in session.scalars(_PROVIDERS_QUERY, {"provider_ids": provider_ids})
    }
    next_offset = query.offset + query.limit
    return SearchResponse(
        items=[
            build_provider_card(
                providers[match.provider_id], offerings=match.offerings, starts=match.next_starts
            )
            for match in page.matches
        ],
        next_offset=next_offset if next_offset < page.total_count else None,
        total_count=page.total_count,
        is_total_exact=page.is_total_exact,
    )


def _find_matches(
    session: Session, *, query: SearchQuery, viewer_id: UUID, now: datetime
) -> MatchPage:
    conditions = build_offering_conditions(query, now=now)
    max_count = query.offset + COUNT_LIMIT
    provider_ids = session.scalars(select_provider_ids(query, conditions).limit(max_count)).all()
    page_ids = provider_ids[query.offset : query.offset + query.limit]
    matches = _load_matches(session, conditions, provider_ids=page_ids)
    first_date = get_local_date(now + MIN_LEAD_TIME)
    for horizon in NEXT_START_HORIZONS:
        _fill_next_starts(
            session,
            matches=[match for match in matches if not match.next_starts],
            first_date=first_date,
            last_date=first_date + horizon,
            viewer_id=viewer_id,
            now=now,
        )
    return MatchPage(
        matches=matches, total_count=len(provider_ids), is_total_exact=len(provider_ids) < max_count
    )


def _find_free_matches(
    session: Session, *, query: SearchQuery, free_date: date, viewer_id: UUID, now: datetime
) -> MatchPage:
    if not get_local_date(now + MIN_LEAD_TIME) <= free_date <= get_local_date(now + MAX_LEAD_TIME):
        return MatchPage(matches=[], total_count=0)
    conditions = build_offering_conditions(query, now=now)
    id_query = select_provider_ids(query, conditions)
    page_end = query.offset + query.limit
    free_matches: list[Match] = []
    # Calendars are checked in growing batches, and only until the next page is known to exist.
    batch_size = min(page_end + SPARE_CANDIDATE_COUNT, MAX_BATCH_SIZE)
    checked_count, has_unchecked = 0, True
    while has_unchecked and len(free_matches) <= page_end:
        batch_ids = session.scalars(id_query.offset(checked_count).limit(batch_size)).all()
        checked_count += batch_size
        has_unchecked = len(batch_ids) == batch_size
        matches = _load_matches(session, conditions, provider_ids=batch_ids)
        _fill_next_starts(
            session,
            matches=matches,
            first_date=free_date,
            last_date=free_date,
            viewer_id=viewer_id,
            now=now,
        )
        free_matches += [match for match in matches if match.next_starts]
        batch_size = min(2 * batch_size, MAX_BATCH_SIZE)
    return MatchPage(
        matches=free_matches[query.offset : page_end],
        total_count=len(free_matches),
        is_total_exact=not has_unchecked,
    )


def _load_matches(
    session: Session,
    offering_conditions: Sequence[ColumnElement[bool]],
    *,
    provider_ids: Sequence[UUID],
) -> list[Match]:
    offerings = defaultdict(list)
    for offering in session.scalars(
        _OFFERINGS_QUERY.where(*offering_conditions), {"provider_ids": provider_ids}
    ):
        offerings[offering.provider_id].append(offering)
    return [
        Match(provider_id=provider_id, offerings=offerings[provider_id])
        for provider_id in provider_ids
        if provider_id in offerings
    ]


def _fill_next_starts(
    session: Session,
    *,
    matches: Sequence[Match],
    first_date: date,
    last_date: date,
    viewer_id: UUID,
    now: datetime,
) -> None:
    if not matches:
        return
    starts = find_next_starts(
        session,
        offerings=[offering for match in matches for offering in match.offerings],
        first_date=first_date,
        last_date=last_date,
        viewer_id=viewer_id,
        now=now,
    )
    for match in matches:
        match.next_starts = sorted(
            {start for offering in match.offerings for start in starts.get(offering.id, [])}
        )
