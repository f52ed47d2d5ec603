from fastapi import APIRouter

from app.dependencies import Session
from app.services import health_service

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: Session) -> dict[str, str]:
    await health_service.ping_database(session)
    return {"status": "ok"}
