"""What the two members of a thread can do with an offer in it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.bookings.holds import create_offer_hold
from harbour_jam.bookings.models import Hold
from harbour_jam.bookings.offers.errors import OfferClosedError
from harbour_jam.bookings.offers.models import Offer, OfferState
from harbour_jam.bookings.offers.service import close_offer
from harbour_jam.chat.models import Message, MessageState
from harbour_jam.core.errors import NotFoundError


def accept_offer(session: Session, *, offer_id: UUID, recipient_id: UUID, now: datetime) -> Hold:
    offer = _get_delivered_offer(session, offer_id=offer_id, recipient_id=recipient_id)
    return create_offer_hold(session, offer, now=now)


def decline_offer(session: Session, *, offer_id: UUID, recipient_id: UUID) -> None:
    offer = _get_delivered_offer(session, offer_id=offer_id, recipient_id=recipient_id)
    _close_or_raise(session, offer, state=OfferState.DECLINED)


def withdraw_offer(session: Session, *, offer_id: UUID, sender_id: UUID) -> None:
    offer = session.get(Offer, offer_id)
    if offer is None or offer.sender_id != sender_id:
        raise NotFoundError(entity_name="offer", entity_id=offer_id)
    _close_or_raise(session, offer, state=OfferState.WITHDRAWN)


def _get_delivered_offer(session: Session, *, offer_id: UUID, recipient_id: UUID) -> Offer:
    offer = session.scalar(
        select(Offer)
        .join_from(Message, Message.offer)
        .where(
            Message.offer_id == offer_id,
            Message.recipient_id == recipient_id,
            Message.state == MessageState.SENT,
        )
    )
    if offer is None:
        raise NotFoundError(entity_name="offer", entity_id=offer_id)
    return offer


def _close_or_raise(session: Session, offer: Offer, *, state: OfferState) -> None:
    close_offer(session, offer, state=state)
    if offer.state is not state:
        raise OfferClosedError(offer_id=offer.id)
