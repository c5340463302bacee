"""Regular expression helpers. Every pattern in this package runs on normalized text."""

import re

from harbour_jam.moderation.normalization import fold_script

HAN = r"[\u3400-\u9fff]"
# Normalization folds 畀 into 俾. 比 is also an ordinary word, so only patterns treat it as equal.
GIVE = "[俾比給]"
# Replaces an exempt phrase. It is a word, so that the text on either side does not join up.
MASK = " masked "

_SPACED_LETTERS = re.compile(r"(?<![a-z'])[a-z]([ .*_/-]{1,3})[a-z](?:\1[a-z])+(?![a-z])")
_HAN_PADDING = re.compile(rf"(?<={HAN})(?:[^\w,。、!?;:]|_){{1,3}}(?={HAN})")


def compile_alternatives(*alternatives: str) -> re.Pattern[str]:
    """Compile a pattern that matches any of alternatives, written in either Chinese script.

    re.ASCII makes a Chinese character a word boundary, so that `\\big\\b` matches 加我ig啦.
    """
    return re.compile(fold_script("|".join(alternatives)), re.ASCII)


def remove_padding(text: str) -> str:
    """Remove the separators inside words such as `p.a.y.m.e` and `微 信`."""
    text = _SPACED_LETTERS.sub(lambda match: match[0].replace(match[1], ""), text)
    return _HAN_PADDING.sub("", text)
