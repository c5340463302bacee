"""Messaging apps, social networks, their links and their handles."""

from harbour_jam.moderation.patterns.matching import (
    GIVE,
    MASK,
    compile_alternatives,
    remove_padding,
)

_MESSAGING_APP = (
    r"(?:\b(?:wh?[a4@]?t'?[s5z$]+[._-]?[a4@]pp?s?|wh?[a4]?ts app|wh?atapps?|wtsp|wapp|wsapp)\b|"
    r"\b(?:w[e3][._-]?ch[a4@]t|wei ?xin|wx|vx|t[e3]l[e3] ?gr[a4@]m|tg|kakao(?:talk)?|viber)\b|"
    r"(?<![稍略])[微薇威徽]信|\bv ?信|[微薇][❤♥x]|電報|紙飛機)"
)
_SOCIAL_NETWORK = (
    r"(?:\b(?:[i1]nsta ?gr[a4]m|insta|ig|face ?book|fb|messenger|snapchat|xhs|xiaohongshu|"
    r"carousell?)\b|哀居|(?<![封上入裏裡前後])面書|臉書|小紅書|旋轉拍賣)"
)
# Each of these is also an ordinary word, so it needs a cue.
_AMBIGUOUS_NAME = (
    r"(?:\b(?:line|signal|threads|discord|qq|ins|wa|ws|wts|skype|snap|tiktok|twitter)\b|"
    r"扣扣|抖音|微博)"
)
_HANDLE = r"@?[a-z][a-z\d]{0,30}(?:[_.][a-z\d]|#?\d\d)"
_CLAUSE_END = r"(?= ?(?:$|[^\w '-])| (?:instead|pls|please|la|is|if|or|for|later|app|so|and)\b)"

_EXEMPT_PHRASE = compile_alternatives(
    r"\b(?:bass|vocal|melody|melodic|top|lead|guitar|horn|first|second|last|next|this|that|mtr|"
    r"island|tong|wan|rail|ma) line\b",
    r"\bline[ -]?(?:in|out|up|level|array|check|input|output|by line|one|two|three|four|\d\d?)\b",
    r"\bsignal (?:no\.? ?)?(?:\d\d?|chain|path|flow|level|eight|three|ten)\b",
    r"\b(?:plug|walk|stand|drop|count|fill)[ -]ins\b",
    r"\bvox vx\b|\bfb-?01\b|\bmessenger bag|\bv ?(?:chord|和弦|級)",
    # The chord D minor.
    r"(?:個|\b[a-g][#b]?m?7?) ?dm\b|\bdm ?我(?=唔|不|未|[撳按彈])",
    # The payment patterns decide on the wallet.
    r"\bwechat pay\b|微信支付",
    rf"(?:\b(?:don'?t|do not|never|won'?t) (?:use|have|do)|(?<!用)[唔不]用|(?<!有)(?:冇|沒有)用?) ?"
    rf"(?:{_MESSAGING_APP}|{_SOCIAL_NETWORK})",
    rf"\b(?:saw|seen|watched|post(?:ed|ing)?|viral|trending)\b.{{0,40}} on {_SOCIAL_NETWORK}",
    rf"(?<!my ){_SOCIAL_NETWORK} ?"
    r"(?:(?:ads?|reels?|videos?|clips?)\b|廣告|短片|[上度]?[見睇看刷]到)",
    rf"(?:放|擺|post|發)[上到] ?{_SOCIAL_NETWORK}",
    r"(?:好|很|有|冇|沒)威信",
    r"@(?:home|studio|central|mk|tst|cwb|tko|mong ?kok|kwun ?tong|wan ?chai|noon|night)\b(?!\.\w)",
    r"@hk(?:d|\$)",
)
_CHANNEL = compile_alternatives(
    _MESSAGING_APP,
    _SOCIAL_NETWORK,
    r"\b(?:wa|t|m|line|signal) ?(?:\.|dot) ?me\b",
    r"\b(?:discord\.(?:gg|com)|linktr\.ee|lin\.ee|threads\.(?:net|com)|(?:x|twitter|tiktok)\.com)\b",
    r"(?<![\w/])@[a-z_][\w.]{2,}",
    rf"^(?!wa\b|qq$){_AMBIGUOUS_NAME}\??$",
    rf"\b(?:add|find|send|follow|message|msg|text|reach|contact|ping|hit|call|talk|chat|move|"
    rf"switch|continue|are you|r u|i'?m|i am)\b(?: [a-z]+){{0,2}} (?:on|via|to|over|through) "
    rf"{_AMBIGUOUS_NAME}",
    rf"\b(?:use|add(?: my| your)?|what'?s (?:your|ur)|join (?:my|our)|follow my) "
    rf"{_AMBIGUOUS_NAME}{_CLAUSE_END}",
    rf"\b(?:my|your|ur|have|got) (?!line|signal){_AMBIGUOUS_NAME}",
    rf"\b(?:have|got) line{_CLAUSE_END}",
    rf"{_AMBIGUOUS_NAME} ?(?:(?:me|id|username|handle|account|acc?)\b|賬?號|群)",
    rf"{_AMBIGUOUS_NAME}(?: is|係|是)?[ :=-]{{0,3}}(?:{_HANDLE}|\d{{5}})",
    rf"{_AMBIGUOUS_NAME} ?: ?[a-z]{{4,}}$",
    rf"(?<![條個句])(?<![條個句] ){_AMBIGUOUS_NAME} ?(?:[我你]|上?(?:傾|聊|搵我|找我|聯[絡繫]))",
    rf"(?:加|\badd|\bfollow|關注|轉去|有冇|有沒有|{GIVE}個|留個) ?一?[下吓個]?[我你]?[個的嘅]? ?"
    rf"(?!(?<=冇)signal|(?<=冇 )signal){_AMBIGUOUS_NAME}",
    r"[加+] ?[我你下個]{0,2} ?(?:v\b|q\b|[微薇](?![調波小弱妙笑量]))",
    r"(?<![個隻啲經用喺在])(?<![個隻啲經用喺在] )\bapp ?我",
    r"\b(?:dm|inbox) ?(?:(?:me|us)\b|我)",
    r"(?<!\d )\bpm ?(?:(?:me|us)\b|我)",
)


def contains_contact_channel(text: str) -> bool:
    return bool(_CHANNEL.search(_EXEMPT_PHRASE.sub(MASK, remove_padding(text))))
