from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.chat.queries import list_blocked_peers
from harbour_jam.chat.reports import ContentReport, file_report
from harbour_jam.chat.schemas import Peer
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.pagination import Page, Pagination
from harbour_jam.gateways.dependencies import RequestTime
from harbour_jam.users.blocks import add_block, remove_block

router = APIRouter(tags=["safety"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
def report_content(
    body: ContentReport, user: AuthenticatedUser, session_factory: SessionFactory, now: RequestTime
) -> None:
    with session_factory.begin() as session:
        file_report(session, reporter_id=user.id, report=body, now=now)


@router.get("/blocked-users")
def list_blocked_users(
    user: AuthenticatedUser, page: Pagination, session_factory: SessionFactory
) -> Page[Peer]:
    with session_factory.begin() as session:
        return list_blocked_peers(session, user_id=user.id, page=page)


@router.put("/blocked-users/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def block_user(
    user_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory, now: RequestTime
) -> None:
    with session_factory.begin() as session:
        add_block(session, blocker_id=user.id, blocked_id=user_id, now=now)


@router.delete("/blocked-users/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID, user: AuthenticatedUser, session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        remove_block(session, blocker_id=user.id, blocked_id=user_id)
