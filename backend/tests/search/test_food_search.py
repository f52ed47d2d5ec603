import json
from pathlib import Path

import pytest

from app.content.food_table import load_food_table
from app.search.food_documents import build_food_document
from app.search.food_query import search_similar_foods
from app.search.text_index import TextIndex

QUERIES_PATH = Path(__file__).parents[1] / "fixtures" / "food_search.json"
MAX_MISS_SHARE = 0.05
FOODS = load_food_table()


@pytest.fixture(scope="module")
def food_index():
    return TextIndex(
        [
            build_food_document(food.name, food.name_es, food.aliases, food.description, food.search_rank)
            for food in FOODS
        ]
    )


def search_top_ids(food_index, query):
    indexes = food_index.search(query, limit=3) or search_similar_foods(food_index, query, limit=3)
    return {FOODS[index].external_id for index in indexes}


def test_expected_food_is_in_the_top_three(food_index):
    cases = json.loads(QUERIES_PATH.read_bytes())
    failed_queries = [
        case["query"]
        for case in cases
        if search_top_ids(food_index, case["query"]).isdisjoint(case["expectedExternalIds"])
    ]
    assert len(failed_queries) <= MAX_MISS_SHARE * len(cases), failed_queries


@pytest.mark.parametrize("field", ["name", "name_es"])
def test_every_common_food_is_found_by_its_name(food_index, field):
    names_by_id = {food.external_id: getattr(food, field) for food in FOODS if food.key}
    failed_names = [
        name for food_id, name in names_by_id.items() if food_id not in search_top_ids(food_index, name)
    ]
    assert failed_names == []


@pytest.mark.parametrize(
    ("query", "expected_key"),
    [
        ("pb toast", "peanut-butter-toast"),
        ("houmous wrap", "hummus-wrap"),
        ("curry", "vegetable-curry"),
        ("tortilla de patatas", "spanish-omelette"),
        ("pb", "peanut-butter"),
        ("houmous", "hummus"),
        ("avocado", "avocado"),
        ("oat milk", "oat-milk"),
    ],
)
def test_dish_ranks_first_only_if_the_query_names_it(food_index, query, expected_key):
    assert FOODS[food_index.search(query)[0]].key == expected_key


@pytest.mark.parametrize(
    ("query", "expected_key"), [("waitrose tahini", "tahini"), ("celery batons", "celery")]
)
def test_one_unmatched_word_is_ignored(food_index, query, expected_key):
    [index] = search_similar_foods(food_index, query, limit=1)
    assert FOODS[index].key == expected_key


@pytest.mark.parametrize(
    "query",
    [
        pytest.param("tahini with celery", id="combination"),
        pytest.param("vegan cheesecake", id="restriction"),
        pytest.param("frozen xyzzy", id="modifier without its noun"),
        pytest.param("chicken breast", id="distant spelling"),
    ],
)
def test_word_is_kept_if_ignoring_it_would_mislead(food_index, query):
    assert search_similar_foods(food_index, query, limit=3) == []
