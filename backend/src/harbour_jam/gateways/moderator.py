from enum import StrEnum
from typing import Protocol

from PIL.Image import Image


class BlockReason(StrEnum):
    CONTACT_DETAILS = "contact_details"
    OFF_PLATFORM_PAYMENT = "off_platform_payment"
    HARASSMENT = "harassment"
    THREAT = "threat"
    SCAM = "scam"
    NUDITY = "nudity"
    QR_CODE = "qr_code"


class ModeratorUnavailableError(Exception):
    """The moderator failed or timed out, so the content has no verdict."""


class Moderator(Protocol):
    """Classifies content. Each method returns None for allowed content."""

    def classify_text(self, text: str) -> BlockReason | None: ...

    def classify_image(self, image: Image) -> BlockReason | None: ...
