from fastapi import APIRouter, Response

from harbour_jam.admin.rendering import redirect_to_page
from harbour_jam.admin.security import start_admin_session
from harbour_jam.auth.schemas import SessionResponse
from harbour_jam.auth.sessions import issue_token
from harbour_jam.core.dependencies import AppSettings, SessionFactory
from harbour_jam.core.errors import NotFoundError
from harbour_jam.gateways.dependencies import RequestTime
from harbour_jam.users.service import find_user_by_handle

router = APIRouter()


@router.post("/dev/logins/{handle}")
def create_test_session(
    handle: str, session_factory: SessionFactory, settings: AppSettings, now: RequestTime
) -> SessionResponse:
    """Sign in as a demo user without a code."""
    with session_factory.begin() as session:
        user = find_user_by_handle(session, handle=handle)
        if user is None:
            raise NotFoundError(entity_name="user", entity_id=handle)
        token = issue_token(session, email=user.email, token_secret=settings.token_secret, now=now)
        return SessionResponse(token=token, account=user)


@router.get("/dev/admin")
def open_admin_pages(
    session_factory: SessionFactory, settings: AppSettings, now: RequestTime
) -> Response:
    """Sign this browser in as the demo admin without a code."""
    response = redirect_to_page("")
    with session_factory.begin() as session:
        start_admin_session(session, response, settings, email="mandylau@example.com", now=now)
    return response
