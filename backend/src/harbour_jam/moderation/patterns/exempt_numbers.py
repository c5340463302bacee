"""Numbers that are not phone numbers: times, dates, prices, addresses, codes and notation."""

import re

from harbour_jam.moderation.patterns.matching import MASK, compile_alternatives

_TIME = r"(?:[01]\d|2[0-4])(?:[0-5][05]|59)"
_YEAR = r"(?:19|20)\d\d"
_MONTH = r"(?:0?[1-9]|1[0-2])"
_DAY = r"(?:0?[1-9]|[12]\d|3[01])"
_DELIMITER = r"(?: ?[-~/,、>→]+ ?| )"
_PRICE = r"\d{1,4}(?:0|88|98|99)"
_PROGRESSION = r"(?:6\W?4\W?1\W?5|6451|6251|4536|4566|2511|1645|1564|1625)"
_CURRENCY_PREFIX = r"(?:\$|hkd|rmb|¥|budget|預算)"
_CURRENCY_SUFFIX = r"(?:蚊|元|塊|港幣|hkd|dollars)"
_CODE_LABEL = (
    r"(?:\b(?:code|passcode|password|pw|pin|keypad|lockbox|wi-?fi|ref|reference|order|invoice|"
    r"receipt|serial|booking|candidate|licence|br)\b(?: number| no\.?| id)?|"
    r"密碼|編號|單號|序號|序列號|門禁)(?: is|係|是|為)?[ :#]{0,3}"
)
_UNIT = (
    r"(?:[ap]m|mins?|minutes?|hrs?|hours?|bpm|k?hz|k|kbps|db|fps|bit|w|cm|mm|inch(?:es)?|ft|sq|"
    r"pax|people|guests|st|nd|rd|th|/?f|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b|"
    r"[%點時分秒年月日號樓室座層人位堂節歲級呎吋寸首張次]|小時|小節|個鐘"
)

