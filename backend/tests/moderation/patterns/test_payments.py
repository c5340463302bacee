import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.patterns import find_pattern_violation


def test_request_to_pay_a_masked_number_is_blocked():
    violation = find_pattern_violation("pay me at my number 9xxx xxxx")

    assert violation is BlockReason.OFF_PLATFORM_PAYMENT


@pytest.mark.parametrize(
    "text",
    [
        "FPS",
        "轉數快",
        "转数快",
        "轉數",
        "FPS ID",
        "快速支付",
        "識別碼",
        "PayMe",
        "pay me",
        "pay米",
        "payme我",
        "PayLink",
        "PayCode",
        "payme.hsbc",
        "AlipayHK",
        "支付寶",
        "zfb",
        "微信支付",
        "微信轉賬",
        "紅包",
        "收八達通",
        "O! ePay",
        "Tap & Go",
        "拍住賞",
        "BoC Pay",
        "雲閃付",
        "PayPal",
        "USDT",
    ],
)
def test_wallet_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.OFF_PLATFORM_PAYMENT


@pytest.mark.parametrize(
    "text",
    [
        "過數",
        "入數",
        "轉賬",
        "轉帳",
        "转账",
        "過戶",
        "過錢俾我",
        "入我戶口",
        "入數紙",
        "bank in",
        "滙豐戶口",
        "恒生 123-456789-001",
        "入落中銀",
    ],
)
def test_bank_transfer_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.OFF_PLATFORM_PAYMENT


@pytest.mark.parametrize(
    "text", ["現金", "cash", "俾cash", "畀現金", "到場俾", "上堂先俾", "當面比"]
)
def test_cash_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.OFF_PLATFORM_PAYMENT


@pytest.mark.parametrize(
    "text",
    [
        "私下俾我",
        "私底下約",
        "唔經平台",
        "唔經app",
        "直接搵我",
        "直接揾我",
        "慳手續費",
        "免佣",
        "线下交易",
        "走私单",
        "Let's skip the platform fee",
        "Can I pay you directly?",
    ],
)
def test_avoiding_the_platform_is_blocked(text):
    assert find_pattern_violation(text) is BlockReason.OFF_PLATFORM_PAYMENT


@pytest.mark.parametrize(
    "text",
    [
        "60 fps",
        "I turned off the app",
        "現場比賽",
        "Can I avoid the fee if I cancel early?",
        "Johnny Cash",
        "Does the app pay me weekly?",
        "記得帶八達通搭小巴",
        "喺滙豐銀行隔籬",
        "Next to the Hang Seng Bank in Mong Kok",
        "CASH會員",
        "私下多啲練習",
        "上堂先俾份譜你",
    ],
)
def test_other_meaning_of_a_payment_term_is_allowed(text):
    assert find_pattern_violation(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "Sorry, I don't take cash or PayMe",
        "唔收現金，請喺app付款",
        "Does the app accept WeChat Pay?",
    ],
)
def test_statement_about_paying_in_the_app_is_allowed(text):
    assert find_pattern_violation(text) is None
