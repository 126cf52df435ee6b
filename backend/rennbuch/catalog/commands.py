import sys
from decimal import Decimal
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.importing.downloads import build_template
from rennbuch.catalog.importing.importer import import_catalog
from rennbuch.catalog.importing.report import ImportProblem, ImportReport, PartChange
from rennbuch.database import run_with_session

app = typer.Typer()


@app.command("import-catalog")
def import_catalog_file(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    preview: Annotated[
        bool, typer.Option("--preview", help="Check the file and show its changes only.")
    ] = False,
) -> None:
    """Add and update parts by SKU from a CSV file. With any problem, nothing is imported."""
    with typer.progressbar(length=100, label=file.name, file=sys.stderr) as progress_bar:

        async def show_progress(percent: int) -> None:
            progress_bar.update(percent - progress_bar.pos)

        async def run_import(session: AsyncSession) -> ImportReport:
            return await import_catalog(
                session, file, is_preview=preview, report_progress=show_progress
            )

        report = run_with_session(run_import)
        progress_bar.update(100 - progress_bar.pos)

    print_warnings(report)
    if report.problem_count:
        print_problems(report)
        raise typer.Exit(code=1)
    if preview:
        for change in report.sample_changes:
            typer.echo(format_change(change))
    typer.echo(
        f"{'Preview' if preview else 'Imported'}: {report.created_count} new, "
        f"{report.updated_count} changed, {report.unchanged_count} unchanged"
    )


@app.command("print-catalog-template")
def print_catalog_template() -> None:
    """Print a catalog CSV with every column and one example row."""
    typer.echo(build_template(), nl=False)


def print_warnings(report: ImportReport) -> None:
    if report.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_columns)}", err=True)
    if report.unknown_fitment_key_count:
        typer.echo(
            f"Fitment keys that match no vehicle: {report.unknown_fitment_key_count}, such as "
            + ", ".join(report.sample_unknown_fitment_keys),
            err=True,
        )


def print_problems(report: ImportReport) -> None:
    for problem in report.problems:
        typer.echo(format_problem(problem), err=True)
    typer.echo(f"Nothing was imported. Problems found: {report.problem_count}", err=True)


def format_problem(problem: ImportProblem) -> str:
    location = f"Row {problem.row_number}" if problem.row_number else "File"
    if problem.column:
        location += f', column {problem.column}, value "{problem.value}"'
    return f"{location}: {problem.describe('en')}"


def format_change(change: PartChange) -> str:
    def format_offer(price_cents: int, stock_on_hand: int | None) -> str:
        return f"${Decimal(price_cents) / 100:.2f}, stock {stock_on_hand}"

    new_offer = format_offer(change.price_cents, change.stock_on_hand)
    previous_offer = "new"
    if change.previous_price_cents is not None:
        previous_offer = format_offer(change.previous_price_cents, change.previous_stock_on_hand)
    return f"{change.sku}  {change.name_en} / {change.name_fr}  {previous_offer} -> {new_offer}"
