import pytest

from clearway.road_rules.dimensions import is_narrow
from clearway.road_rules.humps import is_hump
from clearway.road_rules.roads import Direction, RoadClass
from clearway.road_rules.speeds import get_travel_speed_kph, parse_speed_limit_kph
from clearway.road_rules.unparsed import find_unparsed_tags
from tests.routing.scenarios import parse_tags


@pytest.mark.parametrize(
    "value",
    [
        "hump",
        "bump",
        "cushions",
        "table",
        "choked_table",
        "mini_bumps",
        "dip",
        "yes",
        "speed_hump",
        "choker;table",
    ],
)
def test_raised_calming_is_a_hump(value):
    assert is_hump({"traffic_calming": value})


@pytest.mark.parametrize("value", ["choker", "chicane", "island", "no"])
def test_level_calming_is_not_a_hump(value):
    assert not is_hump({"traffic_calming": value})


@pytest.mark.parametrize(
    "tags", ["narrow=yes", "width=3.9", "lanes=1", "highway=track", "service=alley"]
)
def test_road_is_narrow(tags):
    assert is_narrow(parse_tags(tags))


@pytest.mark.parametrize("tags", ["narrow=no", "width=4", "lanes=1, oneway=yes"])
def test_road_is_not_narrow(tags):
    assert not is_narrow(parse_tags(tags))


@pytest.mark.parametrize(
    ("value", "expected_kph"),
    [
        ("30 mph", 48),
        ("20mph", 32),
        ("50", 50),
        ("GB:nsl_single", 97),
        ("signals", None),
        ("-5 mph", None),
        ("0", None),
    ],
)
def test_speed_limit_is_parsed(value, expected_kph):
    assert parse_speed_limit_kph(value) == expected_kph


@pytest.mark.parametrize(
    ("tags", "expected_kph"),
    [("maxspeed=60 mph", 48), ("maxspeed=10 mph", 16), ("maxspeed=60 mph, surface=gravel", 20)],
)
def test_country_lane_speed_is_capped_by_class_limit_and_surface(tags, expected_kph):
    speed_kph = get_travel_speed_kph(parse_tags(tags), RoadClass.UNCLASSIFIED, Direction.FORWARD)

    assert speed_kph == expected_kph


@pytest.mark.parametrize(
    "tag",
    [
        "maxheight=low",
        "access=MOD",
        "barrier=artwork",
        "oneway=sometimes",
        "maxspeed=*",
        "traffic_calming=sign",
        "vehicle:conditional=no @ wet",
        "restriction=no_turning",
    ],
)
def test_unknown_value_is_reported(tag):
    assert find_unparsed_tags(parse_tags(tag)) == [tag]


@pytest.mark.parametrize(
    "tag",
    [
        "barrier=yes",
        "traffic_calming=yes",
        "maxheight=default",
        "maxweight:conditional=none @ destination",
        "access:note=staff",
    ],
)
def test_known_value_is_not_reported(tag):
    assert find_unparsed_tags(parse_tags(tag)) == []
