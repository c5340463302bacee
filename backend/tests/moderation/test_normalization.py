import pytest

from harbour_jam.moderation.normalization import normalize_text


def test_both_chinese_scripts_have_one_form():
    assert normalize_text("轉賬驗證碼") == normalize_text("转账验证码")


def test_cantonese_variants_have_one_form():
    assert normalize_text("畀 帳 搵") == normalize_text("俾 賬 揾")


@pytest.mark.parametrize(
    "text", ["CASH", "ｃａｓｈ", "cásh", "c\u200bash", "\u0441\u0430sh", "🅒🅐🅢🅗", " cash\n"]
)
def test_disguised_letters_become_plain_lower_case(text):
    assert normalize_text(text) == "cash"


def test_text_after_a_null_or_a_lone_surrogate_is_kept():
    assert normalize_text("a\x00b\ud800c") == "abc"
