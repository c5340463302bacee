from datetime import date

import pytest

from harbour_jam.availability.models import Blackout
from harbour_jam.discovery.search import COUNT_LIMIT, SPARE_CANDIDATE_COUNT
from harbour_jam.providers.codes import District, ProviderKind, RoomType
from tests.support.checkout import book_slot
from tests.support.factory import MONDAY, TUESDAY
from tests.support.times import format_time, parse_time


def search_providers(client, **parameters):
    return client.get("/providers", params=parameters).raise_for_status().json()


def search_names(client, **parameters):
    return [card["name"] for card in search_providers(client, **parameters)["items"]]


@pytest.fixture
def add_musician(factory):
    def create_bookable_musician(name, *, price_hkd=400, **columns):
        factory.create_service(factory.create_provider(name=name, **columns), price_hkd=price_hkd)

    return create_bookable_musician


@pytest.fixture
def add_venue(factory):
    def create_bookable_venue(name, district, room_type):
        venue = factory.create_provider(kind=ProviderKind.VENUE, name=name, district=district)
        factory.create_room(venue, room_type=room_type)

    return create_bookable_venue


@pytest.mark.parametrize(
    "text", ["guitar", "結他", "吉他", " ＧＵＩＴＡＲ ", "Guitar lessons", "學結他", "guit"]
)
def test_synonyms_find_the_same_teachers(client, add_musician, text):
    add_musician("Carmen", instruments=["guitar"])
    add_musician("Lok", bio="教電結他十年")
    add_musician("Vivian", instruments=["cello"])

    assert sorted(search_names(client, text=text)) == ["Carmen", "Lok"]


def test_longest_term_wins(client, add_musician):
    add_musician("Carmen", instruments=["guitar"])
    add_musician("Ben", instruments=["bass"])

    assert search_names(client, text="低音結他") == ["Ben"]


@pytest.mark.parametrize("text", ["觀塘band房", "观塘区 排练室", "band rooms in Ngau Tau Kok"])
def test_text_splits_into_a_district_and_a_room_type(client, add_venue, text):
    add_venue("Match", District.KWUN_TONG, RoomType.BAND)
    add_venue("Other type", District.KWUN_TONG, RoomType.DRUM)
    add_venue("Other district", District.SHA_TIN, RoomType.BAND)

    assert search_names(client, text=text) == ["Match"]


def test_name_matches_in_either_script(client, add_musician):
    add_musician("陳偉業")

    assert search_names(client, text="伟业") == ["陳偉業"]


def test_name_that_is_also_a_place_is_found(client, add_musician):
    add_musician("Jordan Lee", district=District.SHA_TIN)

    assert search_names(client, text="jordan") == ["Jordan Lee"]


@pytest.mark.parametrize("text", ["%", "_", "' OR 1=1 --"])
def test_sql_characters_are_plain_text(client, add_musician, text):
    add_musician("Carmen")

    assert search_names(client, text=text) == []


def test_kind_separates_musicians_from_venues(client, add_musician, add_venue):
    add_musician("Carmen")
    add_venue("Dockside", District.KWUN_TONG, RoomType.BAND)

    assert search_names(client, kind="venue") == ["Dockside"]


def test_category_filters_musicians(client, add_musician):
    add_musician("Carmen", categories=["teacher"])
    add_musician("Marcus", categories=["arranger", "sound_engineer"])

    assert search_names(client, category="sound_engineer") == ["Marcus"]


def test_several_districts_can_be_selected(client, add_musician):
    for district in (District.SHA_TIN, District.TAI_PO, District.ISLANDS):
        add_musician(district.name, district=district)

    assert sorted(search_names(client, district=["sha_tin", "tai_po"])) == ["SHA_TIN", "TAI_PO"]


def test_price_range_is_inclusive(client, add_musician):
    for price_hkd in (299, 300, 500, 501):
        add_musician(str(price_hkd), price_hkd=price_hkd)

    names = search_names(client, minPriceHKD=300, maxPriceHKD=500, sort="price_descending")

    assert names == ["500", "300"]


def test_room_type_and_price_apply_to_the_same_room(client, factory):
    drum_room = factory.create_room(room_type=RoomType.DRUM, price_hkd=80)
    factory.create_room(drum_room.provider, room_type=RoomType.BAND, price_hkd=300)

    assert search_names(client, category="band", maxPriceHKD=100) == []


