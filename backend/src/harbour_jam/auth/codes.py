import math
import secrets
from collections.abc import Sequence
from datetime import datetime

from passlib.hash import pbkdf2_sha256
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.auth import policy
from harbour_jam.auth.emails import build_code_email
from harbour_jam.auth.errors import (
    CodeExpiredError,
    CodeIncorrectError,
    EmailUnavailableError,
    RateLimitedError,
)
from harbour_jam.auth.models import SignInCode
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.core.locale import Locale
from harbour_jam.gateways.mailer import Mailer, MailerError


def send_code(
    session_factory: sessionmaker[Session],
    mailer: Mailer,
    *,
    email: str,
    locale: Locale,
    client_address: str,
    now: datetime,
) -> None:
    """E-mail a new code, which replaces any earlier code for email."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with session_factory.begin() as session:
        _enforce_send_limits(session, email=email, client_address=client_address, now=now)
        sign_in_code = SignInCode(
            email=email,
            client_address=client_address,
            code_hash=pbkdf2_sha256.hash(code),
            created_at=now,
        )
        session.add(sign_in_code)
    try:
        mailer.send_email(build_code_email(recipient=email, code=code, locale=locale))
    except MailerError as error:
        # An undelivered code must not delay the retry.
        with session_factory.begin() as session:
            session.execute(delete(SignInCode).where(SignInCode.id == sign_in_code.id))
        raise EmailUnavailableError from error


def redeem_code(
    session_factory: sessionmaker[Session], *, email: str, code: str, now: datetime
) -> None:
    """Mark the latest code for email as used, or raise."""
    with session_factory.begin() as session:
        sign_in_code = session.scalar(
            select(SignInCode)
            .where(SignInCode.email == email, SignInCode.created_at > now - policy.CODE_LIFETIME)
            .order_by(SignInCode.created_at.desc())
            .limit(1)
            .with_for_update()
        )
        if (
            sign_in_code is None
            or sign_in_code.used_at is not None
            or sign_in_code.attempt_count >= policy.MAX_CODE_ATTEMPTS
        ):
            raise CodeExpiredError
        sign_in_code.attempt_count += 1
        if pbkdf2_sha256.verify(code, sign_in_code.code_hash):
            sign_in_code.used_at = now
            return
    # Raised after the commit, so that the failed attempt is counted.
    raise CodeIncorrectError


def _enforce_send_limits(
    session: Session, *, email: str, client_address: str, now: datetime
) -> None:
    acquire_advisory_lock(session, key=f"client:{client_address}")
    acquire_advisory_lock(session, key=f"email:{email}")
    email_times = _list_send_times(session, SignInCode.email == email)
    client_times = _list_send_times(session, SignInCode.client_address == client_address)
    delays = [
        limit.calculate_delay(send_times=email_times, now=now) for limit in policy.EMAIL_SEND_LIMITS
    ]
    delays.append(policy.CLIENT_SEND_LIMIT.calculate_delay(send_times=client_times, now=now))
    if delay := max(delays):
        raise RateLimitedError(retry_after_sec=math.ceil(delay.total_seconds()))


def _list_send_times(session: Session, condition: ColumnElement[bool]) -> Sequence[datetime]:
    return session.scalars(
        select(SignInCode.created_at).where(condition).order_by(SignInCode.created_at.desc())
    ).all()
