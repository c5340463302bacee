from typing import Literal

from harbour_jam.core.locale import Locale
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import Name
from harbour_jam.users.schemas import Handle


class CreateAccountRequest(ApiModel):
    display_name: Name
    handle: Handle
    locale: Locale = Locale.EN
    accepts_terms: Literal[True]


class UpdateAccountRequest(ApiModel):
    """An omitted field keeps its value."""

    display_name: Name | None = None
    handle: Handle | None = None
    locale: Locale | None = None
