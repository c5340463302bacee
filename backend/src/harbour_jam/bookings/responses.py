"""Builds what the app displays, so that the app repeats no rule."""

import math
from datetime import datetime, timedelta

from harbour_jam.bookings import policy
from harbour_jam.bookings.models import Booking, BookingStatus, Hold
from harbour_jam.bookings.schemas import (
    AccessInstructions,
    BookingResponse,
    BookingSummary,
    HoldResponse,
    PaymentStep,
    PaymentStepKind,
    RefundLevel,
    RefundTier,
)
from harbour_jam.media.schemas import build_first_photo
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
        location_type=offering.location_type,
        instant_booking=offering.instant_booking,
        refund_tiers=_build_refund_tiers(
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
    )


def build_booking_response(booking: Booking, *, now: datetime) -> BookingResponse:
    authorization = booking.payment.latest_authorization
    return BookingResponse(
        **dict(build_booking_summary(booking)),
        reference=booking.reference,
        note=booking.note,
        address=_get_visible_address(booking),
        access_instructions=_build_access_instructions(booking, now=now),
        card_brand=authorization.card_brand,
        card_last4=authorization.card_last4,
        payment_steps=_build_payment_steps(booking),
        refund_tiers=_build_refund_tiers(
            price_hkd=booking.price_hkd, starts_at=booking.starts_at, now=now
        ),
        created_at=booking.created_at,
    )


def _build_refund_tiers(*, price_hkd: int, starts_at: datetime, now: datetime) -> list[RefundTier]:
    thresholds = {
        RefundLevel.FULL: policy.FULL_REFUND_THRESHOLD,
        RefundLevel.HALF: policy.HALF_REFUND_THRESHOLD,
        RefundLevel.NONE: timedelta.min,
    }
    current_level = next(
        level for level, threshold in thresholds.items() if starts_at - now >= threshold
    )
    return [
        RefundTier(
            level=level,
            refund_hkd=policy.calculate_refund_hkd(price_hkd=price_hkd, time_until_start=threshold),
            deadline=None if level is RefundLevel.NONE else starts_at - threshold,
            is_current=level is current_level,
        )
        for level, threshold in thresholds.items()
    ]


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


def _build_payment_steps(booking: Booking) -> list[PaymentStep]:
    steps = [
        (PaymentStepKind.AUTHORIZE, booking.payment.latest_authorization.created_at, True),
        (PaymentStepKind.RENEW, booking.renew_authorization_at, False),
        (PaymentStepKind.CAPTURE, booking.capture_at, booking.payment.retained_hkd > 0),
    ]
    return [
        PaymentStep(kind=kind, amount_hkd=booking.price_hkd, at=timestamp, is_done=is_done)
        for kind, timestamp, is_done in steps
        if timestamp is not None
    ]
