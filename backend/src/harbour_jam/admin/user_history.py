from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.accounts.models import DeletionRecord
from harbour_jam.audit.models import AuditAction, AuditEntry
from harbour_jam.bookings.models import Booking
from harbour_jam.chat.models import Message, MessageState
from harbour_jam.moderation.models import Flag
from harbour_jam.providers.models import Provider
from harbour_jam.providers.service import find_user_provider
from harbour_jam.users.models import User, UserStatus

RECENT_DECISION_COUNT = 5


@dataclass(frozen=True, kw_only=True)
class UserHistory:
    user: User
    provider: Provider | None
    deletion_record: DeletionRecord | None
    booking_count: int
    flag_count: int
    blocked_message_count: int
    recent_decisions: Sequence[AuditEntry]

    @property
    def suspendable_user(self) -> User | None:
        """The account to suspend for user's conduct, which is its successor after a deletion."""
        record = self.deletion_record
        if record and not record.has_successor:
            return None if record.is_suspended else self.user
        user = record.successor if record else self.user
        return user if user and user.status is UserStatus.ACTIVE else None


def load_user_history(session: Session, user: User) -> UserHistory:
    def count_rows(*conditions: ColumnElement[bool]) -> int:
        return session.scalars(select(func.count()).where(*conditions)).one()

    provider = find_user_provider(session, user_id=user.id)
    received_booking_count = count_rows(Booking.provider_id == provider.id) if provider else 0
    return UserHistory(
        user=user,
        provider=provider,
        deletion_record=session.get(DeletionRecord, user.id),
        booking_count=count_rows(Booking.client_id == user.id) + received_booking_count,
        flag_count=count_rows(Flag.subject_user_id == user.id),
        blocked_message_count=count_rows(
            Message.sender_id == user.id, Message.state == MessageState.BLOCKED
        ),
        recent_decisions=session.scalars(
            select(AuditEntry)
            .where(
                AuditEntry.subject_user_id == user.id,
                AuditEntry.action != AuditAction.DOCUMENT_VIEWED,
            )
            .options(joinedload(AuditEntry.admin))
            .order_by(AuditEntry.created_at.desc(), AuditEntry.sequence_number.desc())
            .limit(RECENT_DECISION_COUNT)
        ).all(),
    )
