from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.accounts.notifications import CONTENT_REMOVED, REPORT_REVIEWED
from harbour_jam.admin.flag_evidence import Evidence, load_evidence
from harbour_jam.audit.errors import AlreadyResolvedError
from harbour_jam.audit.models import AuditAction
from harbour_jam.audit.service import record_action, require_impartial_admin
from harbour_jam.chat import administration as chat
from harbour_jam.chat.notifications import BLOCK_UPHELD, notify_member
from harbour_jam.core.errors import InvalidInputError
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.moderation.flags import list_target_flags, lock_target
from harbour_jam.moderation.models import Flag, FlagReason, FlagState, FlagTarget
from harbour_jam.notifications.service import notify_user
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.providers.service import find_user_provider
from harbour_jam.reviews.service import remove_review


class FlagDecision(StrEnum):
    DISMISS = "dismiss"
    RELEASE = "release"
    REMOVE = "remove"


AUDIT_ACTIONS = {
    FlagDecision.DISMISS: AuditAction.FLAG_DISMISSED,
    FlagDecision.RELEASE: AuditAction.MESSAGE_RELEASED,
    FlagDecision.REMOVE: AuditAction.CONTENT_REMOVED,
}


@dataclass(frozen=True, kw_only=True)
class ProfileSelection:
    """The parts of a flagged profile to remove."""

    image_ids: Sequence[UUID]
    includes_bio: bool


def decide_flag(
    session: Session,
    storage: FileStorage,
    flag: Flag,
    decision: FlagDecision,
    *,
    selection: ProfileSelection,
    admin_id: UUID,
    note: str,
    now: datetime,
) -> None:
    require_impartial_admin(admin_id=admin_id, party_ids=[flag.subject_user_id])
    lock_target(session, target_id=flag.target_id)
    session.refresh(flag)
    if flag.state is not FlagState.OPEN:
        raise AlreadyResolvedError(entity_name="flag", entity_id=flag.id, state=flag.state)
    _resolve_flags(session, _list_decided_flags(session, flag, decision), now=now)
    record_action(
        session,
        AUDIT_ACTIONS[decision],
        admin_id=admin_id,
        subject_user_id=flag.subject_user_id,
        target_id=flag.id,
        note=note,
        now=now,
    )
    evidence = load_evidence(session, flag)
    message = evidence.flagged_message
    if decision is FlagDecision.RELEASE:
        if not (message and chat.release_message(session, message_id=message.id, now=now)):
            raise InvalidInputError(field="decision", problem="the target cannot be released")
    elif decision is FlagDecision.REMOVE:
        notify_user(
            session, CONTENT_REMOVED, user_id=flag.subject_user_id, named_user_id=None, now=now
        )
        _remove_content(session, storage, flag, evidence, selection)
    elif message and flag.reason is FlagReason.REVIEW_REQUESTED:
        notify_member(
            session, BLOCK_UPHELD, user_id=message.sender_id, peer_id=message.recipient_id, now=now
        )


def _list_decided_flags(session: Session, flag: Flag, decision: FlagDecision) -> Sequence[Flag]:
    """Releasing or removing one piece of content also decides the other flags on it."""
    if decision is FlagDecision.DISMISS or flag.target_type is FlagTarget.PROFILE:
        return [flag]
    return list_target_flags(
        session, target_id=flag.target_id, subject_user_id=flag.subject_user_id
    )


def _resolve_flags(session: Session, flags: Sequence[Flag], *, now: datetime) -> None:
    for flag in flags:
        flag.state = FlagState.RESOLVED
        flag.resolved_at = now
    # The sender who asked for a review is told its outcome instead.
    reports = [flag for flag in flags if flag.reason is not FlagReason.REVIEW_REQUESTED]
    for reporter_id in {flag.reporter_id for flag in reports if flag.reporter_id}:
        notify_user(session, REPORT_REVIEWED, user_id=reporter_id, named_user_id=None, now=now)


def _remove_content(
    session: Session,
    storage: FileStorage,
    flag: Flag,
    evidence: Evidence,
    selection: ProfileSelection,
) -> None:
    if not evidence.can_remove:
        raise InvalidInputError(field="decision", problem="the target has no content to remove")
    if evidence.flagged_message:
        chat.remove_message(session, storage, message_id=evidence.flagged_message.id)
    elif evidence.review and evidence.review.author_id == flag.subject_user_id:
        remove_review(session, review_id=evidence.review.id)
    elif evidence.review:
        evidence.review.reply = None
    elif flag.target_type is FlagTarget.IMAGE:
        chat.remove_image(session, storage, image_id=flag.target_id)
    else:
        _remove_profile_parts(session, storage, evidence, selection, user_id=flag.subject_user_id)


def _remove_profile_parts(
    session: Session,
    storage: FileStorage,
    evidence: Evidence,
    selection: ProfileSelection,
    *,
    user_id: UUID,
) -> None:
    image_ids = set(selection.image_ids) & set(evidence.image_ids)
    if not image_ids and not selection.includes_bio:
        raise InvalidInputError(field="image_ids", problem="no part of the profile is selected")
    if selection.includes_bio and (provider := find_user_provider(session, user_id=user_id)):
        provider.bio = ""
        update_search_index(provider)
    for image_id in image_ids:
        chat.remove_image(session, storage, image_id=image_id)
