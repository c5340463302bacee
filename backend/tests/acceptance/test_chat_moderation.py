from tests.support.chat import build_send_payload


def test_request_to_pay_at_a_phone_number_is_blocked_and_never_received(
    factory, user, create_client, create_token, connect_socket, run_jobs
):
    teacher = factory.get_owner(factory.create_service())
    sender_socket = connect_socket(create_token(user))
    teacher_socket = connect_socket(create_token(teacher))

    for text in ("pay me at my number 9xxx xxxx", "See you on Monday"):
        sender_socket.call_event("message:send", build_send_payload(teacher.id, text))
    run_jobs()

    blocked_message = sender_socket.receive_event("message:blocked")
    assert blocked_message["text"] == "pay me at my number 9xxx xxxx"
    assert blocked_message["reason"] in ("contact_details", "off_platform_payment")
    # Events arrive in order, so the blocked message would have come before this one.
    assert teacher_socket.receive_event("message:new")["text"] == "See you on Monday"
    history = create_client(teacher).get(f"/threads/{user.id}/messages").json()["items"]
    assert [message["text"] for message in history] == ["See you on Monday"]
