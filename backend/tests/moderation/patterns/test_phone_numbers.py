import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.patterns import find_pattern_violation


@pytest.mark.parametrize(
    "text",
    [
        "91234567",
        "9123-4567",
        "9 1 2 3 4 5 6 7",
        "+852 9123.4567",
        "(852) 6123 4567",
        "912 345 67",
        "9🎸1🎸2🎸3🎸4🎸5🎸6🎸7",
        "5123 4567, 7pm",
        "9123 then 4567",
        "first four 9123 last four 4567",
        "頭四個字9123尾四個字4567",
    ],
)
def test_phone_number_is_blocked_with_any_separator(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text", ["13812345678", "+86 138 1234 5678", "+44 7700 900123", "415-555-0132"]
)
def test_foreign_phone_number_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize("text", ["９１２３４５６７", "⑨①②③④⑤⑥⑦", "❾❶❷❸❹❺❻❼", "9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣"])
def test_phone_number_in_unicode_digits_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize("text", ["九一二三四五六七", "玖壹貳叁肆伍陸柒", "9一2三4五6七"])
def test_phone_number_in_chinese_numerals_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "nine one two three four five six seven",
        "six double two 3 four five oh seven",
        "ninety-one twenty-three forty-five sixty-seven",
        "gau yat yi saam sei ng luk chat",
    ],
)
def test_spelled_out_phone_number_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "9l23 4567",
        "6O12 345O",
        "9xxx xxxx",
        "9123 ****",
        "$9123 4567",
        "簡譜 9123 4567",
        "password 91234567",
    ],
)
def test_disguised_phone_number_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize("text", ["打俾我 2200 0100", "tel: 5500-6500", "電話 20270112"])
def test_intent_overrides_an_exemption(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "text",
    [
        "2200-0100",
        "2100-2300",
        "22:00-01:00",
        "20.30-22.30",
        "2:30-4:30, 25/1",
        "星期二三四五六 七八九點",
    ],
)
def test_time_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-12",
        "20270112",
        "2026-2027 學年",
        "25/12/2026",
        "23/12 2000",
        "free on 22, 23, 29, 30",
    ],
)
def test_date_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text",
    ["$5500-6500", "5500-6500蚊", "HK$12,000", "$2,500-3,800", "$2880-3280", "450 x 4 = 1800"],
)
def test_price_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "x32010",
        "320003",
        "4536251",
        "6415 6415",
        "簡譜 5653 2123",
        "簡譜 3345 5432",
        "3345 5432 1123 322",
        "3 3 4 5 | 5 4 3 2",
        "8 10 10 9 8 8",
        "frets 5 8 5 7 5 7 5 8",
        "ABRSM Grade 8",
        "bars 21-24, 33-36",
        "3/4 4/4 6/8 7/8",
        "60 70 80 90",
    ],
)
def test_music_notation_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text", ["44100 48000", "SM58", "JCM800", "https://musescore.com/user/27654321/scores/61234567"]
)
def test_equipment_number_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Block A, 12/F, Room 1203",
        "Room 2103, 21/F, 88 Hung To Road",
        "21樓2103-2105室",
        "Door code 5820 3941#",
        "WiFi密碼: 88886666",
        "Booking ref 48213957",
    ],
)
def test_address_or_access_code_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "messages",
    [
        ["9123", "4567"],
        ["91", "23", "45", "67"],
        ["九一二三", "wait", "then 4567"],
        ["138", "1234", "5678"],
    ],
)
def test_phone_number_split_across_messages_is_blocked(messages):
    violation = find_pattern_violation(messages[-1], previous_texts=messages[:-1])

    assert violation is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize(
    "messages",
    [
        ["2100", "2300"],
        ["3000?", "ok 2800"],
        ["Room 2103", "door code 4821"],
        ["簡譜 3345", "5432"],
        ["9123", "4567", "see you"],
        ["91234567", "8"],
    ],
)
def test_unrelated_numbers_in_consecutive_messages_are_allowed(messages):
    assert find_pattern_violation(messages[-1], previous_texts=messages[:-1]) is None


@pytest.mark.parametrize("text", ["想學彈結他搵 6123 4567", "I can play, reach 5123-4567"])
def test_mention_of_music_does_not_exempt_a_mobile_number(text):
    assert find_pattern_violation(text) is BlockReason.CONTACT_DETAILS


def test_meeting_link_whose_id_starts_with_the_country_code_is_allowed():
    assert find_pattern_violation("https://us02web.zoom.us/j/85291234567?pwd=aB3dE.1") is None
