"""The session cookie, CSRF tokens and response headers of the admin pages."""

import hmac
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Form, Request, Response
from pydantic import SecretStr
from sqlalchemy.orm import Session

from harbour_jam.admin.errors import AdminRequiredError, FormExpiredError
from harbour_jam.auth.sessions import Caller, authenticate_token, issue_token
from harbour_jam.core.dependencies import AppSettings, SessionFactory
from harbour_jam.core.settings import Settings
from harbour_jam.gateways.dependencies import RequestTime
from harbour_jam.users.models import User, UserRole, UserStatus
from harbour_jam.users.service import find_user_by_email

SESSION_COOKIE = "admin_session"
CSRF_COOKIE = "admin_csrf"
ADMIN_SESSION_LIFETIME = timedelta(hours=12)
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; script-src 'self'; style-src 'self'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    # Also makes every view of a document reach the server, which audits it.
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def set_admin_cookie(response: Response, settings: Settings, *, name: str, value: str) -> None:
    response.set_cookie(
        name,
        value,
        path="/admin",
        httponly=True,
        samesite="strict",
        secure=not settings.public_url.startswith("http:"),
    )


def start_admin_session(
    session: Session, response: Response, settings: Settings, *, email: str, now: datetime
) -> None:
    """Set the session cookie for an e-mail address whose ownership has been proven."""
    user = find_user_by_email(session, email=email)
    if user is None or user.role is not UserRole.ADMIN or user.status is not UserStatus.ACTIVE:
        raise AdminRequiredError
    token = issue_token(
        session,
        email=email,
        token_secret=_derive_session_secret(settings),
        lifetime=ADMIN_SESSION_LIFETIME,
        now=now,
    )
    set_admin_cookie(response, settings, name=SESSION_COOKIE, value=token)


def get_cookie_caller(
    request: Request, session_factory: SessionFactory, settings: AppSettings, now: RequestTime
) -> Caller:
    with session_factory.begin() as session:
        return authenticate_token(
            session,
            token=request.cookies.get(SESSION_COOKIE, ""),
            token_secret=_derive_session_secret(settings),
            now=now,
        )


CookieCaller = Annotated[Caller, Depends(get_cookie_caller)]


async def get_admin(caller: CookieCaller) -> User:
    user = caller.require_active_user()
    if user.role is not UserRole.ADMIN:
        raise AdminRequiredError
    return user


AuthenticatedAdmin = Annotated[User, Depends(get_admin)]


def build_csrf_token(request: Request, settings: Settings, *, nonce: str) -> str:
    """Sign nonce with the session cookie, so that a token is valid for one session only."""
    return _sign_text(settings, f"csrf:{nonce}:{request.cookies.get(SESSION_COOKIE, '')}")


async def require_csrf_token(
    request: Request, settings: AppSettings, csrf_token: Annotated[str, Form()] = ""
) -> None:
    if request.method == "GET":
        return
    nonce = request.cookies.get(CSRF_COOKIE, "")
    expected_token = build_csrf_token(request, settings, nonce=nonce)
    if not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise FormExpiredError


def _derive_session_secret(settings: Settings) -> SecretStr:
    """A separate key keeps the long-lived token on an admin's phone out of these pages."""
    return SecretStr(_sign_text(settings, "admin-session"))


def _sign_text(settings: Settings, text: str) -> str:
    key = settings.token_secret.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()
