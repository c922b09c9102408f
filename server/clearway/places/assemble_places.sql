-- Turns staged_features into assembled_places, whose columns are those of the places table.
-- Distances are in degrees: 0.001 is 111 m north to south and about 68 m east to west.

CREATE TEMP TABLE entrances ON COMMIT DROP AS
SELECT category, geometry FROM staged_features WHERE kind = 'entrance';
CREATE INDEX ON entrances USING gist (geometry);

CREATE TEMP TABLE street_ways ON COMMIT DROP AS
SELECT street, street_key, geometry FROM staged_features WHERE category = 'street';
CREATE INDEX ON street_ways USING gist (geometry);

CREATE TEMP TABLE settlements ON COMMIT DROP AS
SELECT label, names, radius_m, ST_Centroid(geometry) AS position
FROM staged_features JOIN settlement_radii USING (category);
CREATE INDEX ON settlements USING gist (position);

ANALYZE staged_features, entrances, street_ways, settlements;

-- Each feature gets one position and its best entrance. An address that names no street takes
-- the nearest one.
CREATE TEMP TABLE located_features ON COMMIT DROP AS
SELECT
    f.kind, f.category, f.label, f.names, f.context, f.number_keys, f.house_number,
    f.locality, f.town, f.postcode, f.area_names, located.position,
    f.street AS tagged_street,
    coalesce(f.street, nearest_way.street) AS street,
    coalesce(f.street_key, nearest_way.street_key) AS street_key,
    CASE WHEN f.kind = 'street' THEN f.geometry END AS line,
    ST_GeoHash(located.position, 7) COLLATE "C" AS geohash,
    entrance.geometry AS entrance
FROM staged_features AS f
-- OFFSET 0 makes PostgreSQL evaluate the expression once, not at each use.
CROSS JOIN LATERAL (
    SELECT CASE
        WHEN f.kind <> 'street' AND ST_NumPoints(f.geometry) > 3 AND ST_IsClosed(f.geometry)
        THEN ST_MakePolygon(f.geometry) ELSE f.geometry
    END AS shape OFFSET 0
) AS closed
CROSS JOIN LATERAL (SELECT ST_PointOnSurface(shape) AS position OFFSET 0) AS located
LEFT JOIN LATERAL (
    SELECT e.geometry FROM entrances AS e
    WHERE ST_Dimension(shape) = 2 AND e.geometry && shape AND CASE
        -- A hospital is mapped as its grounds, and its doors lie inside them.
        WHEN f.category LIKE '%hospital' AND e.category IN ('emergency_ward', 'main')
        THEN ST_Distance(e.geometry, shape) = 0
        ELSE ST_Distance(e.geometry, ST_Boundary(shape)) = 0
    END
    ORDER BY e.category = 'emergency_ward' DESC, e.category = 'main' DESC, e.geometry
    LIMIT 1
) AS entrance ON true
LEFT JOIN LATERAL (
    SELECT w.street, w.street_key FROM street_ways AS w
    WHERE f.street IS NULL AND f.kind IN ('address', 'place')
        AND f.category NOT IN (SELECT category FROM settlement_radii UNION SELECT 'junction')
        AND w.geometry && ST_Expand(located.position, 0.003)
        AND ST_Distance(w.geometry, located.position) < 0.003
    ORDER BY ST_Distance(ST_Scale(w.geometry, 0.6, 1), ST_Scale(located.position, 0.6, 1))
    LIMIT 1
) AS nearest_way ON true
WHERE f.kind <> 'entrance' AND NOT ST_IsEmpty(located.position);
ANALYZE located_features (kind, category, street_key, geohash, postcode);

-- The locality of a geohash cell (about 150 m) is the settlement that is nearest for its size.
-- The size is capped so that a suburb wins over the city around it.
CREATE TEMP TABLE cell_localities ON COMMIT DROP AS
SELECT geohash, settlement.label AS locality, settlement.names AS locality_names
FROM (SELECT DISTINCT geohash FROM located_features) AS cells
CROSS JOIN LATERAL ST_SetSRID(ST_PointFromGeoHash(geohash), 4326) AS centre
CROSS JOIN LATERAL (
    SELECT label, names FROM (
        SELECT *, ST_DistanceSphere(position, centre) AS distance_m
        FROM settlements ORDER BY position <-> centre LIMIT 5
    ) AS nearest
    WHERE distance_m < 2 * radius_m
    ORDER BY distance_m / sqrt(least(radius_m, 3000)) LIMIT 1
) AS settlement;

-- Ways and addresses that share a street name and lie close together form one street. Addresses
-- alone can form one: a hamlet in addr:place, or a terrace without a way of its own.
CREATE TEMP TABLE street_cells ON COMMIT DROP AS
SELECT street_key, geohash, dense_rank() OVER (ORDER BY street_key, cluster) AS street_index
FROM (
    SELECT
        street_key, geohash,
        ST_ClusterDBSCAN(ST_Envelope(ST_Collect(coalesce(line, position))), 0.004, 1)
            OVER (PARTITION BY street_key) AS cluster
    FROM located_features WHERE street_key IS NOT NULL GROUP BY street_key, geohash
) AS clustered;
ANALYZE cell_localities, street_cells;

