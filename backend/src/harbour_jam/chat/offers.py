"""What the two members of a thread can do with an offer in it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from harbour_jam.bookings.holds import create_offer_hold
from harbour_jam.bookings.models import Hold
from harbour_jam.bookings.offers.errors import OfferClosedError
from harbour_jam.bookings.offers.models import Offer, OfferState
from harbour_jam.bookings.offers.service import close_offer
from harbour_jam.chat.models import Message, MessageState
from harbour_jam.chat.notifications import OFFER_DECLINED, OFFER_WITHDRAWN, notify_member
from harbour_jam.core.errors import NotFoundError


def accept_offer(session: Session, *, offer_id: UUID, recipient_id: UUID, now: datetime) -> Hold:
    offer = _get_received_offer(session, offer_id=offer_id, recipient_id=recipient_id)
    return create_offer_hold(session, offer, now=now)


def decline_offer(session: Session, *, offer_id: UUID, recipient_id: UUID, now: datetime) -> None:
    offer = _get_received_offer(session, offer_id=offer_id, recipient_id=recipient_id)
    _close_or_raise(session, offer, state=OfferState.DECLINED, now=now)


def withdraw_offer(session: Session, *, offer_id: UUID, sender_id: UUID, now: datetime) -> None:
    offer = session.get(Offer, offer_id)
    if offer is None or offer.sender_id != sender_id:
        raise NotFoundError(entity_name="offer", entity_id=offer_id)
    _close_or_raise(session, offer, state=OfferState.WITHDRAWN, now=now)


def _get_received_offer(session: Session, *, offer_id: UUID, recipient_id: UUID) -> Offer:
    offer = session.get(Offer, offer_id)
    if offer is None or offer.recipient_id != recipient_id or not _is_delivered(session, offer):
        raise NotFoundError(entity_name="offer", entity_id=offer_id)
    return offer


def _is_delivered(session: Session, offer: Offer) -> bool:
    condition = exists().where(Message.offer_id == offer.id, Message.state == MessageState.SENT)
    return session.scalars(select(condition)).one()


def _close_or_raise(session: Session, offer: Offer, *, state: OfferState, now: datetime) -> None:
    was_open = close_offer(session, offer, state=state)
    if offer.state is not state:
        raise OfferClosedError(offer_id=offer.id)
    if was_open and offer.expires_at > now and _is_delivered(session, offer):
        _notify_other_party(session, offer, now=now)


def _notify_other_party(session: Session, offer: Offer, *, now: datetime) -> None:
    if offer.state is OfferState.DECLINED:
        kind, user_id, peer_id = OFFER_DECLINED, offer.sender_id, offer.recipient_id
    else:
        kind, user_id, peer_id = OFFER_WITHDRAWN, offer.recipient_id, offer.sender_id
    notify_member(
        session,
        kind,
        user_id=user_id,
        peer_id=peer_id,
        now=now,
        title=offer.offering.name,
        starts_at=offer.starts_at,
        price_hkd=offer.price_hkd,
    )
