from sqlalchemy.orm import Session, sessionmaker

from dev.demo.booking_outcomes import seed_booking_outcomes, seed_pending_changes
from dev.demo.bookings import seed_upcoming_bookings
from dev.demo.business import seed_calendars, seed_payouts
from dev.demo.events import seed_events
from dev.demo.flags import seed_flags
from dev.demo.history import seed_booking_history
from dev.demo.inboxes import seed_inbox_states
from dev.demo.providers import seed_providers
from dev.demo.series import seed_weekly_series
from dev.demo.threads import seed_threads
from dev.demo.users import seed_clients
from dev.demo.verifications import seed_verifications
from dev.demo.weather import seed_weather
from harbour_jam.gateways.container import Gateways

SEED_STEPS = (
    seed_clients,
    seed_providers,
    seed_booking_history,
    seed_booking_outcomes,
    seed_weather,
    seed_upcoming_bookings,
    seed_pending_changes,
    seed_calendars,
    seed_events,
    seed_weekly_series,
    seed_payouts,
    seed_threads,
    seed_verifications,
    seed_flags,
    seed_inbox_states,
)


def seed_demo_data(session_factory: sessionmaker[Session], gateways: Gateways) -> None:
    now = gateways.get_current_time()
    for seed_step in SEED_STEPS:
        seed_step(session_factory, gateways, now)
