from datetime import datetime
from io import BytesIO
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.batches import process_items
from harbour_jam.gateways.container import Gateways
from harbour_jam.media.decoding import decode_image
from harbour_jam.media.deletion import delete_matching_images
from harbour_jam.media.models import MediaImage
from harbour_jam.media.screening import screen_upload
from harbour_jam.media.variants import ImageVariant, get_storage_key
from harbour_jam.moderation.models import Flag, FlagState


def screen_pending_images(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    is_due = MediaImage.retry_at <= now

    def screen_stored_image(image_id: UUID) -> None:
        query = select(MediaImage).where(MediaImage.id == image_id, is_due)
        with session_factory.begin() as session:
            if image := session.scalar(query.with_for_update(skip_locked=True)):
                content = gateways.storage.read_file(get_storage_key(image.id, ImageVariant.FULL))
                pixels = decode_image(BytesIO(content))
                screen_upload(session, gateways.moderator, image=image, pixels=pixels, now=now)

    with session_factory.begin() as session:
        image_ids = session.scalars(
            select(MediaImage.id).where(is_due).order_by(MediaImage.retry_at)
        ).all()
    process_items(image_ids, screen_stored_image)


def delete_unattached_images(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """A flagged image is kept until an admin has decided its flag."""
    has_open_flag = exists().where(Flag.target_id == MediaImage.id, Flag.state == FlagState.OPEN)
    with session_factory.begin() as session:
        delete_matching_images(
            session, gateways.storage, (MediaImage.delete_at <= now) & ~has_open_flag
        )
