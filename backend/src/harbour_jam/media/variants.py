from enum import StrEnum
from io import BytesIO
from uuid import UUID

from PIL.Image import Image

JPEG_QUALITY = 82


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_SIDE_PIXELS = {ImageVariant.FULL: 1600, ImageVariant.THUMBNAIL: 480}


def get_storage_key(image_id: UUID, variant: ImageVariant) -> str:
    return f"images/{image_id}-{variant}.jpg"


def encode_variant(image: Image, variant: ImageVariant) -> bytes:
    """Return image as a JPEG without metadata, reduced to the size of variant."""
    reduced_image = image.convert("RGB")
    reduced_image.thumbnail((MAX_SIDE_PIXELS[variant], MAX_SIDE_PIXELS[variant]))
    reduced_image.info.clear()
    output = BytesIO()
    reduced_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
