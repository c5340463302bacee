"""The screening order. Both functions raise ModeratorUnavailableError without a verdict."""

from collections.abc import Sequence
from contextlib import suppress

from PIL.Image import Image

from harbour_jam.gateways.moderator import BlockReason, Moderator, ModeratorUnavailableError
from harbour_jam.moderation.patterns import find_pattern_violation
from harbour_jam.moderation.qr_codes import contains_qr_code


def screen_text(
    moderator: Moderator, text: str, *, previous_texts: Sequence[str] = ()
) -> BlockReason | None:
    """Return the reason to block text, or None if it is allowed.

    previous_texts holds the sender's latest messages, oldest first.
    """
    violation = find_pattern_violation(text, previous_texts=previous_texts)
    if violation is None:
        return moderator.classify_text(text)
    # A phone number must not hide a threat or a scam, which opens a flag at once.
    with suppress(ModeratorUnavailableError):
        reason = moderator.classify_text(text)
        if reason in (BlockReason.THREAT, BlockReason.SCAM):
            return reason
    return violation


def screen_image(moderator: Moderator, image: Image) -> BlockReason | None:
    """Return the reason to block image, or None if it is allowed."""
    if contains_qr_code(image):
        return BlockReason.QR_CODE
    return moderator.classify_image(image)
