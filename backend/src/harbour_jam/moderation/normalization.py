"""The canonical form of text, shared by the patterns, the text classifier and its training."""

import re
import unicodedata

from opencc import OpenCC

_TO_SIMPLIFIED = OpenCC("t2s")
_CHINESE_VARIANTS = str.maketrans("畀帐搵妳閪𨳒𨳊𨶙𨳍", "俾账揾你㞓屌鸠撚柒")
# Cyrillic and Greek letters that render like Latin ones, and typographic punctuation.
_HOMOGLYPHS = str.maketrans("аеорсухіѕјкοαινρ‘’–—−〜", "aeopcyxisjkoaivp''---~")
# Accents, zero-width and bidirectional controls, variation selectors and the emoji keycap.
_IGNORABLE = re.compile(
    "[\u00ad\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\ufe00-\ufe0f\ufeff"
    "\x00\ud800-\udfff]"
)
# NFKC leaves these enclosed digits and letters unchanged.
_ENCLOSED_DIGIT = re.compile("[⓵-⓽⓿❶-❾➀-➈➊-➒]")
_ENCLOSED_LETTERS = {
    first_code_point + index: ord("a") + index
    for first_code_point in (ord("🅐"), ord("🅰"))
    for index in range(26)
}


def fold_script(text: str) -> str:
    """Convert Chinese to Simplified characters, with one spelling for each Cantonese variant."""
    simplified_text: str = _TO_SIMPLIFIED.convert(text.translate(_CHINESE_VARIANTS))
    return simplified_text.translate(_CHINESE_VARIANTS)


def normalize_text(text: str) -> str:
    """Fold width, case, accents, homoglyphs, script and whitespace."""
    text = _IGNORABLE.sub("", unicodedata.normalize("NFKD", text))
    text = _ENCLOSED_DIGIT.sub(lambda match: str(unicodedata.digit(match[0])), text)
    text = text.casefold().translate(_HOMOGLYPHS).translate(_ENCLOSED_LETTERS)
    return fold_script(" ".join(text.split()))
