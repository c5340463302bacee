from datetime import time
from itertools import count

from harbour_jam.availability.models import AvailabilityRule
from harbour_jam.providers.codes import District, ProviderKind, RoomType
from harbour_jam.providers.models import Provider, Room, Service
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.users.models import User, UserRole

SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(7)
ALWAYS_OPEN = tuple((weekday, "00:00", "00:00", 60) for weekday in range(7))


class Factory:
    """Inserts rows with usable defaults. Keyword arguments override columns."""

    def __init__(self, session_factory, clock):
        self._session_factory = session_factory
        self._clock = clock
        self._user_numbers = count(1)

    def insert_row(self, row):
        with self._session_factory.begin() as session:
            session.add(row)
        return row

    def update_row(self, row, **columns):
        with self._session_factory.begin() as session:
            stored_row = session.get_one(type(row), row.id)
            for name, value in columns.items():
                setattr(stored_row, name, value)

    def create_user(self, **columns):
        number = next(self._user_numbers)
        defaults = {
            "email": f"user{number}@example.com",
            "handle": f"user{number}",
            "display_name": f"User {number}",
            "created_at": self._clock.now,
        }
        return self.insert_row(User(**defaults | columns))

    def create_provider(self, *, kind=ProviderKind.MUSICIAN, user=None, **columns):
        defaults = {
            "user_id": (user or self.create_user(role=UserRole(kind))).id,
            "kind": kind,
            "name": "Carmen Leung" if kind is ProviderKind.MUSICIAN else "Dockside Studios",
            "categories": ["teacher"] if kind is ProviderKind.MUSICIAN else [],
            "district": District.KWUN_TONG,
            "address": "1 Example Road",
            "created_at": self._clock.now,
        }
        return self.insert_row(Provider(**defaults | columns))

    def create_service(self, provider=None, *, rules=ALWAYS_OPEN, **columns):
        """Each rule is (weekday, start, end, slot_min)."""
        defaults = {"name": "Private session", "duration_min": 60, "price_hkd": 400}
        service = Service(**defaults | columns)
        return self._add_offering(provider or self.create_provider(), service, rules)

    def create_room(self, provider=None, *, rules=ALWAYS_OPEN, **columns):
        defaults = {
            "name": "Room A",
            "room_type": RoomType.BAND,
            "capacity": 6,
            "amenities": [],
            "price_hkd": 200,
            "min_hours": 1,
            "max_hours": 6,
        }
        venue = provider or self.create_provider(kind=ProviderKind.VENUE)
        return self._add_offering(venue, Room(**defaults | columns), rules)

    def get_owner(self, offering):
        with self._session_factory.begin() as session:
            return session.get_one(User, offering.provider.user_id)

    def _add_offering(self, provider, offering, rules):
        offering.created_at = self._clock.now
        with self._session_factory.begin() as session:
            stored_provider = session.get_one(Provider, provider.id)
            stored_provider.offerings.append(offering)
            session.flush()
            update_search_index(stored_provider)
            session.add_all(
                AvailabilityRule(
                    offering_id=offering.id,
                    weekday=weekday,
                    start_time=time.fromisoformat(start),
                    end_time=time.fromisoformat(end),
                    slot_min=slot_min,
                )
                for weekday, start, end, slot_min in rules
            )
        return offering
