"""Tags against what they demand of an ambulance (2.4 x 2.8 x 6.9 m, 5 t) on a Monday at 08:30."""

from datetime import datetime

import pytest

from clearway.graph_build.output import create_tables
from clearway.graph_build.tables import RuleTable
from clearway.road_rules.passage import get_node_passage, get_way_passage
from clearway.road_rules.restrictions import Effect
from clearway.road_rules.roads import Direction
from clearway.routing.driving_times import STANDARD_AMBULANCE
from clearway.routing.vehicle_rules import get_rule_effects
from tests.routing.scenarios import parse_tags

MONDAY_MORNING = datetime.fromisoformat("2027-01-11T08:30Z")
OPEN = Effect(0)
FILTER_EXEMPTION = {"use_exemptions": True, "exemption_kinds": ["ltnFilter"]}


def get_effects(passage, **profile_changes):
    if passage is None:
        return Effect.CLOSED
    rules = RuleTable()
    rule = rules.intern(passage.restrictions)
    profile = STANDARD_AMBULANCE.model_copy(update=profile_changes)
    rule_effects = get_rule_effects(create_tables(rules, [], 1), profile, MONDAY_MORNING)
    effects = Effect(rule_effects.item(rule))
    return Effect.CLOSED if Effect.CLOSED in effects else effects


def get_street_passage(tags, direction=Direction.FORWARD):
    return get_way_passage({"highway": "residential"} | parse_tags(tags), direction)


def list_cases(tags_by_effect):
    return [(tags, effect) for effect, tag_list in tags_by_effect.items() for tags in tag_list]


WAY_CASES = {
    OPEN: [
        "bus=yes",
        "psv=yes",
        "access=permissive",
        "access=no, motorcar=yes",
        "motor_vehicle:backward=no",
        "motor_vehicle:conditional=no @ (Sa 07:00-18:00)",
        "motor_vehicle=no, motor_vehicle:conditional=yes @ (Mo-Su 18:00-10:00)",
        "vehicle:conditional=no @ (2017 Jul 20-2018 Feb 28)",
        "motor_vehicle:conditional=no @ (weight>7.5)",
        "maxheight=default",
        "maxheight=2.8",
        "maxwidth=2.6",
        "maxweight=7,500 kg",
        "maxheight:signed=no",
        "maxheight:backward=2",
        "hgv=no",
        "highway=service",
        "highway=service, service=alley",
    ],
    Effect.BUS_GATE: [
        "motor_vehicle=no, bus=yes",
        "access=no, psv=designated",
        "vehicle:forward=no, bus=yes",
        "access=psv",
        "vehicle=no, bus=local",
        "access=no, psv=bus",
        "highway=busway",
        "highway=service, service=bus",
        "highway=pedestrian, bus=yes",
        "motor_vehicle:conditional=no @ (Mo-Sa 08:00-19:00), bus=yes",
    ],
    Effect.LTN_FILTER: [
        "motor_vehicle=no",
        "motor_vehicle=permit",
        "motorcar=No",
        "access=yes, vehicle=no",
        "access:conditional=no @ (Mo-Fr 08:00-09:00)",
        "motor_vehicle:conditional=no @ (sunset-sunrise)",
        "motor_vehicle:conditional=(20:00-05:00)",
        "vehicle:conditional=delivery @ (Sa 07:00-09:00; Su 07:00-08:00); no @ Mo 08:00-09:00",
        "motor_vehicle=no, motor_vehicle:conditional=yes @ (sunrise-sunset)",
        "motor_vehicle=no, motor_vehicle:conditional=yes @ (10:00-16:00)",
        "vehicle=no @ (Mo 07:00-17:30,Sa 07:00-18:00)",
        "motor_vehicle=no, psv=yes, bus=no",
    ],
    Effect.EMERGENCY_ACCESS: [
        "highway=service, service=emergency_access",
        "access=emergency",
        "access=no, emergency=designated",
    ],
    Effect.ACCESS_ONLY: [
        "access=private",
        "motor_vehicle=destination",
        "access=private, emergency=yes",
        "access=customers",
        "access=delivery;destination",
        "access=no, motor_vehicle=delivery",
        "highway=track",
        "highway=pedestrian",
        "highway=service, service=parking_aisle",
        "highway=service, service=driveway",
        "motor_vehicle=no, motor_vehicle:conditional=yes @ (delivery AND Mo-Sa 05:00-11:00)",
        "motor_vehicle:conditional=destination; disabled @ (Mo-Fr 08:15-09:15,15:00-16:00)",
        "width=2.5",
        "maxweight=3.5, maxweight:conditional=none @ destination",
        "maxweightrating:hgv=3.5, maxweightrating:hgv:conditional=no @ delivery",
    ],
    Effect.CLOSED: [
        "access=no",
        "emergency=no",
        "access=unknown",
        "highway=bus_guideway",
        "highway=footway",
        "highway=construction",
        "highway=pedestrian, area=yes",
        "highway=motorway, motor_vehicle=no",
        "oneway=-1, highway=primary",
        "oneway=reversible",
        "barrier=bollard",
        "smoothness=impassable",
        "maxheight=2.79",
        "maxwidth=2.59",
        "maxlength=6",
        "maxweight=3",
        "maxweightrating=3.5",
        "maxweight:hgv=3.5",
        "maxaxleload=2",
        "maxgcweightrating:hgv=3.5",
        "max_height=2",
        "maxheight:inch=8'3",
        "maxheight=2, maxheight:conditional=none @ destination",
        "maxheight=4, maxheight:physical=2.5",
        "maxheight=below_default",
        "maxwidth=narrow",
        "maxheight:forward=2",
        "maxweight:conditional=3.5 @ (07:00-19:00)",
    ],
}
CONTRAFLOW_CASES = {
    OPEN: [
        "oneway=no",
        "oneway=-1",
        "oneway=alternating",
        "oneway:conditional=yes @ (15:00-17:00)",
    ],
    Effect.NO_ENTRY: [
        "oneway=yes",
        "oneway=1",
        "oneway=yes, oneway:bicycle=no",
        "oneway=yes, busway=lane",
    ],
    Effect.BUS_LANE: [
        "oneway=yes, oneway:bus=no",
        "oneway=yes, oneway:psv=no",
        "oneway=yes, busway=opposite_lane",
        "oneway=yes, busway:right=opposite_lane",
        "oneway=yes, psv=opposite_lane",
        "oneway=yes, lanes:psv:backward=1",
    ],
    Effect.CLOSED: [
        "junction=roundabout",
        "junction=circular",
        "highway=motorway",
        "highway=motorway_link",
        "oneway=yes, highway=tertiary",
        "oneway=yes, tunnel=yes",
        "oneway=yes, dual_carriageway=yes",
        "oneway:conditional=yes@(Mo-Fr 07:00-10:00)",
    ],
}
NODE_CASES = {
    OPEN: [
        "barrier=cattle_grid",
        "barrier=toll_booth",
        "barrier=entrance",
        "barrier=kerb, kerb=lowered",
        "barrier=height_restrictor, maxheight=3",
        "barrier=sally_port, motor_vehicle=yes",
        "barrier=lift_gate, access=yes",
        "cycleway=asl, width=2",
        "highway=crossing, access=no",
    ],
    Effect.ACCESS_ONLY: [
        "barrier=gate",
        "barrier=lift_gate, access=private",
        "barrier=yes",
        "barrier=kerb",
        "barrier=gate, locked=no",
        "barrier=entrance, access=private",
    ],
    Effect.LTN_FILTER: [
        "motor_vehicle=no",
        "barrier=bollard, bollard=rising, emergency=yes",
        "barrier=bollard, bollard=flexible, emergency=designated, motor_vehicle=no",
        "barrier=planter, emergency=yes",
    ],
    Effect.BUS_GATE: ["motor_vehicle=no, psv=yes"],
    Effect.CLOSED: [
        "barrier=bollard",
        "barrier=bollards",
        "barrier=bollard, motor_vehicle=yes",
        "barrier=bollard, bollard=removable, emergency=yes",
        "barrier=bollard, bollard=rising, psv=yes",
        "barrier=swing_gate;bollard",
        "barrier=block, emergency=yes",
        "barrier=bus_trap, bus=yes",
        "barrier=planter",
        "barrier=chain",
        "barrier=artwork",
        "bollard=fixed",
        "barrier=fence, access=private",
        "barrier=motorcycle_barrier, access=yes",
        "barrier=entrance, width=2",
        "barrier=planter, emergency=yes, width=1.5",
        "barrier=gate, locked=yes, emergency=yes",
        "barrier=gate, access=no",
        "barrier=gate, motor_vehicle=no",
        "barrier=height_restrictor",
        "barrier=gate, locked:conditional=yes @ (20:00-09:00)",
        "barrier=gate, motor_vehicle:conditional=no @ (08:00-09:00)",
        "maxwidth:physical=2.1",
    ],
}


