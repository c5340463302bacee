"""The text classifier's input. Training imports this module, so a change requires retraining."""

import re

from harbour_jam.moderation.normalization import normalize_text
from harbour_jam.moderation.patterns.matching import HAN, remove_padding

FEATURES_PER_TOKEN = 5

_URL = re.compile(
    r"(?:https?://|www\.)([a-z\d.-]+)[!-~]*|(?<![a-z\d.-])([a-z\d.-]{1,63}\."
    r"(?:com|net|org|hk|cn|tw|cc|co|io|ly|gl|top|xyz|vip|icu|info|site|shop|link|online))\b[!-~]*",
    re.ASCII,
)
_TOKEN = re.compile(
    rf"\d?[a-z](?:[a-z\d*$]|['!@](?=[a-z]))*|\d+|{HAN}|[$%?,\"\u2600-\u27bf\U0001f300-\U0002ffff]"
)
_PUNCTUATION = str.maketrans(".!;:。、《》「」“”£€¥", ',,,,,,""""""$$$')
_LEETSPEAK = str.maketrans("0134$@!", "oieasai")
# Cantonese and chat spellings become standard words, so that examples in one register teach both.
_STANDARD_WORDS = {
    **dict(
        zip(
            "唔嘅咗佢冇睇喺嚟俾揾食系哋啲嗰谂瞓攞嘢仲您",
            "不的了他没看在来给找吃是们些那想睡拿物还你",
            strict=True,
        )
    ),
    "u": "you",
    "ur": "your",
    "r": "are",
    "im": "i'm",
    "youre": "you're",
    "dont": "don't",
    "cant": "can't",
    "wont": "won't",
    "pls": "please",
    "plz": "please",
    # The public corpora have long numbers almost only in abuse, but chord shapes are long too.
    "00000": "0000",
    "000000": "0000",
}
_REPETITION = re.compile(r"(\D)\1{2,}")
_VOWEL_OR_REPEATED_LETTER = re.compile(r"(?<=.)[aeiou*]|(.)(?=\1)")


def split_text(text: str) -> list[str]:
    """Split text into Latin words, Chinese characters, numbers, emoji and punctuation."""
    text = _URL.sub(lambda match: f" http {match[1] or match[2]} ", normalize_text(text))
    text = _REPETITION.sub(r"\1\1", remove_padding(text).translate(_PUNCTUATION))
    # Final punctuation identifies a training corpus rather than a label.
    tokens = _TOKEN.findall(text.rstrip(", "))
    return [
        "0" * min(len(token), 6) if token.isdigit() else token.translate(_LEETSPEAK)
        for token in tokens
    ]


def tokenize_text(text: str) -> list[str]:
    return [_STANDARD_WORDS.get(token, token) for token in split_text(text)]


def extract_features(text: str) -> list[list[str]]:
    """Return FEATURES_PER_TOKEN strings for each token of text and for its two boundaries."""
    tokens = ["<s>", *tokenize_text(text), "</s>"]
    return [_extract_token_features(tokens[index : index + 4]) for index in range(len(tokens))]


def _extract_token_features(window: list[str]) -> list[str]:
    """Return the n-grams that start at window[0], with "" for a feature that does not apply."""
    token = window[0]
    ngrams = [" ".join(window[:size]) if size <= len(window) else "" for size in (1, 2, 3, 4)]
    if not "a" <= token[0] <= "z":
        return [*ngrams, ""]
    # The prefix and the consonants match inflected, misspelled and censored words.
    return [*ngrams[:3], f"{token[:4]}-", f"~{_VOWEL_OR_REPEATED_LETTER.sub('', token)}"]
