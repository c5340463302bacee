import pytest

from tests.support.admin import list_audit_actions
from tests.support.weather import save_period, submit_period


def test_every_change_to_a_period_is_audited(admin_browser, session_factory):
    period_id = save_period(admin_browser, "01-08 10:00")
    save_period(admin_browser, "01-08 10:00", "01-08 18:00", period_id=period_id)
    admin_browser.submit_form(f"/weather/{period_id}/withdraw")

    assert list_audit_actions(session_factory) == [
        "weather_recorded",
        "weather_corrected",
        "weather_withdrawn",
    ]


def test_period_page_shows_the_options_deadline(admin_browser):
    period_id = save_period(admin_browser, "01-08 10:00", "01-08 18:20")

    assert "Sun 10 Jan, 18:20" in admin_browser.read_page("/weather", selected=period_id)


@pytest.mark.parametrize(
    ("start", "end", "expected_message"),
    [
        ("01-08 10:00", "01-08 10:00", "The end must be after the start."),
        ("01-08 10:00", "01-15 10:01", "at most 7 days"),
        ("01-01 11:59", None, "at most 7 days"),
        ("01-22 12:01", None, "within 14 days"),
    ],
)
def test_implausible_period_is_refused(admin_browser, start, end, expected_message):
    assert expected_message in submit_period(admin_browser, start, end).text
    assert admin_browser.list_queue_ids("/weather") == []


@pytest.mark.parametrize(
    ("start", "end"), [("01-08 10:00", "01-15 10:00"), ("01-01 12:00", None), ("01-22 12:00", None)]
)
def test_period_at_a_limit_is_saved(admin_browser, start, end):
    assert submit_period(admin_browser, start, end).status_code == 303


def test_refused_form_keeps_its_values(admin_browser):
    html = submit_period(admin_browser, "01-08 10:00", "01-08 09:00").text

    assert 'value="2027-01-08 10:00"' in html
    assert 'value="2027-01-08 09:00"' in html


def test_second_admin_cannot_record_the_same_warning(admin_browser, second_admin_browser):
    save_period(admin_browser, "01-08 10:00")

    assert "already recorded" in submit_period(second_admin_browser, "01-08 10:10").text


def test_withdrawn_period_cannot_be_corrected(admin_browser):
    period_id = save_period(admin_browser, "01-08 10:00")
    admin_browser.submit_form(f"/weather/{period_id}/withdraw")

    assert submit_period(admin_browser, "01-08 11:00", period_id=period_id).status_code == 409


def test_audit_log_translates_the_warning(admin_browser):
    save_period(admin_browser, "01-08 10:00")

    assert "八號或以上風球 · 2027-01-08 10:00" in admin_browser.read_page(
        "/audit", locale="zh-Hant"
    )
