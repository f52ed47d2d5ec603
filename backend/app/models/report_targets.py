"""The tables whose rows can be reported."""

from app.models.chat import Message
from app.models.forum import Reply, Thread
from app.models.safety import ReportTargetType
from app.models.venues import Review

Target = Thread | Reply | Message | Review

TARGET_MODELS: dict[ReportTargetType, type[Target]] = {
    ReportTargetType.THREAD: Thread,
    ReportTargetType.REPLY: Reply,
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.REVIEW: Review,
}
