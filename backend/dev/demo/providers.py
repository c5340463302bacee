import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.photos import add_photo
from dev.demo.users import add_user, get_demo_user
from harbour_jam.availability.models import AvailabilityRule
from harbour_jam.gateways.container import Gateways
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.providers.models import Offering, Provider, Room, Service
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.users.models import UserRole

EVERY_DAY = (0, 1, 2, 3, 4, 5, 6)
# Each entry is (weekdays, opening hour, closing hour).
SCHEDULES: dict[str, list[tuple[tuple[int, ...], int, int]]] = {
    "part_time": [
        ((1,), 10, 12),
        ((2,), 14, 21),
        ((4,), 13, 17),
        ((4,), 18, 22),
        ((5,), 16, 22),
        ((6,), 10, 18),
    ],
    "afternoons": [(EVERY_DAY, 13, 19)],
    "after_school": [((1, 2, 3, 4, 5), 16, 21), ((6,), 9, 17)],
    "evenings": [((1, 2, 3, 4, 5), 18, 23), ((0, 6), 14, 22)],
    "studio": [((0, 2, 3, 4, 5, 6), 15, 23)],
    "weekends": [((0, 6), 11, 23), ((5,), 19, 23)],
    "daytime": [(EVERY_DAY, 10, 23)],
    "late": [(EVERY_DAY, 14, 2)],
    "always": [(EVERY_DAY, 0, 0)],
}
ROOM_DEFAULTS = {"min_hours": 1, "max_hours": 6}


def seed_providers(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        for kind in ProviderKind:
            path = Path(__file__).with_name(f"{kind}s.toml")
            for handle, fields in tomllib.loads(path.read_text(encoding="utf-8")).items():
                _add_provider(session, gateways.storage, kind, handle, fields, now)


def get_demo_provider(session: Session, handle: str) -> Provider:
    owner = get_demo_user(session, handle)
    return session.scalars(select(Provider).filter_by(user_id=owner.id)).one()


def get_demo_offering(session: Session, *, provider_handle: str, name: str) -> Offering:
    provider = get_demo_provider(session, provider_handle)
    return session.scalars(select(Offering).filter_by(provider_id=provider.id, name=name)).one()


def _add_provider(
    session: Session,
    storage: FileStorage,
    kind: ProviderKind,
    handle: str,
    fields: dict[str, Any],
    now: datetime,
) -> None:
    user = add_user(
        session, handle=handle, display_name=fields["name"], role=UserRole(kind), now=now
    )
    schedule_name = fields.pop("schedule")
    offering_fields = fields.pop("offerings")
    for entry in [fields, *offering_fields]:
        entry["photo_ids"] = [
            add_photo(session, storage, owner_id=user.id, artwork=artwork, now=now)
            for artwork in entry.pop("photos", [])
        ]
    access_instructions = fields.pop("access_instructions", "")
    provider = Provider(user_id=user.id, kind=kind, created_at=user.created_at, **fields)
    for index, entry in enumerate(offering_fields):
        offering = (
            Service(**entry) if kind is ProviderKind.MUSICIAN else Room(**ROOM_DEFAULTS | entry)
        )
        offering.access_instructions = access_instructions
        offering.created_at = user.created_at + timedelta(minutes=index)
        provider.offerings.append(offering)
    session.add(provider)
    session.flush()
    update_search_index(provider)
    for saved_offering in provider.offerings:
        session.add_all(_build_rules(saved_offering, schedule_name))


def _build_rules(offering: Offering, schedule_name: str) -> list[AvailabilityRule]:
    return [
        AvailabilityRule(
            offering_id=offering.id,
            weekday=weekday,
            start_time=time(opening_hour),
            end_time=time(closing_hour),
            slot_min=60,
        )
        for weekdays, opening_hour, closing_hour in SCHEDULES[schedule_name]
        for weekday in weekdays
    ]
