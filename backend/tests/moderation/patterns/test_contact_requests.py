import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.patterns import find_pattern_violation


@pytest.mark.parametrize(
    "text",
    [
        "電話幾多",
        "留個電話",
        "俾個number",
        "畀個number",
        "比個number",
        "冧把",
        "打俾我",
        "call我",
        "抄牌",
        "手机号",
        "What's your number?",
        "Can I get your email",
    ],
)
def test_request_for_contact_details_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "Call me Ken",
        "Can you teach Call Me Maybe?",
        "樓下泊車會俾人抄牌",
        "打俾我聽下個fill",
        "用電話錄音就得",
        "What's your number of guests?",
    ],
)
def test_similar_wording_is_allowed(text):
    assert find_pattern_violation(text) is None