CREATE TEMP TABLE features ON COMMIT DROP AS
SELECT
    kind, category, label, names, number_keys, house_number, tagged_street, street, street_key,
    street_index, postcode, position, line, entrance,
    coalesce(f.locality, cell.locality, town) AS locality,
    context AS own_context,
    array_remove(area_names || locality_names || lower(postcode), NULL) AS area_context
FROM located_features AS f
LEFT JOIN cell_localities AS cell USING (geohash)
LEFT JOIN street_cells USING (street_key, geohash);
ANALYZE features (kind, category, street_index, postcode);

CREATE TEMP TABLE assembled_places (LIKE places) ON COMMIT DROP;
ALTER TABLE assembled_places DROP map_version_id, ALTER number_keys SET DEFAULT '{}',
    ALTER place_index ADD GENERATED BY DEFAULT AS IDENTITY;

-- Streets. The position is on the road itself, near the middle of its length.
INSERT INTO assembled_places (
    place_index, match_type, category, label, address, street, locality, position, names, context
)
SELECT
    street_index, 'street', 'street', label, concat_ws(', ', label, nullif(locality, label)),
    label, locality, coalesce(ST_ClosestPoint(lines, ST_Centroid(lines)), centre),
    coalesce(names, ARRAY[street_key]), coalesce(context, '{}')
FROM (
    SELECT
        street_index, street_key,
        coalesce(
            mode() WITHIN GROUP (ORDER BY street) FILTER (WHERE kind = 'street'), min(street)
        ) AS label,
        mode() WITHIN GROUP (ORDER BY locality) AS locality,
        ST_Collect(line) AS lines,
        ST_GeometricMedian(ST_Collect(position)) AS centre
    FROM features WHERE street_index IS NOT NULL GROUP BY street_index, street_key
) AS streets
LEFT JOIN (
    SELECT street_index, array_agg(DISTINCT name) AS names
    FROM features, unnest(names) AS name WHERE kind = 'street' GROUP BY street_index
) AS street_names USING (street_index)
LEFT JOIN (
    SELECT street_index, array_agg(DISTINCT phrase) AS context
    FROM features, unnest(area_context || CASE WHEN kind = 'street' THEN own_context END) AS phrase
    GROUP BY street_index
) AS street_contexts USING (street_index);

SELECT setval(pg_get_serial_sequence('assembled_places', 'place_index'), max(place_index))
FROM assembled_places;

-- Road numbers, once for each locality that the road passes through.
INSERT INTO assembled_places (
    match_type, category, label, address, street, locality, position, names, context
)
SELECT
    'street', 'road', label, concat_ws(', ', label, locality), label, locality,
    ST_ClosestPoint(ST_Collect(line), ST_Centroid(ST_Collect(line))), names, min(area_context)
FROM features WHERE kind = 'street' AND category = 'road' GROUP BY label, names, locality;

-- Postcodes. The median ignores an address whose postcode was mistyped.
INSERT INTO assembled_places (
    match_type, category, label, address, street, locality, postcode, position, names, context
)
SELECT
    'postcode', 'postcode', postcode, concat_ws(', ', postcode, street, nullif(locality, street)),
    street, locality, postcode, position, ARRAY[lower(postcode)], context
FROM (
    SELECT
        postcode,
        mode() WITHIN GROUP (ORDER BY street) AS street,
        mode() WITHIN GROUP (ORDER BY locality) AS locality,
        ST_GeometricMedian(ST_Collect(position)) AS position,
        array_remove(array_agg(DISTINCT street_key), NULL) AS context
    FROM features WHERE postcode IS NOT NULL GROUP BY postcode
) AS postcodes;

-- Postcode districts, such as BS5: the nearest answer for a postcode that the map lacks.
INSERT INTO assembled_places (
    match_type, category, label, address, locality, position, names, context
)
SELECT
    'postcode', 'postcode_district', district,
    concat_ws(', ', district, mode() WITHIN GROUP (ORDER BY locality)),
    mode() WITHIN GROUP (ORDER BY locality),
    ST_GeometricMedian(ST_Collect(position)), ARRAY[lower(district)], '{}'
FROM assembled_places, split_part(postcode, ' ', 1) AS district
WHERE category = 'postcode' GROUP BY district;

-- Houses and named places, ordered so that the houses of a street share database pages.
INSERT INTO assembled_places (
    match_type, category, label, address, street, locality, postcode, position, entrance, names,
    context, number_keys, street_index
)
SELECT
    kind, category,
    CASE WHEN is_numbered THEN street_line ELSE label END,
    concat_ws(
        ', ', CASE WHEN NOT is_numbered THEN label END, nullif(street_line, ''),
        nullif(nullif(locality, label), street), postcode
    ),
    -- The street nearest to the middle of a park or a campus need not lead into it.
    CASE WHEN is_numbered THEN street ELSE tagged_street END,
    locality, postcode, position, entrance, names,
    array_remove(street_key || area_context || own_context, NULL),
    number_keys, CASE WHEN is_numbered THEN street_index END
FROM features, LATERAL (
    SELECT number_keys <> '{}' AS is_numbered, concat_ws(' ', house_number, street) AS street_line
) AS derived
WHERE kind IN ('address', 'place')
ORDER BY street_index, postcode;
