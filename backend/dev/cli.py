"""The operator's commands with the development defaults, plus `prepare`: `python -m dev.cli --help`."""

import typer

from app.cli import create_cli, run_cli
from app.commands import run_in_transaction
from app.migrations import declare_task_queue, migrate_database
from app.services.seed_service import seed_content
from dev.databases import create_database_if_absent, drop_database, get_database_name
from dev.samples import seed_samples
from dev.settings import DevSettings

cli = create_cli(DevSettings)


@cli.command("prepare")
def prepare_database(context: typer.Context) -> None:
    """Create the database if it is absent, migrate it, and seed content, test logins and samples."""
    settings = context.obj
    create_database_if_absent(settings.database_url)
    migrate_database(settings.database_url)
    declare_task_queue(settings)
    run_in_transaction(settings, lambda session: seed_content(session, settings))
    run_in_transaction(settings, seed_samples)


@cli.command()
def drop_e2e_database(context: typer.Context) -> None:
    """Drop the database of the end-to-end tests."""
    database_name = get_database_name(context.obj.database_url)
    if not database_name.endswith("_e2e"):
        raise typer.BadParameter(f"the database name must end in _e2e, got {database_name!r}")
    drop_database(context.obj.database_url)


if __name__ == "__main__":
    run_cli(cli)
