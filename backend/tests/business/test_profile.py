import pytest

from harbour_jam.business.erasure import erase_provider_data
from harbour_jam.providers.codes import MusicianCategory, RoomType
from harbour_jam.users.models import UserRole
from tests.support.business import (
    MUSICIAN_PROFILE,
    VENUE_PROFILE,
    get_business,
    get_schedule,
    save_calendar,
    save_service,
    save_time_block,
)
from tests.support.factory import MONDAY
from tests.support.sales import BANK_ACCOUNT


def list_open_steps(client):
    checklist = get_business(client)["checklist"]
    return [item["step"] for item in checklist if not item["isDone"]]


def test_client_has_no_business(client):
    assert get_business(client) is None


@pytest.mark.parametrize(
    "profile",
    [
        MUSICIAN_PROFILE | {"categories": list(MusicianCategory)},
        VENUE_PROFILE | {"categories": list(RoomType)},
    ],
)
def test_becoming_a_provider_sets_the_role(client, profile):
    client.post("/business", json=profile).raise_for_status()

    assert client.get("/me").json()["role"] == profile["kind"]


def test_admin_who_becomes_a_provider_stays_an_admin(create_client, factory):
    client = create_client(factory.create_user(role=UserRole.ADMIN))

    client.post("/business", json=MUSICIAN_PROFILE).raise_for_status()

    assert client.get("/me").json()["role"] == "admin"


def test_repeated_creation_returns_the_same_provider(client):
    first, second = (client.post("/business", json=MUSICIAN_PROFILE).json() for _ in range(2))

    assert first["id"] == second["id"]


@pytest.mark.parametrize(
    ("profile", "field"),
    [
        (MUSICIAN_PROFILE | {"categories": ["band"]}, "categories"),
        (MUSICIAN_PROFILE | {"categories": []}, "categories"),
        (VENUE_PROFILE | {"address": " "}, "address"),
    ],
)
def test_invalid_profile_names_the_field(client, profile, field):
    assert client.post("/business", json=profile).json()["context"] == {"field": field}


@pytest.mark.parametrize("field", ["name", "bio", "address"])
def test_contact_details_are_refused_with_their_field(musician_client, field):
    profile = MUSICIAN_PROFILE | {field: "WhatsApp 9123 4567"}

    error = musician_client.put("/business/profile", json=profile).json()

    assert (error["code"], error["context"]["field"]) == ("content_blocked", field)


def test_edited_profile_is_searchable(client, musician_client):
    musician_client.put("/business/profile", json=MUSICIAN_PROFILE | {"instruments": ["erhu"]})

    results = client.get("/providers", params={"text": "沙田二胡"}).json()["items"]

    assert [provider["name"] for provider in results] == ["Mei Ling"]


def test_editing_the_profile_keeps_the_badge(musician_client, factory, service):
    factory.update_row(service.provider, verified=True)

    assert musician_client.put("/business/profile", json=MUSICIAN_PROFILE).json()["verified"]


def test_new_provider_has_every_step_open(client):
    client.post("/business", json=MUSICIAN_PROFILE)

    assert list_open_steps(client) == [
        "offering",
        "hours",
        "photo",
        "payout_account",
        "verification",
    ]


def test_service_with_hours_makes_a_provider_bookable(client):
    client.post("/business", json=MUSICIAN_PROFILE)
    business = save_service(client).json()

    save_calendar(client, business["services"][0]["id"], [(MONDAY, "10:00", "12:00", 60)])

    assert (business["isBookable"], get_business(client)["isBookable"]) == (False, True)


def test_hidden_service_with_hours_leaves_the_hours_step_done(factory, create_client):
    owner_client = create_client(factory.get_owner(factory.create_service(active=False)))

    assert "hours" not in list_open_steps(owner_client)


@pytest.mark.parametrize(("location_type", "is_required"), [("provider", True), ("online", False)])
def test_address_is_required_only_for_sessions_there(client, location_type, is_required):
    client.post("/business", json=MUSICIAN_PROFILE)

    save_service(client, locationType=location_type)

    assert ("address" in list_open_steps(client)) == is_required


def test_erasure_leaves_nothing_that_the_provider_typed(musician_client, service, session_factory):
    texts = {"name": "Secret", "bio": "Secret", "address": "Secret"}
    musician_client.put("/business/profile", json=MUSICIAN_PROFILE | texts).raise_for_status()
    musician_client.put("/business/payout-account", json=BANK_ACCOUNT | {"holderName": "Secret"})
    save_service(musician_client, service.id, name="Secret", accessInstructions="Secret")
    save_time_block(musician_client, service, "01-11 10:00", "01-11 11:00", note="Secret")

    with session_factory.begin() as session:
        erase_provider_data(session, user_id=service.provider.user_id)

    assert "Secret" not in musician_client.get("/business").raise_for_status().text
    assert get_schedule(musician_client, "01-11")["blocks"] == []
