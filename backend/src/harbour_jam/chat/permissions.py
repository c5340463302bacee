from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking
from harbour_jam.chat.errors import MessagingNotAllowedError
from harbour_jam.chat.models import ThreadMember
from harbour_jam.providers.models import Provider
from harbour_jam.users.blocks import BLOCKER_IDS_QUERY, require_not_blocked
from harbour_jam.users.models import User, UserStatus

_HAS_INACTIVE_USER = exists().where(
    User.id.in_([bindparam("user_id"), bindparam("other_user_id")]),
    User.status != UserStatus.ACTIVE,
)
_CAN_EXCHANGE_QUERY = select(~_HAS_INACTIVE_USER & ~BLOCKER_IDS_QUERY.exists())


def is_contact(session: Session, *, user_id: UUID, peer_id: UUID) -> bool:
    """Return whether peer_id is a provider, a client of user_id, or in a visible thread with it."""
    if peer_id == user_id:
        return False
    member = session.get(ThreadMember, (user_id, peer_id))
    if member and member.last_at:
        return True
    is_provider = exists().where(Provider.user_id == peer_id)
    is_client = exists().where(
        Booking.client_id == peer_id,
        Booking.provider_id == Provider.id,
        Provider.user_id == user_id,
    )
    return session.scalars(select(is_provider | is_client)).one()


def can_exchange_messages(session: Session, *, user_id: UUID, peer_id: UUID) -> bool:
    """Return whether both accounts are active and neither has blocked the other."""
    parameters = {"user_id": user_id, "other_user_id": peer_id}
    return session.scalars(_CAN_EXCHANGE_QUERY, parameters).one()


def require_send_permission(session: Session, *, sender_id: UUID, recipient_id: UUID) -> None:
    if not is_contact(session, user_id=sender_id, peer_id=recipient_id):
        raise MessagingNotAllowedError(recipient_id=recipient_id)
    if not can_exchange_messages(session, user_id=sender_id, peer_id=recipient_id):
        # A block has an error of its own.
        require_not_blocked(session, user_id=sender_id, other_user_id=recipient_id)
        raise MessagingNotAllowedError(recipient_id=recipient_id)
