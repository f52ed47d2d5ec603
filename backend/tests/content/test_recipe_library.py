import pytest
import yaml

from app.content.recipe_library import RecipeLibraryError, load_recipe_library, parse_recipe_directory
from app.content.recipe_record import IngredientRecord, build_slug
from tests.content.recipe_factories import RECIPE_FIELDS


def format_recipe(**overrides):
    return yaml.safe_dump([RECIPE_FIELDS | overrides], sort_keys=False)


def test_ingredients_have_grams_and_an_optional_note(tmp_path):
    (tmp_path / "dals.yaml").write_text(
        format_recipe(ingredients={"onion": "80, peeled, sliced", "salt": 0.5})
    )

    [recipe] = load_recipe_library(tmp_path)

    assert recipe.ingredients == (
        IngredientRecord(food_key="onion", grams=80, note="peeled, sliced"),
        IngredientRecord(food_key="salt", grams=0.5, note=None),
    )


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Za'atar flatbread", "zaatar-flatbread"), ("Gołąbki (cabbage rolls)", "golabki-cabbage-rolls")],
)
def test_slug_is_the_title_in_ascii(title, expected):
    assert build_slug(title) == expected


def test_duplicate_ingredient_key_names_the_file_and_recipe(tmp_path):
    (tmp_path / "dals.yaml").write_text(format_recipe().replace("water: 700", "salt: 700"))

    with pytest.raises(RecipeLibraryError, match=r"dals\.yaml: Tomato dal: duplicate key: salt"):
        load_recipe_library(tmp_path)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("cuisine", "martian"),
        ("cover", "photograph"),
        ("servings", 0),
        ("ingredients", {}),
        ("ingredients", {"salt": "a pinch"}),
        ("ingredients", {"water": "1,200"}),
        ("steps", [{"Note": "text with a colon"}]),
        ("unexpected", 1),
    ],
)
def test_invalid_field_is_named(tmp_path, field_name, value):
    (tmp_path / "dals.yaml").write_text(format_recipe(**{field_name: value}))

    with pytest.raises(RecipeLibraryError, match=f"Tomato dal: {field_name}"):
        load_recipe_library(tmp_path)


@pytest.mark.parametrize("text", ["", "- title: [unclosed", "title: Not a list", "- Not a mapping"])
def test_malformed_file_does_not_stop_other_files(tmp_path, text):
    (tmp_path / "broken.yaml").write_text(text)
    (tmp_path / "dals.yaml").write_text(format_recipe())

    result = parse_recipe_directory(tmp_path)

    assert [fault.path.name for fault in result.faults] == ["broken.yaml"]
    assert [recipe.title for recipe in result.recipes] == ["Tomato dal"]
