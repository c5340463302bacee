"""Socket events that are emitted only if their transaction commits."""

from uuid import UUID

from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.realtime import Payload, Realtime, ServerEvent

_REALTIME_KEY = "realtime"
_PENDING_EVENTS_KEY = "pending_events"


def bind_realtime(session_factory: sessionmaker[Session], realtime: Realtime) -> None:
    """Emit the events of this factory's sessions through realtime. Unbound sessions emit none."""
    session_factory.configure(info={_REALTIME_KEY: realtime})


def emit_after_commit(
    session: Session, event: ServerEvent[Payload], payload: Payload, *, user_id: UUID
) -> None:
    if _REALTIME_KEY in session.info:
        session.info.setdefault(_PENDING_EVENTS_KEY, []).append((event, payload, user_id))


@listens_for(Session, "after_commit")
def _emit_pending_events(session: Session) -> None:
    # SQLAlchemy also reports the release of a savepoint as a commit.
    if session.in_nested_transaction():
        return
    for event, payload, user_id in session.info.pop(_PENDING_EVENTS_KEY, ()):
        session.info[_REALTIME_KEY].emit_event(event, payload, user_id=user_id)
