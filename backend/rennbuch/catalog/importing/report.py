"""What an import found. Each problem code has a message under `problems` in ../lang."""

from pydantic import BaseModel

from rennbuch.pages.translations import translate
from rennbuch.schemas import Locale

MAX_REPORTED_PROBLEM_COUNT = 200
MAX_REPORTED_VALUE_LENGTH = 80


class ImportProblem(BaseModel):
    code: str
    parameters: dict[str, str | int] = {}
    # The row as a spreadsheet numbers it. None for a problem of the whole file.
    row_number: int | None = None
    column: str | None = None
    value: str | None = None

    def describe(self, locale: Locale) -> str:
        return translate(locale, f"catalog.problems.{self.code}", **self.parameters)


class ImportProblemError(ValueError):
    def __init__(self, code: str, *, row_number: int | None = None, **parameters: str | int):
        super().__init__(f"{code=} {row_number=} {parameters=}")
        self.problem = ImportProblem(code=code, row_number=row_number, parameters=parameters)


class PartChange(BaseModel):
    """One row of the preview. The previous values are None for a new part."""

    sku: str
    name_en: str
    name_fr: str
    price_cents: int
    stock_on_hand: int
    previous_price_cents: int | None
    previous_stock_on_hand: int | None


class ImportReport(BaseModel):
    row_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    sample_changes: list[PartChange] = []
    problem_count: int = 0
    problems: list[ImportProblem] = []
    ignored_columns: list[str] = []
    unknown_fitment_key_count: int = 0
    sample_unknown_fitment_keys: list[str] = []

    @property
    def unchanged_count(self) -> int:
        return self.row_count - self.created_count - self.updated_count

    def add_problem(self, problem: ImportProblem) -> None:
        self.problem_count += 1
        if len(self.problems) < MAX_REPORTED_PROBLEM_COUNT:
            self.problems.append(problem)

    def add_cell_problem(
        self, error: ImportProblemError, row_number: int, column: str, value: str
    ) -> None:
        location = {"row_number": row_number, "column": column, "value": shorten_value(value)}
        self.add_problem(error.problem.model_copy(update=location))


def shorten_value(value: str) -> str:
    """Returns a value that is safe to print in a terminal and to store as JSONB."""
    excerpt = value[:MAX_REPORTED_VALUE_LENGTH]
    printable = "".join(character if character.isprintable() else " " for character in excerpt)
    return f"{printable}…" if len(value) > len(excerpt) else printable
