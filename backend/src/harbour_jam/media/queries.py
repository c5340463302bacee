from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from harbour_jam.core.errors import NotFoundError
from harbour_jam.media.models import ImagePurpose, ImageState, MediaImage

_IS_APPROVED = MediaImage.state == ImageState.APPROVED


def get_owned_image(session: Session, *, image_id: UUID, owner_id: UUID) -> MediaImage:
    return _get_image(session, image_id, MediaImage.owner_id == owner_id)


def get_public_image(session: Session, *, image_id: UUID) -> MediaImage:
    return _get_image(session, image_id, _IS_APPROVED & (MediaImage.purpose == ImagePurpose.PUBLIC))


def get_private_image(session: Session, *, image_id: UUID, viewer_id: UUID) -> MediaImage:
    """Return an image that viewer_id uploaded, or an approved one that was delivered to them."""
    is_delivered = _IS_APPROVED & (MediaImage.recipient_id == viewer_id)
    return _get_image(session, image_id, (MediaImage.owner_id == viewer_id) | is_delivered)


def _get_image(session: Session, image_id: UUID, condition: ColumnElement[bool]) -> MediaImage:
    image = session.scalar(select(MediaImage).where(MediaImage.id == image_id, condition))
    if image is None:
        raise NotFoundError(entity_name="image", entity_id=image_id)
    return image
