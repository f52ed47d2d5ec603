from pathlib import Path
from typing import Annotated

import typer

from app.commands import run_in_transaction
from app.services.places import city_seed_service, venue_export_service, venue_import_service
from app.services.places.venue_import_service import ImportSummary

cli = typer.Typer()


def print_summary(summary: ImportSummary) -> None:
    typer.echo(
        f"Added {summary.added_count:,}, updated {summary.updated_count:,}, "
        f"left {summary.unchanged_count:,} unchanged and closed {summary.closed_count:,}."
    )
    for (kind, diet), count in sorted(summary.venue_counts.items()):
        typer.echo(f"{count:>9,}  {kind}, {diet}")
    typer.echo(f"Skipped {summary.skip_counts.total():,}.")
    for reason, count in summary.skip_counts.most_common():
        typer.echo(f"{count:>9,}  {reason}")


@cli.command()
def import_venues(
    context: typer.Context,
    files: list[Path],
    should_close_missing: Annotated[
        bool, typer.Option("--close-missing", help="Close the imported venues that FILES no longer hold.")
    ] = False,
) -> None:
    """Add or update venues from Overpass JSON files, plain or gzipped."""
    run_in_transaction(context.obj, city_seed_service.seed_cities)
    summary = run_in_transaction(
        context.obj,
        lambda session: venue_import_service.import_venues(
            session, files, typer.echo, should_close_missing=should_close_missing
        ),
    )
    print_summary(summary)


@cli.command()
def export_venues(
    context: typer.Context, output_file: Annotated[typer.FileTextWrite, typer.Argument(encoding="utf-8")]
) -> None:
    """Write the venue table as CSV, to publish under the ODbL."""
    run_in_transaction(context.obj, lambda session: venue_export_service.export_venues(session, output_file))
