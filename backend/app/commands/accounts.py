from typing import Annotated

import typer

from app.commands import run_in_transaction
from app.models.accounts import Role
from app.services.accounts import operator_service

cli = typer.Typer()


@cli.command()
def set_role(context: typer.Context, email: str, role: Role) -> None:
    """Grant or remove the moderator role."""
    run_in_transaction(context.obj, lambda session: operator_service.set_role(session, email, role))
    typer.echo(f"{email} has the role {role}.")


@cli.command()
def set_subscription(
    context: typer.Context, email: str, day_count: Annotated[int, typer.Argument(min=0, max=36_500)]
) -> None:
    """Grant a subscription for DAY_COUNT days from now. 0 ends it."""
    run_in_transaction(
        context.obj, lambda session: operator_service.set_subscription(session, email, day_count)
    )
    typer.echo(f"The subscription of {email} expires in {day_count} days.")
