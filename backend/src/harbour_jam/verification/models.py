from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Entity
from harbour_jam.providers.models import Provider


class DocumentType(StrEnum):
    IDENTITY_CARD = "identity_card"
    PASSPORT = "passport"
    BUSINESS_REGISTRATION = "business_registration"


class SubmissionState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # A newer document arrived before the decision.
    REPLACED = "replaced"


class RejectionReason(StrEnum):
    UNREADABLE = "unreadable"
    NAME_MISMATCH = "name_mismatch"
    EXPIRED = "expired"
    WRONG_DOCUMENT = "wrong_document"
    NOT_GENUINE = "not_genuine"


class Submission(Entity):
    """Lock the provider before changing its submissions."""

    __tablename__ = "verification_submissions"
    __table_args__ = (Index(None, "state", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    document_type: Mapped[DocumentType]
    # The file's storage key. None once the file has been deleted.
    document_key: Mapped[str | None]
    delete_document_at: Mapped[datetime | None] = mapped_column(index=True)
    state: Mapped[SubmissionState] = mapped_column(default=SubmissionState.PENDING)
    rejection_reason: Mapped[RejectionReason | None]
    # Written by the admin for the provider to read.
    rejection_note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

    provider: Mapped[Provider] = relationship()
