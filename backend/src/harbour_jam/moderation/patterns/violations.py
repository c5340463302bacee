from collections.abc import Sequence

from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.normalization import normalize_text
from harbour_jam.moderation.patterns.contact_channels import contains_contact_channel
from harbour_jam.moderation.patterns.contact_requests import contains_contact_request
from harbour_jam.moderation.patterns.email_addresses import contains_email_address
from harbour_jam.moderation.patterns.payments import contains_off_platform_payment
from harbour_jam.moderation.patterns.phone_numbers import (
    completes_phone_number,
    contains_phone_number,
)


def find_pattern_violation(text: str, *, previous_texts: Sequence[str] = ()) -> BlockReason | None:
    """Return the reason to block text, or None if no pattern matches.

    previous_texts holds the sender's latest messages, oldest first.
    """
    normalized_text = normalize_text(text)
    if contains_off_platform_payment(normalized_text):
        return BlockReason.OFF_PLATFORM_PAYMENT
    if (
        contains_phone_number(normalized_text)
        or contains_email_address(normalized_text)
        or contains_contact_channel(normalized_text)
        or contains_contact_request(normalized_text)
        or completes_phone_number(normalized_text, list(map(normalize_text, previous_texts)))
    ):
        return BlockReason.CONTACT_DETAILS
    return None
