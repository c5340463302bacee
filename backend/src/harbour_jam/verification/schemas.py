from datetime import datetime
from uuid import UUID

from harbour_jam.core.schemas import ApiModel
from harbour_jam.verification.models import DocumentType, RejectionReason, SubmissionState


class SubmissionResponse(ApiModel):
    """deleteDocumentAt is null before the decision, and again once the file has been deleted."""

    id: UUID
    document_type: DocumentType
    state: SubmissionState
    rejection_reason: RejectionReason | None
    rejection_note: str
    created_at: datetime
    decided_at: datetime | None
    delete_document_at: datetime | None


class VerificationResponse(ApiModel):
    verified: bool
    latest_submission: SubmissionResponse | None
