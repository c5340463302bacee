from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.media.errors import ImageUnavailableError
from harbour_jam.media.models import ImagePurpose, ImageState, MediaImage
from harbour_jam.media.policy import UNATTACHED_IMAGE_LIFETIME


def attach_public_images(
    session: Session,
    *,
    owner_id: UUID,
    image_ids: Collection[UUID],
    previous_image_ids: Collection[UUID] = (),
    field: str,
    now: datetime,
) -> None:
    """Record that one profile, room or event shows image_ids instead of previous_image_ids.

    Each added id must be an approved public upload of owner_id. The error names the JSON field.
    """
    added_ids = set(image_ids) - set(previous_image_ids)
    images = [
        image
        for image in _lock_images(session, added_ids)
        if image.owner_id == owner_id
        and image.purpose is ImagePurpose.PUBLIC
        and image.state is ImageState.APPROVED
    ]
    if unavailable_ids := added_ids - {image.id for image in images}:
        raise ImageUnavailableError(field=field, image_id=unavailable_ids.pop())
    for image in images:
        _attach_image(image)
    detach_images(session, image_ids=set(previous_image_ids) - set(image_ids), now=now)


def attach_chat_image(session: Session, *, owner_id: UUID, image_id: UUID) -> MediaImage:
    """Reserve a chat upload of owner_id, in any screening state, for one message."""
    image = session.get(MediaImage, image_id, with_for_update=True)
    if (
        image is None
        or image.owner_id != owner_id
        or image.purpose is not ImagePurpose.CHAT
        or image.attachment_count > 0
    ):
        raise ImageUnavailableError(field="imageId", image_id=image_id)
    _attach_image(image)
    return image


def detach_images(session: Session, *, image_ids: Collection[UUID], now: datetime) -> None:
    """Remove one attachment of each image. An image with none left is deleted later."""
    for image in _lock_images(session, image_ids):
        image.attachment_count -= 1
        if image.attachment_count == 0:
            image.delete_at = now + UNATTACHED_IMAGE_LIFETIME


def _attach_image(image: MediaImage) -> None:
    image.attachment_count += 1
    image.delete_at = None


def _lock_images(session: Session, image_ids: Collection[UUID]) -> Sequence[MediaImage]:
    return session.scalars(
        select(MediaImage)
        .where(MediaImage.id.in_(image_ids))
        .order_by(MediaImage.id)
        .with_for_update()
    ).all()
