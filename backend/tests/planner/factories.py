from app.nutrition.body_profile import Activity, BodyProfile, Goal, Sex
from app.nutrition.diet import DietType
from app.nutrition.planner.goals import PlanGoals
from app.nutrition.planner.request import PlanRequest
from app.nutrition.targets import calculate_daily_targets

PROFILE = BodyProfile(Sex.FEMALE, 35, 165, 60, Activity.LIGHT, Goal.KEEP)


def build_goals(*, kcal=2000, daily_doses=()):
    targets = calculate_daily_targets(PROFILE, overrides={"kcal": kcal})
    return PlanGoals(targets.kcal, targets.protein_g, targets.fibre_g, targets.micro, daily_doses)


def build_request(*, kcal=2000, daily_doses=(), day_count=7, **fields):
    return PlanRequest(build_goals(kcal=kcal, daily_doses=daily_doses), day_count, DietType.VEGAN, **fields)
