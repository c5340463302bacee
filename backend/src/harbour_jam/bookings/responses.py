"""Builds what the app displays, so that the app repeats no rule."""

import math
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.availability.periods import Period
from harbour_jam.availability.pricing import PriceSegment, list_price_segments, sum_segments_hkd
from harbour_jam.bookings import policy
from harbour_jam.bookings.actions import find_reschedule_refusal, list_allowed_actions
from harbour_jam.bookings.charges import get_refund_hkd, get_total_hkd
from harbour_jam.bookings.deadlines import get_current_booking
from harbour_jam.bookings.models import Booking, BookingStatus, Hold
from harbour_jam.bookings.refunds import build_refund_tiers, is_exempt_from_tiers, quote_refund_hkd
from harbour_jam.bookings.schemas import (
    AccessInstructions,
    BookingEarning,
    BookingResponse,
    BookingSummary,
    HoldResponse,
    RefundQuote,
)
from harbour_jam.bookings.timeline import build_payment_steps, get_payment_state
from harbour_jam.bookings.weather.schemas import build_booking_weather
from harbour_jam.media.schemas import build_first_photo
from harbour_jam.payments.policy import calculate_fee_hkd
from harbour_jam.providers.codes import LocationType, ProviderKind
from harbour_jam.providers.models import Room
from harbour_jam.providers.schemas import build_provider_summary


def build_hold_response(hold: Hold, *, plan: policy.ChargePlan, now: datetime) -> HoldResponse:
    offering = hold.offering
    return HoldResponse(
        id=hold.id,
        expires_in_sec=math.ceil((hold.expires_at - now).total_seconds()),
        hold_duration_sec=policy.HOLD_DURATION.seconds,
        title=offering.name,
        photo=build_first_photo(offering.photo_ids or offering.provider.photo_ids),
        provider=build_provider_summary(offering.provider),
        starts_at=hold.starts_at,
        ends_at=hold.ends_at,
        price_hkd=hold.price_hkd,
        price_segments=_list_quoted_segments(hold),
        location_type=offering.location_type,
        instant_booking=not hold.needs_approval,
        offer_id=hold.offer_id,
        refund_tiers=build_refund_tiers(
            price_hkd=hold.price_hkd, starts_at=hold.starts_at, now=now
        ),
        charge_at=plan.capture_at if plan.capture_at > now else None,
        needs_renewal=plan.renew_authorization_at is not None,
    )


def build_booking_summary(booking: Booking) -> BookingSummary:
    room = booking.offering if isinstance(booking.offering, Room) else None
    return BookingSummary(
        id=booking.id,
        status=booking.status,
        title=booking.title,
        photo=build_first_photo(booking.offering.photo_ids or booking.provider.photo_ids),
        provider=build_provider_summary(booking.provider),
        client=booking.client,
        service_id=None if room else booking.offering_id,
        room_id=room.id if room else None,
        room_type=room.room_type if room else None,
        location_type=booking.location_type,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        price_hkd=booking.price_hkd,
        request_expires_at=booking.request_expires_at,
        pending_reschedule=booking.pending_reschedule,
        is_weather_affected=booking.is_weather_affected,
        has_open_weather_claim=booking.has_open_weather_claim,
        is_refund_requested=booking.is_refund_requested,
        has_payment_failed=booking.payment.has_failed,
        series_id=booking.series_id,
    )


def load_booking_response(
    session_factory: sessionmaker[Session], *, booking_id: UUID, viewer_id: UUID, now: datetime
) -> BookingResponse:
    with session_factory.begin() as session:
        booking = get_current_booking(session, booking_id=booking_id, viewer_id=viewer_id, now=now)
        return _build_booking_response(booking, viewer_id=viewer_id, now=now)


