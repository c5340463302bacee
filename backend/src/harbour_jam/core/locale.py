from dataclasses import dataclass
from enum import StrEnum


class Locale(StrEnum):
    EN = "en"
    ZH_HANT = "zh-Hant"
    ZH_HANS = "zh-Hans"


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A `str.format` template in every locale. A missing translation is a type error."""

    en: str
    zh_hant: str
    zh_hans: str

    def format_text(self, locale: Locale, **values: object) -> str:
        templates = {Locale.EN: self.en, Locale.ZH_HANT: self.zh_hant, Locale.ZH_HANS: self.zh_hans}
        return templates[locale].format(**values)
