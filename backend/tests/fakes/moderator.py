import re

from PIL.Image import Image

from harbour_jam.gateways.moderator import BlockReason, ModeratorUnavailableError


class FakeModerator:
    """Blocks text that contains the lower-case word "block"."""

    def __init__(self) -> None:
        self.is_available = True
        self.text_reason = BlockReason.HARASSMENT
        self.image_reason: BlockReason | None = None

    def classify_text(self, text: str) -> BlockReason | None:
        self._require_available()
        return self.text_reason if re.search(r"\bblock\b", text) else None

    def classify_image(self, image: Image) -> BlockReason | None:
        self._require_available()
        return self.image_reason

    def _require_available(self) -> None:
        if not self.is_available:
            raise ModeratorUnavailableError("is_available=False")