def build_refund_quote(booking: Booking, *, viewer_id: UUID, now: datetime) -> RefundQuote:
    refund_hkd = quote_refund_hkd(booking, user_id=viewer_id, now=now)
    tiers = build_refund_tiers(price_hkd=booking.price_hkd, starts_at=booking.starts_at, now=now)
    return RefundQuote(
        refund_hkd=refund_hkd,
        retained_hkd=booking.price_hkd - refund_hkd,
        is_charged=booking.payment.retained_hkd > 0,
        refund_tiers=[] if is_exempt_from_tiers(booking, user_id=viewer_id, now=now) else tiers,
    )


def _build_booking_response(booking: Booking, *, viewer_id: UUID, now: datetime) -> BookingResponse:
    payment = booking.payment
    is_client = viewer_id == booking.client_id
    return BookingResponse(
        **dict(build_booking_summary(booking)),
        is_provider_view=not is_client,
        allowed_actions=list_allowed_actions(booking, user_id=viewer_id, now=now),
        last_event=booking.last_event,
        reference=booking.reference,
        note=booking.note,
        address=_get_visible_address(booking),
        access_instructions=_build_access_instructions(booking, now=now) if is_client else None,
        card_brand=payment.card_brand if is_client else None,
        card_last4=payment.card_last4 if is_client else None,
        total_hkd=get_total_hkd(booking),
        refund_hkd=get_refund_hkd(booking),
        auth_state=get_payment_state(booking),
        payment_due_at=booking.payment_due_at if payment.has_failed else None,
        payment_steps=build_payment_steps(booking),
        earning=None if is_client else _build_earning(booking),
        refund_tiers=build_refund_tiers(
            price_hkd=booking.price_hkd, starts_at=booking.starts_at, now=now
        ),
        reschedule_count=booking.reschedule_count,
        remaining_reschedule_count=policy.MAX_RESCHEDULE_COUNT - booking.reschedule_count,
        reschedule_refusal=find_reschedule_refusal(booking, now=now),
        complete_at=booking.complete_at,
        reviewed_at=booking.reviewed_at,
        problem=booking.problem_report,
        weather=build_booking_weather(booking, now=now),
        occurrences=booking.series_bookings if booking.series_id else [],
        created_at=booking.created_at,
    )


def _build_earning(booking: Booking) -> BookingEarning:
    gross_hkd = get_total_hkd(booking)
    fee_hkd = calculate_fee_hkd(retained_hkd=gross_hkd)
    return BookingEarning(
        gross_hkd=gross_hkd,
        fee_hkd=fee_hkd,
        net_hkd=gross_hkd - fee_hkd,
        payable_at=booking.payment.payable_at,
    )


def _list_quoted_segments(hold: Hold) -> list[PriceSegment]:
    """Return the hourly prices of a room's session, unless they no longer explain its price."""
    if hold.offer_id or not isinstance(hold.offering, Room):
        return []
    period = Period(hold.starts_at, hold.ends_at)
    segments = list_price_segments(hold.offering, period=period)
    return segments if sum_segments_hkd(segments, period=period) == hold.price_hkd else []


def _get_visible_address(booking: Booking) -> str | None:
    """A venue's address is public. A person's address needs a confirmed booking."""
    if booking.provider.kind is ProviderKind.VENUE:
        return booking.provider.address
    if booking.status is not BookingStatus.CONFIRMED:
        return None
    match booking.location_type:
        case LocationType.PROVIDER:
            return booking.provider.address
        case LocationType.CLIENT:
            return booking.client_address
        case LocationType.ONLINE:
            return None


def _build_access_instructions(booking: Booking, *, now: datetime) -> AccessInstructions | None:
    text = booking.offering.access_instructions
    if not text or booking.status is not BookingStatus.CONFIRMED or now >= booking.ends_at:
        return None
    visible_from = booking.starts_at - policy.ACCESS_INSTRUCTIONS_LEAD_TIME
    # Strictly later: at visible_from itself, cancelling still refunds half.
    return AccessInstructions(text=text if now > visible_from else None, visible_from=visible_from)
