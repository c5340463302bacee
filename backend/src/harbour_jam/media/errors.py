from http import HTTPStatus
from uuid import UUID

from harbour_jam.core.errors import DomainError


class ImageUnreadableError(DomainError):
    code = "image_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    title = "Unreadable image"

    def __init__(self) -> None:
        super().__init__("file is not a complete JPEG, PNG or WebP image")


class ImageTooLargeError(DomainError):
    code = "image_too_large"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    title = "Image too large"

    def __init__(self, *, max_pixel_count: int) -> None:
        super().__init__(f"file has more pixels than max_pixel_count={max_pixel_count}")


class ImageUnavailableError(DomainError):
    code = "image_unavailable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    title = "Image unavailable"

    def __init__(self, *, field: str, image_id: UUID) -> None:
        super().__init__(
            f"image_id={image_id} is not an upload that the caller can attach to field={field}",
            context={"field": field},
        )
