from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.availability.periods import Period
from harbour_jam.availability.pricing import calculate_price_hkd
from harbour_jam.availability.reservations import (
    hold_periods,
    lock_resource,
    require_free_slot,
    require_unreserved_period,
)
from harbour_jam.bookings.errors import SelfBookingError, TooManyHoldsError
from harbour_jam.bookings.models import Hold
from harbour_jam.bookings.offers.models import Offer
from harbour_jam.bookings.offers.service import lock_offer, require_open_offer
from harbour_jam.bookings.policy import HOLD_DURATION, MAX_HOLD_COUNT
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.payments.service import lock_payment, set_target
from harbour_jam.providers.models import Offering
from harbour_jam.providers.policy import resolve_duration
from harbour_jam.providers.service import get_bookable_offering
from harbour_jam.users.blocks import require_not_blocked

_HOLD_QUERY = (
    select(Hold)
    .where(Hold.id == bindparam("hold_id"), Hold.client_id == bindparam("client_id"))
    .options(joinedload(Hold.offering).joinedload(Offering.provider), joinedload(Hold.reservation))
    .execution_options(populate_existing=True)
)
_LIVE_HOLDS_QUERY = select(Hold).where(
    Hold.client_id == bindparam("client_id"),
    Hold.expires_at > bindparam("now"),
    Hold.reservation_id.is_not(None),
)


def create_hold(
    session: Session,
    *,
    client_id: UUID,
    offering_id: UUID,
    starts_at: datetime,
    hours: int | None,
    now: datetime,
) -> Hold:
    """Hold a slot, or return the client's live hold on the same slot with its first expiry."""
    offering = get_bookable_offering(session, offering_id=offering_id)
    if offering.provider.user_id == client_id:
        raise SelfBookingError(offering_id=offering_id)
    require_not_blocked(session, user_id=client_id, other_user_id=offering.provider.user_id)
    period = Period(starts_at, starts_at + resolve_duration(offering, hours=hours))

    _lock_client_holds(session, client_id=client_id)
    lock_resource(session, resource_id=offering.resource_id)
    live_holds = _list_live_holds(session, client_id=client_id, now=now)
    for hold in live_holds:
        is_same_period = Period(hold.starts_at, hold.ends_at) == period
        if hold.offering_id == offering_id and is_same_period and hold.offer_id is None:
            return hold

    require_free_slot(session, offering=offering, period=period, viewer_id=client_id, now=now)
    hold = Hold(
        client_id=client_id,
        offering=offering,
        starts_at=period.starts_at,
        ends_at=period.ends_at,
        price_hkd=calculate_price_hkd(offering, period=period),
        expires_at=now + HOLD_DURATION,
    )
    return _insert_hold(session, hold, live_hold_count=len(live_holds), now=now)


def create_offer_hold(session: Session, offer: Offer, *, now: datetime) -> Hold:
    """Hold the time of offer for its recipient, or return the live hold with its first expiry."""
    client_id, offering = offer.recipient_id, offer.offering
    require_not_blocked(session, user_id=client_id, other_user_id=offer.sender_id)
    _lock_client_holds(session, client_id=client_id)
    lock_offer(session, offer)
    require_open_offer(offer, now=now)
    live_holds = _list_live_holds(session, client_id=client_id, now=now)
    for hold in live_holds:
        if hold.offer_id == offer.id:
            return hold

    period = Period(offer.starts_at, offer.ends_at)
    require_unreserved_period(
        session, offering=offering, period=period, viewer_id=client_id, now=now
    )
    hold = Hold(
        client_id=client_id,
        offering=offering,
        offer=offer,
        starts_at=offer.starts_at,
        ends_at=offer.ends_at,
        price_hkd=offer.price_hkd,
        expires_at=min(now + HOLD_DURATION, offer.expires_at),
    )
    return _insert_hold(session, hold, live_hold_count=len(live_holds), now=now)


def find_hold(session: Session, *, hold_id: UUID, client_id: UUID) -> Hold | None:
    return session.scalar(_HOLD_QUERY, {"hold_id": hold_id, "client_id": client_id})


def lock_hold(session: Session, *, hold: Hold) -> Hold | None:
    """Lock the resource of hold and read the hold again. None means that it has been removed."""
    lock_resource(session, resource_id=hold.offering.resource_id)
    return find_hold(session, hold_id=hold.id, client_id=hold.client_id)


def release_hold(session: Session, *, hold: Hold, now: datetime) -> None:
    """Free the slot, and have settlement void whatever a confirmation attempt authorised."""
    locked_hold = lock_hold(session, hold=hold)
    if locked_hold is None:
        return
    if locked_hold.payment_id:
        set_target(lock_payment(session, payment_id=locked_hold.payment_id), target_hkd=0, now=now)
    if locked_hold.reservation:
        session.delete(locked_hold.reservation)
    session.delete(locked_hold)


def _lock_client_holds(session: Session, *, client_id: UUID) -> None:
    acquire_advisory_lock(session, key=f"holds:{client_id}")


def _insert_hold(session: Session, hold: Hold, *, live_hold_count: int, now: datetime) -> Hold:
    [hold.reservation] = hold_periods(
        session,
        offering=hold.offering,
        periods=[Period(hold.starts_at, hold.ends_at)],
        holder_id=hold.client_id,
        expires_at=hold.expires_at,
        now=now,
    )
    if live_hold_count >= MAX_HOLD_COUNT:
        # The reservation may have replaced holds of the same client.
        live_hold_count = len(_list_live_holds(session, client_id=hold.client_id, now=now))
    if live_hold_count >= MAX_HOLD_COUNT:
        raise TooManyHoldsError(max_hold_count=MAX_HOLD_COUNT)
    session.add(hold)
    session.flush()
    return hold


def _list_live_holds(session: Session, *, client_id: UUID, now: datetime) -> list[Hold]:
    return list(session.scalars(_LIVE_HOLDS_QUERY, {"client_id": client_id, "now": now}))