# These have the length and grouping of a phone number.
_PHONE_SHAPED_NUMBER = compile_alternatives(
    rf"(?<!\d){_TIME}(?:{_DELIMITER}{_TIME})+(?!\d)",
    rf"(?<!\d){_YEAR}(?:{_DELIMITER}{_YEAR})+(?!\d)",
    rf"(?<!\d){_YEAR}[-/. ]{_MONTH}[-/. ]{_DAY}(?!\d)",
    rf"(?<!\d){_YEAR}(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])(?!\d)",
    rf"(?<!\d){_DAY}[-/. ]{_MONTH}[-/. ]{_YEAR}(?!\d)",
    rf"(?<!\d)\d{{1,3}}[05]0(?:{_DELIMITER}[1-9]\d{{0,2}}[05]0)+(?!\d)",
    rf"{_CURRENCY_PREFIX} ?{_PRICE}(?:{_DELIMITER}{_PRICE})+(?!\d)",
    rf"(?<!\d){_PRICE}{_DELIMITER}{_PRICE} ?{_CURRENCY_SUFFIX}",
    r"\$ ?\d{1,5}(?:\W{1,3}\$ ?\d{1,5})+",
    r"(?:\b(?:jianpu|notation|melody|riff|notes|progression|chords|intro|chorus)|"
    r"譜|旋律|和弦|指法|前奏|副歌|句)(?: is| are| goes|係|是)?[ :]{0,2}[0-7]{4} [0-7]{4}(?!\d)",
    # Chord progressions that musicians name by their degrees.
    rf"(?<!\d){_PROGRESSION}(?:\W{{1,3}}{_PROGRESSION})+(?!\d)",
    # Adjacent rooms share their floor number, as in 2103-2105.
    r"\b(?:rooms?|rm|flats?|units?) ?(?P<floor>\d\d)\d\d ?[-/&,] ?(?P=floor)\d\d(?!\d)",
    r"(?<!\d)(?P<level>\d\d)\d\d ?[-/、,] ?(?P=level)\d\d ?室",
    # A label does not exempt the common mobile prefixes 5, 6 and 9, except in a keypad entry.
    rf"{_CODE_LABEL}(?:[0-478]\d{{3}}[ -]?\d{{4}}\d*|\d{{4}}[ -]?\d{{4}} ?#|[689]{{8}})",
)
_QUANTITY = compile_alternatives(
    r"(?<![\d:])(?:[01]?\d|2[0-4]):[0-5]\d(?::[0-5]\d)?(?![\d:])",
    r"(?<![\d.])(?:[01]?\d|2[0-4])\.[0-5][05](?!\.?\d)",
    r"(?<![\d/])\d\d?/(?:1[0-26]|0?[1-9])(?!/?\d)",
    r"(?<![\d,])\d{1,3},\d{3}(?!,?\d)",
    rf"{_CURRENCY_PREFIX} ?\d{{2,6}}(?:\.\d\d?)?(?!\d)",
    rf"(?<!\d)(?:\d{{1,4}} ?[-~.] ?)?\d{{1,5}} ?(?:{_UNIT}|{_CURRENCY_SUFFIX})",
    r"\b(?:room|rm|flat|unit|shop|studio|grade|op|bwv|bus)\.? ?\d{1,4}(?!\d)",
    rf"{_CODE_LABEL}\d{{3,6}}(?!\d)",
    r"(?:\b(?:bars?|measures?|mm|pages?|pp|tempo|bpm|gauges?|sizes?|bus(?:es)?)\b|巴士|小節|速度|第)"
    r"[ .:]{0,2}\d{1,3}(?:\W{1,3}\d{2,3})+(?!\d)",
    rf"(?<!\d)\d{{2,3}}(?:{_DELIMITER}\d{{2,3}}){{1,5}} ?(?:bpm|小節|{_CURRENCY_SUFFIX})",
    rf"(?<!\d)\d\d?[05](?:{_DELIMITER}\d{{1,3}}[05]){{2,}}(?!\d)",
    r"(?<!\d)(?:[12]\d|3[01])(?:\W{1,3}(?:[12]\d|3[01])){3,}(?!\d)",
    r"(?<![\d-])[1-4]\d?-\d\d?(?:[ ,、/]+\d\d?-\d\d?){3,}(?![\d-])",
    r"(?<![\d-])\d\d-\d\d ?[,、/&] ?\d\d-\d\d(?![\d-])",
    r"(?<!\d)\d{1,5}(?: ?[-+*x×/] ?\d{1,5}){1,5} ?= ?\$?\d{1,6}(?!\d)",
    # A chord shape with a fret above 9, such as 8 10 10 9 8 8.
    r"(?<!\d)[7-9](?=[\d ,-]{0,8}\b1[0-2]\b)(?:[ ,-](?:[7-9]|1[0-2])){5}(?!\d)",
    # Scale degrees. A mobile number does not start with 1, 2 or 3.
    r"(?<!\d)(?<!\d\W)(?<!\d\W\W)(?<!\d\W\W\W)[1-3](?:[ |-]{1,3}[1-7]\b){7,}+(?!\W{0,3}\d)",
)
_NOTATION_CONTEXT = compile_alternatives(
    r"\b(?:jianpu|notation|notes|melody|riff|lick|motif|intro|verse|chorus|bridge|outro|scale)\b",
    r"\b(?:progression|chords?|degrees|fingerings?|arpeggio|picking|pattern|sing|play|solfege)\b",
    "譜|旋律|和弦|音階|指法|前奏|間奏|主歌|副歌|琶音|進行|走向|級數|唱|彈|[一二頭尾嗰呢這那]句",
)
_DIGIT_GROUPS = re.compile(r"\d+(?:\W{1,3}\d+)*")
# The degrees 1 to 7, and 0 for a rest. Most messages here mention music, so a mobile number's
# shape is notation only directly after a label such as 簡譜.
_NUMBERED_NOTATION = re.compile(r"(?![56]\d{3}\W{0,3}\d{4}$|1[3-7]\d{9}$)[0-7\W]+")
_TABLATURE_CONTEXT = compile_alternatives(
    r"\b(?:tabs?|frets?|strings?|shape|voicing|pentatonic|riff|lick|count)\b", "[品格弦拍]|把位"
)
_TABLATURE = re.compile(r"(?<!\d)[12]?\d(?:\W{1,3}[12]?\d(?!\d)){3,}")


def mask_phone_shaped_numbers(text: str) -> str:
    """Mask ranges, dates, labelled codes and, where text is about music, notation."""
    if _NOTATION_CONTEXT.search(text):
        text = _DIGIT_GROUPS.sub(_mask_numbered_notation, text)
    if _TABLATURE_CONTEXT.search(text):
        text = _TABLATURE.sub(MASK, text)
    return _PHONE_SHAPED_NUMBER.sub(MASK, text)


def mask_quantities(text: str) -> str:
    """Mask short numbers that have a unit or a label, so that neighbours are not concatenated."""
    return _QUANTITY.sub(MASK, text)


def _mask_numbered_notation(match: re.Match[str]) -> str:
    return MASK if _NUMBERED_NOTATION.fullmatch(match[0]) else match[0]
