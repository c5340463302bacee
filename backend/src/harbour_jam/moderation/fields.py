from harbour_jam.core.schemas import get_json_name
from harbour_jam.gateways.moderator import Moderator, ModeratorUnavailableError
from harbour_jam.moderation.errors import ContentBlockedError, ScreeningUnavailableError
from harbour_jam.moderation.pipeline import screen_text


def require_allowed_fields(moderator: Moderator, **text_by_field: str | None) -> None:
    """Screen form fields that other users will read. The error names the first refused field."""
    for field_name, text in text_by_field.items():
        if not text:
            continue
        try:
            reason = screen_text(moderator, text)
        except ModeratorUnavailableError as error:
            raise ScreeningUnavailableError(field=get_json_name(field_name)) from error
        if reason:
            raise ContentBlockedError(field=get_json_name(field_name), reason=reason)
