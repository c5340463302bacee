"""What an admin does with a submission. Each function writes its audit entry."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.audit.errors import AlreadyResolvedError
from harbour_jam.audit.models import AuditAction
from harbour_jam.audit.service import record_action, require_impartial_admin
from harbour_jam.core.errors import NotFoundError
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.notifications.service import notify_user
from harbour_jam.providers.service import lock_provider
from harbour_jam.verification import notifications
from harbour_jam.verification.models import RejectionReason, SubmissionState
from harbour_jam.verification.policy import DOCUMENT_RETENTION
from harbour_jam.verification.submissions import get_submission


def read_document(
    session: Session, storage: FileStorage, *, submission_id: UUID, admin_id: UUID, now: datetime
) -> bytes:
    submission = get_submission(session, submission_id=submission_id)
    if submission.document_key is None:
        raise NotFoundError(entity_name="document", entity_id=submission_id)
    record_action(
        session,
        AuditAction.DOCUMENT_VIEWED,
        admin_id=admin_id,
        subject_user_id=submission.provider.user_id,
        target_id=submission.id,
        now=now,
    )
    return storage.read_file(submission.document_key)


def decide_submission(
    session: Session,
    *,
    submission_id: UUID,
    admin_id: UUID,
    rejection_reason: RejectionReason | None,
    rejection_note: str = "",
    now: datetime,
) -> None:
    """Approve a pending submission, or reject it if rejection_reason is given."""
    submission = get_submission(session, submission_id=submission_id)
    provider = lock_provider(session, provider_id=submission.provider_id)
    session.refresh(submission)
    require_impartial_admin(admin_id=admin_id, party_ids=[provider.user_id])
    if submission.state is not SubmissionState.PENDING:
        raise AlreadyResolvedError(
            entity_name="submission", entity_id=submission.id, state=submission.state
        )
    submission.decided_at = now
    submission.delete_document_at = now + DOCUMENT_RETENTION
    if rejection_reason is None:
        submission.state = SubmissionState.APPROVED
        provider.verified = True
        action, kind = AuditAction.VERIFICATION_APPROVED, notifications.VERIFICATION_APPROVED
    else:
        submission.state = SubmissionState.REJECTED
        submission.rejection_reason = rejection_reason
        submission.rejection_note = rejection_note
        action, kind = AuditAction.VERIFICATION_REJECTED, notifications.VERIFICATION_REJECTED
    record_action(
        session,
        action,
        admin_id=admin_id,
        subject_user_id=provider.user_id,
        target_id=submission.id,
        note=submission.rejection_note,
        now=now,
    )
    notify_user(session, kind, user_id=provider.user_id, named_user_id=None, now=now)
