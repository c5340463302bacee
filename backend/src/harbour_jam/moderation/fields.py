from harbour_jam.core.schemas import get_json_name
from harbour_jam.gateways.moderator import Moderator, ModeratorUnavailableError
from harbour_jam.moderation.errors import ContentBlockedError, ScreeningUnavailableError
from harbour_jam.moderation.patterns import find_pattern_violation


def require_allowed_fields(moderator: Moderator, **text_by_field: str | None) -> None:
    """Screen form fields that other users will read. The error names the first refused field."""
    for field_name, text in text_by_field.items():
        if not text:
            continue
        try:
            # Unlike a message, a field opens no flag, so a pattern's exact reason always wins.
            reason = find_pattern_violation(text) or moderator.classify_text(text)
        except ModeratorUnavailableError as error:
            raise ScreeningUnavailableError(field=get_json_name(field_name)) from error
        if reason:
            raise ContentBlockedError(field=get_json_name(field_name), reason=reason)
