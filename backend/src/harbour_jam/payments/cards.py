from collections.abc import Sequence
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.gateways.payments import (
    GatewayDeclinedError,
    GatewayTimeoutError,
    PaymentGateway,
    ProcessorCard,
)
from harbour_jam.payments.errors import PaymentDeclinedError, PaymentPendingError
from harbour_jam.payments.models import SavedCard


def exchange_token(gateway: PaymentGateway, *, user_id: UUID, token: str) -> ProcessorCard:
    """Exchange a single-use token for a reusable card. A retry returns the same card."""
    idempotency_key = sha256(f"{user_id}:{token}".encode()).hexdigest()
    try:
        return gateway.save_card(token=token, idempotency_key=idempotency_key)
    except GatewayDeclinedError as error:
        raise PaymentDeclinedError from error
    except GatewayTimeoutError as error:
        raise PaymentPendingError from error


def add_card(
    session: Session, *, user_id: UUID, processor_card: ProcessorCard, now: datetime
) -> SavedCard:
    """Store processor_card once. A user's first card becomes the default."""
    _lock_cards(session, user_id=user_id)
    existing_cards = session.scalars(select(SavedCard).where(SavedCard.user_id == user_id)).all()
    for card in existing_cards:
        if card.processor_card_id == processor_card.id:
            return card
    card = SavedCard(
        user_id=user_id,
        processor_card_id=processor_card.id,
        brand=processor_card.brand,
        last4=processor_card.last4,
        is_default=not existing_cards,
        created_at=now,
    )
    session.add(card)
    session.flush()
    return card


def get_card(session: Session, *, card_id: UUID, user_id: UUID) -> SavedCard:
    card = session.get(SavedCard, card_id)
    if card is None or card.user_id != user_id:
        raise NotFoundError(entity_name="card", entity_id=card_id)
    return card


def list_cards(session: Session, *, user_id: UUID, page: PageRequest) -> Sequence[SavedCard]:
    return session.scalars(
        select(SavedCard)
        .where(SavedCard.user_id == user_id)
        .order_by(SavedCard.is_default.desc(), SavedCard.created_at, SavedCard.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def set_default_card(session: Session, *, card_id: UUID, user_id: UUID) -> None:
    _lock_cards(session, user_id=user_id)
    card = get_card(session, card_id=card_id, user_id=user_id)
    session.execute(
        update(SavedCard).filter_by(user_id=user_id).values(is_default=SavedCard.id == card.id)
    )


def delete_card(session: Session, *, card_id: UUID, user_id: UUID) -> SavedCard:
    """If the card was the default, the oldest remaining card becomes the default."""
    _lock_cards(session, user_id=user_id)
    card = get_card(session, card_id=card_id, user_id=user_id)
    session.delete(card)
    if remaining_cards := list_cards(session, user_id=user_id, page=PageRequest(limit=1)):
        remaining_cards[0].is_default = True
    return card


def _lock_cards(session: Session, *, user_id: UUID) -> None:
    acquire_advisory_lock(session, key=f"cards:{user_id}")
