"""The sample catalog: invented brands and model-compiled figures, loaded by the CSV import."""

import csv
import shutil
from collections.abc import Iterable
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog.products import generate_products
from rennbuch.catalog.images import get_image_directory
from rennbuch.catalog.importing.columns import COLUMNS
from rennbuch.catalog.importing.importer import import_catalog
from rennbuch.catalog.models import CatalogPart

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"


def write_catalog_file(path: Path, rows: Iterable[dict[str, str]]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, [column.name for column in COLUMNS.values()])
        writer.writeheader()
        writer.writerows(rows)


async def seed_catalog(session: AsyncSession) -> None:
    """Runs on every start, so it changes no part once the catalog has one."""
    shutil.copytree(ILLUSTRATION_DIRECTORY, get_image_directory(), dirs_exist_ok=True)
    if await session.scalar(select(select(CatalogPart.id).exists())):
        return
    with TemporaryDirectory() as directory:
        path = Path(directory) / "catalog.csv"
        write_catalog_file(path, generate_products())
        report = await import_catalog(session, path)
    if report.problem_count:
        raise ValueError(f"the sample catalog is invalid: first problem={report.problems[0]}")
    print(f"Catalog: {report.created_count} parts")
