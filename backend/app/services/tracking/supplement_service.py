"""A member's supplements and their schedules. Every write is idempotent, because the app queues them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError
from app.models.accounts import User
from app.models.supplements import Supplement
from app.nutrition.amounts import sum_amounts
from app.nutrition.catalogue import NutrientAmounts
from app.schemas.supplements import SupplementWrite
from app.services.shared.locks import lock_user

MAX_SUPPLEMENT_COUNT = 20
ISO_WEEKDAYS = range(1, 8)

SELECT_SUPPLEMENTS = (
    select(Supplement).where(Supplement.user_id == bindparam("user_id")).order_by(col(Supplement.created_at))
)


class SupplementLimitError(ConflictError):
    code = "supplement_limit_reached"


async def list_supplements(session: AsyncSession, user: User) -> Sequence[Supplement]:
    return (await session.exec(SELECT_SUPPLEMENTS, params={"user_id": user.id})).all()


async def sum_scheduled_doses_by_weekday(session: AsyncSession, user: User) -> dict[int, NutrientAmounts]:
    """Return the nutrients that the user's schedule supplies on each ISO weekday, 1 to 7."""
    supplements = await list_supplements(session, user)
    return {
        weekday: sum_amounts(
            supplement.nutrients for supplement in supplements if weekday in supplement.weekdays
        )
        for weekday in ISO_WEEKDAYS
    }


async def save_supplement(
    session: AsyncSession, user: User, supplement_id: UUID, request: SupplementWrite
) -> Supplement:
    """Create the supplement `supplement_id`, or replace it if it exists."""
    # The row lock serialises the user's writes, so that simultaneous requests cannot exceed the limit.
    await lock_user(session, user)
    supplements_by_id = {supplement.id: supplement for supplement in await list_supplements(session, user)}
    if supplement_id in supplements_by_id:
        return supplements_by_id[supplement_id].sqlmodel_update(request.model_dump())

    if len(supplements_by_id) >= MAX_SUPPLEMENT_COUNT:
        raise SupplementLimitError(f"an account can hold at most {MAX_SUPPLEMENT_COUNT} supplements")
    supplement = Supplement(user_id=user.id, id=supplement_id, **request.model_dump())
    session.add(supplement)
    return supplement


async def delete_supplement(session: AsyncSession, user: User, supplement_id: UUID) -> None:
    """Logged doses stay in the log."""
    await session.exec(
        delete(Supplement).where(col(Supplement.user_id) == user.id, col(Supplement.id) == supplement_id)
    )
