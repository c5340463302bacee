from tests.support.ticketing import VenueDriver, buy_tickets, list_tickets, transfer_ticket


def test_check_9_transfer_invalidates_the_old_code_and_issues_a_valid_ticket(
    client, create_client, factory
):
    venue = VenueDriver(factory, create_client)
    event = venue.create_event()
    [old_ticket] = buy_tickets(client, event)
    recipient = factory.create_user()

    transfer_ticket(client, old_ticket, recipient.handle).raise_for_status()

    [new_ticket] = list_tickets(create_client(recipient))
    assert client.get(f"/tickets/{old_ticket['id']}").json()["status"] == "transferred"
    assert new_ticket["status"] == "valid"
    assert venue.scan_code(event, old_ticket["code"])["outcome"] == "transferred"
    assert venue.scan_code(event, new_ticket["code"])["outcome"] == "admitted"
