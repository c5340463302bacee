from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, joinedload

from harbour_jam.auth.rate_limits import enforce_send_limit
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import PageRequest
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.providers.service import lock_provider
from harbour_jam.verification.models import DocumentType, Submission, SubmissionState
from harbour_jam.verification.policy import SUBMISSION_LIMIT


def submit_document(
    session: Session,
    storage: FileStorage,
    *,
    provider_id: UUID,
    document_type: DocumentType,
    content: bytes,
    now: datetime,
) -> Submission:
    """Store a JPEG, replace any pending submission and clear the badge."""
    provider = lock_provider(session, provider_id=provider_id)
    send_times = [row.created_at for row in list_submissions(session, provider_id=provider_id)]
    enforce_send_limit(SUBMISSION_LIMIT, send_times=send_times, now=now)
    session.execute(
        update(Submission)
        .filter_by(provider_id=provider_id, state=SubmissionState.PENDING)
        .values(state=SubmissionState.REPLACED, delete_document_at=now)
    )
    document_key = f"documents/{uuid4()}.jpg"
    submission = Submission(
        provider=provider, document_type=document_type, document_key=document_key, created_at=now
    )
    session.add(submission)
    provider.verified = False
    session.flush()
    # Inside the transaction, so that a failed write leaves the badge as it was.
    storage.write_file(document_key, content)
    return submission


def get_submission(session: Session, *, submission_id: UUID) -> Submission:
    submission = session.get(Submission, submission_id)
    if submission is None:
        raise NotFoundError(entity_name="submission", entity_id=submission_id)
    return submission


def list_submissions(session: Session, *, provider_id: UUID) -> Sequence[Submission]:
    """Return the provider's latest submissions, newest first."""
    return session.scalars(
        select(Submission)
        .filter_by(provider_id=provider_id)
        .order_by(Submission.sequence_number.desc())
        .limit(SUBMISSION_LIMIT.max_count)
    ).all()


def list_pending_submissions(session: Session, *, page: PageRequest) -> Sequence[Submission]:
    return session.scalars(
        select(Submission)
        .filter_by(state=SubmissionState.PENDING)
        .options(joinedload(Submission.provider))
        .order_by(Submission.sequence_number)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def erase_user_submissions(session: Session, storage: FileStorage, *, user_id: UUID) -> None:
    """Delete rows and files. Call it last in a transaction: a rollback restores no file."""
    document_keys = session.scalars(
        delete(Submission)
        .where(Submission.provider.has(user_id=user_id))
        .returning(Submission.document_key)
    )
    for document_key in filter(None, document_keys):
        storage.delete_file(document_key)
