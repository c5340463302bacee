from http import HTTPStatus
from uuid import UUID

from harbour_jam.core.errors import DomainError


class MessagingNotAllowedError(DomainError):
    code = "messaging_not_allowed"
    status_code = HTTPStatus.FORBIDDEN
    title = "Messaging not allowed"

    def __init__(self, *, recipient_id: UUID) -> None:
        super().__init__(f"recipient_id={recipient_id} is not an active contact of the caller")
