"""Building of the search index. Features stream to PostgreSQL, which does the spatial work."""

from pathlib import Path

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from clearway.bulk_copy import copy_rows
from clearway.places.categories import SETTLEMENT_RADII_M
from clearway.places.keys import compute_key_tiers, get_cell
from clearway.places.models import Place
from clearway.places.osm_reader import FeatureReader

ASSEMBLY_SCRIPT_PATH = Path(__file__).with_name("assemble_places.sql")
BATCH_ROW_COUNT = 20_000

CREATE_STAGING_TABLES = text("""
    SET LOCAL jit = off;
    SET LOCAL work_mem = '64MB';
    CREATE TEMP TABLE staged_features (
        kind text, category text, label text, names text[], context text[], number_keys text[],
        house_number text, street text, street_key text, locality text, town text, postcode text,
        area_names text[], geometry geometry(Geometry, 4326)
    ) ON COMMIT DROP;
    CREATE TEMP TABLE settlement_radii (category text, radius_m integer) ON COMMIT DROP;
    CREATE TEMP TABLE staged_keys (LIKE place_keys) ON COMMIT DROP
""")
INSERT_PLACES = text("INSERT INTO places SELECT :map_version_id, * FROM assembled_places")
# In key order, so that the rows of a prefix share database pages.
INSERT_KEYS = text("INSERT INTO place_keys SELECT * FROM staged_keys ORDER BY key, place_index")
INSERT_WORDS = text("""
    INSERT INTO place_words
    SELECT DISTINCT :map_version_id, word
    FROM assembled_places, unnest(names) AS name, unnest(string_to_array(name, ' ')) AS word
    WHERE word ~ '^[a-z]{3,}$'
""")


def import_keys(session: Session, map_version_id: int) -> None:
    named_places = select(
        Place.place_index,
        Place.names,
        Place.category,
        func.ST_Y(Place.position),
        func.ST_X(Place.position),
    ).where(Place.map_version_id == map_version_id, Place.names != [])
    result = session.execute(named_places.execution_options(yield_per=BATCH_ROW_COUNT))
    for batch in result.partitions():
        key_rows = (
            (map_version_id, key, place_index, tier, get_cell(lat, lon), lat, lon)
            for place_index, names, category, lat, lon in batch
            for key, tier in compute_key_tiers(names, category).items()
        )
        copy_rows(session, "staged_keys", key_rows)
    session.execute(INSERT_KEYS)


def import_places(session: Session, map_version_id: int, osm_path: Path) -> int:
    """Index the places of `osm_path` and return their count. The caller commits."""
    session.execute(CREATE_STAGING_TABLES)
    copy_rows(session, "settlement_radii", SETTLEMENT_RADII_M.items())
    features = FeatureReader(osm_path).read_features()
    copy_rows(session, "staged_features", ((*feature, wkb) for feature, wkb in features))

    session.execute(text(ASSEMBLY_SCRIPT_PATH.read_text()))
    session.execute(INSERT_PLACES, {"map_version_id": map_version_id})
    session.execute(INSERT_WORDS, {"map_version_id": map_version_id})
    import_keys(session, map_version_id)
    place_count: int = session.execute(text("SELECT count(*) FROM assembled_places")).scalar_one()
    return place_count
