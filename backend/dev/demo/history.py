"""Completed, paid and reviewed bookings. They are too old to refund, so the gateway is skipped."""

from datetime import datetime, time, timedelta
from itertools import cycle
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload, sessionmaker

from dev.demo.reviews import add_review_authors, add_reviews
from dev.demo.users import get_demo_user
from harbour_jam.availability.periods import Period
from harbour_jam.availability.pricing import calculate_price_hkd
from harbour_jam.bookings.checkout import generate_reference
from harbour_jam.bookings.models import Booking, BookingStatus
from harbour_jam.core.hong_kong_time import combine_local_time, get_local_date
from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.models import (
    Authorization,
    AuthorizationState,
    OperationKind,
    OperationState,
)
from harbour_jam.payments.operations import OperationResult, add_operation, record_result
from harbour_jam.payments.service import create_payment
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.providers.policy import resolve_duration
from harbour_jam.reviews.service import recompute_rating
from harbour_jam.users.models import User

# The providers with a test login get enough history to fill their earnings charts.
TEST_LOGIN_HANDLES = ("carmenleung", "block9")


def seed_booking_history(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    random = Random(2027)
    today = get_local_date(now)
    with session_factory.begin() as session:
        authors = add_review_authors(session, now=now)
        test_login_ids = {get_demo_user(session, handle).id for handle in TEST_LOGIN_HANDLES}
        providers = session.scalars(
            select(Provider).options(selectinload(Provider.offerings)).order_by(Provider.name)
        ).all()
        for provider in providers:
            booking_count = random.randint(3, 8) if provider.verified else 0
            four_star_interval = random.randint(2, 6)
            if provider.user_id in test_login_ids:
                booking_count, four_star_interval = 36, 10
            clients = cycle(random.sample(authors, len(authors)))
            bookings = [
                _add_completed_booking(
                    session,
                    client=next(clients),
                    offering=random.choice([provider.offerings[0], *provider.offerings]),
                    starts_at=combine_local_time(
                        today - timedelta(days=days_ago), time(random.randint(14, 20))
                    ),
                )
                for days_ago in sorted(random.sample(range(4, 62), booking_count))
            ]
            add_reviews(
                session,
                provider=provider,
                bookings=bookings,
                four_star_interval=four_star_interval,
                random=random,
            )
        for provider in providers:
            recompute_rating(session, provider_id=provider.id)


def _add_completed_booking(
    session: Session, *, client: User, offering: Offering, starts_at: datetime
) -> Booking:
    duration = resolve_duration(offering)
    booked_at = starts_at - timedelta(days=4)
    booking = Booking(
        reference=generate_reference(),
        client=client,
        provider_id=offering.provider_id,
        offering_id=offering.id,
        payment=create_payment(
            session,
            payer_id=client.id,
            payee_id=offering.provider.user_id,
            title=offering.name,
            now=booked_at,
        ),
        status=BookingStatus.COMPLETED,
        starts_at=starts_at,
        ends_at=starts_at + duration,
        title=offering.name,
        price_hkd=calculate_price_hkd(offering, period=Period(starts_at, starts_at + duration)),
        location_type=offering.location_type,
        created_at=booked_at,
    )
    session.add(booking)
    _record_capture(session, booking)
    return booking


def _record_capture(session: Session, booking: Booking) -> None:
    payment = booking.payment
    captured_at = booking.starts_at - timedelta(hours=24)
    authorization = Authorization(
        state=AuthorizationState.AUTHORIZED,
        amount_hkd=booking.price_hkd,
        refunded_hkd=0,
        source_reference=f"saved:visa:4242:{uuid4()}",
        is_source_reusable=True,
        card_brand="visa",
        card_last4="4242",
        created_at=booking.created_at,
    )
    payment.authorizations.append(authorization)
    operation = add_operation(
        session,
        authorization=authorization,
        kind=OperationKind.CAPTURE,
        amount_hkd=booking.price_hkd,
        now=captured_at,
    )
    result = OperationResult(OperationState.SUCCEEDED)
    record_result(session, operation=operation, result=result, now=captured_at)
    payment.card_brand = authorization.card_brand
    payment.card_last4 = authorization.card_last4
    payment.target_hkd = booking.price_hkd
    payment.settle_at = None
    payment.payable_at = booking.ends_at + timedelta(hours=48)
