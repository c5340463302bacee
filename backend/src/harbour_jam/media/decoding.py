from typing import IO

from PIL import Image, ImageOps

from harbour_jam.media.errors import ImageTooLargeError, ImageUnreadableError
from harbour_jam.media.policy import MAX_PIXEL_COUNT
from harbour_jam.media.variants import MAX_SIDE_PIXELS, ImageVariant

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return the pixels of an untrusted file: upright, opaque, RGB and at most full size."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        # Checked before decoding, because a small file can declare a huge bitmap.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(max_pixel_count=MAX_PIXEL_COUNT)
        opaque_image = _remove_transparency(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixel_count=MAX_PIXEL_COUNT) from error
    # Pillow's decoders report malformed data with all three.
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageUnreadableError from error
    max_side = MAX_SIDE_PIXELS[ImageVariant.FULL]
    opaque_image.thumbnail((max_side, max_side))
    return opaque_image


def _remove_transparency(image: Image.Image) -> Image.Image:
    """Composite on white, so that a score exported on a transparent background stays legible."""
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
