import unicodedata

from opencc import OpenCC

_SIMPLIFIED_CONVERTER = OpenCC("hk2s")


def fold_text(text: str) -> str:
    """Return text in lower-case Simplified Chinese, with ASCII widths and single spaces."""
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).lower().split())
    return str(_SIMPLIFIED_CONVERTER.convert(normalized_text))
