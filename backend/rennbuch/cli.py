import json
from pathlib import Path

import typer
from alembic import command
from alembic.config import Config

from rennbuch.accounts.commands import app as accounts_commands
from rennbuch.api import create_api
from rennbuch.catalog.commands import app as catalog_commands
from rennbuch.database import run_with_session
from rennbuch.restore import count_missing_files, prepare_restored_database

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

app = typer.Typer(
    help="Administers a Rennbuch server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(accounts_commands)
app.add_typer(catalog_commands)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


@app.command("finish-restore")
def finish_restore() -> None:
    """Prepare a database that was restored from a backup. Run it before starting the API."""
    run_with_session(prepare_restored_database)
    typer.echo("Phones will upload their newer records at their next sync.")
    typer.echo(f"Attachments without a file: {run_with_session(count_missing_files)}")


@app.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI description of the API. Needs no database and no secret."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
