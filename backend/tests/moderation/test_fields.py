import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.errors import ContentBlockedError
from harbour_jam.moderation.fields import require_allowed_fields
from tests.fakes.moderator import FakeModerator


def test_phone_number_in_a_field_is_not_reported_as_a_scam():
    moderator = FakeModerator()
    moderator.text_reason = BlockReason.SCAM

    with pytest.raises(ContentBlockedError, match="reason=contact_details"):
        require_allowed_fields(moderator, address="Second block, call 9123 4567")
