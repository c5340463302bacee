from tests.support.checkout import confirm_hold, hold_slot, list_start_times, request_hold
from tests.support.factory import MONDAY


def test_monday_rule_from_10_to_12_shows_two_slots(client, factory):
    service = factory.create_service(rules=[(MONDAY, "10:00", "12:00", 60)])

    assert list_start_times(client, service, "01-11") == ["10:00", "11:00"]


def test_second_client_gets_slot_just_taken_and_is_not_charged(create_client, factory, gateways):
    service = factory.create_service()
    first_client, second_client = create_client(), create_client()
    hold = hold_slot(first_client, service, "01-11 10:00")

    response = request_hold(second_client, service, "01-11 10:00")
    confirm_hold(first_client, hold)

    assert (response.status_code, response.json()["title"]) == (409, "Slot just taken")
    assert len(gateways.payments.state.authorizations) == 1
