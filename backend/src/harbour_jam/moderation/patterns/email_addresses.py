"""E-mail addresses, including those with a spelled-out at sign or dot."""

from harbour_jam.moderation.patterns.matching import compile_alternatives, remove_padding

_AT_SIGN = r"(?:@|[(\[{<] ?(?:at|@) ?[)\]}>]|_at_|-at-|小老鼠|艾特)"
_SPELLED_DOT = r"(?: dot | ?[(\[{<] ?(?:dot|\.) ?[)\]}>] ?|[_-]dot[_-]| ?[點。] ?| \. ?)"
_TOP_LEVEL_DOMAIN = r"(?:com|net|org|edu|hk|cn|tw|io|co|me|uk|info|app|music|studio)\b"
_DOMAIN_LABEL = r"[a-z\d-]{1,63}"

_EMAIL_ADDRESS = compile_alternatives(
    rf"\w@(?!\d+[ap]m\b){_DOMAIN_LABEL}\.[a-z]{{2}}",
    rf"{_AT_SIGN} ?(?:{_DOMAIN_LABEL}(?:\.|{_SPELLED_DOT})){{1,3}}{_TOP_LEVEL_DOMAIN}",
    rf"\bat {_DOMAIN_LABEL}{_SPELLED_DOT}{_TOP_LEVEL_DOMAIN}",
    # "Look at example.com" is a link, so a literal dot needs further evidence of an address.
    rf"(?:mail\b.{{0,30}}|[a-z][._\d]\w{{0,30}}|\b(?:me|us|name|info|hello)) at "
    rf"{_DOMAIN_LABEL}\.{_TOP_LEVEL_DOMAIN}",
    r"\b(?:g-?mail|g mail|hotmail|protonmail|netvigator|foxmail)\b",
    r"(?:@|\bat) ?(?:yahoo|outlook|icloud|qq)\b",
    r"(?:163|126|qq|谷歌|雅虎) ?郵箱",
)


def contains_email_address(text: str) -> bool:
    return bool(_EMAIL_ADDRESS.search(remove_padding(text)))
