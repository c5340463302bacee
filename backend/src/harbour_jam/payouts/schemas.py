import re
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import Name, normalize_width
from harbour_jam.payouts.models import PayoutState


def remove_separators(value: object) -> object:
    """Accept a number as a bank statement prints it, such as 123-456789-001."""
    number = normalize_width(value)
    return re.sub(r"[\s-]", "", number) if isinstance(number, str) else number


class PayoutAccountRequest(ApiModel):
    holder_name: Name
    bank_code: Annotated[
        str, StringConstraints(pattern=r"^[0-9]{3}$"), BeforeValidator(remove_separators)
    ]
    account_number: Annotated[
        str, StringConstraints(pattern=r"^[0-9]{8,14}$"), BeforeValidator(remove_separators)
    ]


class PayoutAccountResponse(ApiModel):
    holder_name: str
    bank_code: str
    account_last4: str


class PayoutResponse(ApiModel):
    id: UUID
    payout_date: date
    amount_hkd: int
    state: PayoutState
    account_last4: str
    failure_reason: str


class BalanceResponse(ApiModel):
    """nextPayoutHKD is the part of balanceHKD that is known to be payable by nextPayoutDate."""

    balance_hkd: int
    next_payout_hkd: int
    next_payout_date: date
