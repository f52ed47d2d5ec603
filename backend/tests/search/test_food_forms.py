import pytest

from app.search.food_forms import select_food_forms


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("Chickpeas, canned", "Chickpeas, dry"),
        ("Chickpeas, cooked", "Hummus"),
        ("Lentils, cooked", "Red lentils, dry"),
        ("Tomato", "Sun-dried tomatoes"),
        ("Tomatoes, canned", "Passata"),
        ("Tofu, firm", "Tofu, silken"),
        ("Mushrooms, white, stir-fried", "Chestnut mushrooms"),
        ("Cumin seeds", "Ground cumin"),
    ],
)
def test_other_forms_of_a_food_match(name, other_name):
    assert select_food_forms([name], [other_name]) == {other_name}


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("Black beans, cooked", "Kidney beans, cooked"),
        ("Potato, raw", "Sweet potato, raw"),
        ("Butter", "Butter beans, cooked"),
        ("Apple", "Pineapple"),
        ("Olives, black", "Olive oil"),
        ("Fresh", "Onion"),
    ],
)
def test_different_foods_do_not_match(name, other_name):
    assert select_food_forms([name], [other_name]) == set()
