from tests.support.checkout import create_card_method


def test_first_card_is_the_default(client):
    create_card_method(client, "4242")
    create_card_method(client, "1881")

    cards = client.get("/cards").json()["items"]

    assert [(card["last4"], card["isDefault"]) for card in cards] == [
        ("4242", True),
        ("1881", False),
    ]


def test_resent_token_saves_one_card(client):
    for _ in range(2):
        client.post("/cards", json={"token": "card:visa:4242:1"}).raise_for_status()

    assert len(client.get("/cards").json()["items"]) == 1


def test_card_number_is_not_accepted_as_a_token(client):
    assert client.post("/cards", json={"token": "4242424242424242"}).status_code == 402
