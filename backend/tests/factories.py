from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from app.models.accounts import AuthSession, Role, User
from app.schemas.users import ProfileUpdate
from app.security import encode_token, password_context
from app.services.accounts import profile_service
from app.services.tracking.food_seed_service import get_bundled_food_id

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)
DISTANT_EXPIRY = datetime(2100, 1, 1, tzinfo=UTC)
COOKED_LENTILS_ID = str(get_bundled_food_id("16070"))
PROFILE = {
    "dietType": "vegan",
    "sex": "female",
    "birthYear": 1990,
    "heightCm": 165,
    "weightKg": 60,
    "activity": "light",
    "goal": "keep",
    "timeZone": "UTC",
}


@dataclass
class Account:
    user: User
    token: str

    @property
    def headers(self):
        return create_auth_headers(self.token)


def create_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_account(
    session, settings, *, display_name="Ana", role=Role.MEMBER, is_subscriber=False, profile=PROFILE
):
    """Create an onboarded account with a real token. `profile=None` skips onboarding."""
    user = User(
        email=f"{uuid4().hex}@example.com",
        password_hash=PASSWORD_HASH,
        display_name=display_name,
        role=role,
        subscription_expires_at=DISTANT_EXPIRY if is_subscriber else None,
    )
    session.add(user)
    await session.flush()
    if profile is not None:
        await profile_service.update_profile(session, user, ProfileUpdate(**profile))
    auth_session = AuthSession(user_id=user.id, expires_at=DISTANT_EXPIRY)
    session.add(auth_session)
    await session.commit()
    return Account(user, encode_token(settings, user.id, auth_session.id, DISTANT_EXPIRY))


async def create_accounts(session, settings, count):
    return [await create_account(session, settings, profile=None) for _ in range(count)]


def build_log_entry(**fields):
    return {
        "id": str(uuid4()),
        "date": "2026-12-01",
        "meal": "lunch",
        "foodId": COOKED_LENTILS_ID,
        "grams": 150,
        **fields,
    }
