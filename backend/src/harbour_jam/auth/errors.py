from http import HTTPStatus
from uuid import UUID

from harbour_jam.core.errors import DomainError


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    status_code = HTTPStatus.UNAUTHORIZED
    title = "Sign-in required"

    def __init__(self) -> None:
        super().__init__("the bearer token is missing, invalid, expired or revoked")


class ProfileRequiredError(DomainError):
    code = "profile_required"
    status_code = HTTPStatus.FORBIDDEN
    title = "Profile required"

    def __init__(self, *, auth_id: UUID) -> None:
        super().__init__(f"auth_id={auth_id} has no user; call POST /me first")


class AccountSuspendedError(DomainError):
    code = "account_suspended"
    status_code = HTTPStatus.FORBIDDEN
    title = "Account suspended"

    def __init__(self, *, user_id: UUID, reason: str) -> None:
        super().__init__(f"user_id={user_id} is suspended", context={"reason": reason})


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    title = "Too many requests"

    def __init__(self, *, retry_after_sec: int) -> None:
        super().__init__(
            f"rate limit reached; retry_after_sec={retry_after_sec}",
            context={"retryAfterSec": retry_after_sec},
        )


class CodeIncorrectError(DomainError):
    code = "code_incorrect"
    status_code = HTTPStatus.BAD_REQUEST
    title = "Incorrect code"

    def __init__(self) -> None:
        super().__init__("code does not match the latest code sent to email")


class CodeExpiredError(DomainError):
    code = "code_expired"
    status_code = HTTPStatus.BAD_REQUEST
    title = "Code expired"

    def __init__(self) -> None:
        super().__init__("email has no code that is unused, unexpired and has attempts left")


class EmailUnavailableError(DomainError):
    code = "email_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    title = "E-mail could not be sent"

    def __init__(self) -> None:
        super().__init__("the mail server did not accept the sign-in e-mail")
