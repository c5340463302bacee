from harbour_jam.adapters.redis_realtime import RedisRealtime
from harbour_jam.core.schemas import ApiModel
from harbour_jam.gateways.realtime import ServerEvent
from harbour_jam.users.models import UserStatus


class Ping(ApiModel):
    text: str


PING_EVENT = ServerEvent(name="ping", payload_model=Ping)


def emit_ping(settings, user, text):
    """Emit through a new adapter, as the worker or another API process does."""
    RedisRealtime(settings).emit_event(PING_EVENT, Ping(text=text), user_id=user.id)


def test_invalid_token_is_refused(connect_socket):
    assert connect_socket("not-a-token").refusal_code == "unauthenticated"


def test_missing_token_is_refused(connect_socket):
    assert connect_socket(None).refusal_code == "unauthenticated"


def test_suspended_account_is_refused(connect_socket, create_token, factory):
    token = create_token(factory.create_user(status=UserStatus.SUSPENDED))

    assert connect_socket(token).refusal_code == "account_suspended"


def test_event_reaches_every_device_of_its_user(connect_socket, create_token, settings, user):
    sockets = [connect_socket(create_token(user)) for _ in range(2)]

    emit_ping(settings, user, "hello")

    assert [socket.receive_event("ping") for socket in sockets] == [{"text": "hello"}] * 2


def test_event_does_not_reach_another_user(connect_socket, create_token, factory, settings, user):
    socket = connect_socket(create_token(user))

    emit_ping(settings, factory.create_user(), "other")
    emit_ping(settings, user, "own")

    assert socket.receive_event("ping") == {"text": "own"}


def test_event_of_another_database_is_not_delivered(connect_socket, create_token, settings, user):
    socket = connect_socket(create_token(user))
    other_settings = settings.model_copy(update={"database_url": "postgresql:///other"})

    emit_ping(other_settings, user, "other")
    emit_ping(settings, user, "own")

    assert socket.receive_event("ping") == {"text": "own"}


def test_sign_out_closes_the_socket_of_that_device(connect_socket, client):
    socket = connect_socket(client.headers["Authorization"].removeprefix("Bearer "))

    client.post("/auth/sign-out")

    assert socket.receive_event("disconnect") == "server disconnect"


def test_sign_out_keeps_other_devices_connected(
    connect_socket, client, create_token, settings, user
):
    other_socket = connect_socket(create_token(user))

    client.post("/auth/sign-out")
    emit_ping(settings, user, "hello")

    assert other_socket.receive_event("ping") == {"text": "hello"}
