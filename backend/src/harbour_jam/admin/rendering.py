import secrets
from collections.abc import Mapping
from datetime import date, datetime
from functools import partial
from http import HTTPStatus
from urllib.parse import urlencode

from babel.dates import format_date, format_timedelta
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from harbour_jam.admin.security import CSRF_COOKIE, build_csrf_token, set_admin_cookie
from harbour_jam.admin.texts import has_text, translate_text
from harbour_jam.core.formatting import format_date_time, format_price
from harbour_jam.core.hong_kong_time import HONG_KONG_TIMEZONE, get_local_date
from harbour_jam.core.locale import Locale

LOCALE_COOKIE = "admin_locale"
LOCALE_NAMES = {Locale.EN: "English", Locale.ZH_HANT: "繁體", Locale.ZH_HANS: "简体"}
DATE_PATTERNS = {Locale.EN: "d MMM y", Locale.ZH_HANT: "y年M月d日", Locale.ZH_HANS: "y年M月d日"}


def format_local_minute(timestamp: datetime) -> str:
    """The result is also a valid value for a datetime-local input."""
    return f"{timestamp.astimezone(HONG_KONG_TIMEZONE):%Y-%m-%d %H:%M}"


_templates = Environment(
    loader=PackageLoader("harbour_jam.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters |= {
    "price": format_price,
    "local_minute": format_local_minute,
    "timestamp": lambda value: f"{value.astimezone(HONG_KONG_TIMEZONE):%Y-%m-%d %H:%M:%S}",
}


def render_template(
    request: Request,
    template_name: str,
    context: Mapping[str, object],
    *,
    account_locale: Locale | None = None,
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    settings = request.app.state.settings
    # The cookie also gives the account's locale to the pages that have no admin, such as errors.
    chosen_locale = (
        request.query_params.get("locale") or request.cookies.get(LOCALE_COOKIE) or account_locale
    )
    locale = Locale(chosen_locale) if chosen_locale in LOCALE_NAMES else Locale.EN
    csrf_nonce = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
    notice_key = f"notices.{request.query_params.get('notice')}"
    html = _templates.get_template(template_name).render(
        t=partial(translate_text, locale),
        locale=locale,
        locale_names=LOCALE_NAMES,
        notice_key=notice_key if has_text(notice_key) else None,
        csrf_token=build_csrf_token(request, settings, nonce=csrf_nonce),
        build_query=partial(_build_query, request),
        format_date=partial(_format_date, locale),
        format_time=partial(format_date_time, locale=locale),
        format_age=partial(_format_age, locale, request.app.state.gateways.get_current_time()),
        **context,
    )
    response = HTMLResponse(html, status_code)
    set_admin_cookie(response, settings, name=CSRF_COOKIE, value=csrf_nonce)
    if chosen_locale:
        set_admin_cookie(response, settings, name=LOCALE_COOKIE, value=locale)
    return response


def redirect_to_page(page_name: str, **parameters: object) -> RedirectResponse:
    query = f"?{urlencode(parameters)}" if parameters else ""
    # The fragment moves the keyboard focus, and a narrow window, past the sidebar and the queue.
    fragment = "#detail" if "notice" in parameters else ""
    return RedirectResponse(f"/admin/{page_name}{query}{fragment}", HTTPStatus.SEE_OTHER)


def _build_query(request: Request, /, **changes: object) -> str:
    """Return the request's query string with changes applied. None removes a parameter."""
    parameters = {**request.query_params, "notice": None, "locale": None, **changes}
    return "?" + urlencode({name: value for name, value in parameters.items() if value is not None})


def _format_date(locale: Locale, value: date) -> str:
    local_date = get_local_date(value) if isinstance(value, datetime) else value
    return format_date(local_date, DATE_PATTERNS[locale], locale.replace("-", "_"))


def _format_age(locale: Locale, now: datetime, timestamp: datetime) -> str:
    return format_timedelta(
        timestamp - now, granularity="minute", add_direction=True, locale=locale.replace("-", "_")
    )