def test_date_excludes_a_provider_who_is_closed(client, factory):
    factory.create_service(rules=[(TUESDAY, "10:00", "11:00", 60)])

    assert search_names(client, date="2027-01-11") == []


def test_date_includes_hours_that_run_past_midnight_into_it(client, factory):
    factory.create_room(rules=[(MONDAY, "18:00", "02:00", 60)])

    assert search_names(client, date="2027-01-12") == ["Dockside Studios"]


@pytest.mark.parametrize(("now", "expected_count"), [("19:00", 1), ("19:01", 0)])
def test_today_includes_a_provider_until_the_last_slot_closes(
    client, factory, clock, now, expected_count
):
    factory.create_service(rules=[(MONDAY, "10:00", "22:00", 60)])
    clock.now = parse_time(f"01-11 {now}")

    assert len(search_names(client, date="2027-01-11")) == expected_count


def test_today_includes_a_session_that_ends_in_the_hours_of_tomorrow(client, factory, clock):
    rules = [(MONDAY, "10:00", "00:00", 60), (TUESDAY, "00:00", "02:00", 60)]
    factory.create_room(rules=rules, min_hours=3)
    clock.now = parse_time("01-11 21:00")

    assert search_names(client, date="2027-01-11") == ["Dockside Studios"]


def test_date_excludes_a_blackout(client, factory):
    factory.insert_row(Blackout(offering_id=factory.create_service().id, date=date(2027, 1, 11)))

    assert search_names(client, date="2027-01-11") == []


@pytest.mark.parametrize(
    ("provider_count", "expected_total"),
    [(COUNT_LIMIT - 1, (COUNT_LIMIT - 1, True)), (COUNT_LIMIT + 1, (COUNT_LIMIT, False))],
)
def test_total_is_a_lower_bound_from_the_count_limit(
    client, factory, provider_count, expected_total
):
    for _ in range(provider_count):
        factory.create_service(rules=[])

    page = search_providers(client)

    assert (page["totalCount"], page["isTotalExact"]) == expected_total


def test_date_excludes_a_provider_who_is_fully_booked(client, factory):
    service = factory.create_service(rules=[(MONDAY, "10:00", "11:00", 60)])
    assert search_names(client, date="2027-01-11") == ["Carmen Leung"]

    book_slot(client, service, "01-11 10:00")

    assert search_names(client, date="2027-01-11") == []


def test_card_shows_the_times_of_the_next_free_date(client, factory):
    service = factory.create_service(rules=[(MONDAY, "10:00", "13:00", 60)])
    book_slot(client, service, "01-11 10:00")

    [card] = search_providers(client)["items"]

    assert [format_time(start) for start in card["nextStarts"]] == ["01-11 11:00", "01-11 12:00"]


def test_many_good_reviews_outrank_one_perfect_review(client, add_musician):
    add_musician("New", rating_avg=5, rating_count=1)
    add_musician("Established", rating_avg=4.9, rating_count=50)

    assert search_names(client) == ["Established", "New"]


@pytest.mark.parametrize("filters", [{}, {"date": "2027-01-11"}])
def test_pages_cover_every_provider_once(client, add_musician, filters):
    for name in "ABC":
        add_musician(name)

    first_page = search_providers(client, limit=2, **filters)
    last_page = search_providers(client, limit=2, offset=first_page["nextOffset"], **filters)

    assert sorted(card["name"] for card in first_page["items"] + last_page["items"]) == list("ABC")
    assert (last_page["totalCount"], last_page["nextOffset"]) == (3, None)


def test_date_filter_looks_past_a_batch_of_providers_without_slots(client, factory, add_musician):
    for _ in range(1 + SPARE_CANDIDATE_COUNT):
        top_rated = factory.create_provider(rating_avg=5, rating_count=10)
        factory.create_service(top_rated, rules=[(MONDAY, "10:00", "10:30", 30)])
    add_musician("Lok")

    assert search_names(client, date="2027-01-11", limit=1) == ["Lok"]


def test_unlisted_provider_is_not_found(client, add_musician):
    add_musician("Carmen", is_listed=False)

    assert search_names(client) == []


def test_provider_without_an_active_offering_is_not_found(client, factory):
    factory.create_service(active=False)

    assert search_names(client) == []
