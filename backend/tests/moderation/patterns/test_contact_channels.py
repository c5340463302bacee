import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.patterns import find_pattern_violation


@pytest.mark.parametrize(
    "text",
    [
        "WhatsApp me",
        "watsapp",
        "whatapps",
        "wtsapp傾",
        "wtsp",
        "wapp",
        "app我",
        "WeChat?",
        "加我微信",
        "weixin",
        "wx",
        "vx: ken",
        "v信",
        "薇信",
        "威信",
        "加v",
        "加微",
        "Telegram",
        "tg搵我",
        "電報",
        "纸飞机",
    ],
)
def test_messaging_app_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "follow my Instagram",
        "你有冇IG",
        "insta",
        "哀居",
        "DM我",
        "FB",
        "面書",
        "Messenger",
        "inbox我",
        "pm我",
        "小紅書",
        "xhs",
        "Carousell",
        "旋轉拍賣",
    ],
)
def test_social_network_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text", ["wa.me/85291234567", "t.me/ken", "linktr.ee/ken", "@handle", "搵我@ken_drums"]
)
def test_link_or_handle_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize("text", ["w h a t s a p p", "w.e.c.h.a.t", "微 信", "微*信", "wh4tsapp"])
def test_padded_name_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "wts我",
        "wa me",
        "ws你",
        "add me on Signal",
        "LINE ID kenlee",
        "加我line",
        "find me on Threads",
        "join my Discord",
        "QQ 123456",
        "ins: ken_lee",
    ],
)
def test_ambiguous_name_with_a_cue_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "signal 8",
        "bass line",
        "line in",
        "7pm",
        "7 pm我得",
        "gig",
        "Dm7",
        "個Dm我撳唔到",
        "@ 8pm",
        "@8pm",
        "Line 6 Helix",
        "條bass line我未練",
        "呢個app我第一次用",
        "Can we chat later?",
        "There is no signal in the basement",
    ],
)
def test_ambiguous_name_without_a_cue_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text", ["I don't use WhatsApp, let's keep it here", "I need music for an Instagram ad"]
)
def test_incidental_mention_is_allowed(text):
    assert find_pattern_violation(text) is None
