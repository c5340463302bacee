from hypothesis import given, settings, strategies

from harbour_jam.moderation.text_features import FEATURES_PER_TOKEN, extract_features, tokenize_text


def test_code_mixed_text_splits_into_words_and_characters():
    assert tokenize_text("Book個Band房。") == ["book", "个", "band", "房"]


def test_cantonese_function_words_become_standard_chinese():
    assert tokenize_text("佢哋唔喺") == tokenize_text("他们不在")


def test_numbers_keep_only_their_length():
    assert tokenize_text("$450") == tokenize_text("$800")


def test_obfuscated_spellings_become_one_token():
    assert tokenize_text("1d10t") == tokenize_text("i.d.i.o.t") == ["idiot"]


def test_link_keeps_only_its_host():
    assert tokenize_text("https://example.com/a1B2?c=3") == tokenize_text("example.com")


def test_censored_word_shares_a_feature_with_the_plain_word():
    assert extract_features("d*mn")[1][-1] == extract_features("damn")[1][-1]


@settings(deadline=None)
@given(strategies.text())
def test_any_text_gives_rows_of_equal_length(text):
    assert {len(row) for row in extract_features(text)} == {FEATURES_PER_TOKEN}
