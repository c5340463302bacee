from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from harbour_jam.accounts.notifications import ACCOUNT_REINSTATED, ACCOUNT_SUSPENDED
from harbour_jam.audit.errors import AlreadyResolvedError
from harbour_jam.audit.models import AuditAction
from harbour_jam.audit.service import record_action, require_impartial_admin
from harbour_jam.bookings.cancellation import cancel_by_admin
from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.offers.service import close_user_offers
from harbour_jam.bookings.queries import list_open_bookings
from harbour_jam.notifications.service import notify_user
from harbour_jam.payouts.balances import calculate_unpaid_earnings_hkd
from harbour_jam.providers.models import Provider
from harbour_jam.ticketing.administration import OpenEvent, cancel_event_by_admin, list_open_events
from harbour_jam.users.models import User, UserStatus


@dataclass(frozen=True, kw_only=True)
class SuspensionEffects:
    # Both are cancelled with full refunds.
    bookings: Sequence[Booking]
    events: Sequence[OpenEvent]
    # Frozen for as long as the user's status is SUSPENDED.
    unpaid_earnings_hkd: int


def preview_suspension(session: Session, *, user_id: UUID, now: datetime) -> SuspensionEffects:
    open_bookings = list_open_bookings(session, user_id=user_id)
    open_events = list_open_events(session, user_id=user_id, now=now)
    return SuspensionEffects(
        bookings=[booking for booking in open_bookings if booking.starts_at > now],
        events=[event for event in open_events if event.starts_at > now],
        unpaid_earnings_hkd=calculate_unpaid_earnings_hkd(session, user_id=user_id),
    )


def suspend_user(
    session: Session, user: User, *, admin_id: UUID, reason: str, now: datetime
) -> None:
    """The settlement job makes the refunds. Close the user's sockets after the commit."""
    require_impartial_admin(admin_id=admin_id, party_ids=[user.id])
    _change_status(session, user, old_status=UserStatus.ACTIVE, new_status=UserStatus.SUSPENDED)
    user.suspension_reason = reason
    close_user_offers(session, user_id=user.id, now=now)
    effects = preview_suspension(session, user_id=user.id, now=now)
    for booking in effects.bookings:
        cancel_by_admin(session, booking_id=booking.id, now=now)
    for event in effects.events:
        cancel_event_by_admin(session, event_id=event.id, now=now)
    record_action(
        session,
        AuditAction.USER_SUSPENDED,
        admin_id=admin_id,
        subject_user_id=user.id,
        note=reason,
        now=now,
    )
    notify_user(
        session,
        ACCOUNT_SUSPENDED,
        user_id=user.id,
        named_user_id=None,
        values={"reason": reason},
        now=now,
    )


def reinstate_user(
    session: Session, user: User, *, admin_id: UUID, note: str, now: datetime
) -> None:
    _change_status(session, user, old_status=UserStatus.SUSPENDED, new_status=UserStatus.ACTIVE)
    user.suspension_reason = ""
    record_action(
        session,
        AuditAction.USER_REINSTATED,
        admin_id=admin_id,
        subject_user_id=user.id,
        note=note,
        now=now,
    )
    notify_user(session, ACCOUNT_REINSTATED, user_id=user.id, named_user_id=None, now=now)


def _change_status(
    session: Session, user: User, *, old_status: UserStatus, new_status: UserStatus
) -> None:
    session.refresh(user, with_for_update={"key_share": True})
    if user.status is not old_status:
        raise AlreadyResolvedError(entity_name="user", entity_id=user.id, state=user.status)
    user.status = new_status
    session.execute(
        update(Provider)
        .filter_by(user_id=user.id)
        .values(is_listed=new_status is UserStatus.ACTIVE)
    )
