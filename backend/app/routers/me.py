from fastapi import APIRouter

from app.dependencies import AppResources, CurrentUser, Session
from app.schemas.users import ProfileUpdate, SubscriptionReceipt, UserRead, UserUpdate
from app.services.accounts import account_deletion_service, profile_service

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_me(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("")
async def update_me(body: UserUpdate, user: CurrentUser) -> UserRead:
    profile_service.update_user(user, body)
    return UserRead.model_validate(user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: Session) -> None:
    await account_deletion_service.delete_account(session, user)


@router.put("/profile")
async def update_profile(body: ProfileUpdate, user: CurrentUser, session: Session) -> UserRead:
    await profile_service.update_profile(session, user, body)
    return UserRead.model_validate(user)


@router.post("/subscription")
async def record_subscription(
    body: SubscriptionReceipt, user: CurrentUser, resources: AppResources
) -> UserRead:
    await profile_service.record_subscription(resources.integrations.receipt_verifier, user, body.receipt)
    return UserRead.model_validate(user)
