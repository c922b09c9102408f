import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from clearway.cli import cli
from clearway.three_words.codec import encode_position
from clearway.three_words.models import ImportedAddress
from dev.osm_document import DEFAULT_ORIGIN

EXAMPLE_ROW = "filled.count.soap,51.520847,-0.195521\n"


@pytest.fixture
def import_text(settings, tmp_path):
    def run_command(text):
        path = tmp_path / "addresses.csv"
        path.write_bytes(text.encode())
        return CliRunner().invoke(cli, ["import-three-words", str(path)])

    return run_command


def list_addresses(session):
    return [(row.words, row.lat, row.lon) for row in session.scalars(select(ImportedAddress))]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"words,lat,lon\n{EXAMPLE_ROW}", id="header"),
        pytest.param(EXAMPLE_ROW, id="no header"),
        pytest.param(EXAMPLE_ROW * 2, id="repeated row"),
        pytest.param("///Filled.Count.Soap;51,520847;-0,195521\r\n", id="decimal commas"),
        pytest.param(
            "Site,Longitude,Latitude,what3words\nGate,-0.195521,51.520847,filled.count.soap",
            id="other headings and order",
        ),
    ],
)
def test_file_is_imported(import_text, session, text):
    import_text(text)

    assert list_addresses(session) == [("filled.count.soap", 51.520847, -0.195521)]


def test_later_import_updates_an_address(import_text, session):
    import_text(EXAMPLE_ROW)

    import_text("filled.count.soap,52,-1")

    assert list_addresses(session) == [("filled.count.soap", 52, -1)]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        pytest.param("two.words,51,0", "Line 2: words “two.words”", id="two words"),
        pytest.param("index.home.raft,-0.2,51.5", "Line 2: lat “-0.2”", id="swapped columns"),
        pytest.param("index.home.raft,nan,0", "Line 2: lat “nan”", id="not a number"),
        pytest.param("filled.count.soap,52,-1", "Lines 1 and 2", id="two positions"),
        pytest.param(
            f"{encode_position(DEFAULT_ORIGIN)},52,-1", "already the Clearway words", id="grid cell"
        ),
    ],
)
def test_invalid_row_stops_the_whole_import(import_text, session, row, expected):
    result = import_text(EXAMPLE_ROW + row)

    assert expected in str(result.exception)
    assert list_addresses(session) == []
