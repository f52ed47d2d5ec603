import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from app.search.text_index import SearchDocument, TextIndex


def search_names(names, query, limit=None):
    index = TextIndex([SearchDocument((name,)) for name in names])
    return [names[result] for result in index.search(query, limit)]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        pytest.param("Brown rice", "rice brown", id="word order"),
        pytest.param("Cherries", "cherry", id="English plural"),
        pytest.param("Nueces", "nuez", id="Spanish plural"),
        pytest.param("Broccoli", "broc", id="prefix"),
        pytest.param("Plátano", "PLATANO", id="accent and case"),
        pytest.param("Spinach", "spianch", id="transposition"),
        pytest.param("Cauliflower", "colliflower", id="two edits"),
        pytest.param("Cauliflower", "califl", id="misspelled prefix"),
        pytest.param("Chickpeas", "chick peas", id="extra space"),
        pytest.param("Oat milk", "oatmilk", id="missing space"),
        pytest.param("Tomatoes, canned", "tinned tomatoes", id="synonym"),
        pytest.param("Spinach", "raw spinach", id="optional qualifier"),
        pytest.param("Goat’s cheese", "goat's cheese", id="apostrophe"),
        pytest.param("豆腐", "豆腐", id="non-Latin script"),
    ],
)
def test_query_matches_name(name, query):
    assert search_names(["Water", name], query) == [name]


@pytest.mark.parametrize("query", ["", "  ", "%_*", "🥦", "silk", "milk chocolate", "raw"])
def test_query_has_no_results(query):
    assert search_names(["Milk"], query) == []


def test_whole_word_precedes_prefix():
    assert search_names(["Pear", "Peas"], "pea") == ["Peas", "Pear"]


def test_plain_food_precedes_compound_name():
    assert search_names(["Lentil soup", "Lentils, cooked"], "lentil")[0] == "Lentils, cooked"


def test_typo_matches_only_the_closest_words():
    assert search_names(["Bolo de laranja", "Spinach lasagna"], "lasanga") == ["Spinach lasagna"]


def test_name_precedes_keyword():
    documents = [SearchDocument(("Dal",), ("spinach",)), SearchDocument(("Baked spinach and leek pie",))]
    assert TextIndex(documents).search("spinach") == [1, 0]


def test_lower_rank_comes_first():
    documents = [SearchDocument(("Rice, dry",), rank=2), SearchDocument(("Rice, cooked",), rank=1)]
    assert TextIndex(documents).search("rice") == [1, 0]


def test_document_with_several_matching_names_is_returned_once():
    assert TextIndex([SearchDocument(("Oat milk", "oat drink"))]).search("oat") == [0]


def test_limit_truncates_results():
    assert search_names(["Tea", "Green tea", "Black tea"], "tea", limit=1) == ["Tea"]


def test_empty_index_has_no_results():
    assert TextIndex([]).search("lentils") == []


@seed(1)
@given(st.lists(st.text(max_size=20), max_size=5), st.text())
def test_arbitrary_text_returns_distinct_valid_indexes(names, query):
    results = TextIndex([SearchDocument((name,)) for name in names]).search(query)
    assert sorted(results) == sorted(set(results) & set(range(len(names))))
