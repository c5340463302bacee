from collections.abc import Sequence
from datetime import date, datetime
from itertools import groupby
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.availability.calendars import load_calendars
from harbour_jam.availability.policy import generate_slot_starts
from harbour_jam.providers.models import Offering
from harbour_jam.providers.policy import resolve_duration


def find_next_starts(
    session: Session,
    *,
    offerings: Sequence[Offering],
    first_date: date,
    last_date: date,
    viewer_id: UUID,
    now: datetime,
    hours: int | None = None,
) -> dict[UUID, list[datetime]]:
    """Return, by offering id, the starts on its first date that has any. Others are omitted."""
    calendars = load_calendars(
        session,
        offerings=offerings,
        first_date=first_date,
        last_date=last_date,
        viewer_id=viewer_id,
        now=now,
    )
    starts_by_offering_id = {}
    for offering in offerings:
        starts = generate_slot_starts(
            calendars[offering.id],
            duration=resolve_duration(offering, hours=hours),
            first_date=first_date,
            last_date=last_date,
            now=now,
        )
        for _, first_date_starts in groupby(starts, key=datetime.date):
            starts_by_offering_id[offering.id] = list(first_date_starts)
            break
    return starts_by_offering_id
