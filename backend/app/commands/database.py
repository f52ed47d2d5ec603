import typer

from app.commands import run_in_transaction
from app.migrations import declare_task_queue, migrate_database
from app.services import seed_service

cli = typer.Typer()


@cli.command("migrate")
def apply_migrations(context: typer.Context) -> None:
    """Upgrade the database schema."""
    migrate_database(context.obj.database_url)
    declare_task_queue(context.obj)
    typer.echo("The schema is up to date.")


@cli.command("seed")
def seed_content(context: typer.Context) -> None:
    """Load or update the bundled content. It is safe to run again."""
    run_in_transaction(context.obj, lambda session: seed_service.seed_content(session, context.obj))
    typer.echo("The bundled content is up to date.")
