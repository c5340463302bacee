from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.auth.rate_limits import enforce_send_limit
from harbour_jam.chat.models import Message, MessageState
from harbour_jam.chat.policy import REPORT_LIMIT
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import LongText
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import Flag, FlagReason, FlagTarget
from harbour_jam.providers.models import Provider
from harbour_jam.reviews.models import Review
from harbour_jam.users.models import User


class ContentReport(ApiModel):
    """The targetId of a profile is the id of its user."""

    target_type: Literal[FlagTarget.MESSAGE, FlagTarget.REVIEW, FlagTarget.PROFILE]
    target_id: UUID
    reason: Literal[
        FlagReason.HARASSMENT,
        FlagReason.THREAT,
        FlagReason.SCAM,
        FlagReason.OFF_PLATFORM_PAYMENT,
        FlagReason.NUDITY,
        FlagReason.IMPERSONATION,
        FlagReason.SPAM,
        FlagReason.OTHER,
    ]
    note: LongText = ""


def file_report(
    session: Session, *, reporter_id: UUID, report: ContentReport, now: datetime
) -> None:
    author_id = _find_author_id(session, reporter_id=reporter_id, report=report)
    if author_id is None or author_id == reporter_id:
        raise NotFoundError(entity_name=report.target_type, entity_id=report.target_id)
    enforce_report_limit(session, reporter_id=reporter_id, now=now)
    open_flag(
        session,
        target_type=report.target_type,
        target_id=report.target_id,
        reason=report.reason,
        subject_user_id=author_id,
        reporter_id=reporter_id,
        note=report.note,
        now=now,
    )


def enforce_report_limit(session: Session, *, reporter_id: UUID, now: datetime) -> None:
    report_times = session.scalars(
        select(Flag.created_at)
        .where(Flag.reporter_id == reporter_id)
        .order_by(Flag.created_at.desc())
        .limit(REPORT_LIMIT.max_count)
    ).all()
    enforce_send_limit(REPORT_LIMIT, send_times=report_times, now=now)


def _find_author_id(session: Session, *, reporter_id: UUID, report: ContentReport) -> UUID | None:
    """Return the user responsible for the target, or None if reporter_id cannot see it."""
    match report.target_type:
        case FlagTarget.MESSAGE:
            return session.scalar(
                select(Message.sender_id).filter_by(
                    id=report.target_id, recipient_id=reporter_id, state=MessageState.SENT
                )
            )
        case FlagTarget.PROFILE:
            return session.scalar(select(User.id).filter_by(id=report.target_id))
        case FlagTarget.REVIEW:
            review = session.get(Review, report.target_id)
            if review is None:
                return None
            # A report on one's own review is about the provider's reply.
            if review.author_id == reporter_id and review.reply:
                return session.get_one(Provider, review.provider_id).user_id
            return review.author_id
