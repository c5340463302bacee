from tests.support.business import MUSICIAN_PROFILE, save_room
from tests.support.images import upload_image


def save_photos(client, images):
    photo_ids = [image["id"] for image in images]
    return client.put("/business/profile", json=MUSICIAN_PROFILE | {"photoIds": photo_ids})


def test_reordering_photos_changes_the_avatar(client, musician_client, service):
    first, second = upload_image(musician_client), upload_image(musician_client)
    save_photos(musician_client, [first, second])

    save_photos(musician_client, [second, first])

    assert client.get(f"/providers/{service.provider_id}").json()["photo"]["id"] == second["id"]


def test_unscreened_photo_is_refused(musician_client, gateways):
    gateways.moderator.is_available = False
    image = upload_image(musician_client)
    gateways.moderator.is_available = True

    assert save_photos(musician_client, [image]).json()["context"] == {"field": "photoIds"}


def test_photo_of_another_user_is_refused(client, venue_client):
    response = save_room(venue_client, photoIds=[upload_image(client)["id"]])

    assert response.json()["code"] == "image_unavailable"


def test_only_the_photos_of_a_deleted_room_expire(venue_client, room, clock, run_jobs):
    expiring, kept = upload_image(venue_client), upload_image(venue_client)
    save_room(venue_client, room.id, photoIds=[expiring["id"]])
    save_room(venue_client, photoIds=[kept["id"]])

    venue_client.delete(f"/business/offerings/{room.id}")
    clock.advance_time(days=8)
    run_jobs()

    responses = [venue_client.get(image["photo"]["url"]) for image in (expiring, kept)]
    assert [response.status_code for response in responses] == [404, 200]
