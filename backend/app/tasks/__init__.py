"""Background tasks. Each module exports one `task`.

A task takes no arguments: it finds its unfinished work in our own tables. Routes enqueue it to start at
once, and it also runs every `interval`, so a lost broker message or a killed worker only delays the work.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from app.resources import Resources


@dataclass(frozen=True)
class PeriodicTask:
    run: Callable[[Resources], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__
