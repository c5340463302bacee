from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from harbour_jam.audit.errors import OwnAccountError
from harbour_jam.audit.models import AuditAction, AuditEntry
from harbour_jam.core.pagination import PageRequest


def require_impartial_admin(*, admin_id: UUID, party_ids: Sequence[UUID]) -> None:
    if admin_id in party_ids:
        raise OwnAccountError(admin_id=admin_id)


def record_action(
    session: Session,
    action: AuditAction,
    *,
    admin_id: UUID | None,
    subject_user_id: UUID | None,
    now: datetime,
    target_id: UUID | None = None,
    amount_hkd: int | None = None,
    note: str = "",
) -> None:
    """Call it in the transaction that performs the action."""
    session.add(
        AuditEntry(
            admin_id=admin_id,
            action=action,
            subject_user_id=subject_user_id,
            target_id=target_id,
            amount_hkd=amount_hkd,
            note=note,
            created_at=now,
        )
    )


def list_entries(
    session: Session,
    *,
    page: PageRequest,
    action: AuditAction | None = None,
    subject_user_id: UUID | None = None,
) -> Sequence[AuditEntry]:
    query = select(AuditEntry).options(
        joinedload(AuditEntry.admin), joinedload(AuditEntry.subject_user)
    )
    if action:
        query = query.where(AuditEntry.action == action)
    if subject_user_id:
        query = query.where(AuditEntry.subject_user_id == subject_user_id)
    return session.scalars(
        query.order_by(AuditEntry.created_at.desc(), AuditEntry.sequence_number.desc())
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()
