from statistics import fmean

import pytest
from sqlalchemy import text

from benchmarks.search_cases import create_cases, read_addresses
from clearway.map_import.models import MapVersion
from clearway.places.importer import import_places
from clearway.places.search import run_search
from tests.support.extracts import get_extract_path

CASE_COUNT = 1_000
MIN_ACCURACY_BY_FORMAT = {
    "clean": 0.99,
    "capitals": 0.99,
    "abbreviated": 0.98,
    "reordered": 0.98,
    "postcode": 0.95,
    "typo": 0.9,
}


@pytest.fixture
def addresses(session):
    osm_path = get_extract_path("bristol-2026.osm.pbf")
    map_version = MapVersion(data_version="bristol", is_active=True)
    session.add(map_version)
    session.flush()
    import_places(session, map_version.id, osm_path)
    session.execute(text("ANALYZE places, place_keys, place_words"))
    return read_addresses(osm_path)


@pytest.mark.real_data
def test_first_result_is_right_for_bristol_addresses(session, addresses, subtests):
    for format_name, min_accuracy in MIN_ACCURACY_BY_FORMAT.items():
        with subtests.test(format_name):
            accuracy = fmean(
                case.is_answered_by(
                    run_search(session, case.request).places, case.namesake_positions
                )
                for case in create_cases(addresses, format_name, CASE_COUNT)
            )

            assert accuracy >= min_accuracy
