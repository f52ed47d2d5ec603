from datetime import datetime

from app.models.audit import AuditAction, AuditTargetType
from app.schemas.common import ApiModel


class AuditEntryRead(ApiModel):
    id: int
    moderator_name: str | None
    action: AuditAction
    target_type: AuditTargetType
    target_id: str
    target_label: str
    reason: str
    created_at: datetime
