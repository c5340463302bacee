from http import HTTPStatus

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from harbour_jam.core.dependencies import SessionFactory

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(response: Response, session_factory: SessionFactory) -> None:
    """Answer 503 while PostgreSQL is unreachable. Bookings and payments do not need Redis."""
    try:
        with session_factory.begin() as session:
            session.execute(select(1))
    except OperationalError:
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
