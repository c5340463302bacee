from datetime import datetime
from io import BytesIO

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.media.decoding import decode_image
from harbour_jam.media.deletion import delete_matching_images
from harbour_jam.media.models import MediaImage
from harbour_jam.media.screening import screen_upload
from harbour_jam.media.variants import ImageVariant, get_storage_key


def screen_pending_images(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    next_image_query = (
        select(MediaImage)
        .where(MediaImage.retry_at <= now)
        .order_by(MediaImage.retry_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        with session_factory.begin() as session:
            image = session.scalar(next_image_query)
            if image is None:
                return
            content = gateways.storage.read_file(get_storage_key(image.id, ImageVariant.FULL))
            pixels = decode_image(BytesIO(content))
            screen_upload(session, gateways.moderator, image=image, pixels=pixels, now=now)


def delete_unattached_images(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        delete_matching_images(session, gateways.storage, MediaImage.delete_at <= now)
