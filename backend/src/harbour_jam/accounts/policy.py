import re
from collections.abc import Collection
from datetime import timedelta

# The time for which an admin can still decide a flag after its subject's account is deleted.
EVIDENCE_RETENTION = timedelta(days=30)
SUSPENSION_RETENTION = timedelta(days=730)
REDACTION_MARK = "███"


def redact_identifiers(text: str, *, identifiers: Collection[str]) -> str:
    """Replace each identifier in any letter case, except inside a longer Latin word."""
    alternatives = "|".join(map(re.escape, sorted(identifiers, key=len, reverse=True)))
    pattern = f"(?<![a-z])(?:{alternatives})(?![a-z])"
    return re.sub(pattern, REDACTION_MARK, text, flags=re.IGNORECASE)
