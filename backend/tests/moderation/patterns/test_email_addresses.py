import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.patterns import find_pattern_violation


@pytest.mark.parametrize(
    "text", ["name@example.com", "ＮＡＭＥ＠ＥＸＡＭＰＬＥ．ＣＯＭ", "寄去ken.lee@example.com.hk啦"]
)
def test_email_address_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "name at example dot com",
        "name (at) example [dot] hk",
        "ken_lee at example.com",
        "ken小老鼠example點com",
        "kenlee at g m a i l",
    ],
)
def test_spelled_out_email_address_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text", ["Have a look at youtube.com", "Meet at eight on the dot", "Rehearsal@8pm.See you"]
)
def test_other_use_of_at_is_allowed(text):
    assert find_pattern_violation(text) is None
