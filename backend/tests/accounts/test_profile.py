import pytest

from harbour_jam.users.models import User

PROFILE = {"displayName": "Jason Wong", "handle": "jasonwong", "acceptsTerms": True}


@pytest.fixture
def unregistered_client(create_client):
    return create_client(User(email="jason@example.com"))


def test_token_without_a_profile_cannot_search(unregistered_client):
    assert unregistered_client.get("/providers").json()["code"] == "profile_required"


def test_first_run_profile_creates_a_client_account(unregistered_client):
    unregistered_client.post("/me", json=PROFILE)

    account = unregistered_client.get("/me").json()
    assert (account["email"], account["role"]) == ("jason@example.com", "client")


def test_repeated_registration_returns_the_same_account(unregistered_client):
    first_account = unregistered_client.post("/me", json=PROFILE).json()

    assert unregistered_client.post("/me", json=PROFILE).json() == first_account


def test_registration_also_signs_in_a_second_device(unregistered_client, create_client):
    second_device = create_client(User(email="jason@example.com"))

    unregistered_client.post("/me", json=PROFILE)

    assert second_device.get("/me").json()["handle"] == "jasonwong"


def test_terms_must_be_accepted(unregistered_client):
    response = unregistered_client.post("/me", json=PROFILE | {"acceptsTerms": False})

    assert response.json()["context"] == {"field": "acceptsTerms"}


@pytest.mark.parametrize("typed_handle", [" @JasonWong ", "＠ｊａｓｏｎｗｏｎｇ"])
def test_handle_is_normalised(unregistered_client, typed_handle):
    response = unregistered_client.post("/me", json=PROFILE | {"handle": typed_handle})

    assert response.json()["handle"] == "jasonwong"


def test_taken_handle_is_refused(unregistered_client, factory):
    factory.create_user(handle="jasonwong")

    assert unregistered_client.post("/me", json=PROFILE).json()["code"] == "handle_taken"


def test_display_name_is_screened(unregistered_client):
    response = unregistered_client.post("/me", json=PROFILE | {"displayName": "Jason 91234567"})

    assert response.json()["context"] == {"field": "displayName", "reason": "contact_details"}


@pytest.mark.parametrize("json_name", [r'"a\u0000b"', r'"a\ud800b"', '"   "'])
def test_name_that_cannot_be_stored_is_refused(client, json_name):
    response = client.patch(
        "/me",
        content=f'{{"displayName": {json_name}}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


def test_update_keeps_omitted_fields(client, user):
    account = client.patch("/me", json={"locale": "zh-Hans"}).json()

    assert (account["locale"], account["handle"]) == ("zh-Hans", user.handle)
