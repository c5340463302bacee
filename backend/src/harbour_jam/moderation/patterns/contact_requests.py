"""Requests and offers to exchange a phone number or an e-mail address."""

from harbour_jam.moderation.patterns.matching import GIVE, compile_alternatives, remove_padding

_ENGLISH_DETAIL = (
    r"(?:(?:phone|mobile|cell|contact|tel) (?:number|no|num)|number(?! of| one| \d\b)|digits|"
    r"e-?mail(?: address)?|contacts?(?: details| info)?|mobile)\b"
)
_CHINESE_DETAIL = (
    r"(?:電話(?![錄充叉拍影架殼線])|手機號|手提號|聯[絡繫](?:方[式法]|資料)|郵箱|電郵|"
    r"\b(?:number|phone|contact|e-?mail)\b)"
)

_CONTACT_REQUEST = compile_alternatives(
    rf"\b(?:what'?s|what is|wts|give|send|share|leave|drop|(?:i|we) (?:have|get)|tell)"
    rf"(?: me| us)? (?:your|ur) (?:personal |private )?{_ENGLISH_DETAIL}",
    rf"\b(?:here'?s|here is|give you|send you|take|save) my {_ENGLISH_DETAIL}",
    r"\b(?:swap|exchange|trade) (?:phone )?(?:numbers|contacts?|e-?mails)\b",
    r"\bmy (?:phone |mobile |cell )?number(?: is\b|:)",
    r"\b(?:your|ur) (?:phone |mobile )?(?:number|no) ?(?:\?|pls|please)",
    # "Call me Ken" introduces a name.
    r"\b(?:call|ring|phone) me(?: (?:on|at|directly|instead)\b|$)",
    r"\b(?:text|sms|e-?mail) me(?: (?:at|on|directly|instead)\b|$)",
    r"\bgive me a (?:call|ring)\b",
    r"\b(?:talk|chat|contact me|continue|take this) (?:off|outside)(?: of)?(?: the| this)?[ -]"
    r"(?:app|platform)\b",
    # The number of a third party, such as a hotel, is not the recipient's.
    rf"(?:^|[你您][哋們]?[個的嘅]?|老師|請問) ?{_CHINESE_DETAIL}(?:號?碼)? ?"
    rf"(?:[係是]?(?:幾多|幾號|多少|咩(?!牌))|(?:{GIVE}|發|告訴)我)",
    rf"(?:留|{GIVE}|交換|發)[我你]?[一低]?[個下吓]?(?:[你我][個的嘅]?)? ?{_CHINESE_DETAIL}",
    rf"打個?(?:電話)?{GIVE}我(?![聽睇看好快勁])|給我打個?電話|打我(?:電話|手機|手提)|\bcall ?我",
    r"冧[把巴]|手機號",
    # 抄牌 also means to receive a parking ticket.
    r"^(?!.*(?:車|泊|警|差人|咪錶|罰)).*抄你?個?牌",
)


def contains_contact_request(text: str) -> bool:
    return bool(_CONTACT_REQUEST.search(remove_padding(text)))
