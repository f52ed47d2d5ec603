"""Operator commands. Each module exports a Typer `cli`. `context.obj` holds the Settings."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import open_transaction
from app.migrations import require_current_schema
from app.settings import Settings

ResultT = TypeVar("ResultT")


def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_transaction(settings) as session:
            return await operation(session)

    require_current_schema(settings.database_url)
    return asyncio.run(run_operation())
