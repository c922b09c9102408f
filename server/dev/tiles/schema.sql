-- Outside the `public` schema, so that the migrations neither manage it nor report it as drift.
CREATE SCHEMA IF NOT EXISTS dev;

CREATE TABLE IF NOT EXISTS dev.tile_sources (data_version text NOT NULL);

CREATE TABLE IF NOT EXISTS dev.tile_features (
    layer text NOT NULL,
    min_zoom integer NOT NULL,
    properties jsonb NOT NULL,
    geometry geometry NOT NULL
);
