"""Creates and closes offers. An open offer reserves nothing until its client opens checkout."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import Reservation
from harbour_jam.availability.periods import Period
from harbour_jam.availability.policy import MAX_LEAD_TIME
from harbour_jam.availability.reservations import lock_resource, require_unreserved_period
from harbour_jam.bookings.models import Hold
from harbour_jam.bookings.offers.errors import OfferClosedError, OfferExpiredError
from harbour_jam.bookings.offers.models import Offer, OfferState
from harbour_jam.bookings.offers.schemas import OfferChange, OfferTerms
from harbour_jam.core.errors import InvalidInputError, NotFoundError
from harbour_jam.gateways.commit_events import emit_after_commit
from harbour_jam.gateways.realtime import ServerEvent
from harbour_jam.providers.service import get_bookable_offering

OFFER_CHANGED_EVENT = ServerEvent(name="offer:changed", payload_model=OfferChange)


def create_offer(
    session: Session, *, sender_id: UUID, recipient_id: UUID, terms: OfferTerms, now: datetime
) -> Offer:
    offering = get_bookable_offering(session, offering_id=terms.offering_id)
    if offering.provider.user_id != sender_id:
        raise NotFoundError(entity_name="offering", entity_id=offering.id)
    if not now < terms.starts_at <= now + MAX_LEAD_TIME:
        raise InvalidInputError(
            field="start", problem=f"must be within the next {MAX_LEAD_TIME.days} days"
        )
    period = Period(terms.starts_at, terms.starts_at + timedelta(minutes=terms.duration_min))
    require_unreserved_period(
        session, offering=offering, period=period, viewer_id=recipient_id, now=now
    )
    offer = Offer(
        sender_id=sender_id,
        recipient_id=recipient_id,
        offering=offering,
        starts_at=period.starts_at,
        ends_at=period.ends_at,
        price_hkd=terms.price_hkd,
        expires_at=min(now + timedelta(hours=terms.validity_hours), period.starts_at),
    )
    session.add(offer)
    return offer


def lock_offer(session: Session, offer: Offer) -> None:
    """Lock the resource of offer, and read offer again."""
    lock_resource(session, resource_id=offer.offering.resource_id)
    session.refresh(offer)


def require_open_offer(offer: Offer, *, now: datetime) -> None:
    offering = offer.offering
    if not (offer.state is OfferState.OPEN and offering.active and offering.provider.is_listed):
        raise OfferClosedError(offer_id=offer.id)
    if offer.expires_at <= now:
        raise OfferExpiredError(offer_id=offer.id)


def mark_offer_accepted(session: Session, offer: Offer, *, booking_id: UUID) -> None:
    offer.booking_id = booking_id
    _set_state(session, offer, OfferState.ACCEPTED)


def close_offer(session: Session, offer: Offer, *, state: OfferState) -> bool:
    """Decline or withdraw offer if it is still open, and return whether it was."""
    lock_offer(session, offer)
    if offer.state is not OfferState.OPEN:
        return False
    # A hold without a reservation cannot be confirmed, even if its payment is in progress.
    reservation_ids = select(Hold.reservation_id).filter_by(offer_id=offer.id)
    session.execute(delete(Reservation).where(Reservation.id.in_(reservation_ids)))
    _set_state(session, offer, state)
    return True


def close_user_offers(session: Session, *, user_id: UUID, now: datetime) -> None:
    """Withdraw the unexpired offers that user_id sent, and decline those that it received."""
    offers = session.scalars(
        select(Offer).where(
            (Offer.sender_id == user_id) | (Offer.recipient_id == user_id),
            Offer.state == OfferState.OPEN,
            Offer.expires_at > now,
        )
    )
    for offer in sorted(offers, key=lambda offer: offer.offering.resource_id):
        state = OfferState.WITHDRAWN if offer.sender_id == user_id else OfferState.DECLINED
        close_offer(session, offer, state=state)


def _set_state(session: Session, offer: Offer, state: OfferState) -> None:
    offer.state = state
    for user_id, peer_id in (
        (offer.sender_id, offer.recipient_id),
        (offer.recipient_id, offer.sender_id),
    ):
        change = OfferChange(offer_id=offer.id, peer_id=peer_id, state=state)
        emit_after_commit(session, OFFER_CHANGED_EVENT, change, user_id=user_id)
