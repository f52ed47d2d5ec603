"""The test logins. These people are invented."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import Role, User
from app.nutrition.body_profile import Activity, Goal, Sex
from app.nutrition.diet import DietType
from app.schemas.users import ProfileUpdate
from app.security import hash_password
from app.services.accounts import auth_service, profile_service

PASSWORD = "sorrel-dev"
MEMBER_EMAIL = "member@example.com"
SUBSCRIBER_EMAIL = "subscriber@example.com"
MODERATOR_EMAIL = "moderator@example.com"

PROFILE = ProfileUpdate(
    diet_type=DietType.VEGAN,
    sex=Sex.FEMALE,
    birth_year=1990,
    height_cm=165,
    weight_kg=60,
    activity=Activity.LIGHT,
    goal=Goal.KEEP,
    time_zone="UTC",
)


async def seed_sample_accounts(session: AsyncSession) -> None:
    expires_at = clock.get_now() + timedelta(days=365)
    users = [
        User(email=MEMBER_EMAIL, display_name="Sam Okafor"),
        User(email=SUBSCRIBER_EMAIL, display_name="Maya Alder", subscription_expires_at=expires_at),
        User(
            email=MODERATOR_EMAIL,
            display_name="Noor Haddad",
            subscription_expires_at=expires_at,
            role=Role.MODERATOR,
        ),
    ]
    for user in users:
        user.password_hash = await hash_password(PASSWORD)
        user.is_email_confirmed = True
        await auth_service.insert_user(session, user)
        await profile_service.update_profile(session, user, PROFILE)
