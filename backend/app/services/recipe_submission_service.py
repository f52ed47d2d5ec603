"""The lists that include unapproved recipes: an author's own, and the moderators'."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.schemas.common import Page, PageQuery
from app.schemas.recipes import RecipeSearchQuery, RecipeSubmission
from app.services.paging import decode_cursor, split_page
from app.services.timestamp_paging import SORT_KEY_ADAPTER

IS_PENDING = (col(Recipe.origin) == RecipeOrigin.COMMUNITY) & (col(Recipe.status) == RecipeStatus.PENDING)
IS_UNPUBLISHED = (col(Recipe.origin) == RecipeOrigin.LIBRARY) & (col(Recipe.status) == RecipeStatus.DRAFT)


async def list_submissions(
    session: AsyncSession, condition: ColumnElement[bool], query: PageQuery, *, is_oldest_first: bool = False
) -> Page[RecipeSubmission]:
    sort_columns = (col(Recipe.updated_at), col(Recipe.id))
    statement = (
        select(Recipe, User.display_name)
        .outerjoin(User, col(User.id) == Recipe.author_id)
        .where(condition)
        .order_by(*(column.asc() if is_oldest_first else column.desc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key, last_key = tuple_(*sort_columns), decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        statement = statement.where(sort_key > last_key if is_oldest_first else sort_key < last_key)
    submissions = [
        RecipeSubmission(**dict(recipe), author_name=author_name)
        for recipe, author_name in await session.exec(statement)
    ]
    items, next_cursor = split_page(submissions, query.limit, lambda item: (item.updated_at, item.id))
    return Page(items=list(items), next_cursor=next_cursor)


async def list_own_recipes(
    session: AsyncSession, user: User, query: RecipeSearchQuery
) -> Page[RecipeSubmission]:
    condition = (col(Recipe.author_id) == user.id) & col(Recipe.title).icontains(query.q, autoescape=True)
    return await list_submissions(session, condition, query)


async def list_pending_recipes(session: AsyncSession, query: PageQuery) -> Page[RecipeSubmission]:
    return await list_submissions(session, IS_PENDING, query, is_oldest_first=True)


async def list_unpublished_recipes(session: AsyncSession, query: PageQuery) -> Page[RecipeSubmission]:
    return await list_submissions(session, IS_UNPUBLISHED, query)


async def count_pending_recipes(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).where(IS_PENDING))).one()
