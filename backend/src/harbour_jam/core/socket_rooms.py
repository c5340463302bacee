"""Names on which the Socket.IO servers and the processes that emit to them must agree."""

from uuid import UUID

from sqlalchemy import make_url


def get_channel_name(database_url: str) -> str:
    """Redis channels ignore the database number, so deployments that share Redis need a prefix."""
    return f"socketio:{make_url(database_url).database}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"
