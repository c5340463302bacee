from tests.support.bookings import cancel_booking, get_booking, get_refund_quote, submit_review
from tests.support.checkout import book_slot


def test_check_5_cancelling_72_hours_ahead_voids_the_authorisation(client, factory, gateways):
    booking = book_slot(client, factory.create_service(), "01-11 12:00")

    cancelled = cancel_booking(client, booking, refund_hkd=400).json()

    assert (cancelled["status"], cancelled["authState"]) == ("cancelled", "voided")
    assert gateways.payments.list_live_amounts_hkd() == []
    assert gateways.payments.get_charged_hkd() == 0


def test_check_6_cancelling_30_hours_ahead_shows_and_applies_half(client, factory, gateways):
    booking = book_slot(client, factory.create_service(price_hkd=400), "01-09 18:00")

    quote = get_refund_quote(client, booking).json()
    cancel_booking(client, booking, refund_hkd=quote["refundHKD"])

    assert quote["refundHKD"] == 200
    assert gateways.payments.get_charged_hkd() == 200


def test_check_8_request_unanswered_for_24_hours_is_declined_and_voided(
    client, clock, factory, gateways, run_jobs
):
    booking = book_slot(client, factory.create_service(instant_booking=False), "01-12 12:00")
    clock.advance_time(hours=24)

    run_jobs()

    assert get_booking(client, booking)["status"] == "declined"
    assert gateways.payments.list_live_amounts_hkd() == []


def test_check_11_a_completed_booking_is_reviewed_once(client, clock, factory):
    service = factory.create_service()
    booking = book_slot(client, service, "01-09 12:00")
    clock.advance_time(days=2)

    submit_review(client, booking, stars=5).raise_for_status()
    second_response = submit_review(client, booking, stars=1)

    provider = client.get(f"/providers/{service.provider_id}").json()
    assert (provider["ratingCount"], provider["ratingAvg"]) == (1, 5)
    assert second_response.json()["code"] == "already_reviewed"
