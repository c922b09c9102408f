DROP INDEX IF EXISTS dev.ix_tile_features_overview, dev.ix_tile_features_geometry;
TRUNCATE dev.tile_features, dev.tile_sources;

INSERT INTO dev.tile_features (layer, min_zoom, properties, geometry)
SELECT
    layer,
    CASE
        -- The first zoom at which the area is 4 pixels across. At zoom 0 that is 313 km.
        WHEN layer IN ('landuse', 'water')
            THEN least(16, ceil(ln(313000 / sqrt(ST_Area(projected) + 1)) / ln(2)))
        ELSE min_zoom
    END,
    jsonb_strip_nulls(properties),
    CASE
        WHEN layer NOT IN ('housenum_label', 'poi_label', 'place_label') THEN projected
        WHEN ST_Intersects(projected, ST_Centroid(projected)) THEN ST_Centroid(projected)
        ELSE ST_PointOnSurface(projected)
    END
FROM unprojected_features, ST_Transform(ST_SetSRID(geometry, 4326), 3857) AS projected;

CREATE INDEX ix_tile_features_geometry ON dev.tile_features USING gist (geometry);
CREATE INDEX ix_tile_features_overview ON dev.tile_features (min_zoom);
ANALYZE dev.tile_features;
