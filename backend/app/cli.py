"""The operator's commands: `python -m app.cli --help`."""

import sys

import typer

from app import commands
from app.errors import ApiError
from app.modules import import_submodules
from app.settings import Settings, load_settings


def create_cli(settings_class: type[Settings]) -> typer.Typer:
    cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

    @cli.callback()
    def store_settings(context: typer.Context) -> None:
        """Manage a Sorrel server."""
        context.obj = load_settings(settings_class)

    for module in import_submodules(commands):
        cli.add_typer(module.cli)
    return cli


def run_cli(cli: typer.Typer) -> None:
    try:
        cli()
    except ApiError as error:
        sys.exit(error.message)


if __name__ == "__main__":
    run_cli(create_cli(Settings))
