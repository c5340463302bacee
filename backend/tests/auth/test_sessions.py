import jwt

from harbour_jam.users.models import UserStatus


def test_request_without_a_token_is_refused(anonymous_client):
    assert anonymous_client.get("/me").status_code == 401


def test_token_signed_with_another_secret_is_refused(anonymous_client, user, create_token):
    claims = jwt.decode(create_token(user), options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-that-is-long-enough-to-use", "HS256"))

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_token_expires_after_180_days(client, clock):
    clock.advance_time(days=180)

    assert client.get("/me").status_code == 401


def test_signing_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_signing_out_leaves_other_devices_signed_in(client, create_client, user):
    other_device = create_client(user)

    client.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


def test_suspended_account_gets_its_own_error_code(client, factory, user):
    factory.update_row(user, status=UserStatus.SUSPENDED)

    response = client.get("/bookings")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
