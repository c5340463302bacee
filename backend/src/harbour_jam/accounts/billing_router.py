"""The card and payment routes that also read bookings, which `payments` cannot import."""

from dataclasses import asdict
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from harbour_jam.accounts.schemas import CardUsage, PaymentHistoryItem
from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.queries import list_bookings_needing_card
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.pagination import Page, Pagination
from harbour_jam.payments import cards, history
from harbour_jam.payments.service import forget_source

router = APIRouter(tags=["payments"])


@router.get("/cards/{card_id}/usage")
def get_card_usage(
    card_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory
) -> CardUsage:
    with session_factory.begin() as session:
        card = cards.get_card(session, card_id=card_id, user_id=user.id)
        return CardUsage(bookings=list_bookings_needing_card(session, card=card))


@router.delete("/cards/{card_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_card(card_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory) -> None:
    """The card is never authorised again. A live authorisation can still be captured."""
    with session_factory.begin() as session:
        card = cards.delete_card(session, card_id=card_id, user_id=user.id)
        forget_source(session, payer_id=user.id, source_reference=card.processor_card_id)


@router.get("/payments")
def list_payments(
    user: AuthenticatedUser, page: Pagination, session_factory: SessionFactory
) -> Page[PaymentHistoryItem]:
    with session_factory.begin() as session:
        payments = history.list_payments(session, payer_id=user.id, page=page)
        booking_rows = session.execute(
            select(Booking.payment_id, Booking.id).where(
                Booking.payment_id.in_(payment.id for payment in payments)
            )
        )
        booking_ids = {row.payment_id: row.id for row in booking_rows}
        items = [
            PaymentHistoryItem(
                id=payment.id,
                title=payment.title,
                card_brand=payment.card_brand,
                card_last4=payment.card_last4,
                created_at=payment.created_at,
                booking_id=booking_ids.get(payment.id),
                **asdict(history.calculate_totals(payment)),
            )
            for payment in payments
        ]
        return page.build_page(items)
