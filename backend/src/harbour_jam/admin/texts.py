import tomllib
from importlib.resources import files

from harbour_jam.core.locale import Locale


def _load_texts(locale: Locale) -> dict[str, str]:
    source = files("harbour_jam.admin").joinpath("locales", f"{locale}.toml").read_text("utf-8")
    return {
        f"{table_name}.{key}": text
        for table_name, table in tomllib.loads(source).items()
        for key, text in table.items()
    }


TEXTS_BY_LOCALE = {locale: _load_texts(locale) for locale in Locale}


def has_text(key: str) -> bool:
    return key in TEXTS_BY_LOCALE[Locale.EN]


def translate_text(locale: Locale, key: str, /, **values: object) -> str:
    return TEXTS_BY_LOCALE[locale][key].format(**values)
