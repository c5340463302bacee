import numpy as np
import pytest
import zxingcpp
from PIL import Image, ImageOps

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.pipeline import screen_image, screen_text
from tests.fakes.moderator import FakeModerator


class BlockingModerator:
    def classify_text(self, text):
        return BlockReason.HARASSMENT

    def classify_image(self, image):
        return BlockReason.NUDITY


@pytest.fixture
def image_with_qr_code():
    barcode = zxingcpp.create_barcode("https://example.com/pay", zxingcpp.BarcodeFormat.QRCode)
    image = Image.new("RGB", (800, 600), "tan")
    image.paste(Image.fromarray(np.asarray(barcode.to_image(scale=5))), (300, 200))
    return image


def test_pattern_takes_precedence_over_the_classifier():
    assert screen_text(BlockingModerator(), "9123 4567") is BlockReason.CONTACT_DETAILS


@pytest.mark.parametrize("reason", [BlockReason.THREAT, BlockReason.SCAM])
def test_phone_number_does_not_hide_a_threat_or_scam(reason):
    moderator = FakeModerator()
    moderator.text_reason = reason

    assert screen_text(moderator, "block 9123 4567") is reason


def test_pattern_blocks_while_the_classifier_is_unavailable():
    moderator = FakeModerator()
    moderator.is_available = False

    assert screen_text(moderator, "9123 4567") is BlockReason.CONTACT_DETAILS


def test_previous_texts_reach_the_patterns():
    reason = screen_text(BlockingModerator(), "4567", previous_texts=["9123"])

    assert reason is BlockReason.CONTACT_DETAILS


def test_text_that_matches_no_pattern_is_classified():
    assert screen_text(BlockingModerator(), "Hello") is BlockReason.HARASSMENT


def test_qr_code_takes_precedence_over_the_classifier(image_with_qr_code):
    assert screen_image(BlockingModerator(), image_with_qr_code) is BlockReason.QR_CODE


def test_rotated_qr_code_is_blocked(image_with_qr_code):
    assert screen_image(BlockingModerator(), image_with_qr_code.rotate(30)) is BlockReason.QR_CODE


def test_inverted_qr_code_is_blocked(image_with_qr_code):
    image = ImageOps.invert(image_with_qr_code)

    assert screen_image(BlockingModerator(), image) is BlockReason.QR_CODE


def test_image_without_a_qr_code_is_classified():
    assert screen_image(BlockingModerator(), Image.new("RGB", (1, 1))) is BlockReason.NUDITY
