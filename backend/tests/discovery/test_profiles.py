def get_profile(client, offering):
    return client.get(f"/providers/{offering.provider_id}")


def test_profile_lists_only_active_services(client, factory):
    service = factory.create_service(name="Lesson")
    factory.create_service(service.provider, name="Retired", active=False)

    services = get_profile(client, service).json()["services"]

    assert [entry["name"] for entry in services] == ["Lesson"]


def test_venue_address_is_public(client, factory):
    assert get_profile(client, factory.create_room()).json()["address"] == "1 Example Road"


def test_musician_address_is_private(client, factory):
    assert get_profile(client, factory.create_service()).json()["address"] is None


def test_access_instructions_are_private(client, factory):
    room = factory.create_room(access_instructions="Door code 2580")

    assert "Door code" not in get_profile(client, room).raise_for_status().text
