"""Values as users read them in e-mails, notifications and the admin pages."""

from datetime import datetime

from babel.dates import format_datetime

from harbour_jam.core.hong_kong_time import HONG_KONG_TIMEZONE
from harbour_jam.core.locale import Locale

_DATE_TIME_PATTERNS = {
    Locale.EN: "EEE d MMM, HH:mm",
    Locale.ZH_HANT: "M月d日（EEEE）HH:mm",
    Locale.ZH_HANS: "M月d日 EEE HH:mm",
}


def format_date_time(timestamp: datetime, locale: Locale) -> str:
    return format_datetime(
        timestamp, _DATE_TIME_PATTERNS[locale], HONG_KONG_TIMEZONE, locale.replace("-", "_")
    )


def format_price(amount_hkd: int) -> str:
    return f"HK${amount_hkd:,}"
