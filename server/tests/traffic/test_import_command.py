from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from clearway.csv_files import InvalidCsvError
from clearway.traffic.importer import read_segment_speeds
from clearway.traffic.models import TrafficEntry


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("12000000001,2,12", id="no header"),
        pytest.param("From node,To node,km/h\r\n12000000001,2,12\r\n", id="header"),
        pytest.param("Speed (km/h),to,from\n12,2,12000000001", id="other order"),
        pytest.param("12000000001;2;12,4", id="decimal comma"),
    ],
)
def test_file_is_read(text):
    assert read_segment_speeds(text.encode()) == [(12_000_000_001, 2, 12)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("1,2,3\n1,2,-5", "Line 2: speed_kph “-5”", id="negative speed"),
        pytest.param("1,2,3\n1.2E+10,2,5", "Line 2: from_node", id="id rounded by a spreadsheet"),
        pytest.param("from,to,mph\n1,2,3", "needs a header row", id="miles per hour"),
    ],
)
def test_invalid_file_is_refused_with_the_cause(text, expected):
    with pytest.raises(InvalidCsvError, match=expected):
        read_segment_speeds(text.encode())


def test_summary_counts_the_rows_that_match_the_map(import_speeds):
    result = import_speeds("{a},{m},5\n{a},{b},5")

    assert "imported: 2; on the current map: 1" in result.stdout


def test_file_for_another_map_keeps_the_previous_import(import_speeds, session):
    import_speeds("{a},{m},5")

    result = import_speeds("900001,900002,9")

    assert "No row names two consecutive OSM nodes" in str(result.exception)
    assert session.scalar(select(TrafficEntry.speeds_kph)) == [5]


@pytest.mark.parametrize(("options", "minutes"), [([], 60), (["--expires-in-minutes", "5"], 5)])
def test_import_expires(import_speeds, session, options, minutes):
    import_speeds("{a},{m},5", *options)

    lifetime = session.scalar(select(TrafficEntry.ends_at)) - datetime.now(UTC)
    assert round(lifetime / timedelta(minutes=1)) == minutes
