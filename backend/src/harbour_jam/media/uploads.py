from datetime import datetime
from typing import IO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.auth.rate_limits import enforce_send_limit
from harbour_jam.gateways.container import Gateways
from harbour_jam.media.decoding import decode_image
from harbour_jam.media.models import ImagePurpose, ImageState, MediaImage
from harbour_jam.media.policy import UNATTACHED_IMAGE_LIFETIME, UPLOAD_LIMIT
from harbour_jam.media.screening import screen_upload
from harbour_jam.media.variants import ImageVariant, encode_variant, get_storage_key


def store_upload(
    session_factory: sessionmaker[Session],
    gateways: Gateways,
    *,
    owner_id: UUID,
    purpose: ImagePurpose,
    file: IO[bytes],
    now: datetime,
) -> MediaImage:
    """Check, re-encode, store and screen file. The result is approved, refused or pending."""
    with session_factory.begin() as session:
        _enforce_upload_limit(session, owner_id=owner_id, now=now)
    pixels = decode_image(file)
    image = MediaImage(
        owner_id=owner_id,
        purpose=purpose,
        width=pixels.width,
        height=pixels.height,
        state=ImageState.PENDING,
        delete_at=now + UNATTACHED_IMAGE_LIFETIME,
        created_at=now,
    )
    # The row is committed first, so that a crash leaves no file that the cleanup job cannot find.
    with session_factory.begin() as session:
        session.add(image)
    for variant in ImageVariant:
        content = encode_variant(pixels, variant)
        gateways.storage.write_file(get_storage_key(image.id, variant), content)
    with session_factory.begin() as session:
        session.add(image)
        screen_upload(session, gateways.moderator, image=image, pixels=pixels, now=now)
    return image


def _enforce_upload_limit(session: Session, *, owner_id: UUID, now: datetime) -> None:
    upload_times = session.scalars(
        select(MediaImage.created_at)
        .where(MediaImage.owner_id == owner_id)
        .order_by(MediaImage.created_at.desc())
        .limit(UPLOAD_LIMIT.max_count)
    ).all()
    enforce_send_limit(UPLOAD_LIMIT, send_times=upload_times, now=now)
