from tests.support.checkout import book_slot


def test_threads_are_listed_by_latest_message(student, teacher, create_teacher, clock):
    student.send_text(teacher, "First")
    clock.advance_time(minutes=1)
    student.send_text(create_teacher(), "Second")
    clock.advance_time(minutes=1)
    teacher.send_text(student, "Third")

    threads = student.list_threads()

    assert [thread["lastMessage"]["text"] for thread in threads] == ["Third", "Second"]


def test_thread_with_only_a_discarded_message_takes_no_position_in_a_page(
    student, teacher, create_teacher, clock
):
    student.send_text(teacher, "Hello")
    clock.advance_time(minutes=1)
    student.client.delete(f"/messages/{student.send_text(create_teacher(), 'block')['id']}")

    page = student.client.get("/threads", params={"limit": 1}).json()

    assert [thread["lastMessage"]["text"] for thread in page["items"]] == ["Hello"]


def test_provider_is_listed_under_its_profile_name(student, teacher):
    student.send_text(teacher, "Hello")

    assert student.list_threads()[0]["peer"]["name"] == "Carmen Leung"


def test_unread_count_sums_all_threads(student, teacher, create_chat_user):
    student.send_text(teacher, "One")
    student.send_text(teacher, "Two")
    create_chat_user().send_text(teacher, "Three")

    assert teacher.count_unread() == 3


def test_own_messages_are_not_unread(student, teacher):
    student.send_text(teacher, "Hello")

    assert student.count_unread() == 0


def test_reading_leaves_later_messages_unread(student, teacher):
    first_message = student.send_text(teacher, "One")
    student.send_text(teacher, "Two")

    teacher.mark_read(student, first_message["sequence"])

    assert teacher.list_threads()[0]["unreadCount"] == 1


def test_read_receipt_reaches_the_sender(student, teacher):
    teacher.mark_read(student, student.send_text(teacher, "Hello")["sequence"])

    assert student.list_events("thread:read") == [
        {"readerId": str(teacher.id), "senderId": str(student.id), "sequence": 1}
    ]


def test_read_position_never_moves_backwards(student, teacher):
    for text in ("One", "Two", "Three"):
        student.send_text(teacher, text)

    teacher.mark_read(student, 2)
    teacher.mark_read(student, 1)

    assert student.get_thread(teacher)["peerReadSequence"] == 2


def test_future_messages_cannot_be_marked_read(student, teacher):
    student.send_text(teacher, "Hello")

    teacher.mark_read(student, 100)

    assert student.get_thread(teacher)["peerReadSequence"] == 1


def test_new_message_does_not_shift_the_next_history_page(student, teacher):
    for _ in range(32):
        student.send_text(teacher, "Hello")
    cursor = teacher.get_message_page(student)["nextBeforeSequence"]
    student.send_text(teacher, "Newest")

    page = teacher.get_message_page(student, beforeSequence=cursor)

    assert [message["sequence"] for message in page["items"]] == [2, 1]
    assert page["nextBeforeSequence"] is None


def test_third_user_sees_none_of_the_messages(student, teacher, create_chat_user):
    student.send_text(teacher, "Hello")

    assert create_chat_user().list_texts(teacher) == []


def test_next_booking_is_pinned_for_both_members(student, teacher, service):
    book_slot(student.client, service, "01-13 10:00")
    next_booking = book_slot(student.client, service, "01-12 10:00")

    assert student.get_thread(teacher)["booking"]["id"] == next_booking["id"]
    assert teacher.get_thread(student)["booking"]["id"] == next_booking["id"]


def test_booking_of_another_client_is_not_pinned(student, teacher, service, create_client):
    book_slot(create_client(), service, "01-12 10:00")

    assert student.get_thread(teacher)["booking"] is None


def test_thread_with_an_unrelated_client_is_not_found(student, teacher):
    assert teacher.client.get(f"/threads/{student.id}").status_code == 404
