import pytest

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.media.errors import ImageUnavailableError
from tests.support.images import download_image, encode_qr_code, request_upload, upload_image


def test_both_members_can_fetch_a_delivered_image(student, teacher):
    url = student.send_image(teacher)["image"]["url"]

    assert download_image(student.client, url).size == (64, 48)
    assert download_image(teacher.client, url).size == (64, 48)


def test_third_user_cannot_fetch_a_chat_image(student, teacher, create_client):
    url = student.send_image(teacher)["image"]["url"]

    assert create_client().get(url).status_code == 404


def test_chat_image_has_no_public_url(student, teacher, anonymous_client):
    image_id = student.send_image(teacher)["image"]["id"]

    assert anonymous_client.get(f"/media/{image_id}/full").status_code == 404


def test_image_with_a_qr_code_becomes_a_blocked_message(student, teacher):
    message = student.send_image(teacher, encode_qr_code("https://example.com/pay"))

    assert (message["state"], message["reason"]) == ("blocked", "qr_code")


def test_recipient_cannot_fetch_a_refused_image(student, teacher, gateways):
    gateways.moderator.image_reason = BlockReason.NUDITY

    url = student.send_image(teacher)["image"]["url"]

    assert teacher.client.get(url).status_code == 404


def test_recipient_cannot_fetch_a_pending_image(student, teacher, gateways):
    gateways.moderator.is_available = False

    url = student.send_image(teacher)["image"]["url"]

    assert teacher.client.get(url).status_code == 404


def test_nudity_opens_a_flag_at_upload(student, gateways, list_flags):
    gateways.moderator.image_reason = BlockReason.NUDITY

    request_upload(student.client, purpose="chat")

    assert list_flags() == [("image", "nudity", student.id)]


def test_image_of_another_user_cannot_be_sent(student, teacher):
    upload = upload_image(teacher.client, purpose="chat")

    with pytest.raises(ImageUnavailableError):
        student.send_text(teacher, None, imageId=upload["id"])


def test_sent_image_cannot_be_reused_in_another_thread(student, teacher, create_teacher):
    image_id = student.send_image(teacher)["image"]["id"]

    with pytest.raises(ImageUnavailableError):
        student.send_text(create_teacher(), None, imageId=image_id)
