from httpx2 import URL

from tests.support.times import parse_time


def submit_period(admin_browser, start, end=None, *, period_id=None, warning="typhoon"):
    """Record a period, or correct period_id. Times have the form that parse_time accepts."""
    return admin_browser.submit_form(
        f"/weather?selected={period_id}" if period_id else "/weather",
        warning=warning,
        starts_at=_format_input_value(start),
        ends_at=_format_input_value(end) if end else "",
    )


def save_period(admin_browser, start, end=None, **options):
    """Return the id of the saved period."""
    response = submit_period(admin_browser, start, end, **options)
    return URL(response.headers["Location"]).params["selected"]


def request_refund(client, booking):
    return client.post(f"/bookings/{booking['id']}/refund-request")


def decide_claim(admin_browser, booking, *, is_approved):
    start = (booking["pendingReschedule"] or booking)["start"]
    return admin_browser.submit_form(
        f"/claims/{booking['id']}", starts_at=start, is_approved=is_approved
    )


def _format_input_value(month_day_time):
    return f"{parse_time(month_day_time):%Y-%m-%dT%H:%M}"
