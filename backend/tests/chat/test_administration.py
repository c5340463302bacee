from uuid import UUID

import pytest

from harbour_jam.chat import administration
from harbour_jam.gateways.moderator import BlockReason
from tests.support.images import upload_image


@pytest.fixture
def release_message(session_factory, clock):
    def release_in_transaction(message):
        with session_factory.begin() as session:
            message_id = UUID(message["id"])
            return administration.release_message(session, message_id=message_id, now=clock.now)

    return release_in_transaction


def test_released_message_arrives_as_the_newest(student, teacher, release_message):
    message = student.send_text(teacher, "block chords")
    student.send_text(teacher, "Hello")

    release_message(message)

    assert teacher.list_texts(student) == ["Hello", "block chords"]


def test_message_released_twice_is_delivered_once(student, teacher, release_message):
    message = student.send_text(teacher, "block chords")

    release_message(message)
    release_message(message)

    assert teacher.count_unread() == 1


def test_released_image_can_be_fetched(student, teacher, gateways, release_message):
    gateways.moderator.image_reason = BlockReason.NUDITY
    message = student.send_image(teacher)

    release_message(message)

    assert teacher.client.get(message["image"]["url"]).status_code == 200


def test_discarded_message_is_not_released(student, teacher, release_message):
    message = student.send_text(teacher, "block chords")
    student.client.delete(f"/messages/{message['id']}")

    assert not release_message(message)


def test_message_of_a_blocked_user_is_not_released(student, teacher, release_message):
    message = student.send_text(teacher, "block chords")
    teacher.client.put(f"/blocked-users/{student.id}")

    assert not release_message(message)


def test_removed_message_is_emitted_without_content(student, teacher, session_factory, gateways):
    message = student.send_text(teacher, "Hello")

    with session_factory.begin() as session:
        administration.remove_message(session, gateways.storage, message_id=UUID(message["id"]))

    update = teacher.list_events("message:new")[-1]
    assert (update["id"], update["kind"], update["text"]) == (message["id"], "removed", None)


def test_removed_chat_image_leaves_no_file(student, teacher, session_factory, gateways, tmp_path):
    image_id = UUID(student.send_image(teacher)["image"]["id"])

    with session_factory.begin() as session:
        administration.remove_image(session, gateways.storage, image_id=image_id)

    assert list(tmp_path.rglob("*.jpg")) == []


def test_removed_image_leaves_the_profile(
    student, teacher, service, factory, session_factory, gateways
):
    image_id = UUID(upload_image(teacher.client)["id"])
    factory.update_row(service.provider, photo_ids=[image_id])

    with session_factory.begin() as session:
        administration.remove_image(session, gateways.storage, image_id=image_id)

    assert student.get_thread(teacher)["peer"]["provider"]["photo"] is None


def test_nearby_messages_are_five_on_each_side(student, teacher, session_factory):
    ids_by_text = {text: student.send_text(teacher, text)["id"] for text in "ABCDEFGHIJKLM"}

    with session_factory.begin() as session:
        messages = administration.list_nearby_messages(session, message_id=UUID(ids_by_text["G"]))

    assert [message.text for message in messages] == list("BCDEFGHIJKL")


def test_erasure_keeps_only_the_texts_of_the_other_member(student, teacher, session_factory):
    student.send_text(teacher, "Hello")
    student.send_text(teacher, "block")
    teacher.send_text(student, "Welcome")

    with session_factory.begin() as session:
        administration.erase_user_messages(session, user_id=student.id)

    assert teacher.list_texts(student) == student.list_texts(teacher) == [None, "Welcome"]
