import csv
from collections.abc import Sequence
from io import StringIO

from harbour_jam.payouts.models import Payout

COLUMN_NAMES = (
    "payout_id",
    "date",
    "provider",
    "holder_name",
    "bank_code",
    "account",
    "amount_hkd",
)
FORMULA_PREFIXES = tuple("=+-@\t\r\n＝＋－＠")


def encode_payouts_csv(payouts: Sequence[Payout]) -> bytes:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_NAMES)
    writer.writerows(
        (
            payout.id,
            payout.payout_date,
            _escape_formula(payout.provider.name),
            _escape_formula(payout.holder_name),
            payout.bank_code,
            payout.account_number,
            payout.amount_hkd,
        )
        for payout in payouts
    )
    # Excel reads Chinese text correctly only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(text: str) -> str:
    """Keep a spreadsheet from evaluating text that a user wrote."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
