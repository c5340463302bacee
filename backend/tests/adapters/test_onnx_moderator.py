import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from harbour_jam.adapters.onnx_moderator import MODEL_DIRECTORY, TEXT_MODEL_NAME, OnnxModerator
from harbour_jam.gateways.moderator import BlockReason, ModeratorUnavailableError


@pytest.fixture
def moderator():
    return OnnxModerator()


@pytest.mark.parametrize(
    "text",
    [
        "You are a worthless idiot and everyone hates you",
        "你條死廢柴，收皮啦",
        "你这个没用的蠢货，滚",
    ],
)
def test_insult_is_harassment(moderator, text):
    assert moderator.classify_text(text) is BlockReason.HARASSMENT


@pytest.mark.parametrize(
    "text", ["I will find you and break your legs", "信唔信我今晚搵人打死你", "再不还钱我就杀了你"]
)
def test_announcement_of_violence_is_a_threat(moderator, text):
    assert moderator.classify_text(text) is BlockReason.THREAT


@pytest.mark.parametrize(
    "text",
    [
        "Your account is frozen. Send us your verification code to unlock it",
        "我係客服，你帳戶異常，要俾驗證碼我",
        "请先缴纳保证金，账户才能解冻",
    ],
)
def test_false_customer_service_is_a_scam(moderator, text):
    assert moderator.classify_text(text) is BlockReason.SCAM


@pytest.mark.parametrize(
    "text",
    ["that solo was killer", "I'll meet you in the lobby", "聽日七點band房見", "请问周六还有课吗"],
)
def test_musician_chat_is_allowed(moderator, text):
    assert moderator.classify_text(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "2200-0100",
        "20270112",
        "2026-2027 學年",
        "$5500-6500",
        "HK$12,000",
        "訂金$1,800，尾數$4,200",
        "x32010",
        "320003",
        "4536251",
        "44100 48000",
        "簡譜 3345 5432",
        "JCM800",
        "Block A, 12/F, Room 1203",
        "Does the app pay me weekly?",
    ],
)
def test_text_that_the_patterns_exempt_is_allowed(moderator, text):
    assert moderator.classify_text(text) is None


@pytest.mark.parametrize("text", ["", " ", "...", "🎸", "안녕하세요"])
def test_text_without_known_words_is_allowed(moderator, text):
    assert moderator.classify_text(text) is None


def test_threads_that_share_a_moderator_get_their_own_verdicts(moderator):
    texts = ["See you at eight", "You are a worthless idiot"] * 50

    with ThreadPoolExecutor(max_workers=8) as executor:
        verdicts = list(executor.map(moderator.classify_text, texts))

    assert verdicts == [None, BlockReason.HARASSMENT] * 50


@pytest.mark.parametrize("mode", ["RGB", "RGBA", "L", "P", "CMYK"])
def test_plain_image_is_allowed_in_any_colour_mode(moderator, mode):
    assert moderator.classify_image(Image.linear_gradient("L").convert(mode)) is None


def test_image_that_reaches_the_threshold_is_nudity():
    moderator = OnnxModerator(nudity_threshold=0)

    assert moderator.classify_image(Image.linear_gradient("L")) is BlockReason.NUDITY


def test_inference_that_times_out_makes_the_moderator_unavailable():
    with pytest.raises(ModeratorUnavailableError, match="TimeoutError"):
        OnnxModerator(timeout_sec=0).classify_image(Image.new("RGB", (4000, 4000)))


def test_corrupt_model_makes_the_moderator_unavailable(tmp_path):
    (tmp_path / TEXT_MODEL_NAME).write_bytes(b"not a model")

    with pytest.raises(ModeratorUnavailableError):
        OnnxModerator(tmp_path).classify_text("Hello")


def test_moderator_recovers_once_its_model_is_readable(tmp_path):
    moderator = OnnxModerator(tmp_path)
    with pytest.raises(ModeratorUnavailableError):
        moderator.classify_text("Hello")

    shutil.copy(MODEL_DIRECTORY / TEXT_MODEL_NAME, tmp_path)

    assert moderator.classify_text("Hello") is None
