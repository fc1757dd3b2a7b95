"""Turns the bytes of a CSV file into the cells below its header row."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from ftfy import guess_bytes

from skillyard.core.errors import InvalidInputError, TooLargeError
from skillyard.users.roster.columns import Column, ColumnIndexes, parse_header
from skillyard.users.schemas import normalize_line

MAX_ROW_COUNT = 5000
MAX_LINE_COUNT = 100_000  # Blank rows included.
MAX_HEADER_ROW_NUMBER = 50
DELIMITERS = ",;\t|"
INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u00ad\u200b\u200e\u200f\u2060\ufeff"))


@dataclass(frozen=True)
class TableRow:
    number: int
    values: dict[Column, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    is_unicode: bool


def read_table(content: bytes) -> Table:
    try:
        text, encoding = guess_bytes(content)
    except UnicodeDecodeError as error:
        raise InvalidInputError(f"file is not valid {error.encoding}", code="roster_not_text") from error
    if "\0" in text:
        raise InvalidInputError("file is binary, such as an .xlsx workbook", code="roster_not_text")
    lines = list(islice(io.StringIO(text.translate(INVISIBLE_CHARACTERS), newline=""), MAX_LINE_COUNT + 1))
    if len(lines) > MAX_LINE_COUNT:
        raise TooLargeError(f"file has more than {MAX_LINE_COUNT} lines", code="roster_too_many_rows")

    rows = list(islice(_read_rows(lines), MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidInputError("file has no rows below its header", code="roster_empty")
    if len(rows) > MAX_ROW_COUNT:
        raise TooLargeError(f"file has more than {MAX_ROW_COUNT} rows", code="roster_too_many_rows")
    return Table(rows, is_unicode=encoding.startswith("utf"))


def _read_rows(lines: list[str]) -> Iterator[TableRow]:
    delimiter, header_number, header, indexes = _find_header(lines)
    for number, cells in islice(_read_records(lines, delimiter=delimiter, strict=True), header_number, None):
        if any(cells) and cells != header:
            values = {column: cells[index] for column, index in indexes.items() if index < len(cells)}
            yield TableRow(number, values, has_extra_cells=any(cells[len(header) :]))


def _find_header(lines: list[str]) -> tuple[str, int, list[str], ColumnIndexes]:
    """Return the delimiter, and the row number, cells and columns of the header."""
    for delimiter in DELIMITERS:
        for number, cells in _read_records(lines[:MAX_HEADER_ROW_NUMBER], delimiter=delimiter, strict=False):
            if indexes := parse_header(cells, row_number=number):
                return delimiter, number, cells, indexes
    raise InvalidInputError(
        f'none of rows 1 to {MAX_HEADER_ROW_NUMBER} has the headings "name" and "e-mail"', code="roster_header_missing"
    )


def _read_records(lines: list[str], *, delimiter: str, strict: bool) -> Iterator[tuple[int, list[str]]]:
    """Without `strict`, a quotation mark that is never closed hides all later rows in one cell."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            yield number, [normalize_line(cell) for cell in cells]
    except csv.Error as error:
        raise InvalidInputError(
            f"row {number + 1}: {error}", code="roster_malformed", details={"rowNumber": number + 1}
        ) from error
