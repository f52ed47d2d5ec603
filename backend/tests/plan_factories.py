from app.services.plans.plan_seed_service import get_bundled_plan_id

FREE_PLAN_ID = str(get_bundled_plan_id("first-vegan-week"))
PREMIUM_PLAN_ID = str(get_bundled_plan_id("high-protein"))
ENROLMENT_PATH = "/me/plan-enrolment"


async def get_plan(client, account, plan_id, **params):
    return (await client.get(f"/plans/{plan_id}", params=params, headers=account.headers)).json()


async def start_plan(client, account, plan_id=PREMIUM_PLAN_ID, **fields):
    return await client.post(ENROLMENT_PATH, json={"planId": plan_id, **fields}, headers=account.headers)


async def get_enrolment(client, account):
    return (await client.get(ENROLMENT_PATH, headers=account.headers)).json()["enrolment"]


def list_days(plan):
    return sorted({meal["day"] for meal in plan["dayMeals"]})


def list_day_kcal(plan):
    return [sum(meal["kcal"] for meal in plan["dayMeals"] if meal["day"] == day) for day in list_days(plan)]