@pytest.mark.parametrize(("tags", "expected"), list_cases(WAY_CASES))
def test_effect_of_way_tags(tags, expected):
    assert get_effects(get_street_passage(tags)) == expected


@pytest.mark.parametrize(("tags", "expected"), list_cases(CONTRAFLOW_CASES))
def test_effect_of_way_tags_against_node_order(tags, expected):
    assert get_effects(get_street_passage(tags, Direction.BACKWARD)) == expected


@pytest.mark.parametrize(("tags", "expected"), list_cases(NODE_CASES))
def test_effect_of_node_tags(tags, expected):
    assert get_effects(get_node_passage(parse_tags(tags))) == expected


def test_unparsed_limit_admits_a_car():
    assert get_effects(get_street_passage("maxheight=low"), vehicle_class="car") == OPEN


def test_filter_exemption_opens_a_private_emergency_road():
    passage = get_street_passage("access=private, emergency=yes")

    assert get_effects(passage, **FILTER_EXEMPTION) == Effect.EMERGENCY_ACCESS


def test_filter_exemption_does_not_open_a_gate_to_through_routes():
    passage = get_node_passage(parse_tags("barrier=gate, access=private, emergency=yes"))

    assert get_effects(passage, **FILTER_EXEMPTION) == Effect.ACCESS_ONLY


def test_goods_vehicle_ban_excludes_a_heavy_vehicle():
    assert get_effects(get_street_passage("hgv=no"), weight_t=14) == Effect.CLOSED


def test_signed_limits_omit_the_carriageway_width():
    assert get_street_passage("width=3, maxheight=4").limits == (None, 400, None, None)
