WITH tile AS NOT MATERIALIZED (
    SELECT
        ST_TileEnvelope(:zoom, :x, :y) AS bounds,
        ST_TileEnvelope(:zoom, :x, :y, margin => 1.0 / 32) AS padded_bounds
),
visible AS (
    SELECT layer, properties, geometry
    FROM dev.tile_features, tile
    WHERE geometry && padded_bounds AND min_zoom <= :zoom
),
features AS (
    -- A name only fits along a road once its short ways are joined.
    SELECT
        layer,
        properties,
        ST_LineMerge(ST_Collect(geometry), properties @> '{"oneway": "true"}') AS geometry
    FROM visible
    WHERE ST_Dimension(geometry) = 1
    GROUP BY layer, properties
    UNION ALL
    SELECT layer, properties, geometry FROM visible WHERE ST_Dimension(geometry) <> 1
    UNION ALL
    SELECT 'building', '{}', ST_Transform(geometry, 3857)
    FROM map_buildings, tile
    WHERE :zoom >= :building_min_zoom
        AND map_version_id = :map_version_id
        AND geometry && ST_Transform(padded_bounds, 4326)
        AND ST_Area(geometry) >= :building_min_area_deg2
),
encoded_layers AS (
    SELECT (
        SELECT ST_AsMVT(clipped, layers.layer)
        FROM (
            SELECT properties, ST_AsMVTGeom(geometry, bounds, buffer => 128) AS geometry
            FROM features, tile
            WHERE features.layer = layers.layer
        ) AS clipped
    ) AS content
    FROM (SELECT DISTINCT layer FROM features) AS layers
)
SELECT coalesce(string_agg(content, ''), '') FROM encoded_layers
