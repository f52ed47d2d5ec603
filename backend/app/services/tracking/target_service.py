"""Stores and reads a member's daily targets."""

from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, InvalidFieldError
from app.models.accounts import User
from app.models.targets import Targets
from app.nutrition.body_profile import BodyProfile
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.editable_targets import EditableTarget, get_editable_targets
from app.nutrition.targets import calculate_daily_targets
from app.schemas.targets import TargetSettings
from app.services.shared.locks import lock_user

SELECT_CURRENT_TARGETS = (
    select(Targets)
    .where(Targets.user_id == bindparam("user_id"))
    .order_by(col(Targets.effective_date).desc())
    .limit(1)
)


class ProfileRequiredError(ConflictError):
    code = "profile_required"

    def __init__(self) -> None:
        super().__init__("the account has no profile; call PUT /me/profile first")


def get_body_profile(user: User) -> BodyProfile:
    if not (
        user.sex and user.birth_year and user.height_cm and user.weight_kg and user.activity and user.goal
    ):
        raise ProfileRequiredError
    age_years = clock.get_local_date(user.time_zone).year - user.birth_year
    return BodyProfile(user.sex, age_years, user.height_cm, user.weight_kg, user.activity, user.goal)


async def list_targets(session: AsyncSession, user: User) -> Sequence[Targets]:
    """Return every version of the user's targets, oldest first."""
    statement = select(Targets).where(Targets.user_id == user.id).order_by(col(Targets.effective_date))
    return (await session.exec(statement)).all()


async def find_current_targets(session: AsyncSession, user: User) -> Targets | None:
    return (await session.exec(SELECT_CURRENT_TARGETS, params={"user_id": user.id})).first()


async def get_current_targets(session: AsyncSession, user: User) -> Targets:
    targets = await find_current_targets(session, user)
    if targets is None:
        raise ProfileRequiredError
    return targets


async def recalculate_targets(session: AsyncSession, user: User) -> Targets:
    """Store targets that apply from today. Earlier days keep the targets that they had."""
    profile = get_body_profile(user)
    daily_targets = calculate_daily_targets(
        profile, has_iron_factor=user.has_iron_factor, overrides=user.target_overrides
    )
    today = clock.get_local_date(user.time_zone)
    current_targets = await find_current_targets(session, user)
    targets = Targets(
        user_id=user.id,
        # After travel westwards, the current targets can be dated later than `today`.
        effective_date=max(today, current_targets.effective_date) if current_targets else today,
        weight_kg=profile.weight_kg,
        **asdict(daily_targets),
    )
    values = targets.model_dump()
    await session.exec(
        insert(Targets)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id", "effective_date"], set_=values)
    )
    return targets


def calculate_editable_targets(user: User) -> dict[str, EditableTarget]:
    """Only the kcal override is applied, because the calculated macronutrients follow it."""
    kcal_override = {code: amount for code, amount in user.target_overrides.items() if code == "kcal"}
    return get_editable_targets(
        calculate_daily_targets(
            get_body_profile(user), has_iron_factor=user.has_iron_factor, overrides=kcal_override
        )
    )


def validate_overrides(user: User, overrides: NutrientAmounts) -> None:
    editable_targets = calculate_editable_targets(user)
    for code, amount in overrides.items():
        target = editable_targets.get(code)
        if target is None:
            raise InvalidFieldError(f"overrides.{code}", "has no editable minimum")
        # Some upper limits fall with age, and a stored override must not block other changes.
        if amount != user.target_overrides.get(code) and not target.min <= amount <= target.max:
            raise InvalidFieldError(
                f"overrides.{code}", f"must be in [{target.min:g}, {target.max:g}], got {amount:g}"
            )


async def update_target_settings(session: AsyncSession, user: User, settings: TargetSettings) -> Targets:
    await lock_user(session, user)
    validate_overrides(user, settings.overrides)
    user.target_overrides = settings.overrides
    user.has_iron_factor = settings.has_iron_factor
    return await recalculate_targets(session, user)
