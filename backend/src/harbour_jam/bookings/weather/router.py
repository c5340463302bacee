from uuid import UUID

from fastapi import APIRouter

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.bookings.responses import load_booking_response
from harbour_jam.bookings.schemas import BookingResponse
from harbour_jam.bookings.weather import service
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.gateways.dependencies import RequestTime

router = APIRouter(prefix="/bookings/{booking_id}")


@router.post("/refund-request")
def request_refund(
    booking_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory, now: RequestTime
) -> BookingResponse:
    """Ask the provider for a full refund of a booking that started in severe weather."""
    with session_factory.begin() as session:
        service.request_refund(session, booking_id=booking_id, user_id=user.id, now=now)
    return load_booking_response(session_factory, booking_id=booking_id, viewer_id=user.id, now=now)


@router.delete("/refund-request")
def withdraw_refund_request(
    booking_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory, now: RequestTime
) -> BookingResponse:
    with session_factory.begin() as session:
        service.withdraw_refund_request(session, booking_id=booking_id, user_id=user.id, now=now)
    return load_booking_response(session_factory, booking_id=booking_id, viewer_id=user.id, now=now)
