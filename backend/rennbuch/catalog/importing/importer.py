"""Checks a catalog CSV and, if it has no problem, upserts its rows by SKU."""

from collections.abc import Awaitable, Callable, Iterator
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy import Text, any_, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.importing.columns import COLUMNS
from rennbuch.catalog.importing.reader import CatalogReader, ParsedRow, open_catalog
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport
from rennbuch.catalog.importing.staging import StagingTable
from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.search import build_search_text
from rennbuch.vehicles.trims import find_trims_by_fitment_key

# Receives the completed percentage.
ProgressCallback = Callable[[int], Awaitable[None]]

BATCH_ROW_COUNT = 2000
BATCH_FITMENT_COUNT = 100_000
# The sum over all rows. Without it, a small file of `*` patterns could fill the disk.
MAX_FITMENT_COUNT = 10_000_000
MAX_DISTINCT_FITMENT_KEY_COUNT = 100_000
MAX_SAMPLE_KEY_COUNT = 10
# The share of an applied import's time that goes to reading the file.
READING_PERCENT = 60

SEARCHED_FIELDS = ("sku", "brand", "name_en", "name_fr", "system")
DEFAULT_VALUES: dict[str, Any] = {
    field: column.parse("") for field, column in COLUMNS.items() if not column.is_required
}


async def ignore_progress(percent: int) -> None:
    """The default ProgressCallback."""


async def import_catalog(
    session: AsyncSession,
    path: Path,
    *,
    is_preview: bool = False,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    """Changes no part in a preview, or when the report has a problem. The caller commits."""
    # Two imports that both add one SKU would collide, so they run one after the other.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalog_import"))))
    report = ImportReport()
    reading_percent = 99 if is_preview else READING_PERCENT
    try:
        async with session.begin_nested():
            with open_catalog(path, report) as reader:
                staging_table = StagingTable(session, _list_written_fields(reader))
                await staging_table.create()
                for batch in _read_batches(reader, report):
                    rows = await _complete_rows(session, batch, report)
                    if report.problem_count == 0:
                        await staging_table.add_rows(rows)
                    await report_progress(int(reader.fraction_read * reading_percent))
            if report.problem_count == 0:
                await _summarize_changes(staging_table, report)
                if not is_preview and report.unchanged_count < report.row_count:
                    await staging_table.apply()
            await staging_table.drop()
    except ImportProblemError as error:
        report.problem_count += 1
        report.problems.insert(0, error.problem)
    report.problems.sort(key=lambda problem: problem.row_number or 0)
    return report


def _list_written_fields(reader: CatalogReader) -> list[str]:
    fields = [*reader.column_indexes, "search_text"]
    return [*fields, "attribute_total"] if "attribute_deltas" in fields else fields


def _read_batches(reader: CatalogReader, report: ImportReport) -> Iterator[list[ParsedRow]]:
    """Yields batches of bounded size, and finally reports the keys that the trim table lacks."""
    batch: list[ParsedRow] = []
    distinct_keys: set[str] = set()
    fitment_count = yielded_fitment_count = 0
    for row in reader.read_rows():
        fitment_keys = row.values.get("fitment_keys", [])
        distinct_keys.update(fitment_keys)
        fitment_count += len(fitment_keys)
        if fitment_count > MAX_FITMENT_COUNT or len(distinct_keys) > MAX_DISTINCT_FITMENT_KEY_COUNT:
            raise ImportProblemError("too_many_fitments", row_number=row.row_number)
        batch.append(row)
        batch_fitment_count = fitment_count - yielded_fitment_count
        if len(batch) == BATCH_ROW_COUNT or batch_fitment_count >= BATCH_FITMENT_COUNT:
            yield batch
            batch, yielded_fitment_count = [], fitment_count
    yield batch

    unknown_keys = sorted(key for key in distinct_keys if not find_trims_by_fitment_key(key))
    report.unknown_fitment_key_count = len(unknown_keys)
    report.sample_unknown_fitment_keys = unknown_keys[:MAX_SAMPLE_KEY_COUNT]


async def _complete_rows(
    session: AsyncSession, batch: list[ParsedRow], report: ImportReport
) -> list[dict[str, Any]]:
    """Adds the default and derived values. Reports a new part that lacks a required column."""
    missing_columns = [
        column.name
        for field, column in COLUMNS.items()
        if column.is_required and batch and field not in batch[0].values
    ]
    stored_values_by_sku = await _load_searched_values(session, batch) if missing_columns else {}
    completed_rows = []
    for row_number, values in batch:
        stored_values = stored_values_by_sku.get(values["sku"], {})
        if missing_columns and not stored_values:
            error = ImportProblemError("new_part_incomplete", columns=", ".join(missing_columns))
            report.add_cell_problem(error, row_number, "sku", values["sku"])
            continue
        row = DEFAULT_VALUES | stored_values | values
        row["id"] = uuid4()
        row["reserved_quantity"] = 0
        row["attribute_total"] = sum(row["attribute_deltas"].values())
        row["search_text"] = build_search_text(**{field: row[field] for field in SEARCHED_FIELDS})
        completed_rows.append(row)
    return completed_rows


async def _load_searched_values(
    session: AsyncSession, batch: list[ParsedRow]
) -> dict[str, dict[str, Any]]:
    skus = cast([row.values["sku"] for row in batch], ARRAY(Text))
    columns = [getattr(CatalogPart, field) for field in SEARCHED_FIELDS]
    rows = await session.execute(select(*columns).where(CatalogPart.sku == any_(skus)))
    return {row["sku"]: dict(row) for row in rows.mappings()}


async def _summarize_changes(staging_table: StagingTable, report: ImportReport) -> None:
    report.created_count, report.updated_count = await staging_table.remove_unchanged_rows()
    report.sample_changes = await staging_table.list_sample_changes()
