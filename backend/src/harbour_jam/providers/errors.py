from http import HTTPStatus
from uuid import UUID

from harbour_jam.core.errors import DomainError


class ProviderRequiredError(DomainError):
    code = "provider_required"
    status_code = HTTPStatus.FORBIDDEN
    title = "Provider profile required"

    def __init__(self, *, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} has no provider profile")
