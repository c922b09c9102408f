-- Groups the places of a region. Numbered houses that differ only in number and position share a
-- record, which makes the pack's index a third of the size. Any other place is a group of its own.
CREATE TEMPORARY TABLE place_groups AS
WITH enclosed AS (
    SELECT place_index, street_index, postcode FROM places
    WHERE map_version_id = :map_version_id
        AND position && ST_MakeEnvelope(:west, :south, :east, :north, 4326)
),
-- A house is found through its street or its postcode, whose centre may be outside the box.
selected AS (
    SELECT place_index FROM enclosed
    UNION
    SELECT street_index FROM enclosed
    UNION
    SELECT place_index FROM places
    WHERE map_version_id = :map_version_id
        AND match_type = 'postcode'
        AND postcode IN (SELECT postcode FROM enclosed)
),
members AS (
    SELECT
        places.*,
        coalesce(right(label, length(street)) = street, false) AS label_ends_with_street,
        substr(address, length(label) + 1) AS address_suffix,
        CAST(
            floor((ST_Y(position) + 90) / :cell_size_deg) * round(360 / :cell_size_deg)
            + floor((ST_X(position) + 180) / :cell_size_deg) AS bigint
        ) AS cell
    FROM places JOIN selected USING (place_index)
    WHERE map_version_id = :map_version_id
)
SELECT
    row_number() OVER (ORDER BY street_index, min(place_index)) AS id,
    min(place_index) AS place_index,
    cardinality(names) = 0 AS is_numbered,
    category,
    street_index,
    postcode,
    names,
    array_agg(DISTINCT cell) FILTER (WHERE match_type = 'address') AS address_cells,
    json_build_array(
        match_type, category, label_ends_with_street, address_suffix, street, locality, postcode,
        names, context,
        json_agg(
            jsonb_build_array(
                place_index,
                CASE WHEN label_ends_with_street THEN left(label, -length(street)) ELSE label END,
                round(CAST(ST_Y(position) AS numeric), 7),
                round(CAST(ST_X(position) AS numeric), 7),
                number_keys
            ) || to_jsonb(array_remove(ARRAY[ST_Y(entrance), ST_X(entrance)], NULL))
            ORDER BY place_index
        )
    ) AS record
FROM members
GROUP BY
    CASE WHEN cardinality(names) > 0 THEN place_index END,
    street_index, postcode, match_type, category, label_ends_with_street, address_suffix, street,
    locality, names, context
