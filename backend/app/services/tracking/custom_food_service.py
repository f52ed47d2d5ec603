"""The foods that a member copies from labels. They are private, and every write is idempotent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, String, all_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, NotFoundError
from app.models.accounts import User
from app.models.foods import Food, FoodSource
from app.nutrition.diet import FoodDietType
from app.schemas.custom_foods import CustomFoodWrite
from app.search.tokenizer import stem_token, tokenize_text
from app.services.shared.locks import lock_user

# The app stores the whole list under one key.
MAX_CUSTOM_FOOD_COUNT = 1000
THUMBNAIL = "label"

IS_OWN_FOOD = and_(col(Food.owner_id) == bindparam("user_id"), col(Food.source) == FoodSource.CUSTOM)
IS_LISTED = and_(IS_OWN_FOOD, col(Food.deleted_at).is_(None))
SELECT_LISTED_FOODS = select(Food).where(IS_LISTED).order_by(func.lower(Food.name), col(Food.id))
SELECT_MATCHING_FOODS = SELECT_LISTED_FOODS.where(
    col(Food.search_text).regexp_match(all_(bindparam("patterns", type_=ARRAY(String))))
).limit(bindparam("limit"))


class CustomFoodLimitError(ConflictError):
    code = "custom_food_limit"


def build_search_text(request: CustomFoodWrite) -> str:
    """Return each word of the name and the brand, and its stem, after a space."""
    tokens = tokenize_text(f"{request.name} {request.description}")
    return "".join(f" {token} {stem_token(token)}" for token in tokens)


async def list_custom_foods(session: AsyncSession, user: User) -> Sequence[Food]:
    return (await session.exec(SELECT_LISTED_FOODS, params={"user_id": user.id})).all()


async def search_custom_foods(session: AsyncSession, user: User, query: str, limit: int) -> Sequence[Food]:
    """Return the foods in which every token of `query`, or its stem, starts a word."""
    # Tokens hold letters and digits only, so they need no escaping.
    patterns = [f" ({token}|{stem_token(token)})" for token in tokenize_text(query)]
    if not patterns:
        return []
    parameters = {"user_id": user.id, "patterns": patterns, "limit": limit}
    return (await session.exec(SELECT_MATCHING_FOODS, params=parameters)).all()


async def find_own_food(session: AsyncSession, user: User, food_id: UUID) -> Food | None:
    statement = select(Food).where(IS_OWN_FOOD, Food.id == food_id).with_for_update(key_share=True)
    return (await session.exec(statement, params={"user_id": user.id})).first()


async def insert_blank_food(session: AsyncSession, user: User, food_id: UUID) -> Food:
    count_statement = select(func.count()).select_from(Food).where(IS_LISTED)
    food_count = (await session.exec(count_statement, params={"user_id": user.id})).one()
    if food_count >= MAX_CUSTOM_FOOD_COUNT:
        raise CustomFoodLimitError(f"a member can have at most {MAX_CUSTOM_FOOD_COUNT} custom foods")

    statement = insert(Food).values(
        id=food_id,
        source=FoodSource.CUSTOM,
        owner_id=user.id,
        thumbnail=THUMBNAIL,
        name="",
        diet_type=FoodDietType.UNKNOWN,
        per100g={},
    )
    food: Food | None = await session.scalar(statement.on_conflict_do_nothing().returning(Food))
    if food is None:
        raise NotFoundError(f"food {food_id} is not a custom food of this member")
    return food


async def save_custom_food(
    session: AsyncSession, user: User, food_id: UUID, request: CustomFoodWrite
) -> Food:
    """Create or replace a food. A deleted food stays deleted and unchanged."""
    # The lock on the user serialises the count and the barcode transfer.
    await lock_user(session, user)
    food = await find_own_food(session, user, food_id) or await insert_blank_food(session, user, food_id)
    if food.deleted_at is not None:
        return food

    if request.barcode not in (None, food.barcode):
        # Two offline phones can save one barcode. A refusal would also lose the entries queued after it.
        await session.exec(
            update(Food)
            .where(col(Food.owner_id) == user.id, col(Food.barcode) == request.barcode)
            .values(barcode=None)
        )
    food.sqlmodel_update({**request.model_dump(), "search_text": build_search_text(request)})
    return food


async def delete_custom_food(session: AsyncSession, user: User, food_id: UUID) -> None:
    food = await find_own_food(session, user, food_id)
    if food is None:
        raise NotFoundError(f"custom food {food_id} does not exist")
    food.deleted_at = clock.get_now()
