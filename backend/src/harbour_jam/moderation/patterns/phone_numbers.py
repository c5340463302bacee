"""Hong Kong, mainland and international phone numbers, whole or split across messages."""

import re
from collections.abc import Sequence

from harbour_jam.moderation.patterns.digits import convert_to_digits
from harbour_jam.moderation.patterns.exempt_numbers import (
    mask_phone_shaped_numbers,
    mask_quantities,
)
from harbour_jam.moderation.patterns.matching import GIVE, compile_alternatives

# A message with more characters than this beside its digits is a sentence, not a fragment.
MAX_FRAGMENT_CONTEXT_LENGTH = 24

_INTENT = compile_alternatives(
    r"\b(?:call|text|ring|sms|reach|contact) (?:me|us)\b",
    r"\b(?:my|our) (?:number|num|no|cell)\b",
    r"\b(?:tel|phone|mobile|dial|call)\b(?: is| number| no)?\W{0,3}\d",
    rf"打{GIVE}我|call ?我|聯[絡繫]我|致電|冧把|(?:電話|手機|手提|號碼)號?[係是]?\W{{0,3}}\d",
)
_CONVENTIONAL_NUMBER = compile_alternatives(
    r"(?<!\d)(?:(?:00)?85[23])?[2-9]\d{7}(?!\d)",
    # A third group of similar length makes it a list or numbered notation, unless it starts with 9.
    r"(?<!\d)(?<!\d{3}[ .-])[2-8]\d{3}[ .-]\d{4}(?!\d|[ .-]\d{3})",
    r"(?<!\d)9\d{3}[ .-]\d{4}(?!\d)",
    r"(?<!\d)(?:86)?1[3-9]\d[ -]?\d{4}[ -]?\d{4}(?!\d)",
    r"(?<!\d)[2-9]\d\d(?:\) ?|[.-])\d{3}[.-]\d{4}(?!\d)",
    r"(?<![\w$])(?=[\d -]{1,7}[x*#×]{2})[2-9][\dx*#×]{3}[ -]?[\dx*#×]{4}(?![\w*#×蚊元])",
    r"(?<!\w)[569](?:[a-z]\d){7}(?!\w)",
    r"(?<!\w)1[3-9]\d[ -]?[x*]{4}[ -]?[\dx*]{4}(?!\w)",
)
_PHONE_DIGITS = re.compile(
    r"(?:\+|00)?(?:(?:85[23])?[2-9]\d{7}|(?:86)?1[3-9]\d{9})|\+[1-9]\d{8,14}|0[79]\d{8,9}"
)
_FILLER = compile_alternatives(
    r"(?<=\d)\W{0,2}(?:and then|then|followed by|dash|space|dot|然後|之後|跟住|後面|再加)"
    r"[係是]?\W{0,2}(?=\d)",
    r"(?<=\d)\W{0,2}(?:and )?(?:the )?(?:last|second|ends?)"
    r"(?: (?:4|half|part|digits|with|in|is|are))* ",
    r"(?<=\d)\W{0,2}(?:尾|最?後面?)4?(?:個字|個位|位)?[係是]?\W?(?=\d{4})",
    r"(?<=\d)\W?[啊呀啦喇哈嗯同加杠]\W?(?=\d)",
)
_DIGIT_SEQUENCE = re.compile(r"\+?\d(?:[\W_]{0,5}\d)*")
_SEPARATOR = re.compile(r"(?!^\+)\D")
_MEDIA_URL = compile_alternatives(
    r"\b(?:youtube|spotify|apple|soundcloud|musescore|ultimate-guitar|vimeo|google|163)\.com/[!-~]*",
    r"\bzoom\.us/j/\d{9,11}\b[!-~]*",
)


def contains_phone_number(text: str) -> bool:
    text = _FILLER.sub(" ", convert_to_digits(_MEDIA_URL.sub("", text)))
    if not _INTENT.search(text):
        text = mask_phone_shaped_numbers(text)
    if _CONVENTIONAL_NUMBER.search(text):
        return True
    return any(
        _PHONE_DIGITS.fullmatch(_SEPARATOR.sub("", sequence))
        for sequence in _DIGIT_SEQUENCE.findall(mask_quantities(text))
    )


def completes_phone_number(text: str, previous_texts: Sequence[str]) -> bool:
    """Return whether the digits of text end a phone number that previous_texts began."""
    joined_fragments = _extract_fragment(text)
    if not joined_fragments:
        return False
    has_intent = any(_INTENT.search(message) for message in (*previous_texts, text))
    for fragment in filter(None, map(_extract_fragment, reversed(previous_texts))):
        joined_fragments = f"{fragment} {joined_fragments}"
        if _PHONE_DIGITS.fullmatch(_SEPARATOR.sub("", joined_fragments)) and (
            has_intent or contains_phone_number(joined_fragments)
        ):
            return True
    return False


def _extract_fragment(text: str) -> str:
    """Return the digits of text that have no unit or label, or "" if text is a longer sentence."""
    text = mask_quantities(mask_phone_shaped_numbers(convert_to_digits(text)))
    fragment = " ".join(_DIGIT_SEQUENCE.findall(text))
    is_short = len(text) - len(fragment) <= MAX_FRAGMENT_CONTEXT_LENGTH
    return fragment if is_short or _INTENT.search(text) else ""
