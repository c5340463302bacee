"""Conversion of spelled-out and disguised digits to ASCII digits."""

import re

from harbour_jam.moderation.patterns.matching import compile_alternatives

# Indexed by digit: English ("ninety-one" is 9-1), then romanized Cantonese and Mandarin.
_WORDS_BY_DIGIT = (
    "zero oh ling",
    "one yat jat yi yao",
    "two twenty yee ji er",
    "three thirty saam sam san",
    "four forty sei say si",
    "five fifty ng wu",
    "six sixty luk lok liu",
    "seven seventy chat cat tsat qi",
    "eight eighty baat bat ba",
    "nine ninety gau gao kau jiu",
)
_CHARACTERS_BY_DIGIT = (
    "零〇洞",
    "一壹幺",
    "二贰两弍",
    "三叁参仨",
    "四肆",
    "五伍",
    "六陆",
    "七柒拐",
    "八捌",
    "九玖狗久",
)
_DIGIT_BY_WORD = {
    word: str(digit) for digit, words in enumerate(_WORDS_BY_DIGIT) for word in words.split()
}
_DIGIT_BY_CODE_POINT = {
    ord(character): str(digit)
    for digit, characters in enumerate(_CHARACTERS_BY_DIGIT)
    for character in characters
}
_DIGIT_BY_HOMOGLYPH = str.maketrans("oil", "011")
_REPEAT_COUNTS = {"double": 2, "triple": 3, "孖": 2}

_DIGIT_WORD = compile_alternatives(*sorted(_DIGIT_BY_WORD, key=len, reverse=True))
_DIGIT_WORD_SEQUENCE = re.compile(rf"(?<![a-z])(?:{_DIGIT_WORD.pattern})++(?![a-z])")
_REPEATED_DIGIT = re.compile(rf"({'|'.join(_REPEAT_COUNTS)}) ?(\d)")
_DIGITS_WITH_HOMOGLYPHS = re.compile(r"(?<![a-z\d])[oil]*+\d[\doil]*+(?![a-z])")
_WEEKDAYS = compile_alternatives("(?:星期|禮拜|週|逢)[一二三四五六日、,/至]+")


def convert_to_digits(text: str) -> str:
    """Return text with `nine`, `九`, `double 9` and the `l` of `9l23` replaced by digits."""
    text = _WEEKDAYS.sub("星期", text).translate(_DIGIT_BY_CODE_POINT)
    text = _DIGIT_WORD_SEQUENCE.sub(_convert_word_sequence, text)
    text = _REPEATED_DIGIT.sub(lambda match: match[2] * _REPEAT_COUNTS[match[1]], text)
    return _DIGITS_WITH_HOMOGLYPHS.sub(lambda match: match[0].translate(_DIGIT_BY_HOMOGLYPH), text)


def _convert_word_sequence(match: re.Match[str]) -> str:
    return "".join(_DIGIT_BY_WORD[word] for word in _DIGIT_WORD.findall(match[0]))
