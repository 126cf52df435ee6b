import asyncio
import re
from pathlib import Path

import pytest
from typer.testing import CliRunner

from rennbuch.catalog import importing
from rennbuch.cli import app
from rennbuch.pages.translations import load_translations
from tests.catalog.factories import build_row, format_csv


@pytest.fixture
def run_import(tmp_path, clean_database):
    async def invoke_command(row, *options):
        path = tmp_path / "catalog.csv"
        path.write_text(format_csv(row), encoding="utf-8")
        arguments = ["import-catalog", str(path), *options]
        # The command starts an event loop of its own.
        return await asyncio.to_thread(CliRunner().invoke, app, arguments)

    return invoke_command


async def test_command_imports_the_file(run_import, load_parts):
    result = await run_import(build_row())

    assert result.stdout == "Imported: 1 new, 0 changed, 0 unchanged\n"
    assert list(await load_parts()) == ["RK-1"]


async def test_preview_option_imports_nothing(run_import, load_parts):
    result = await run_import(build_row(), "--preview")

    assert "new -> $1499.00, stock 4" in result.stdout
    assert await load_parts() == {}


async def test_problem_fails_the_command_and_names_its_cell(run_import):
    result = await run_import(build_row(price="free"))

    assert result.exit_code == 1
    assert 'Row 2, column price, value "free": Enter a number' in result.stderr


def test_problem_codes_and_messages_correspond():
    source = "".join(path.read_text() for path in Path(importing.__file__).parent.glob("*.py"))
    codes = set(re.findall(r'ImportProblemError\(\s*"(\w+)"', source))

    message_keys = {key for key in load_translations("en") if key.startswith("catalog.problems.")}
    assert {f"catalog.problems.{code}" for code in codes} == message_keys
