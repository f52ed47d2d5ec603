import pytest

from app.content.covers.layout_inference import infer_layout


@pytest.mark.parametrize(
    ("title", "expected_layout"),
    [
        ("Grandma’s tomato soup", "soup"),
        ("Bean stew with green salad", "stew"),
        ("Tofu with noodles", "noodles"),
        ("Mango smoothie bowl", "porridge"),
        ("Lasaña de espinacas", "casserole"),
        ("Ensalada de garbanzos", "salad"),
        ("Sunday special", "bowl"),
    ],
)
def test_infer_layout_reads_the_dish_from_the_title(title, expected_layout):
    assert infer_layout(title) == expected_layout
