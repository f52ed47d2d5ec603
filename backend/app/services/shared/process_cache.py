import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

ValueT = TypeVar("ValueT")


class ProcessCache(Generic[ValueT]):
    """A value that is loaded from the database once per process, and again when its version changes."""

    def __init__(self, load_value: Callable[[AsyncSession], Awaitable[ValueT]]) -> None:
        self._load_value = load_value
        self._lock = asyncio.Lock()
        self._value: ValueT | None = None
        self._version: Hashable = None

    async def get_value(self, session: AsyncSession, version: Hashable = None) -> ValueT:
        async with self._lock:
            if self._value is None or self._version != version:
                self._value = await self._load_value(session)
                self._version = version
            return self._value
