from uuid import UUID, uuid4

import pytest

from harbour_jam.media.attachments import attach_public_images
from harbour_jam.media.errors import ImageUnavailableError
from tests.support.images import upload_image


@pytest.fixture
def attach_uploads(session_factory, user, clock):
    def replace_attachments(uploads, previous_uploads=()):
        with session_factory.begin() as session:
            attach_public_images(
                session,
                owner_id=user.id,
                image_ids=[UUID(upload["id"]) for upload in uploads],
                previous_image_ids=[UUID(upload["id"]) for upload in previous_uploads],
                field="photoIds",
                now=clock.now,
            )

    return replace_attachments


@pytest.fixture
def is_served_after(client, clock, run_jobs):
    def check_upload(upload, **duration):
        clock.advance_time(**duration)
        run_jobs()
        return client.get(upload["photo"]["url"]).is_success

    return check_upload


def test_unattached_image_is_deleted_after_seven_days(client, is_served_after, tmp_path):
    upload = upload_image(client)

    assert is_served_after(upload, days=6)
    assert not is_served_after(upload, days=1)
    assert list(tmp_path.rglob("*.jpg")) == []


def test_attached_image_is_kept(client, attach_uploads, is_served_after):
    upload = upload_image(client)

    attach_uploads([upload])

    assert is_served_after(upload, days=7)


def test_replaced_image_is_deleted(client, attach_uploads, is_served_after):
    upload = upload_image(client)
    attach_uploads([upload])

    attach_uploads([upload_image(client)], previous_uploads=[upload])

    assert not is_served_after(upload, days=7)


def test_image_is_kept_while_a_second_attachment_remains(client, attach_uploads, is_served_after):
    upload = upload_image(client)
    attach_uploads([upload])
    attach_uploads([upload])

    attach_uploads([], previous_uploads=[upload])

    assert is_served_after(upload, days=7)


def test_unknown_image_cannot_be_attached(attach_uploads):
    with pytest.raises(ImageUnavailableError):
        attach_uploads([{"id": str(uuid4())}])


def test_image_of_another_user_cannot_be_attached(create_client, attach_uploads):
    with pytest.raises(ImageUnavailableError):
        attach_uploads([upload_image(create_client())])


def test_chat_image_cannot_be_attached_publicly(client, attach_uploads):
    with pytest.raises(ImageUnavailableError):
        attach_uploads([upload_image(client, purpose="chat")])


def test_pending_image_cannot_be_attached(client, gateways, attach_uploads):
    gateways.moderator.is_available = False

    with pytest.raises(ImageUnavailableError):
        attach_uploads([upload_image(client)])
