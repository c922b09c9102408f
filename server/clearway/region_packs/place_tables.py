"""The search index of a pack. src/features/offline/pack/packFormat.ts has the type of each row."""

from collections.abc import Callable
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.places.categories import EMERGENCY_HOSPITAL, MINOR_CATEGORIES, PROMINENT_CATEGORIES
from clearway.places.ranking import AREA_RADII_M
from clearway.places.text import TEXT_RULES
from clearway.region_packs.boxes import REGION_MARGIN_M, Box, expand_box
from clearway.region_packs.writer import PackWriter, TableRoot

ADDRESS_CELL_SIZE_DEG = 0.0025
FETCHED_ROW_COUNT = 5_000
KEY_SAMPLE_SIZE = 128

GROUP_PLACES = text(Path(__file__).with_name("group_places.sql").read_text("utf-8"))
KEY_ROWS = "place_keys JOIN place_groups USING (place_index) WHERE map_version_id = :map_version_id"
# These positions only choose the nearest namesakes, so 10 m is precise enough.
KEY_ENTRY = """
    json_build_array(id, tier, round(CAST(lat AS numeric), 4), round(CAST(lon AS numeric), 4))
"""
# The hash spreads the sample of a tier over the region.
KEY_SAMPLE = f"""
    to_json((array_agg({KEY_ENTRY} ORDER BY tier, md5(CAST(id AS text))))[1:{KEY_SAMPLE_SIZE}])
"""
GROUP_IDS = "array_agg(id ORDER BY id)"

# Each statement selects a key and a value. Text keys are ASCII and have the "C" collation, so they
# sort as they do in JavaScript.
STATEMENTS_BY_TABLE = {
    "placeGroups": "SELECT id, record FROM place_groups",
    "placesByKey": f"""
        SELECT key, json_build_array(count(*), {KEY_SAMPLE}) FROM {KEY_ROWS} GROUP BY key
    """,
    "placesByCellAndKey": f"""
        SELECT cell || ' ' || key, json_agg({KEY_ENTRY} ORDER BY id) FROM {KEY_ROWS}
        GROUP BY cell, key
    """,
    "placesByCommonKeyAndCell": f"""
        SELECT key || ' ' || cell, json_agg({KEY_ENTRY} ORDER BY id)
        FROM (
            SELECT key, cell, id, tier, lat, lon, count(*) OVER (PARTITION BY key) AS entry_count
            FROM {KEY_ROWS}
        ) AS entries
        WHERE entry_count > {KEY_SAMPLE_SIZE} GROUP BY key, cell
    """,
    "housesByParent": f"""
        SELECT street_index, {GROUP_IDS} FROM place_groups
        WHERE street_index IS NOT NULL GROUP BY street_index
        UNION ALL
        SELECT parent.place_index, array_agg(houses.id ORDER BY houses.id)
        FROM place_groups AS parent JOIN place_groups AS houses USING (postcode)
        WHERE parent.category = 'postcode' AND houses.is_numbered GROUP BY parent.place_index
    """,
    "addressesByCell": f"""
        SELECT cell, {GROUP_IDS} FROM place_groups, unnest(address_cells) AS cell GROUP BY cell
    """,
    "hospitals": f"SELECT id, record FROM place_groups WHERE category = '{EMERGENCY_HOSPITAL}'",
    "words": """
        SELECT word, 1 FROM place_words
        WHERE map_version_id = :map_version_id AND word IN (
            SELECT string_to_table(array_to_string(names, ' '), ' ') FROM place_groups
        )
    """,
}


def get_search_rules() -> dict[str, object]:
    """Return the rules by which the index was built, which a query on the phone must follow."""
    return {
        "replacements": TEXT_RULES.replacements,
        "synonyms": TEXT_RULES.synonyms,
        "genericWords": sorted(TEXT_RULES.generic_words),
        "prominentCategories": sorted(PROMINENT_CATEGORIES),
        "minorCategories": sorted(MINOR_CATEGORIES),
        "areaRadiiM": AREA_RADII_M,
    }


def get_place_parameters(map_version_id: int, region_box: Box) -> dict[str, float]:
    return {"map_version_id": map_version_id, **expand_box(region_box, REGION_MARGIN_M)._asdict()}


def write_place_tables(
    writer: PackWriter,
    session: Session,
    map_version_id: int,
    box: Box,
    report_progress: Callable[[float], None],
) -> dict[str, TableRoot]:
    parameters = get_place_parameters(map_version_id, box)
    session.execute(GROUP_PLACES, parameters | {"cell_size_deg": ADDRESS_CELL_SIZE_DEG})
    session.execute(text("ANALYZE place_groups"))
    roots = {}
    for name, statement in STATEMENTS_BY_TABLE.items():
        query = text(f"{statement} ORDER BY 1").execution_options(yield_per=FETCHED_ROW_COUNT)
        rows = session.execute(query, parameters)
        roots[name] = writer.write_table((key, value) for key, value in rows)
        report_progress(len(roots) / len(STATEMENTS_BY_TABLE))
    session.execute(text("DROP TABLE place_groups"))
    return roots
