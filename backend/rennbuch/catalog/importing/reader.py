"""Reads a catalog CSV as a stream, so that memory does not grow with the file."""

import csv
import math
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple, TextIO

from charset_normalizer import from_bytes

from rennbuch.catalog.importing.columns import COLUMNS, find_field
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport, shorten_value

MAX_FILE_BYTES = 250 * 1024 * 1024
MAX_ROW_COUNT = 250_000
MAX_COLUMN_COUNT = 200
MAX_LINE_LENGTH = 2_000_000
MAX_TITLE_ROW_COUNT = 20
ENCODING_SAMPLE_BYTES = 1024 * 1024
CODECS = {"utf_8": "utf_8_sig", "utf_16": "utf_16", "cp1252": "cp1252"}
DELIMITERS = ",;\t|"
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

csv.field_size_limit(MAX_LINE_LENGTH)


class ParsedRow(NamedTuple):
    row_number: int
    # Keyed like COLUMNS.
    values: dict[str, Any]


class CatalogReader:
    """Adds each cell's problem to the report; raises ImportProblemError for the file's."""

    def __init__(self, file: TextIO, size_bytes: int, report: ImportReport) -> None:
        self._file = file
        self._size_bytes = size_bytes
        self._report = report
        self._row_numbers_by_sku: dict[object, int] = {}
        delimiter, title_line_count = self._find_header()
        # Title lines are skipped unparsed, because they need not be valid CSV.
        lines = islice(self._read_lines(), title_line_count, None)
        self._records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
        self._row_number = title_line_count
        self._header = next(self._read_records())
        self.column_indexes = self._index_columns()
        self._column_count = max(number for number, name in enumerate(self._header, 1) if name)

    @property
    def fraction_read(self) -> float:
        return self._file.buffer.tell() / self._size_bytes

    def read_rows(self) -> Iterator[ParsedRow]:
        """Yields the valid rows."""
        for record in self._read_records():
            if not any(record) or record == self._header:
                continue
            self._report.row_count += 1
            if self._report.row_count > MAX_ROW_COUNT:
                raise ImportProblemError("too_many_rows", max_count=MAX_ROW_COUNT)
            previous_problem_count = self._report.problem_count
            values = self._parse_record(record)
            if self._report.problem_count == previous_problem_count:
                yield ParsedRow(self._row_number, values)
        if self._report.row_count == 0:
            raise ImportProblemError("no_rows")

    def _read_lines(self) -> Iterator[str]:
        self._file.seek(0)
        try:
            while line := self._file.readline(MAX_LINE_LENGTH):
                if len(line) == MAX_LINE_LENGTH:
                    raise ImportProblemError("line_too_long", max_length=MAX_LINE_LENGTH)
                yield line
        except UnicodeError as error:
            raise ImportProblemError("unknown_encoding") from error

    def _read_records(self) -> Iterator[list[str]]:
        try:
            for record in self._records:
                self._row_number += 1
                yield [cell.strip() for cell in record]
        except csv.Error as error:
            raise ImportProblemError("invalid_quotes", row_number=self._row_number + 1) from error

    def _find_header(self) -> tuple[str, int]:
        """Returns the delimiter and the index of the first line with sku and another column."""
        for index, line in enumerate(islice(self._read_lines(), MAX_TITLE_ROW_COUNT + 1)):
            for delimiter in DELIMITERS:
                fields = set(map(find_field, line.split(delimiter)[:MAX_COLUMN_COUNT])) - {None}
                if "sku" in fields and len(fields) > 1:
                    return delimiter, index
        raise ImportProblemError("no_header")

    def _index_columns(self) -> dict[str, int]:
        if len(self._header) > MAX_COLUMN_COUNT:
            raise ImportProblemError("too_many_columns", max_count=MAX_COLUMN_COUNT)
        column_indexes: dict[str, int] = {}
        for index, header_cell in enumerate(self._header):
            field = find_field(header_cell)
            if field in column_indexes:
                raise ImportProblemError(
                    "repeated_column", row_number=self._row_number, item=COLUMNS[field].name
                )
            if field:
                column_indexes[field] = index
            elif header_cell:
                self._report.ignored_columns.append(shorten_value(header_cell))
        if "sku" not in column_indexes:
            raise ImportProblemError("no_header")
        return column_indexes

    def _parse_record(self, record: list[str]) -> dict[str, object]:
        # Text beyond the last header means that a separator inside a value shifted the cells.
        if any(record[self._column_count :]):
            error = ImportProblemError("too_many_cells", row_number=self._row_number)
            self._report.add_problem(error.problem)
            return {}
        values = {}
        for field, index in self.column_indexes.items():
            text = record[index] if index < len(record) else ""
            try:
                values[field] = self._parse_cell(field, text)
            except ImportProblemError as error:
                self._report.add_cell_problem(error, self._row_number, COLUMNS[field].name, text)
        return values

    def _parse_cell(self, field: str, text: str) -> object:
        if COLUMNS[field].is_required and not text:
            raise ImportProblemError("required")
        value = COLUMNS[field].parse(text)
        if field == "sku":
            first_row_number = self._row_numbers_by_sku.setdefault(value, self._row_number)
            if first_row_number != self._row_number:
                raise ImportProblemError("repeated_sku", first_row_number=first_row_number)
        return value


@contextmanager
def open_catalog(path: Path, report: ImportReport) -> Iterator[CatalogReader]:
    size_bytes = path.stat().st_size
    if size_bytes > MAX_FILE_BYTES:
        raise ImportProblemError("file_too_large", max_megabytes=MAX_FILE_BYTES // 1024**2)
    with path.open(encoding=_detect_encoding(path)) as file:
        yield CatalogReader(file, size_bytes, report)


def _detect_encoding(path: Path) -> str:
    """Examines the first block that is not ASCII: the whole file would not fit the memory limit."""
    with path.open("rb") as file:
        blocks = iter(
            lambda: file.read(ENCODING_SAMPLE_BYTES) + file.readline(MAX_LINE_LENGTH), b""
        )
        sample = next((block for block in blocks if not block.isascii()), b"")
    if sample.startswith(WORKBOOK_SIGNATURES):
        raise ImportProblemError("workbook")
    # The library's ranking can prefer Windows-1252 for valid UTF-8, which would garble accents.
    # With no threshold it lists the encodings that decode the sample, and our order decides.
    matches = from_bytes(
        sample, cp_isolation=list(CODECS), threshold=math.inf, preemptive_behaviour=False
    )
    candidates = {encoding for match in matches for encoding in match.could_be_from_charset}
    for encoding, codec in CODECS.items():
        if encoding in candidates:
            return codec
    raise ImportProblemError("unknown_encoding")
