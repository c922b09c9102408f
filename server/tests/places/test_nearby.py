import pytest


@pytest.fixture
def find_address(osm_map, post):
    return lambda offset: post("/places/nearest-address", osm_map.get_position(offset))["place"]


@pytest.fixture
def list_hospital_names(osm_map, post):
    def list_names():
        body = post("/places/nearest-hospitals", {"origin": osm_map.get_position("a")})
        return [hospital["label"] for hospital in body["hospitals"]]

    return list_names


def add_hospital(osm_map, name, centre, emergency="yes"):
    osm_map.add_square(centre, {"amenity": "hospital", "emergency": emergency, "name": name})


def test_nearest_address_is_measured_in_metres(add_house, find_address):
    add_house("1", (0, 30))
    add_house("2", (25, 0))

    assert find_address((0, 0))["label"] == "2 Mill Lane"


def test_nearest_address_can_be_a_named_house(add_house, find_address):
    add_house(None, housename="Rose Cottage")

    assert find_address((0, 0))["address"] == "Rose Cottage, Mill Lane"


def test_distant_address_is_not_reported(add_house, find_address):
    add_house("1", (0, 300))

    assert find_address((0, 0)) is None


def test_hospitals_are_ordered_by_driving_time(osm_map, list_hospital_names):
    osm_map.add_node("c", (2000, 0))
    osm_map.add_node("d", (2000, 300))
    osm_map.add_node("e", (0, 300))
    osm_map.add_way("b c d e", {"highway": "residential"})
    add_hospital(osm_map, "Nearer In A Straight Line", (0, 320))
    add_hospital(osm_map, "Nearer By Road", (1500, -20))

    assert list_hospital_names() == ["Nearer By Road", "Nearer In A Straight Line"]


def test_hospital_without_emergency_department_is_omitted(osm_map, list_hospital_names):
    add_hospital(osm_map, "Cottage Hospital", (100, 20), emergency="no")

    assert list_hospital_names() == []


def test_hospital_outside_road_coverage_is_omitted(osm_map, list_hospital_names):
    add_hospital(osm_map, "Island Hospital", (9000, 9000))

    assert list_hospital_names() == []


def test_hospital_mapped_twice_is_listed_once(osm_map, list_hospital_names):
    add_hospital(osm_map, "County Infirmary", (100, 20))
    add_hospital(osm_map, "County Infirmary", (150, 200))

    assert list_hospital_names() == ["County Infirmary"]
