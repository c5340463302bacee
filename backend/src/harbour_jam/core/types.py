"""Request field types that accept input as people type it and that PostgreSQL can store."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)

MAX_PRICE_HKD = 1_000_000


def normalize_width(value: object) -> object:
    """Convert full-width characters to ASCII and trim. Other types are left to the validator."""
    return unicodedata.normalize("NFKC", value).strip() if isinstance(value, str) else value


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Return constraints for trimmed text without NUL or lone surrogates."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=60, pattern=r"^[^\x00-\x1f]*$"
    ),
]
ShortText = Annotated[str, constrain_text(max_length=200)]
LongText = Annotated[str, constrain_text(max_length=1000)]
EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_width), AfterValidator(str.lower)]
PriceHkd = Annotated[int, Field(ge=1, le=MAX_PRICE_HKD), BeforeValidator(normalize_width)]
AmountHkd = Annotated[int, Field(ge=0, le=MAX_PRICE_HKD), BeforeValidator(normalize_width)]

# The bounds keep date arithmetic from overflowing.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
