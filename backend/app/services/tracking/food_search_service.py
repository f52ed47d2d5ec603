"""Search over the bundled foods, which each API process holds in memory, and the member's custom foods."""

import asyncio

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.foods import Food
from app.schemas.foods import FoodRead
from app.search.food_documents import build_food_document
from app.search.food_query import search_similar_foods
from app.search.text_index import TextIndex
from app.services.shared.process_cache import ProcessCache
from app.services.tracking import custom_food_service

# Loading all rows at once would double the memory that the index takes.
LOAD_BATCH_SIZE = 200


class FoodIndex:
    def __init__(self, foods: list[FoodRead], common_foods: list[FoodRead]) -> None:
        self.foods = foods
        self.common_foods = common_foods
        self.text_index = TextIndex(
            [
                build_food_document(food.name, food.name_es, food.aliases, food.description, food.search_rank)
                for food in foods
            ]
        )

    def search_foods(self, query: str, limit: int) -> list[FoodRead]:
        return [self.foods[index] for index in self.text_index.search(query, limit)]


async def load_bundled_food_index(session: AsyncSession) -> FoodIndex:
    statement = (
        select(Food)
        .where(col(Food.external_id).is_not(None), col(Food.deleted_at).is_(None))
        .order_by(col(Food.search_rank), col(Food.name))
    )
    foods, common_foods = [], []
    async for row in await session.stream_scalars(statement.execution_options(yield_per=LOAD_BATCH_SIZE)):
        food = FoodRead.model_validate(row)
        foods.append(food)
        if row.key is not None:
            common_foods.append(food)
    return await asyncio.to_thread(FoodIndex, foods, common_foods)


# The bundled foods change only when a release is seeded, which precedes the restart of the API.
bundled_food_index = ProcessCache(load_bundled_food_index)


async def search_foods(session: AsyncSession, user: User, query: str, limit: int) -> list[FoodRead]:
    """Return the matching custom foods of `user`, then the best matching bundled foods."""
    custom_foods = await custom_food_service.search_custom_foods(session, user, query, limit)
    index = await bundled_food_index.get_value(session)
    bundled_foods = index.search_foods(query, limit - len(custom_foods))
    return [*map(FoodRead.model_validate, custom_foods), *bundled_foods]


async def list_similar_foods(session: AsyncSession, query: str, limit: int) -> list[FoodRead]:
    food_index = await bundled_food_index.get_value(session)
    return [food_index.foods[index] for index in search_similar_foods(food_index.text_index, query, limit)]


async def list_common_foods(session: AsyncSession) -> list[FoodRead]:
    return (await bundled_food_index.get_value(session)).common_foods
