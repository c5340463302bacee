from collections.abc import Sequence
from uuid import UUID

from harbour_jam.core.schemas import ApiModel
from harbour_jam.media.models import ImagePurpose, ImageState, MediaImage
from harbour_jam.media.variants import ImageVariant


class Photo(ApiModel):
    """The URLs are relative to the API's address. Those of a private photo need the token."""

    id: UUID
    url: str
    thumbnail_url: str
    is_private: bool = False


class UploadResponse(ApiModel):
    """photo is null while the image waits for the moderator."""

    id: UUID
    photo: Photo | None


def build_photo(image_id: UUID, *, is_private: bool = False) -> Photo:
    base_url = f"/private-media/{image_id}" if is_private else f"/media/{image_id}"
    return Photo(
        id=image_id,
        url=f"{base_url}/{ImageVariant.FULL}",
        thumbnail_url=f"{base_url}/{ImageVariant.THUMBNAIL}",
        is_private=is_private,
    )


def build_first_photo(image_ids: Sequence[UUID]) -> Photo | None:
    return build_photo(image_ids[0]) if image_ids else None


def build_upload_response(image: MediaImage) -> UploadResponse:
    photo = build_photo(image.id, is_private=image.purpose is ImagePurpose.CHAT)
    return UploadResponse(id=image.id, photo=photo if image.state is ImageState.APPROVED else None)
