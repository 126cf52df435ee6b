"""Imports that the worker runs, and the files that they read."""

import asyncio
import logging
import shutil
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rennbuch.catalog.importing.importer import import_catalog
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport, shorten_value
from rennbuch.catalog.models import CatalogImport, ImportStatus
from rennbuch.clock import get_current_time
from rennbuch.config import get_settings
from rennbuch.database import DATABASE_UNAVAILABLE_ERRORS, open_session
from rennbuch.errors import NotFoundError
from rennbuch.outbox.service import enqueue_job

PROCESS_IMPORT_JOB = "process_catalog_import"
RECENT_IMPORT_COUNT = 20
IMPORT_RETENTION = timedelta(days=7)

logger = logging.getLogger(__name__)


def get_import_path(import_id: UUID) -> Path:
    directory = get_settings().attachment_directory / "catalog-imports"
    directory.mkdir(parents=True, exist_ok=True)
    return directory / f"{import_id}.csv"


def enqueue_import(session: AsyncSession, import_id: UUID) -> None:
    enqueue_job(session, PROCESS_IMPORT_JOB, {"import_id": str(import_id)})


async def get_import(
    session: AsyncSession, import_id: UUID, *, for_update: bool = False
) -> CatalogImport:
    catalog_import = await session.get(CatalogImport, import_id, with_for_update=for_update or None)
    if catalog_import is None:
        raise NotFoundError(f"no catalog import has id={import_id}")
    return catalog_import


async def list_recent_imports(session: AsyncSession) -> list[CatalogImport]:
    statement = select(CatalogImport).order_by(CatalogImport.created_at.desc())
    return list(await session.scalars(statement.limit(RECENT_IMPORT_COUNT)))


async def create_upload(session: AsyncSession, file_name: str, content: BinaryIO) -> CatalogImport:
    """Stores the file and queues its preview."""
    catalog_import = CatalogImport(
        id=uuid4(), source="upload", file_name=shorten_value(file_name), status="checking"
    )
    with get_import_path(catalog_import.id).open("wb") as file:
        await asyncio.to_thread(shutil.copyfileobj, content, file)
    session.add(catalog_import)
    enqueue_import(session, catalog_import.id)
    return catalog_import


async def confirm_upload(session: AsyncSession, import_id: UUID) -> None:
    """Queues the import of a previewed file. A second confirmation changes nothing."""
    catalog_import = await get_import(session, import_id, for_update=True)
    if catalog_import.status == "ready":
        catalog_import.status = "importing"
        catalog_import.progress_percent = 0
        enqueue_import(session, import_id)


async def process_import(session: AsyncSession, import_id: UUID) -> None:
    """Previews a file whose status is checking, or applies one whose status is importing."""
    # One sweep of the outbox can run both the preview and the import of a file.
    catalog_import = await session.get(CatalogImport, import_id, populate_existing=True)
    if catalog_import is None or catalog_import.status not in ("checking", "importing"):
        return
    engine = session.bind
    assert isinstance(engine, AsyncEngine)

    async def save_progress(percent: int) -> None:
        # A second connection makes the progress visible while the import's transaction is open.
        async with open_session(engine) as progress_session:
            statement = update(CatalogImport).filter_by(id=import_id)
            await progress_session.execute(statement.values(progress_percent=percent))

    is_preview = catalog_import.status == "checking"
    try:
        report = await import_catalog(
            session,
            get_import_path(import_id),
            is_preview=is_preview,
            report_progress=save_progress,
        )
    except DATABASE_UNAVAILABLE_ERRORS:
        raise
    except Exception as error:
        # A retry would fail in the same way, with the page showing progress for two days.
        logger.exception("catalog import id=%s failed", import_id)
        problem = ImportProblemError("import_failed", cause=type(error).__name__).problem
        report = ImportReport(problem_count=1, problems=[problem])
    success_status: ImportStatus = "ready" if is_preview else "imported"
    catalog_import.status = "rejected" if report.problem_count else success_status
    catalog_import.report = report.model_dump()


async def delete_expired_imports(session: AsyncSession) -> None:
    is_expired = CatalogImport.created_at < get_current_time() - IMPORT_RETENTION
    statement = delete(CatalogImport).where(is_expired).returning(CatalogImport.id)
    for import_id in await session.scalars(statement):
        get_import_path(import_id).unlink(missing_ok=True)
