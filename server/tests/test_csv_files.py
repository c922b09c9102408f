from typing import Annotated

import pytest
from pydantic import BaseModel

from clearway.csv_files import (
    DECIMAL_COMMA,
    CsvRowError,
    InvalidCsvError,
    read_all_rows,
    read_csv,
    write_csv,
)


class RoadRow(BaseModel):
    road_name: str
    width: Annotated[float, DECIMAL_COMMA]
    note: str = ""


def read_rows(text):
    return list(read_csv(text.encode(), RoadRow, {"road_name": ["street"]}))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeffroad_name,width\r\nMill Lane,2.5\r\n", id="byte-order mark"),
        pytest.param("road_name,width\rMill Lane,2.5\r", id="carriage returns"),
        pytest.param("road_name;width\nMill Lane;2,5", id="semicolons"),
        pytest.param('"road_name";"width"\n"Mill Lane";"2,5"', id="quoted"),
        pytest.param("road_name\twidth\nMill Lane\t2.5", id="tabs"),
        pytest.param(" WIDTH , Road Name \n 2.5 , Mill Lane ", id="heading case and order"),
        pytest.param("street,width\nMill Lane,2.5", id="alias"),
        pytest.param("Roads, 2027\n\nroad_name,width\n,\nMill Lane,2.5\n,\n", id="title"),
        pytest.param("id,road_name,width,\n7,Mill Lane,2.5,", id="other columns"),
        pytest.param("road_name,width\nMill Lane,2.5\nroad_name,width", id="repeated header"),
        pytest.param("Mill Lane,2.5", id="no header"),
    ],
)
def test_spreadsheet_variants_give_same_row(text):
    assert [row.value for row in read_rows(text)] == [RoadRow(road_name="Mill Lane", width=2.5)]


def test_typographic_minus_sign_is_read():
    [row] = read_rows("road_name;width\nMill Lane;\N{MINUS SIGN}2,5")

    assert row.value.width == -2.5


def test_line_numbers_count_multiline_cells():
    rows = read_rows('road_name,width,note\nMill Lane,2,"two\nlines"\nHigh Street,')

    assert rows[1] == CsvRowError(4, "The width cell is empty")


def test_row_with_extra_cell_is_an_error():
    expected = [CsvRowError(2, "The row has 3 cells but the header has 2")]

    assert read_rows("road_name,width\nMill Lane,2,5") == expected


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "with these columns: road_name, width"),
        (b"road_name,height\nMill Lane,2", "needs a header row"),
        (b"road_name,Road Name,width\nA,B,2", "more than one road_name column"),
        (b'road_name,width\n"Mill Lane,2\nHigh Street,3', "Line 2 is not valid CSV"),
        ("road_name,width\nLôn Isaf,2".encode("cp1252"), "CSV UTF-8"),
    ],
)
def test_unreadable_file_names_cause(content, expected_message):
    with pytest.raises(InvalidCsvError, match=expected_message):
        list(read_csv(content, RoadRow))


def test_read_all_rows_lists_first_ten_errors():
    content = b"road_name,width\n" + b"Mill Lane,\n" * 12

    with pytest.raises(InvalidCsvError, match=r"Line 11: The width cell is empty\n\(and 2 more\)"):
        read_all_rows(content, RoadRow)


@pytest.mark.parametrize("cell", ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", " =1"])
def test_export_keeps_formula_as_text(cell):
    assert write_csv(["Road"], [[cell]]).decode("utf-8-sig") == f'"Road"\r\n"\'{cell}"\r\n'
