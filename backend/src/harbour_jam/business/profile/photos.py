from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.media.attachments import attach_public_images
from harbour_jam.providers.models import Provider, Room


def set_photos(
    session: Session,
    subject: Provider | Room,
    *,
    image_ids: list[UUID],
    owner_id: UUID,
    now: datetime,
) -> None:
    attach_public_images(
        session,
        owner_id=owner_id,
        image_ids=image_ids,
        previous_image_ids=subject.photo_ids,
        field="photoIds",
        now=now,
    )
    subject.photo_ids = image_ids
