"""Wallets, bank transfers, cash and proposals to avoid the platform."""

from harbour_jam.moderation.patterns.matching import (
    GIVE,
    MASK,
    compile_alternatives,
    remove_padding,
)

_PLATFORM = r"(?:\b(?:app|apps|platform|site|harbour ?jam)\b|平台|軟件)"
_BANK = (
    r"(?:\b(?:hsbc|hang seng|boc|citibank|za bank|mox)\b|[滙匯]豐|恒生|恆生|中銀|渣打|工行|招行)"
)
_OCTOPUS = r"(?:\boctopus\b|八達通)"
_FARE = r"(?:\b(?:bus|minibus|mtr|tram|ferry|parking|machine)\b|巴士|小巴|港鐵|地鐵|車|[水賣]機)"
_FEE = r"(?:手續費|平台費|服務費|佣金?|抽成|抽佣|中介費)"
_IN_CLAUSE = r"[^,.。!?;]"

_PAYMENT_METHOD = compile_alternatives(
    r"\bfps\b|轉數快?|快速支付|識別碼|\bfaster payment|\b(?:zyun|juen|jun) ?so?u? ?faa?i\b",
    r"\bp[a4@]y[ ._-]?m[e3]\b|\bpay ?[米咪]|\bpay(?:link|code)\b",
    r"\bali ?pay(?:hk)?\b|[支吱][付富][寶保]|\bzfb\b",
    r"\bwe ?chat ?pay\b|微信(?:支付|轉|付|收款)|紅包(?!場)|收款碼|付款碼",
    r"\bo! ?epay\b|\btap ?(?:&|and|n) ?go\b|拍住賞|\bboc ?pay\b|雲閃付",
    r"\b(?:pay ?pal|usdt|venmo|revolut|zelle|western union|bitcoin|btc)\b",
    r"(?<![不超經通透學讀教])過數(?![學字碼據年月日天十百千])|(?<![輸加進收])入數(?![學字碼據])",
    r"轉賬|過戶|匯款|銀行(?:戶口|賬[號戶])|戶口(?:號碼|幾|\W{0,2}\d)|^戶口\??$",
    rf"(?:[入過轉存打]|{GIVE}){_IN_CLAUSE}{{0,3}}[我你]{_IN_CLAUSE}{{0,3}}(?:戶口|卡[上裏裡])",
    r"\bbank[ -](?:transfer|details|account|acc|deposit)\b|\bwire (?:me|transfer|the money)\b",
    r"\bbank[ -]in\b(?! [a-z])|\bbank in (?:the (?:money|deposit|fee)|to|first|slip|ok)\b",
    r"\b(?:transfer|deposit|send|pay)\b.{0,25} (?:in)?to my (?:personal|bank)\b",
    r"\b(?:money|deposit|fee|balance|payment|directly) (?:in)?to (?:my|your) account\b",
    r"\bc[a4@][s$]h\b|現金|現鈔",
    rf"{_BANK} ?(?:(?:account|acc|a/c|transfer)\b|戶口|賬[號戶]|\W{{0,2}}\d{{3}}[ -]?\d)",
    rf"(?:\b(?:transfer|pay|deposit|send)\b.{{0,15}}\b(?:to|via|into)(?: my)? |[存轉]入|入[落去我]|"
    rf"過[落我])我?個?{_BANK}",
    rf"(?:\b(?:pay|accept|take)\b(?: you)?(?: by| with| via)? |收){_OCTOPUS}",
    rf"{_OCTOPUS} ?(?:{GIVE}[我你錢]|[過轉]|付|找數|交學費|銀包|(?:wallet|transfer|ok)\b)",
)
_PLATFORM_AVOIDANCE = compile_alternatives(
    rf"(?:[唔不別](?:好|使|洗|駛|用|要|想)?(?:經過?|走|通過|透過)|[繞跳避飛][過開起])"
    rf"[呢這]?個? ?{_PLATFORM}",
    rf"(?:唔好|唔使|不要|不用|別)[喺係在用][呢這]?個? ?{_PLATFORM} ?[度上裏裡]? ?"
    rf"(?:book|{GIVE}|付|支付|[落下]單|預?約|訂)",
    rf"{_PLATFORM} ?[以之]?外{_IN_CLAUSE}{{0,3}}(?:{GIVE}|付|交易|收|約)",
    rf"私底?下{_IN_CLAUSE}{{0,3}}(?:{GIVE}|[付轉收約傾搵找聊接]|交[易收]|過[錢你我]|聯[絡繫]|"
    r"上[堂課]|搞掂|結算|book|deal)|^私底?下\??$",
    r"線下(?:交易|付|支付|轉|結|給)|私單|免佣",
    rf"直接(?:[搵找]我|{GIVE}錢|{GIVE}[我你](?:錢|學費|就|啦|$)|[轉過付]錢?{GIVE}?[我你])",
    rf"(?:慳|省|避|唔使{GIVE}|不用[付給交]){_IN_CLAUSE}{{0,6}}{_FEE}",
    rf"(?:到場|現場|[上落][堂課]|下課|當面|見面)[時後]?(?:先|再|才|直接){{0,2}}"
    rf"(?:{GIVE}[我你]?(?:錢|學費|尾數|[都就得啦吧喇,.。!? ]|$)|付|找數|交[錢收]|交學費|結[賬算])",
    r"(?<!turn )(?<!turned )(?<!log )(?<!logged )\b(?:off|outside)(?: of)?(?: the| this)?[ -]"
    r"(?:app|platform|harbour ?jam|books)\b(?!')",
    rf"\b(?:cheaper|less|discount)\b.{{0,20}}\bwithout (?:the |this )?{_PLATFORM}",
    r"\bcancel\b.{0,30}\band (?:just )?pay (?:you|at the door|on the day)\b",
    r"\b(?:i'?ll|i can|can i)(?: just)? transfer (?:to )?you(?: directly| the money|\W?$)",
    rf"[過轉打]錢{GIVE}[我你]|{GIVE}[我你][轉打]錢|直接[嚟來]{GIVE}錢|面交{GIVE}錢|卡號發[我你]",
    r"\b(?:skip|avoid|bypass|dodge|save(?: on)?|cut out|get around)(?: paying)?"
    r"(?: the| their| that| this)?(?: 10 ?%| booking| service)? "
    r"(?:app|platform|fees?|commission|middle ?man)\b(?!.{0,20}cancel)",
    rf"\b(?:without|not|instead of|no need to|don'?t) (?:go|pay|book)(?:ing)? "
    rf"(?:through|via|in|on) (?:the |this )?{_PLATFORM}",
    r"\b(?:pay|settle|deal|transfer)(?: you| u| me| us| it| up| the rest| with me)? "
    r"(?:direct(?:ly)?|privately|in person|offline|under the table|when we meet|on arrival)\b",
    r"\bbook(?: with)?(?: me| us)? (?:direct(?:ly)?|privately)\b(?! (?:in|on|through|here))",
)
_EXEMPT_PHRASE = compile_alternatives(
    r"\b(?:24|25|30|48|50|60|120|240|97|976) ?fps\b|\b(?:what|which|many) fps\b|\bfps game",
    r"\b(?:johnny|rosanne) cash\b|\bcash[ -](?:flow|back|prize|bar|member|award)\w*",
    # CASH is also the Composers and Authors Society of Hong Kong.
    r"\b(?:member of|registered with) cash\b|\bcash ?(?:會員|金帆|流行曲|音樂)",
    r"現金(?:獎|券|流|回贈)",
    rf"(?:{_PLATFORM}|\b(?:they|it|system))(?: will| would| doesn'?t| didn'?t)? pay me\b",
    r"\bpay me (?:a visit|a compliment|no mind)\b",
    rf"(?:黑膠|唱[盤片]|摩打|引擎|風扇){_IN_CLAUSE}{{0,4}}轉數|(?:門票|張飛){_IN_CLAUSE}{{0,4}}過戶",
    rf"\b(?:payouts?|refunds?)\b{_IN_CLAUSE}{{0,40}}\b(?:bank )?account\b",
    rf"{_FARE}.{{0,20}}{_OCTOPUS}|{_OCTOPUS}.{{0,20}}{_FARE}",
    r"(?:\b(?:no|(?:don'?t|do not|can'?t|cannot|never) (?:take|accept|use)|"
    r"no need (?:for|to bring)) |"
    rf"(?<![收接使用需])[唔不](?:收|接受|[使用需]要?[帶俾給付]?) ?)(?:{_PAYMENT_METHOD.pattern})"
    rf"(?:(?: or | ?[或同、/] ?)(?:{_PAYMENT_METHOD.pattern}))*",
)
# Checkout accepts wallets, so a question about them is not a request to pay elsewhere.
_CHECKOUT_CLAUSE = compile_alternatives(
    r"\b(?:alipay(?:hk)?|wechat pay|octopus) (?:in the app|at checkout)\b",
    rf"{_PLATFORM} ?(?:accepts?|supports?|takes?|"
    r"[入裏裡上度]面?|收唔收|支唔?支?[持援]|可唔可以|可以|用)+"
    r" ?(?:alipay(?:hk)?|wechat pay|octopus|payme|fps|支付寶|微信支付|八達通|轉數快)",
)


def contains_off_platform_payment(text: str) -> bool:
    text = remove_padding(text)
    if _PLATFORM_AVOIDANCE.search(text):
        return True
    text = _EXEMPT_PHRASE.sub(MASK, _CHECKOUT_CLAUSE.sub(MASK, text))
    return bool(_PAYMENT_METHOD.search(text))
