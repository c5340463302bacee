import pytest

from harbour_jam.bookings.weather.models import WeatherPeriod, WeatherWarning
from tests.support.bookings import answer_request, cancel_booking, reschedule_booking
from tests.support.checkout import book_slot
from tests.support.series import book_series
from tests.support.times import format_time, parse_time
from tests.support.weather import request_refund


@pytest.fixture
def service(factory):
    return factory.create_service(instant_booking=False, price_hkd=225)


def list_requests(client):
    return client.get("/business/requests").json()["items"]


def list_statuses(client, scope):
    bookings = client.get("/business/bookings", params={"scope": scope}).json()["items"]
    return [booking["status"] for booking in bookings]


def test_request_with_the_earliest_deadline_is_first(client, musician_client, service):
    book_slot(client, service, "01-20 10:00")
    urgent_booking = book_slot(client, service, "01-08 18:00")

    page = musician_client.get("/business/requests", params={"limit": 1}).json()

    assert (page["items"][0]["id"], page["totalCount"]) == (urgent_booking["id"], 2)


def test_request_shows_the_net_amount(client, musician_client, service):
    book_slot(client, service, "01-11 10:00")

    assert list_requests(musician_client)[0]["netHKD"] == 202


def test_accepted_request_becomes_an_upcoming_booking(client, musician_client, service):
    answer_request(musician_client, book_slot(client, service, "01-11 10:00"), "accept")

    assert list_requests(musician_client) == []
    assert list_statuses(musician_client, "upcoming") == ["confirmed"]


def test_request_expires_without_a_worker(client, musician_client, service, clock):
    book_slot(client, service, "01-11 10:00")

    clock.advance_time(hours=24)

    assert list_requests(musician_client) == []
    assert list_statuses(musician_client, "past") == ["declined"]


def test_request_to_reschedule_shows_its_own_time_and_net(
    client, musician_client, service, factory
):
    booking = book_slot(client, service, "01-11 10:00")
    answer_request(musician_client, booking, "accept")
    factory.update_row(service, price_hkd=200)

    reschedule_booking(client, booking, "01-12 15:00", price_hkd=200).raise_for_status()

    [request] = list_requests(musician_client)
    assert format_time(request["pendingReschedule"]["start"]) == "01-12 15:00"
    assert request["netHKD"] == 180


def test_withdrawn_request_leaves_the_list(client, musician_client, service):
    cancel_booking(client, book_slot(client, service, "01-11 10:00")).raise_for_status()

    assert list_requests(musician_client) == []


def test_weather_refund_request_in_a_series_shows_the_price_of_its_session(
    client, clock, factory, musician_client, service
):
    booking, _ = book_series(client, service, "01-11 10:00", 2)
    answer_request(musician_client, booking, "accept")
    factory.insert_row(
        WeatherPeriod(warning=WeatherWarning.TYPHOON, starts_at=parse_time("01-11 08:00"))
    )
    clock.now = parse_time("01-11 10:30")

    request_refund(client, booking).raise_for_status()

    assert [request["totalHKD"] for request in list_requests(musician_client)] == [225]
