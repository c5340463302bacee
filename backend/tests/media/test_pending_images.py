import pytest

from harbour_jam.gateways.moderator import BlockReason
from tests.support.images import request_upload, upload_image


@pytest.fixture
def pending_upload_url(client, gateways):
    gateways.moderator.is_available = False
    return f"/media/{upload_image(client)['id']}"


def test_upload_without_a_moderator_returns_no_url(client, gateways):
    gateways.moderator.is_available = False

    response = request_upload(client)

    assert (response.status_code, response.json()["photo"]) == (202, None)


def test_pending_image_is_not_public(anonymous_client, pending_upload_url):
    assert anonymous_client.get(f"{pending_upload_url}/full").status_code == 404


def test_retry_approves_a_pending_image(client, gateways, clock, run_jobs, pending_upload_url):
    gateways.moderator.is_available = True
    clock.advance_time(seconds=5)

    run_jobs()

    assert client.get(client.get(pending_upload_url).json()["photo"]["url"]).status_code == 200


def test_missing_file_does_not_delay_other_images(
    client, gateways, clock, run_jobs, pending_upload_url, tmp_path
):
    for file_path in tmp_path.rglob("*.jpg"):
        file_path.unlink()
    clock.advance_time(seconds=1)
    later_upload = upload_image(client)
    gateways.moderator.is_available = True
    clock.advance_time(seconds=5)

    with pytest.raises(ExceptionGroup):
        run_jobs()

    assert client.get(f"/media/{later_upload['id']}").json()["photo"] is not None


def test_retry_reports_a_refusal(client, gateways, clock, run_jobs, pending_upload_url):
    gateways.moderator.is_available = True
    gateways.moderator.image_reason = BlockReason.NUDITY
    clock.advance_time(seconds=5)

    run_jobs()

    assert client.get(pending_upload_url).json()["context"]["reason"] == "nudity"


def test_second_failure_doubles_the_retry_delay(
    client, gateways, clock, run_jobs, pending_upload_url
):
    clock.advance_time(seconds=5)
    run_jobs()
    gateways.moderator.is_available = True

    clock.advance_time(seconds=9)
    run_jobs()
    assert client.get(pending_upload_url).json()["photo"] is None

    clock.advance_time(seconds=1)
    run_jobs()
    assert client.get(pending_upload_url).json()["photo"] is not None


def test_another_user_cannot_read_the_state_of_an_upload(create_client, pending_upload_url):
    assert create_client().get(pending_upload_url).status_code == 404
