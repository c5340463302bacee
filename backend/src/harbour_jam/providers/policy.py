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


def calculate_price_hkd(offering: Offering, *, duration: timedelta) -> int:
    if isinstance(offering, Room):
        return offering.price_hkd * (duration // timedelta(hours=1))
    # A moved booking keeps its duration even if that of the service has been edited.
    return offering.price_hkd * duration // resolve_duration(offering)
