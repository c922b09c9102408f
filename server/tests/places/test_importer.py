import pytest

HOSPITAL_TAGS = {"amenity": "hospital", "emergency": "yes", "name": "County Infirmary"}


def add_outline(osm_map, tags, corner_tags=None):
    """Add a 100 m square. Its north-east corner, at (100, 120), has `corner_tags`."""
    osm_map.add_node("sw", (0, 20))
    osm_map.add_node("se", (100, 20))
    osm_map.add_node("ne", (100, 120), corner_tags)
    osm_map.add_node("nw", (0, 120))
    osm_map.add_way("sw se ne nw sw", tags)


def test_number_without_street_takes_nearest_street(add_street, add_house, search):
    add_street("Weir Close", (0, 100), (200, 100))
    add_house("7", (50, 20), street=None)

    assert search("7 mill lane")[0]["label"] == "7 Mill Lane"


def test_associated_street_overrides_nearest_street(osm_map, add_street, search):
    add_street("Weir Close", (0, 100), (200, 100))
    osm_map.add_node("house", (50, 90), {"addr:housenumber": "7"})
    tags = {"type": "associatedStreet", "name": "Mill Lane"}
    osm_map.add_relation([("street", "a b"), ("house", "house")], tags)

    assert search("7 mill lane")[0]["label"] == "7 Mill Lane"


def test_building_named_with_a_number_is_a_numbered_house(osm_map, search):
    osm_map.add_square((50, 15), {"building": "house", "name": "27"})

    assert search("27 mill lane")[0]["label"] == "27 Mill Lane"


def test_addr_place_serves_as_street(add_house, search):
    add_house("2", street=None, place="Lower Barn")

    assert search("2 lower barn")[0]["label"] == "2 Lower Barn"


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [("flat 2, 7 mill lane", "Unit 2, 7 Mill Lane"), ("7 mill lane", "7 Mill Lane")],
)
def test_unit_selects_among_houses_of_one_number(add_house, search, query, expected_label):
    add_house("7", (20, 15), unit="1")
    add_house("7", (40, 15), unit="2")
    add_house("7", (60, 15))

    assert search(query)[0]["label"] == expected_label


def test_unit_without_house_number_is_found(add_house, search):
    add_house(None, unit="4")

    assert search("unit 4 mill lane")[0]["label"] == "Unit 4 Mill Lane"


def test_interpolated_house_lies_along_its_line(osm_map, search, get_error_m):
    osm_map.add_node("first", (0, 15), {"addr:housenumber": "10", "addr:street": "Mill Lane"})
    osm_map.add_node("last", (200, 15), {"addr:housenumber": "2"})
    osm_map.add_way("first last", {"addr:interpolation": "even"})

    assert get_error_m(search("4 mill lane")[0], (150, 15)) < 1


def test_joined_ways_form_one_street(add_street, search):
    add_street("Mill Lane", (200, 0), (2000, 0))

    assert len(search("mill lane")) == 1


def test_locality_is_suburb_rather_than_city(osm_map, search):
    osm_map.add_node("city", (100, 900), {"place": "city", "name": "Bristol"})
    osm_map.add_node("suburb", (100, -600), {"place": "suburb", "name": "Easton"})

    assert search("mill lane")[0]["locality"] == "Easton"


def test_postcode_is_stored_in_standard_form(add_house, search):
    add_house("7", postcode="ab12de", city="Oakham")

    assert search("7 mill lane")[0]["address"] == "7 Mill Lane, Oakham, AB1 2DE"


def test_farm_is_an_address(osm_map, search):
    osm_map.add_square((900, 900), {"landuse": "farmyard", "name": "Glebe Farm"})

    assert search("glebe fm")[0]["matchType"] == "address"


def test_alternative_name_is_indexed(osm_map, search):
    add_outline(osm_map, {**HOSPITAL_TAGS, "alt_name": "The General;CRI"})

    assert search("cri")[0]["label"] == "County Infirmary"


def test_multipolygon_is_indexed(osm_map, search, get_error_m):
    add_outline(osm_map, {})
    osm_map.add_relation([("outer", "sw se ne nw sw")], {"type": "multipolygon", **HOSPITAL_TAGS})

    assert get_error_m(search("infirmary")[0], (50, 70)) < 1


def test_road_number_is_indexed(add_street, search):
    add_street("Bristol Road", (0, 500), (900, 500), highway="primary", ref="A38;A4174")

    assert search("a4174")[0]["label"] == "A4174"


@pytest.mark.parametrize("query", ["m32 j2", "M32J2", "junction 2 of the m32", "m32 eastville"])
def test_motorway_junction_is_indexed(osm_map, search, query):
    junction_tags = {"highway": "motorway_junction"}
    osm_map.add_node("j1", (0, 500), {**junction_tags, "ref": "1"})
    osm_map.add_node("j2", (3000, 500), {**junction_tags, "ref": "2", "name": "Eastville"})
    osm_map.add_way("j1 j2", {"highway": "motorway", "ref": "M32"})

    assert search(query)[0]["label"] == "M32 Junction 2"


def test_main_entrance_is_returned(osm_map, search, get_error_m):
    add_outline(osm_map, {"building": "yes", "addr:housenumber": "7"}, {"entrance": "main"})

    assert get_error_m(search("7 mill lane")[0]["entrance"], (100, 120)) < 1


def test_fire_exit_is_not_an_entrance(osm_map, search):
    add_outline(osm_map, {"building": "yes", "addr:housenumber": "7"}, {"entrance": "emergency"})

    assert search("7 mill lane")[0]["entrance"] is None


def test_hospital_prefers_emergency_ward_entrance(osm_map, search, get_error_m):
    add_outline(osm_map, HOSPITAL_TAGS, {"entrance": "main"})
    osm_map.add_node("ward", (20, 40), {"emergency": "emergency_ward_entrance"})

    assert get_error_m(search("county a&e")[0]["entrance"], (20, 40)) < 1


def test_name_without_latin_letters_does_not_break_search(add_street, add_house, search):
    add_street("大街", (0, 100), (200, 100))
    add_house("7", (50, 115), "大街", postcode="AB1 2DE")

    assert search("7 ab1 2de")[0]["label"] == "7 大街"
