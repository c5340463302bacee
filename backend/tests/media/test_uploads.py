import pytest
from PIL import ExifTags, Image

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.media.policy import MAX_UPLOAD_BYTES, UPLOAD_LIMIT
from tests.support.images import (
    download_image,
    encode_image,
    encode_qr_code,
    request_upload,
    upload_image,
)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_approved_public_image_is_served_to_anyone_as_jpeg(client, anonymous_client, image_format):
    upload = upload_image(client, encode_image(image_format=image_format))

    assert download_image(anonymous_client, upload["photo"]["url"]).format == "JPEG"


def test_large_image_is_reduced_for_each_variant(client):
    photo = upload_image(client, encode_image(Image.new("RGB", (2000, 1000))))["photo"]

    assert download_image(client, photo["url"]).size == (1600, 800)
    assert download_image(client, photo["thumbnailUrl"]).size == (480, 240)


def test_metadata_is_stripped(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "91234567"
    upload = upload_image(client, encode_image(exif=exif, comment="91234567"))

    assert b"91234567" not in client.get(upload["photo"]["url"]).raise_for_status().content


def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload = upload_image(client, encode_image(Image.new("RGB", (64, 48)), exif=exif))

    assert download_image(client, upload["photo"]["url"]).size == (48, 64)


def test_transparent_pixels_become_white(client):
    upload = upload_image(client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert download_image(client, upload["photo"]["url"]).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="document"),
        pytest.param(encode_image(image_format="TIFF"), id="unsupported_format"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 64))[:5000], id="truncated"),
    ],
)
def test_unreadable_file_is_refused(client, content):
    response = request_upload(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "image_unreadable")


def test_small_file_with_too_many_pixels_is_refused(client):
    response = request_upload(client, encode_image(Image.new("1", (4097, 4096)), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


def test_file_above_the_general_body_limit_is_accepted(client):
    content = encode_image(Image.effect_noise((800, 800), 64), "PNG")

    assert len(content) > 512 * 1024
    assert request_upload(client, content).status_code == 201


def test_file_above_the_upload_limit_is_refused(client):
    assert request_upload(client, bytes(MAX_UPLOAD_BYTES)).status_code == 413


def test_image_with_a_qr_code_is_refused(client):
    response = request_upload(client, encode_qr_code("https://example.com/pay"))

    assert (response.status_code, response.json()["context"]["reason"]) == (422, "qr_code")


def test_refused_image_has_no_public_url(client, gateways):
    gateways.moderator.image_reason = BlockReason.NUDITY

    image_id = request_upload(client).json()["context"]["imageId"]

    assert client.get(f"/media/{image_id}/full").status_code == 404


def test_upload_beyond_the_hourly_limit_is_refused(client):
    for _ in range(UPLOAD_LIMIT.max_count):
        upload_image(client)

    assert request_upload(client).json()["code"] == "rate_limited"


def test_anonymous_upload_is_refused(anonymous_client):
    assert request_upload(anonymous_client).status_code == 401
