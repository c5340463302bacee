from collections.abc import Sequence
from uuid import UUID

from harbour_jam.core.schemas import ApiModel
from harbour_jam.media.variants import ImageVariant


class Photo(ApiModel):
    """The URLs are relative to the API's address."""

    id: UUID
    url: str
    thumbnail_url: str


def build_photo(image_id: UUID) -> Photo:
    return Photo(
        id=image_id,
        url=f"/media/{image_id}/{ImageVariant.FULL}",
        thumbnail_url=f"/media/{image_id}/{ImageVariant.THUMBNAIL}",
    )


def build_first_photo(image_ids: Sequence[UUID]) -> Photo | None:
    return build_photo(image_ids[0]) if image_ids else None
