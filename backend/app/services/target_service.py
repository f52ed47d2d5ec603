"""Stores and reads a member's daily targets."""

from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, InvalidFieldError
from app.models.accounts import User
from app.models.targets import Targets
from app.nutrition.body_profile import BodyProfile
from app.nutrition.targets import MIN_TARGET_KCAL, calculate_daily_targets
from app.schemas.targets import TargetSettings

MAX_MACRO_OVERRIDES = {"kcal": 6000, "protein": 400, "carbs": 1000, "fat": 400, "fibre": 150}
# The bound for a micronutrient without an upper limit, in its own unit.
MAX_MICRO_OVERRIDE = 10_000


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
    statement = select(Targets).where(Targets.user_id == user.id).order_by(col(Targets.effective_date).desc())
    return (await session.exec(statement.limit(1))).first()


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


def validate_override(targets: Targets, code: str, amount: float) -> None:
    if code in MAX_MACRO_OVERRIDES:
        max_amount = MAX_MACRO_OVERRIDES[code]
    elif code in targets.micro and code != "sodium":
        max_amount = targets.micro[code]["max"] or MAX_MICRO_OVERRIDE
    else:
        raise InvalidFieldError(f"overrides.{code}", "has no editable minimum")
    min_amount = MIN_TARGET_KCAL if code == "kcal" else 0.1
    if not min_amount <= amount <= max_amount:
        raise InvalidFieldError(
            f"overrides.{code}", f"must be in [{min_amount:g}, {max_amount:g}], got {amount:g}"
        )


async def update_target_settings(session: AsyncSession, user: User, settings: TargetSettings) -> Targets:
    current_targets = await get_current_targets(session, user)
    for code, amount in settings.overrides.items():
        validate_override(current_targets, code, amount)
    user.target_overrides = settings.overrides
    user.has_iron_factor = settings.has_iron_factor
    return await recalculate_targets(session, user)
