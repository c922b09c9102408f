import pytest

from clearway.road_rules.measures import parse_limit
from clearway.road_rules.restrictions import Dimension


@pytest.mark.parametrize(
    ("value", "expected_cm"),
    [
        ("2.1", 210),
        ("2,1", 210),
        ("3 m", 300),
        ("4.11m", 411),
        ("2 Metres", 200),
        ("210 cm", 210),
        ("6'6\"", 198),
        ("6'-6\"", 198),
        ("7' 6\"", 229),
        ("11'9''", 358),
        ("7'", 213),
        ("6'10", 208),
        ("7 ft", 213),
        ("6ft6in", 198),
        ('6"6', 198),
        ("17.4feet", 530),
        ("6\N{PRIME}6\N{DOUBLE PRIME}", 198),
        ("12'0\"; 6.0m", 366),
        ("2.0 m (6'6\")", 198),
        ("default;3.5", 350),
    ],
)
def test_length_is_parsed_to_centimetres(value, expected_cm):
    assert parse_limit(value, Dimension.HEIGHT_CM) == expected_cm


@pytest.mark.parametrize("value", ["7.5", "7,5", "7.5 t", "7.5T", "7.5 tonnes", "7500 kg"])
def test_weight_is_parsed_to_kilograms(value):
    assert parse_limit(value, Dimension.WEIGHT_KG) == 7500


@pytest.mark.parametrize("value", ["default", "none", "unsigned"])
def test_absent_limit_is_not_zero(value):
    assert parse_limit(value, Dimension.HEIGHT_CM) is None


@pytest.mark.parametrize("value", ["yes", "below_default", "4m-ish", "0", "-2", "210", "nan"])
def test_unusable_length_is_refused(value):
    with pytest.raises(ValueError, match="is not"):
        parse_limit(value, Dimension.HEIGHT_CM)
