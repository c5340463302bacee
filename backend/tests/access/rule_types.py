from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto

from tests.access.objects import OwnedObjects
from tests.support.chat import ChatUser


class Audience(Enum):
    ANYONE = auto()
    # Any valid token or cookie, even that of a suspended account.
    SESSION = auto()
    USER = auto()
    PROVIDER = auto()
    VENUE = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class OwnerRequest:
    """A valid request by the owner of the objects that it names."""

    owner: ChatUser
    # The values of the path's parameters, in order.
    path_values: list
    json: dict | None = None
    params: dict | None = None
    files: dict | None = None


@dataclass(frozen=True)
class Rule:
    """A route with path parameters needs build_request, unless is_shared or it is for admins."""

    audience: Audience
    build_request: Callable[[OwnedObjects], OwnerRequest] | None = None
    # The whole audience may name the objects in the path.
    is_shared: bool = False
    # What another user may get. An idempotent deletion answers 204 without finding anything.
    refusal_statuses: tuple[int, ...] = (204, 403, 404)
