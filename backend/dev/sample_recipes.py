"""Community recipes in every status, submitted and reviewed by the test logins."""

from pathlib import Path
from typing import Any

import yaml
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.food_table import load_food_table
from app.models.recipes import RecipeStatus
from app.nutrition.diet import DietType
from app.schemas.recipes import RecipeCreate
from app.services.accounts.operator_service import get_user_by_email
from app.services.recipes import recipe_editing_service, recipe_review_service
from app.services.tracking.food_seed_service import get_bundled_food_id
from dev.sample_accounts import MODERATOR_EMAIL

SAMPLES_PATH = Path(__file__).with_suffix(".yaml")


def build_request(sample: dict[str, Any]) -> RecipeCreate:
    external_ids = {food.key: food.external_id for food in load_food_table()}
    ingredients = [
        {"foodId": get_bundled_food_id(external_ids[key]), "grams": grams}
        for key, grams in sample["ingredients"].items()
    ]
    is_draft = sample["status"] == RecipeStatus.DRAFT
    return RecipeCreate.model_validate(
        {**sample, "ingredients": ingredients, "dietType": DietType.VEGAN, "isDraft": is_draft}
    )


async def seed_sample_recipes(session: AsyncSession) -> None:
    moderator = await get_user_by_email(session, MODERATOR_EMAIL)
    for sample in yaml.safe_load(SAMPLES_PATH.read_bytes()):
        author = await get_user_by_email(session, sample["author"])
        recipe = await recipe_editing_service.create_recipe(session, author, build_request(sample))
        if sample["status"] == RecipeStatus.APPROVED:
            await recipe_review_service.approve_recipe(session, moderator, recipe.id, recipe.version)
        elif sample["status"] == RecipeStatus.REJECTED:
            await recipe_review_service.reject_recipe(
                session, moderator, recipe.id, recipe.version, sample["rejectReason"]
            )
