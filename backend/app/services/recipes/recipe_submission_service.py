"""The lists that include unapproved recipes: an author's own, and the moderators'."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.schemas.common import Page, PageQuery
from app.schemas.recipes import RecipeSearchQuery, RecipeSubmission
from app.services.recipes.recipe_catalogue_service import SUMMARY_COLUMNS
from app.services.shared.row_queries import RowSelect
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

IS_PENDING = (col(Recipe.origin) == RecipeOrigin.COMMUNITY) & (col(Recipe.status) == RecipeStatus.PENDING)
IS_UNPUBLISHED = (col(Recipe.origin) == RecipeOrigin.LIBRARY) & (col(Recipe.status) == RecipeStatus.DRAFT)
OLDEST_FIRST = TimestampOrder(col(Recipe.updated_at), col(Recipe.id))
NEWEST_FIRST = TimestampOrder(col(Recipe.updated_at), col(Recipe.id), is_descending=True)
SELECT_SUBMISSIONS = RowSelect(
    *SUMMARY_COLUMNS,
    col(Recipe.reject_reason),
    col(Recipe.updated_at),
    col(User.display_name).label("author_name"),
).outerjoin_from(Recipe, User)


async def list_submissions(
    session: AsyncSession, condition: ColumnElement[bool], order: TimestampOrder, query: PageQuery
) -> Page[RecipeSubmission]:
    statement = order.select_page(SELECT_SUBMISSIONS.where(condition), has_cursor=query.cursor is not None)
    rows, next_cursor = await fetch_page_rows(session, statement, {}, query, "updated_at")
    return Page[RecipeSubmission](items=rows, next_cursor=next_cursor)


async def list_own_recipes(
    session: AsyncSession, user: User, query: RecipeSearchQuery
) -> Page[RecipeSubmission]:
    condition = (col(Recipe.author_id) == user.id) & col(Recipe.title).icontains(query.q, autoescape=True)
    return await list_submissions(session, condition, NEWEST_FIRST, query)


async def list_pending_recipes(session: AsyncSession, query: PageQuery) -> Page[RecipeSubmission]:
    return await list_submissions(session, IS_PENDING, OLDEST_FIRST, query)


async def list_unpublished_recipes(session: AsyncSession, query: PageQuery) -> Page[RecipeSubmission]:
    return await list_submissions(session, IS_UNPUBLISHED, NEWEST_FIRST, query)


async def count_pending_recipes(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).where(IS_PENDING))).one()
