"""Valid request bodies. `$name` stands for the entry `name` of `Scenario.ids`."""

from tests.community_factories import THREAD, build_event
from tests.factories import PROFILE
from tests.recipe_requests import LIBRARY_RECIPE_ID, build_recipe_body
from tests.venue_factories import build_venue

# Part of every text that the member writes, so that a scan can find what remains of it.
PERSONAL_MARKER = "zyxquill"
PERSONAL_TEXT = f"Written by {PERSONAL_MARKER}"

MEMBER_PROFILE = {**PROFILE, "birthYear": 1961, "heightCm": 187, "weightKg": 83.7}
CUSTOM_FOOD = {"name": PERSONAL_TEXT, "dietType": "vegan", "allergens": [], "per100g": {"kcal": 100}}
SUPPLEMENT = {
    "kind": "b12",
    "name": PERSONAL_TEXT,
    "labelAmounts": [{"code": "b12", "amount": 25, "unit": "µg"}],
    "nutrients": {"b12": 25},
    "weekdays": [1],
}
LOG_CSV = f"Day,Group,Food Name,Energy (kcal)\n2026-11-02,Lunch,{PERSONAL_TEXT},230\n".encode()

RECIPE = build_recipe_body(title=PERSONAL_TEXT, description=PERSONAL_TEXT, steps=[PERSONAL_TEXT])
PLAN = {
    "title": "One pasta day",
    "description": "A plan of a single day.",
    "goal": "keep",
    "days": 1,
    "kcalPerDay": 1800,
    "premium": False,
    "isPublished": False,
    "dayMeals": [{"day": 1, "meal": "dinner", "recipeId": LIBRARY_RECIPE_ID, "servings": 1}],
}
MEAL_SWAP = {"recipeId": "$alternative_recipe"}
LESSON_PROGRESS = {"positionS": 1, "done": False}

FORUM_THREAD = {**THREAD, "title": PERSONAL_TEXT, "body": PERSONAL_TEXT}
REPLY = {"body": PERSONAL_TEXT}
EVENT = build_event(title=PERSONAL_TEXT, description=PERSONAL_TEXT, place=PERSONAL_TEXT, capacity=10)
REPORT = {"targetType": "thread", "targetId": "$peer_thread", "reason": "spam", "details": PERSONAL_TEXT}
SUSPENSION = {"dayCount": 1, "reason": PERSONAL_TEXT}
HIDDEN = {"hidden": True, "reason": PERSONAL_TEXT}

REVIEW = {"stars": 1, "text": PERSONAL_TEXT}
NEW_VENUE = build_venue(name="Radish Hall", km_north=2)
VENUE_SUGGESTION = {"note": PERSONAL_TEXT, "draft": NEW_VENUE}
