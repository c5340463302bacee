from datetime import datetime

from sqlalchemy.orm import Session

from harbour_jam.audit.models import AuditAction
from harbour_jam.audit.service import record_action
from harbour_jam.providers.service import find_user_provider
from harbour_jam.users.models import User, UserRole


def grant_admin_role(session: Session, user: User, *, now: datetime) -> None:
    if user.role is not UserRole.ADMIN:
        user.role = UserRole.ADMIN
        record_action(
            session, AuditAction.ADMIN_GRANTED, admin_id=None, subject_user_id=user.id, now=now
        )


def revoke_admin_role(session: Session, user: User, *, now: datetime) -> None:
    if user.role is UserRole.ADMIN:
        provider = find_user_provider(session, user_id=user.id)
        user.role = UserRole(provider.kind) if provider else UserRole.CLIENT
        record_action(
            session, AuditAction.ADMIN_REVOKED, admin_id=None, subject_user_id=user.id, now=now
        )
