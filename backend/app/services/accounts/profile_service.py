"""A member's preferences, body profile and subscription."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import InvalidFieldError
from app.integrations.receipts import ReceiptVerifier
from app.models.accounts import User
from app.nutrition.body_profile import MAX_AGE_YEARS, MIN_AGE_YEARS
from app.schemas.users import ProfileUpdate, UserUpdate
from app.services.shared.locks import lock_user
from app.services.tracking import target_service, weight_service


def update_user(user: User, update: UserUpdate) -> None:
    user.sqlmodel_update(update.model_dump(exclude_none=True))


async def update_profile(session: AsyncSession, user: User, profile: ProfileUpdate) -> None:
    """Save `profile`, record a changed weight as today's entry, and recalculate the targets."""
    today = clock.get_local_date(profile.time_zone)
    earliest_year, latest_year = today.year - MAX_AGE_YEARS, today.year - MIN_AGE_YEARS
    if not earliest_year <= profile.birth_year <= latest_year:
        raise InvalidFieldError(
            "birthYear", f"must be in [{earliest_year}, {latest_year}], got {profile.birth_year}"
        )

    await lock_user(session, user)
    if profile.weight_kg != user.weight_kg:
        await weight_service.record_current_weight(session, user, today, profile.weight_kg)
    user.sqlmodel_update(profile.model_dump(exclude_none=True))
    await target_service.recalculate_targets(session, user)


async def record_subscription(verifier: ReceiptVerifier, user: User, receipt: str) -> None:
    """Extend the subscription to the expiry that `receipt` proves. An older receipt never shortens it."""
    expires_at = await verifier.verify_receipt(receipt, user.id)
    user.subscription_expires_at = max(expires_at, user.subscription_expires_at or expires_at)
