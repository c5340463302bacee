"""Extra training examples, generated from grammars with one start rule for each label."""

import random
import re
import tomllib
from collections.abc import Mapping, Sequence
from pathlib import Path

from harbour_jam_ml.moderation.examples import ALLOWED, GENERATED_SOURCE, Example

EXAMPLE_COUNTS_PER_GRAMMAR = {ALLOWED: 5000, "harassment": 2200, "threat": 1500, "scam": 600}

_RULE_REFERENCE = re.compile(r"\{(\w+)\}")


def generate_examples(grammar_directory: Path) -> list[Example]:
    generator = random.Random(0)
    return [
        Example(_expand_rule(label, grammar, generator), label, GENERATED_SOURCE)
        for grammar in map(_load_grammar, sorted(grammar_directory.glob("*.toml")))
        for label, example_count in EXAMPLE_COUNTS_PER_GRAMMAR.items()
        for _ in range(example_count)
    ]


def _load_grammar(path: Path) -> dict[str, list[str]]:
    rules = tomllib.loads(path.read_text(encoding="utf-8"))
    return {name: rule.replace("\n", "").split("|") for name, rule in rules.items()}


def _expand_rule(name: str, grammar: Mapping[str, Sequence[str]], generator: random.Random) -> str:
    alternative = generator.choice(grammar[name])
    return _RULE_REFERENCE.sub(
        lambda match: _expand_rule(match[1], grammar, generator), alternative
    )
