from datetime import datetime

from PIL.Image import Image
from sqlalchemy.orm import Session

from harbour_jam.gateways.moderator import BlockReason, Moderator, ModeratorUnavailableError
from harbour_jam.media.models import ImageState, MediaImage
from harbour_jam.moderation.backoff import get_retry_delay
from harbour_jam.moderation.flags import open_flag
from harbour_jam.moderation.models import FlagReason, FlagTarget
from harbour_jam.moderation.pipeline import screen_image


def screen_upload(
    session: Session, moderator: Moderator, *, image: MediaImage, pixels: Image, now: datetime
) -> None:
    """Approve or refuse a pending image, or schedule another attempt."""
    try:
        image.reason = screen_image(moderator, pixels)
    except ModeratorUnavailableError:
        image.screening_failure_count += 1
        image.retry_at = now + get_retry_delay(failure_count=image.screening_failure_count)
        return
    image.retry_at = None
    image.state = ImageState.REFUSED if image.reason else ImageState.APPROVED
    if image.reason is BlockReason.NUDITY:
        open_flag(
            session,
            target_type=FlagTarget.IMAGE,
            target_id=image.id,
            reason=FlagReason.NUDITY,
            subject_user_id=image.owner_id,
            now=now,
        )
