from http import HTTPStatus

from harbour_jam.core.errors import DomainError
from harbour_jam.gateways.moderator import BlockReason


class ContentBlockedError(DomainError):
    code = "content_blocked"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    title = "Content not allowed"

    def __init__(self, *, field: str, reason: BlockReason) -> None:
        super().__init__(
            f"field={field} was blocked with reason={reason}",
            context={"field": field, "reason": reason},
        )


class ScreeningUnavailableError(DomainError):
    code = "screening_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    title = "Screening unavailable"

    def __init__(self, *, field: str) -> None:
        super().__init__(f"the moderator gave no verdict for field={field}")
