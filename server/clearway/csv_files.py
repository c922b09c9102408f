"""The reader behind every CSV import and the writer behind every export.

Error messages are shown to the administrator or operator who supplied the file.
"""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from itertools import islice
from typing import Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ValidationError
from pydantic_core import ErrorDetails

from clearway.errors import ClearwayError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
MAX_QUOTED_CELL_LENGTH = 60
MAX_LISTED_ERROR_COUNT = 10
DECIMAL_TRANSLATION = str.maketrans(",\N{MINUS SIGN}", ".-")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

RowT = TypeVar("RowT", bound=BaseModel)
HeaderAliases = Mapping[str, Sequence[str]]


def normalise_decimal(value: object) -> object:
    return value.translate(DECIMAL_TRANSLATION) if isinstance(value, str) else value


# For quantities below 1,000, where a comma cannot be a thousands separator.
DECIMAL_COMMA = BeforeValidator(normalise_decimal)


class InvalidCsvError(ClearwayError):
    code = "invalid_csv"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


@dataclass(frozen=True)
class CsvRow(Generic[RowT]):
    line_number: int
    value: RowT


@dataclass(frozen=True)
class CsvRowError:
    line_number: int
    message: str


@dataclass(frozen=True)
class CsvHeader:
    line_number: int
    delimiter: str
    cells: list[str]
    column_indexes: dict[str, int]


def normalise_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", heading).casefold()


def decode_csv(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidCsvError(
            "The file is not UTF-8 text. Save it as “CSV UTF-8” and try again."
        ) from error


def split_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the stripped cells of each record."""
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidCsvError(
            f"Line {line_number} is not valid CSV ({error}). Check its quotation marks."
        ) from error


def index_columns(field_names: Sequence[str | None]) -> dict[str, int]:
    column_indexes = {name: index for index, name in enumerate(field_names) if name}
    for name in column_indexes:
        if field_names.count(name) > 1:
            raise InvalidCsvError(f"The header has more than one {name} column. Keep only one.")
    return column_indexes


def list_leading_records(text: str) -> Iterator[tuple[str, int, list[str]]]:
    """Yield the delimiter, line number and cells of the first records under each delimiter."""
    for delimiter in DELIMITERS:
        # Quoted cells are a syntax error under the wrong delimiter.
        with suppress(InvalidCsvError):
            for line_number, cells in islice(
                split_records(text, delimiter), MAX_HEADER_LINE_NUMBER
            ):
                yield delimiter, line_number, cells


def list_required_fields(row_type: type[BaseModel]) -> list[str]:
    return [name for name, field in row_type.model_fields.items() if field.is_required()]


def find_header(text: str, row_type: type[BaseModel], aliases: HeaderAliases) -> CsvHeader | None:
    """Return the first record that names every required field."""
    name_by_heading = {
        normalise_heading(heading): name
        for name in row_type.model_fields
        for heading in (name, *aliases.get(name, ()))
    }
    for delimiter, line_number, cells in list_leading_records(text):
        field_names = [name_by_heading.get(normalise_heading(cell)) for cell in cells]
        if set(list_required_fields(row_type)) <= set(field_names):
            return CsvHeader(line_number, delimiter, cells, index_columns(field_names))
    return None


def assume_header(text: str, row_type: type[BaseModel]) -> CsvHeader | None:
    """Return the fields in their declared order, if the first line is a valid row of them."""
    field_names = list(row_type.model_fields)
    first_line = text.lstrip().partition("\n")[0]
    for delimiter, line_number, cells in list_leading_records(first_line):
        header = CsvHeader(0, delimiter, field_names, index_columns(field_names))
        if isinstance(parse_row(row_type, header, line_number, cells), CsvRow):
            return header
    return None


def format_cell_error(error: ErrorDetails) -> str:
    reason = error["msg"].removeprefix("Value error, ")
    if error["type"] == "string_pattern_mismatch":
        reason = "contains a character that is not allowed"
    if not error["loc"]:
        return reason
    if error["type"] == "missing":
        return f"The {error['loc'][0]} cell is empty"
    return f"{error['loc'][0]} “{str(error['input'])[:MAX_QUOTED_CELL_LENGTH]}”: {reason}"


def parse_row(
    row_type: type[RowT], header: CsvHeader, line_number: int, cells: list[str]
) -> CsvRow[RowT] | CsvRowError:
    if any(cells[len(header.cells) :]):
        message = f"The row has {len(cells)} cells but the header has {len(header.cells)}"
        return CsvRowError(line_number, message)
    values = {
        name: cells[index]
        for name, index in header.column_indexes.items()
        if index < len(cells) and cells[index]
    }
    try:
        return CsvRow(line_number, row_type.model_validate(values))
    except ValidationError as error:
        return CsvRowError(line_number, "; ".join(map(format_cell_error, error.errors())))


def read_csv(
    content: bytes, row_type: type[RowT], aliases: HeaderAliases | None = None
) -> Iterator[CsvRow[RowT] | CsvRowError]:
    """Yield each data row of `content` as a validated `row_type`, or as the reason it is invalid.

    Headings match field names or their `aliases`, ignoring case, spaces and punctuation. Title
    rows, empty rows, repeated headers and unknown columns are skipped, and an empty cell takes its
    field's default. A file with no header has its columns in field order.

    Raises InvalidCsvError if the file as a whole cannot be read.
    """
    text = decode_csv(content)
    header = find_header(text, row_type, aliases or {}) or assume_header(text, row_type)
    if header is None:
        columns = ", ".join(list_required_fields(row_type))
        raise InvalidCsvError(
            f"The file needs a header row, or a valid first row, with these columns: {columns}."
        )
    for line_number, cells in split_records(text, header.delimiter):
        if line_number > header.line_number and any(cells) and cells != header.cells:
            yield parse_row(row_type, header, line_number, cells)


def read_all_rows(
    content: bytes, row_type: type[RowT], aliases: HeaderAliases | None = None
) -> list[CsvRow[RowT]]:
    """Return every row as `read_csv` does, or raise InvalidCsvError if any row is invalid."""
    results = list(read_csv(content, row_type, aliases))
    errors = [result for result in results if isinstance(result, CsvRowError)]
    if errors:
        lines = [
            f"Line {error.line_number}: {error.message}"
            for error in errors[:MAX_LISTED_ERROR_COUNT]
        ]
        if len(errors) > len(lines):
            lines.append(f"(and {len(errors) - len(lines)} more)")
        raise InvalidCsvError("\n".join(["Nothing was imported.", *lines]))
    return [result for result in results if isinstance(result, CsvRow)]


def escape_formula(cell: object) -> object:
    """Prefix text that a spreadsheet would evaluate. Numbers, negative or not, are unchanged."""
    is_formula = isinstance(cell, str) and cell.lstrip(" ").startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def write_csv(headings: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return a CSV file with the byte-order mark that Excel needs to read UTF-8."""
    output = io.StringIO()
    # Quoting keeps text in one cell where the spreadsheet's delimiter is a semicolon.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(headings)
    writer.writerows(map(escape_formula, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")
