"""Keeps the deletion of an account from ending its suspension, or from preventing one."""

import hmac
from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.accounts.models import DeletionRecord
from harbour_jam.accounts.policy import EVIDENCE_RETENTION, SUSPENSION_RETENTION
from harbour_jam.audit.errors import AlreadyResolvedError
from harbour_jam.audit.models import AuditAction
from harbour_jam.audit.service import record_action
from harbour_jam.core.locale import LocalizedText
from harbour_jam.users.models import User, UserStatus

# The admin's own reason can name the user, so it is erased with the account.
RESTORED_SUSPENSION_REASON = LocalizedText(
    en="An earlier account with this email was suspended.",
    zh_hant="此電郵先前註冊的帳戶已被停用。",
    zh_hans="该邮箱此前注册的账号已被封禁。",
)


def record_deletion(
    session: Session, user: User, *, token_secret: SecretStr, now: datetime
) -> None:
    """Call it before user's e-mail address and status are erased."""
    is_suspended = user.status is UserStatus.SUSPENDED
    session.add(
        DeletionRecord(
            user_id=user.id,
            email_digest=_calculate_digest(user.email, token_secret),
            is_suspended=is_suspended,
            expires_at=now + (SUSPENSION_RETENTION if is_suspended else EVIDENCE_RETENTION),
        )
    )
    record_action(
        session, AuditAction.ACCOUNT_DELETED, admin_id=None, subject_user_id=user.id, now=now
    )


def apply_deletion_records(
    session: Session, new_user: User, *, token_secret: SecretStr, now: datetime
) -> None:
    """Link new_user to the deleted accounts of its address, and move their suspension to it."""
    records = session.scalars(
        select(DeletionRecord)
        .filter_by(email_digest=_calculate_digest(new_user.email, token_secret))
        .with_for_update()
    ).all()
    if any(record.is_suspended for record in records):
        new_user.status = UserStatus.SUSPENDED
        new_user.suspension_reason = RESTORED_SUSPENSION_REASON.format_text(new_user.locale)
        action = AuditAction.SUSPENSION_RESTORED
        record_action(session, action, admin_id=None, subject_user_id=new_user.id, now=now)
    for record in records:
        record.successor_id = new_user.id
        # Reinstating new_user must end the suspension of the address too.
        record.is_suspended = False
        record.expires_at = min(record.expires_at, now + EVIDENCE_RETENTION)


def suspend_deleted_user(
    session: Session, user: User, *, admin_id: UUID, reason: str, now: datetime
) -> None:
    """Suspend the next account that registers with the deleted user's address."""
    record = session.get(DeletionRecord, user.id, with_for_update=True)
    if record is None or record.is_suspended or record.has_successor:
        raise AlreadyResolvedError(entity_name="user", entity_id=user.id, state=user.status)
    record.is_suspended = True
    record.expires_at = now + SUSPENSION_RETENTION
    record_action(
        session,
        AuditAction.USER_SUSPENDED,
        admin_id=admin_id,
        subject_user_id=user.id,
        note=reason,
        now=now,
    )


def _calculate_digest(email: str, token_secret: SecretStr) -> str:
    key = token_secret.get_secret_value().encode()
    return hmac.new(key, f"deleted-email:{email}".encode(), "sha256").hexdigest()
