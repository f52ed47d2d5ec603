from dataclasses import dataclass

from app.database import SessionFactory
from app.integrations import Integrations
from app.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What routes, socket handlers and tasks share within one process."""

    settings: Settings
    integrations: Integrations
    session_factory: SessionFactory
