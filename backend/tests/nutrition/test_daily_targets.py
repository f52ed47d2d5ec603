from dataclasses import replace

import pytest
from hypothesis import given, seed, settings, strategies

from app.nutrition.body_profile import Activity, BodyProfile, Goal, Sex
from app.nutrition.editable_targets import get_editable_targets
from app.nutrition.targets import calculate_daily_targets

SEED = 2027
PROFILE = BodyProfile(
    Sex.FEMALE, age_years=37, height_cm=165, weight_kg=60, activity=Activity.LIGHT, goal=Goal.KEEP
)

profiles = strategies.builds(
    BodyProfile,
    age_years=strategies.integers(18, 120),
    height_cm=strategies.integers(120, 230),
    weight_kg=strategies.floats(30, 300),
)


def generate_profiles(test):
    return seed(SEED)(settings(deadline=None, database=None)(given(profile=profiles)(test)))


@pytest.mark.parametrize(
    ("changes", "expected_kcal"),
    [
        ({}, 1767),
        ({"goal": Goal.LOSE}, 1267),
        ({"goal": Goal.GAIN}, 2067),
        ({"activity": Activity.SEDENTARY}, 1542),
        ({"activity": Activity.MODERATE}, 1992),
        ({"activity": Activity.ACTIVE}, 2217),
        ({"sex": Sex.MALE}, 1995),
        ({"activity": Activity.SEDENTARY, "goal": Goal.LOSE}, 1200),
    ],
)
def test_kcal_follows_mifflin_st_jeor(changes, expected_kcal):
    assert calculate_daily_targets(replace(PROFILE, **changes)).kcal == expected_kcal


@pytest.mark.parametrize(
    ("age_years", "code", "expected_min"),
    [
        (18, "magnesium", 310),
        (31, "magnesium", 320),
        (50, "iron", 18),
        (51, "iron", 8),
        (70, "vitamin_d", 15),
        (71, "vitamin_d", 20),
    ],
)
def test_minimum_follows_age_band(age_years, code, expected_min):
    assert calculate_daily_targets(replace(PROFILE, age_years=age_years)).micro[code].min == expected_min


def test_macronutrients_follow_kcal_override():
    targets = calculate_daily_targets(PROFILE, overrides={"kcal": 2400})

    assert (targets.carbs_g, targets.protein_g, targets.fat_g) == (300, 120, 80)


def test_iron_override_takes_precedence_over_factor():
    assert (
        calculate_daily_targets(PROFILE, has_iron_factor=True, overrides={"iron": 20}).micro["iron"].min == 20
    )


@generate_profiles
def test_kcal_is_at_least_1200(profile):
    assert calculate_daily_targets(profile).kcal >= 1200


@generate_profiles
def test_macronutrients_sum_to_kcal(profile):
    targets = calculate_daily_targets(profile)

    assert 4 * (targets.carbs_g + targets.protein_g) + 9 * targets.fat_g == pytest.approx(targets.kcal, abs=1)


@generate_profiles
def test_kcal_never_decreases_with_weight(profile):
    heavier_profile = replace(profile, weight_kg=profile.weight_kg + 1)

    assert calculate_daily_targets(heavier_profile).kcal >= calculate_daily_targets(profile).kcal


@generate_profiles
def test_b12_minimum_is_4_ug(profile):
    assert calculate_daily_targets(profile).micro["b12"].min == 4


@generate_profiles
def test_iron_factor_changes_iron_only(profile):
    plain = calculate_daily_targets(profile).micro
    adjusted = calculate_daily_targets(profile, has_iron_factor=True).micro

    assert [code for code in plain if plain[code] != adjusted[code]] == ["iron"]


@generate_profiles
def test_calculated_micronutrient_targets_are_valid_overrides(profile):
    targets = calculate_daily_targets(profile, has_iron_factor=True)

    assert all(
        target.min <= target.calculated <= target.max
        for code, target in get_editable_targets(targets).items()
        if code in targets.micro
    )
