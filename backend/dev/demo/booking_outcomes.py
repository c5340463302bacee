"""One booking for each thing that can happen to it, produced by the real use cases."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.bookings import book_offering
from dev.demo.users import add_demo_card, get_demo_user
from harbour_jam.bookings.approvals import accept_request, decline_request
from harbour_jam.bookings.cancellation import cancel_booking
from harbour_jam.bookings.jobs import apply_booking_deadlines
from harbour_jam.bookings.models import Booking, ProblemReason
from harbour_jam.bookings.problems import decide_report, report_problem
from harbour_jam.bookings.queries import get_booking
from harbour_jam.bookings.refunds import quote_refund_hkd
from harbour_jam.bookings.rescheduling import reschedule_booking
from harbour_jam.bookings.schemas import RescheduleRequest
from harbour_jam.gateways.container import Gateways
from harbour_jam.notifications.models import Notification


@dataclass(frozen=True)
class OutcomeSeeder:
    session_factory: sessionmaker[Session]
    gateways: Gateways
    now: datetime

    def add_declined_request(self) -> None:
        booking = self.add_booking("jasonwong", "kenjimori", "Recording drummer", day_offset=-14)
        with self.session_factory.begin() as session:
            decline_request(
                session,
                booking_id=booking.id,
                user_id=booking.provider.user_id,
                starts_at=booking.starts_at,
                now=booking.created_at + timedelta(hours=2),
            )
        self.run_jobs(booking.created_at + timedelta(hours=2))

    def add_late_cancellation(self) -> None:
        booking = self.add_booking("jasonwong", "priyanair", "Vocal coaching", day_offset=-10)
        cancelled_at = booking.starts_at - timedelta(hours=30)
        refund_hkd = quote_refund_hkd(booking, user_id=booking.client_id, now=cancelled_at)
        with self.session_factory.begin() as session:
            cancel_booking(
                session,
                booking_id=booking.id,
                user_id=booking.client_id,
                expected_refund_hkd=refund_hkd,
                now=cancelled_at,
            )
        self.run_jobs(cancelled_at)

    def add_upheld_problem(self) -> None:
        booking = self.add_booking("jasonwong", "bennytsang", "Bass lesson", day_offset=-6)
        self.complete_bookings(booking)
        report = self.add_report(booking, "We started half an hour late.").problem_report
        assert report is not None
        decided_at = booking.ends_at + timedelta(hours=18)
        with self.session_factory.begin() as session:
            decide_report(session, report_id=report.id, refund_hkd=190, now=decided_at)
        self.run_jobs(decided_at)

    def add_recent_completions(self) -> None:
        lesson = self.add_booking(
            "jasonwong", "carmenleung", "Private guitar lesson", day_offset=-1
        )
        rehearsal = self.add_booking("wingsze", "block9", "Room A", day_offset=-1)
        self.complete_bookings(lesson, rehearsal)
        self.add_report(rehearsal, "上一隊 band 遲走，我哋等咗 40 分鐘先入到房。")

    def add_reschedule_request(self) -> None:
        assert self.gateways.payments is not None
        booking = self.add_booking(
            "fiona_tse", "carmenleung", "Studio session guitar", day_offset=18
        )
        with self.session_factory.begin() as session:
            accept_request(
                session,
                booking_id=booking.id,
                user_id=booking.provider.user_id,
                starts_at=booking.starts_at,
                now=booking.created_at,
            )
        reschedule_booking(
            self.session_factory,
            self.gateways.payments,
            booking_id=booking.id,
            user_id=booking.client_id,
            request=RescheduleRequest(
                starts_at=booking.starts_at + timedelta(weeks=1), price_hkd=booking.price_hkd
            ),
            now=self.now,
        )

    def add_declined_payments(self) -> None:
        with self.session_factory.begin() as session:
            musician = get_demo_user(session, "carmenleung")
            add_demo_card(session, self.gateways, user=musician, now=self.now)
        renewed = self.add_booking("carmenleung", "priyanair", "Vocal coaching", day_offset=3)
        captured = self.add_booking("xiaoyu", "kenjimori", "Drum lesson", day_offset=2)
        with self.session_factory.begin() as session:
            self.invalidate_card(session, renewed).renew_authorization_at = self.now
            self.invalidate_card(session, captured).capture_at = self.now
        self.run_jobs(self.now)

    def add_booking(
        self, client_handle: str, provider_handle: str, offering_name: str, *, day_offset: int
    ) -> Booking:
        """Book day_offset days from now, or on the first free date after that."""
        booked_day_offset = min(day_offset - 3, -1)
        booking_id = book_offering(
            self.session_factory,
            self.gateways,
            client_handle=client_handle,
            provider_handle=provider_handle,
            offering_name=offering_name,
            days_ahead=day_offset - booked_day_offset,
            now=self.now + timedelta(days=booked_day_offset),
        )
        with self.session_factory.begin() as session:
            return get_booking(session, booking_id=booking_id, viewer_id=None)

    def add_report(self, booking: Booking, text: str) -> Booking:
        with self.session_factory.begin() as session:
            return report_problem(
                session,
                booking_id=booking.id,
                user_id=booking.client_id,
                reason=ProblemReason.CUT_SHORT,
                text=text,
                now=booking.ends_at + timedelta(hours=2),
            )

    def complete_bookings(self, *bookings: Booking) -> None:
        deadlines = [
            time for booking in bookings for time in (booking.capture_at, booking.complete_at)
        ]
        for deadline in sorted(filter(None, deadlines)):
            self.run_jobs(deadline)

    def invalidate_card(self, session: Session, booking: Booking) -> Booking:
        """Expire the authorisation of booking, and have the fake gateway decline its card."""
        stored_booking = get_booking(session, booking_id=booking.id, viewer_id=None)
        payment = stored_booking.payment
        payment.latest_authorization.expires_at = self.now
        payment.source_reference = f"saved:visa:0002:{uuid4()}"
        payment.card_last4 = "0002"
        return stored_booking

    def run_jobs(self, timestamp: datetime) -> None:
        apply_booking_deadlines(self.session_factory, self.gateways, min(timestamp, self.now))


def seed_booking_outcomes(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    seeder = OutcomeSeeder(session_factory, gateways, now)
    seeder.add_declined_request()
    seeder.add_late_cancellation()
    seeder.add_upheld_problem()
    seeder.add_recent_completions()
    with session_factory.begin() as session:
        session.execute(update(Notification).values(is_read=True, email_due_at=None))


def seed_pending_changes(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    seeder = OutcomeSeeder(session_factory, gateways, now)
    seeder.add_reschedule_request()
    seeder.add_declined_payments()
