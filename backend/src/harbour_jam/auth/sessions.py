from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from harbour_jam.auth.errors import (
    AccountSuspendedError,
    ProfileRequiredError,
    UnauthenticatedError,
)
from harbour_jam.auth.models import AuthSession
from harbour_jam.auth.policy import SESSION_LIFETIME
from harbour_jam.users.models import User, UserStatus
from harbour_jam.users.service import find_user_by_email

TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
_CALLER_QUERY = (
    select(AuthSession.email, User)
    .outerjoin(User, User.auth_id == AuthSession.auth_id)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True, kw_only=True)
class Caller:
    """The holder of a valid token. user is None until the first-run profile is saved."""

    session_id: UUID
    auth_id: UUID
    email: str
    user: User | None

    def require_active_user(self) -> User:
        if self.user is None:
            raise ProfileRequiredError(auth_id=self.auth_id)
        if self.user.status is not UserStatus.ACTIVE:
            raise AccountSuspendedError(user_id=self.user.id, reason=self.user.suspension_reason)
        return self.user


def issue_token(
    session: Session,
    *,
    email: str,
    token_secret: SecretStr,
    now: datetime,
    lifetime: timedelta = SESSION_LIFETIME,
) -> str:
    """Start a session for an e-mail address whose ownership has been proven."""
    auth_session = AuthSession(
        auth_id=_resolve_auth_id(session, email=email),
        email=email,
        expires_at=now + lifetime,
    )
    session.add(auth_session)
    session.flush()
    claims = {
        "sub": str(auth_session.auth_id),
        "jti": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, _load_key(token_secret), TOKEN_ALGORITHM)


def authenticate_token(
    session: Session, *, token: str, token_secret: SecretStr, now: datetime
) -> Caller:
    try:
        claims = jwt.decode(
            token,
            _load_key(token_secret),
            algorithms=[TOKEN_ALGORITHM],
            # PyJWT would compare exp with the system clock; the query compares it with now.
            options={"require": ["exp", "sub", "jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    session_id = UUID(claims["jti"])
    row = session.execute(_CALLER_QUERY, {"session_id": session_id, "now": now}).one_or_none()
    if row is None:
        raise UnauthenticatedError
    email, user = row
    return Caller(session_id=session_id, auth_id=UUID(claims["sub"]), email=email, user=user)


def revoke_session(session: Session, *, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def _load_key(token_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(token_secret.get_secret_value(), TOKEN_ALGORITHM)


def _resolve_auth_id(session: Session, *, email: str) -> UUID:
    if user := find_user_by_email(session, email=email):
        return user.auth_id
    # Devices that sign in before registration must all map to the user that one of them creates.
    return session.scalar(select(AuthSession.auth_id).where(AuthSession.email == email)) or uuid4()
