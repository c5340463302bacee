from datetime import datetime
from functools import cache
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy.orm import Session

from harbour_jam.gateways.storage import FileStorage
from harbour_jam.media.models import ImagePurpose, ImageState, MediaImage
from harbour_jam.media.variants import ImageVariant, encode_variant, get_storage_key

ARTWORK_DIRECTORY = Path(__file__).parents[3] / "frontend" / "assets" / "artwork"


def add_photo(
    session: Session, storage: FileStorage, *, owner_id: UUID, artwork: str, now: datetime
) -> UUID:
    """Store an illustration. artwork is a file stem, or `STEM@DEGREES` for a hue-rotated copy."""
    variants = _encode_artwork(artwork)
    width, height = Image.open(BytesIO(variants[ImageVariant.FULL])).size
    image = MediaImage(
        owner_id=owner_id,
        purpose=ImagePurpose.PUBLIC,
        width=width,
        height=height,
        state=ImageState.APPROVED,
        attachment_count=1,
        created_at=now,
    )
    session.add(image)
    session.flush()
    for variant, content in variants.items():
        storage.write_file(get_storage_key(image.id, variant), content)
    return image.id


@cache
def _encode_artwork(artwork: str) -> dict[ImageVariant, bytes]:
    stem, _, hue_degrees = artwork.partition("@")
    image: Image.Image = Image.open(ARTWORK_DIRECTORY / f"{stem}.jpg")
    if hue_degrees:
        hue, saturation, value = ImageOps.mirror(image).convert("HSV").split()
        hue_offset = int(hue_degrees) * 256 // 360
        rotated_hue = hue.point([(level + hue_offset) % 256 for level in range(256)])
        image = Image.merge("HSV", (rotated_hue, saturation, value)).convert("RGB")
    return {variant: encode_variant(image, variant) for variant in ImageVariant}
