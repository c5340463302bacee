from datetime import timedelta

from harbour_jam.core.errors import InvalidInputError
from harbour_jam.providers.models import Offering, Room, Service


def resolve_duration(offering: Offering, *, hours: int | None = None) -> timedelta:
    """Return a service's fixed length, or hours of a room, which defaults to its minimum."""
    if isinstance(offering, Service):
        return timedelta(minutes=offering.duration_min)
    assert isinstance(offering, Room)
    if hours is None:
        return timedelta(hours=offering.min_hours)
    if not offering.min_hours <= hours <= offering.max_hours:
        raise InvalidInputError(
            field="hours",
            problem=f"{hours} is outside the range {offering.min_hours}-{offering.max_hours}",
        )
    return timedelta(hours=hours)
