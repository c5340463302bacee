"""Splits text into the concepts, places and other words that it mentions."""

import re
from dataclasses import dataclass

from harbour_jam.core.text_folding import fold_text
from harbour_jam.providers import search_vocabulary as vocabulary
from harbour_jam.providers.codes import District


def _split_terms(terms: str) -> list[str]:
    """Return each term with and without its spaces, since people type both Mong Kok and Mongkok."""
    folded_terms = fold_text(terms).split(", ")
    return folded_terms + [term.replace(" ", "") for term in folded_terms]


def _build_term_pattern(term: str) -> str:
    """Match a Latin term as a whole word or its plural. Chinese has no word boundaries."""
    prefix = "(?<![a-z])" if term[0].isascii() else ""
    suffix = "s?(?![a-z])" if term[-1].isascii() else ""
    return prefix + re.escape(term) + suffix


_CONCEPT_BY_TERM = {
    term: concept
    for concept, terms in vocabulary.TERMS_BY_CONCEPT.items()
    for term in _split_terms(terms)
}
_TERMS_BY_PLACE = vocabulary.TERMS_BY_REGION | {
    frozenset({district}): terms for district, terms in vocabulary.TERMS_BY_DISTRICT.items()
}
_DISTRICTS_BY_TERM = {
    term: districts for districts, terms in _TERMS_BY_PLACE.items() for term in _split_terms(terms)
}
_STOP_WORDS = frozenset(_split_terms(vocabulary.STOP_WORDS))
# Longest first, so that 低音結他 is a bass and not a guitar.
_SORTED_TERMS = sorted([*_CONCEPT_BY_TERM, *_DISTRICTS_BY_TERM], key=len, reverse=True)
_TERM_PATTERN = re.compile("|".join(_build_term_pattern(term) for term in _SORTED_TERMS))
_WORD_PATTERN = re.compile(r"[^\s,、。;!?/+&·]+")


@dataclass(frozen=True, kw_only=True)
class SearchTerms:
    concepts: set[str]
    districts_by_place_name: dict[str, frozenset[District]]
    other_words: list[str]


def parse_search_terms(text: str) -> SearchTerms:
    folded_text = fold_text(text)
    terms = [
        match if match in _SORTED_TERMS else match.removesuffix("s")
        for match in _TERM_PATTERN.findall(folded_text)
    ]
    words = _WORD_PATTERN.findall(_TERM_PATTERN.sub(" ", folded_text))
    return SearchTerms(
        concepts={_CONCEPT_BY_TERM[term] for term in terms if term in _CONCEPT_BY_TERM},
        districts_by_place_name={
            term: _DISTRICTS_BY_TERM[term] for term in terms if term in _DISTRICTS_BY_TERM
        },
        other_words=[word for word in words if word not in _STOP_WORDS],
    )
