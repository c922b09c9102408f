"""Reads of the search index. None of them examines more rows as the map grows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from clearway.places.candidates import CANDIDATE_COLUMNS, Candidate, Located
from clearway.places.keys import list_nearby_cells
from clearway.places.schemas import MatchType

MAX_PLACES_PER_KEY = 16
# Above the count of High Streets in Great Britain, so the nearest is found at any distance.
MAX_KEY_ROW_COUNT = 5_000
MAX_PREFIX_ROW_COUNT = 500
# A place one tier higher must be this much nearer to be preferred (0.05 degrees is 5.5 km).
TIER_DISTANCE_DEG = 0.05
MIN_WORD_SIMILARITY = 0.4


def build_key_lookup(condition: str, max_row_count: int) -> str:
    """Return SQL for the best places whose key meets `condition`.

    It reads `max_row_count` rows from the whole map. If there are more, it also reads the rows
    in `:cells`, so the places around the crew are never missed.
    """
    rows = f"SELECT * FROM place_keys WHERE map_version_id = :map_version_id AND {condition}"
    return f"""
        SELECT place_index FROM (
            ({rows} ORDER BY key LIMIT {max_row_count})
            UNION ALL
            SELECT nearby.*
            FROM unnest(CAST(:cells AS integer[])) AS nearby_cell,
                LATERAL ({rows} AND cell = nearby_cell OFFSET 0) AS nearby
            WHERE EXISTS ({rows} ORDER BY key OFFSET {max_row_count})
        ) AS matches
        GROUP BY place_index
        ORDER BY
            min(
                tier * {TIER_DISTANCE_DEG}::float8
                + coalesce(point((lon - :lon) * cosd(:lat), lat) <-> point(0, :lat), 0)
            ),
            place_index
        LIMIT {MAX_PLACES_PER_KEY}
    """


SELECT_NAMED_PLACES = text(f"""
    SELECT place.* FROM (
        SELECT place_index FROM string_to_table(:keys, ' ') AS term,
            LATERAL ({build_key_lookup("key = term", MAX_KEY_ROW_COUNT)}) AS best
        UNION
        SELECT place_index FROM string_to_table(:prefixes, ' ') AS term,
            LATERAL ({build_key_lookup("key > term AND key < term || '~'", MAX_PREFIX_ROW_COUNT)})
            AS best
    ) AS found, LATERAL (
        SELECT {CANDIDATE_COLUMNS} FROM places
        WHERE map_version_id = :map_version_id AND place_index = found.place_index OFFSET 0
    ) AS place
""")

HOUSES = f"""
    SELECT {CANDIDATE_COLUMNS} FROM places
    WHERE map_version_id = :map_version_id AND number_keys && CAST(:numbers AS text[])
"""
SELECT_HOUSES = text(f"""
    SELECT house.* FROM unnest(CAST(:street_indexes AS integer[])) AS parent,
        LATERAL ({HOUSES} AND street_index = parent OFFSET 0) AS house
    UNION ALL
    SELECT house.* FROM unnest(CAST(:postcodes AS text[])) AS parent,
        LATERAL ({HOUSES} AND postcode = parent OFFSET 0) AS house
""")

SELECT_KNOWN_WORDS = text("""
    SELECT word FROM place_words
    WHERE map_version_id = :map_version_id AND word = ANY(string_to_array(:words, ' '))
""")

SELECT_SIMILAR_WORDS = text(f"""
    SELECT word FROM place_words
    WHERE word % :word AND similarity(word, :word) >= {MIN_WORD_SIMILARITY}
        AND abs(length(word) - length(:word)) <= 2
        -- Adding zero keeps the planner on the trigram index.
        AND map_version_id + 0 = :map_version_id
    ORDER BY similarity(word, :word) DESC, word LIMIT 3
""")


@dataclass(frozen=True)
class PlaceIndex:
    session: Session
    map_version_id: int

    def select_candidates(self, statement: TextClause, **parameters: object) -> list[Candidate]:
        parameters["map_version_id"] = self.map_version_id
        return [Candidate(*row) for row in self.session.execute(statement, parameters).all()]

    def select_words(self, statement: TextClause, **parameters: object) -> list[str]:
        parameters["map_version_id"] = self.map_version_id
        return list(self.session.scalars(statement, parameters))

    def find_named_places(
        self, keys: Iterable[str], prefixes: Iterable[str], centre: Located | None
    ) -> list[Candidate]:
        """Return the places nearest to `centre` for each of `keys` and `prefixes`."""
        return self.select_candidates(
            SELECT_NAMED_PLACES,
            keys=" ".join(keys),
            prefixes=" ".join(prefixes),
            lat=centre.lat if centre else None,
            lon=centre.lon if centre else None,
            cells=list_nearby_cells(centre.lat, centre.lon) if centre else [],
        )

    def find_houses(self, parents: Sequence[Candidate], numbers: list[str]) -> list[Candidate]:
        """Return the houses with one of `numbers` in the streets and postcodes `parents`."""
        if not parents or not numbers:
            return []
        return self.select_candidates(
            SELECT_HOUSES,
            numbers=numbers,
            street_indexes=[p.place_index for p in parents if p.match_type == MatchType.STREET],
            postcodes=[p.postcode for p in parents if p.match_type == MatchType.POSTCODE],
        )

    def find_known_words(self, words: Iterable[str]) -> list[str]:
        return self.select_words(SELECT_KNOWN_WORDS, words=" ".join(words))

    def find_similar_words(self, word: str) -> list[str]:
        return self.select_words(SELECT_SIMILAR_WORDS, word=word)
