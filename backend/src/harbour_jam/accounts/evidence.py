"""What remains of the flags about a user after their account is deleted."""

from datetime import datetime

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from harbour_jam.accounts.policy import EVIDENCE_RETENTION, redact_identifiers
from harbour_jam.chat.administration import list_profile_flag_messages
from harbour_jam.chat.models import Message
from harbour_jam.moderation.models import Flag, FlagReason, FlagState, FlagTarget
from harbour_jam.providers.models import Provider
from harbour_jam.providers.service import find_user_provider
from harbour_jam.reviews.models import Review
from harbour_jam.users.models import User


def retain_flag_evidence(session: Session, user: User, *, now: datetime) -> int:
    """Copy the flagged text, redacted, into each open flag about user. Return their count."""
    is_open = (Flag.subject_user_id == user.id) & (Flag.state == FlagState.OPEN)
    # The sender's own request for a review has no purpose once the message is erased.
    session.execute(
        update(Flag)
        .where(is_open, Flag.reason == FlagReason.REVIEW_REQUESTED)
        .values(state=FlagState.RESOLVED, resolved_at=now)
    )
    provider = find_user_provider(session, user_id=user.id)
    identifiers = [user.email, user.handle, user.display_name]
    if provider:
        identifiers.append(provider.name)
    # A failed refund is not the user's conduct.
    flags = session.scalars(
        select(Flag).where(is_open, Flag.reason != FlagReason.REFUND_FAILED)
    ).all()
    for flag in flags:
        flagged_text = _find_flagged_text(session, flag, provider) or ""
        flag.retained_text = redact_identifiers(flagged_text, identifiers=identifiers)
        flag.note = redact_identifiers(flag.note, identifiers=identifiers)
        flag.retained_until = now + EVIDENCE_RETENTION
    return len(flags)


def erase_flag_notes(session: Session, user: User) -> None:
    """Erase the notes that user wrote, and those about user that are not retained."""
    is_about_user = (Flag.subject_user_id == user.id) & Flag.retained_until.is_(None)
    session.execute(
        update(Flag).where(or_(Flag.reporter_id == user.id, is_about_user)).values(note="")
    )


def erase_expired_evidence(session: Session, *, now: datetime) -> None:
    session.execute(
        update(Flag)
        .where(Flag.retained_until <= now)
        .values(retained_text="", note="", retained_until=None)
    )


def _find_flagged_text(session: Session, flag: Flag, provider: Provider | None) -> str | None:
    match flag.target_type:
        case FlagTarget.MESSAGE:
            return session.get_one(Message, flag.target_id).text
        case FlagTarget.REVIEW if review := session.get(Review, flag.target_id):
            return review.text if review.author_id == flag.subject_user_id else review.reply
        case FlagTarget.PROFILE:
            texts = [
                message.text
                for message in list_profile_flag_messages(session, flag)
                if message.sender_id == flag.subject_user_id
            ]
            return "\n".join(filter(None, [provider.bio if provider else None, *texts]))
        case _:
            return None
