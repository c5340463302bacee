from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from harbour_jam.core.locale import Locale
from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import EmailAddress, normalize_width
from harbour_jam.users.schemas import AccountResponse


def normalize_code(value: object) -> object:
    code = normalize_width(value)
    return code.replace(" ", "") if isinstance(code, str) else code


SixDigitCode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)
]


class CodeRequest(ApiModel):
    email: EmailAddress
    locale: Locale = Locale.EN


class CodeResponse(ApiModel):
    resend_after_sec: int


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: SixDigitCode


class SessionResponse(ApiModel):
    """account is null on a first sign-in, until POST /me creates it."""

    token: str
    account: AccountResponse | None
