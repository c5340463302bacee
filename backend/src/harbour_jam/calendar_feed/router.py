from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.calendar_feed import tokens
from harbour_jam.calendar_feed.entries import list_feed_entries
from harbour_jam.calendar_feed.rendering import render_calendar
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.schemas import ApiModel
from harbour_jam.gateways.dependencies import RequestTime

FEED_PATH = "/calendars/{token}.ics"

router = APIRouter(tags=["calendar feed"])


class FeedResponse(ApiModel):
    """url is relative to the API's address, and null while the feed is off."""

    url: str | None


class IcsResponse(Response):
    media_type = "text/calendar"


@router.get("/calendar-feed")
def get_calendar_feed(user: AuthenticatedUser, session_factory: SessionFactory) -> FeedResponse:
    with session_factory.begin() as session:
        return _build_feed_response(session, user_id=user.id)


@router.put("/calendar-feed")
def enable_calendar_feed(user: AuthenticatedUser, session_factory: SessionFactory) -> FeedResponse:
    with session_factory.begin() as session:
        tokens.create_feed_token(session, user_id=user.id)
        return _build_feed_response(session, user_id=user.id)


@router.delete("/calendar-feed")
def revoke_calendar_feed(user: AuthenticatedUser, session_factory: SessionFactory) -> FeedResponse:
    with session_factory.begin() as session:
        tokens.delete_feed_token(session, user_id=user.id)
    return FeedResponse(url=None)


@router.get(FEED_PATH, response_class=IcsResponse)
def export_calendar(token: UUID, session_factory: SessionFactory, now: RequestTime) -> IcsResponse:
    with session_factory.begin() as session:
        owner = tokens.get_feed_owner(session, token=token)
        entries = list_feed_entries(session, user_id=owner.id, now=now)
    return IcsResponse(render_calendar(entries, now=now), headers={"Cache-Control": "no-store"})


def _build_feed_response(session: Session, *, user_id: UUID) -> FeedResponse:
    token = tokens.find_feed_token(session, user_id=user_id)
    return FeedResponse(url=FEED_PATH.format(token=token) if token else None)
