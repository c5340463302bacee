from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from harbour_jam.core.locale import Locale
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import normalize_width
from harbour_jam.users.models import UserRole, UserStatus


def normalize_handle(value: object) -> object:
    handle = normalize_width(value)
    return handle.removeprefix("@").lower() if isinstance(handle, str) else handle


Handle = Annotated[
    str, StringConstraints(pattern=r"^[a-z0-9_]{3,20}$"), BeforeValidator(normalize_handle)
]


class UserSummary(ApiModel):
    """What other users may see of a user."""

    id: UUID
    display_name: str
    handle: str


class AccountResponse(UserSummary):
    email: str
    role: UserRole
    status: UserStatus
    locale: Locale
