from http import HTTPStatus

from harbour_jam.core.errors import DomainError


class AdminRequiredError(DomainError):
    code = "admin_required"
    status_code = HTTPStatus.FORBIDDEN
    title = "Admin role required"

    def __init__(self) -> None:
        super().__init__("the caller does not have role=admin")


class FormExpiredError(DomainError):
    code = "form_expired"
    status_code = HTTPStatus.FORBIDDEN
    title = "Invalid CSRF token"

    def __init__(self) -> None:
        super().__init__("csrf_token does not match the request's cookies")
