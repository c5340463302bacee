from collections.abc import Sequence
from datetime import datetime

from harbour_jam.discovery.schemas import ProviderCard, ProviderProfile, RoomStatistics
from harbour_jam.media.schemas import build_photo
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Offering, Provider, Room, Service
from harbour_jam.providers.schemas import build_provider_summary, build_room_response

MAX_CARD_STARTS = 4


def build_provider_card(
    provider: Provider, *, offerings: Sequence[Offering], starts: Sequence[datetime]
) -> ProviderCard:
    """starts is sorted and in Hong Kong time. The card shows those of the first date."""
    first_date_starts = [start for start in starts if start.date() == starts[0].date()]
    return ProviderCard(
        **dict(build_provider_summary(provider)),
        from_price_hkd=min(offering.price_hkd for offering in offerings),
        instant_booking=any(offering.instant_booking for offering in offerings),
        rooms=_build_room_statistics(offerings),
        next_starts=first_date_starts[:MAX_CARD_STARTS],
    )


def build_provider_profile(provider: Provider) -> ProviderProfile:
    offerings = [offering for offering in provider.offerings if offering.active]
    return ProviderProfile(
        **dict(build_provider_summary(provider)),
        bio=provider.bio,
        address=provider.address if provider.kind is ProviderKind.VENUE else None,
        photos=[build_photo(photo_id) for photo_id in provider.photo_ids],
        services=[offering for offering in offerings if isinstance(offering, Service)],
        rooms=[build_room_response(room) for room in offerings if isinstance(room, Room)],
    )


def _build_room_statistics(offerings: Sequence[Offering]) -> RoomStatistics | None:
    capacities = [offering.capacity for offering in offerings if isinstance(offering, Room)]
    if not capacities:
        return None
    return RoomStatistics(
        count=len(capacities), min_capacity=min(capacities), max_capacity=max(capacities)
    )
