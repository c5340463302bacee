from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.core.pagination import PageRequest
from harbour_jam.moderation.models import Flag, FlagReason, FlagSeverity, FlagState, FlagTarget

SEVERITY_BY_REASON = {
    FlagReason.NUDITY: FlagSeverity.HIGH,
    FlagReason.REFUND_FAILED: FlagSeverity.HIGH,
    FlagReason.SCAM: FlagSeverity.HIGH,
    FlagReason.THREAT: FlagSeverity.HIGH,
    FlagReason.CAPTURE_FAILED: FlagSeverity.MEDIUM,
    FlagReason.HARASSMENT: FlagSeverity.MEDIUM,
    FlagReason.IMPERSONATION: FlagSeverity.MEDIUM,
    FlagReason.OFF_PLATFORM_PAYMENT: FlagSeverity.MEDIUM,
    FlagReason.REPEATED_BLOCKS: FlagSeverity.MEDIUM,
}


def open_flag(
    session: Session,
    *,
    target_type: FlagTarget,
    target_id: UUID,
    reason: FlagReason,
    subject_user_id: UUID,
    now: datetime,
    reporter_id: UUID | None = None,
    note: str = "",
) -> Flag:
    """Open a flag, or return the open one with the same target, reason and reporter."""
    lock_target(session, target_id=target_id)
    identity = {
        "target_type": target_type,
        "target_id": target_id,
        "reason": reason,
        "reporter_id": reporter_id,
        "state": FlagState.OPEN,
    }
    if existing_flag := session.scalar(select(Flag).filter_by(**identity)):
        return existing_flag
    flag = Flag(
        **identity,
        severity=SEVERITY_BY_REASON.get(reason, FlagSeverity.LOW).value,
        subject_user_id=subject_user_id,
        note=note,
        created_at=now,
    )
    session.add(flag)
    session.flush()
    return flag


def lock_target(session: Session, *, target_id: UUID) -> None:
    """Serialise the opening and resolving of the flags on target_id."""
    acquire_advisory_lock(session, key=f"flag:{target_id}")


def list_target_flags(
    session: Session, *, target_id: UUID, subject_user_id: UUID
) -> Sequence[Flag]:
    """Return the open flags. A review and its reply share target_id but not subject_user_id."""
    return session.scalars(
        select(Flag).filter_by(
            target_id=target_id, subject_user_id=subject_user_id, state=FlagState.OPEN
        )
    ).all()


def list_open_flags(session: Session, *, page: PageRequest) -> Sequence[Flag]:
    return session.scalars(
        select(Flag)
        .filter_by(state=FlagState.OPEN)
        .options(joinedload(Flag.subject_user, innerjoin=True))
        .order_by(Flag.severity.desc(), Flag.created_at, Flag.id)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()
