from collections.abc import Awaitable, Callable
from http import HTTPStatus

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import State
from starlette.exceptions import HTTPException

from harbour_jam.admin.pages import SECTIONS
from harbour_jam.admin.rendering import redirect_to_page, render_template
from harbour_jam.admin.routers import (
    audit,
    claims,
    flags,
    payouts,
    reports,
    sign_in,
    users,
    verifications,
    weather,
)
from harbour_jam.admin.security import SECURITY_HEADERS, get_admin, require_csrf_token
from harbour_jam.admin.texts import has_text
from harbour_jam.auth.errors import UnauthenticatedError
from harbour_jam.bookings.errors import ReportAlreadyDecidedError
from harbour_jam.core.errors import DomainError
from harbour_jam.payouts.errors import PayoutAlreadyRecordedError


def create_admin_app(state: State) -> FastAPI:
    """Return the application to mount at /admin. state is that of the API."""
    admin_app = FastAPI(openapi_url=None)
    admin_app.state = state
    admin_app.include_router(sign_in.router, dependencies=[Depends(require_csrf_token)])
    for module in (verifications, flags, users, reports, weather, claims, payouts, audit):
        admin_app.include_router(
            module.router, dependencies=[Depends(get_admin), Depends(require_csrf_token)]
        )
    admin_app.mount("/static", StaticFiles(packages=[("harbour_jam.admin", "static")]))
    for error_class in (DomainError, RequestValidationError, HTTPException, Exception):
        admin_app.add_exception_handler(error_class, _render_error)
    admin_app.middleware("http")(_add_security_headers)
    return admin_app


async def _add_security_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    if request.url.path.startswith("/admin/static/"):
        response.headers["Cache-Control"] = "public, max-age=300"
    return response


def _render_error(request: Request, error: Exception) -> Response:
    if isinstance(error, UnauthenticatedError):
        return redirect_to_page("sign-in")
    code, status_code = _classify_error(error)
    section = request.url.path.removeprefix("/admin/").partition("/")[0]
    context = {
        "code": code if has_text(f"errors.{code}") else "unexpected",
        "section": section if section in SECTIONS else SECTIONS[0],
    }
    return render_template(request, "error.html", context, status_code=status_code)


def _classify_error(error: Exception) -> tuple[str, int]:
    match error:
        case PayoutAlreadyRecordedError() | ReportAlreadyDecidedError():
            return "already_resolved", error.status_code
        case DomainError():
            return error.code, error.status_code
        case RequestValidationError():
            return "invalid_input", HTTPStatus.UNPROCESSABLE_ENTITY
        case HTTPException():
            return "not_found", error.status_code
        case _:
            return "unexpected", HTTPStatus.INTERNAL_SERVER_ERROR
