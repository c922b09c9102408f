"""Parsing of the lengths and weights on signs."""

import re

from clearway.road_rules.restrictions import Dimension

NO_LIMIT_VALUES = frozenset({"default", "none", "no", "unsigned", "no_sign", "no_indications"})
CM_PER_INCH = 2.54
INCHES_PER_FOOT = 12
MAX_PLAUSIBLE_LENGTH_CM = 10_000
MAX_PLAUSIBLE_WEIGHT_KG = 500_000

CM_PER_UNIT = {r"m|met(?:re|er)s?|": 100, r"cm": 1, r"mm": 0.1}
KG_PER_UNIT = {r"t|tonnes?|tons?|": 1000, r"kg": 1, r"st": 907.18, r"lt": 1016.05, r"lbs?": 0.4536}

NUMBER = r"(\d+(?:\.\d+)?)"
# A double quote after a single digit, as in 6"6, is a mistyped foot mark.
FEET_AND_INCHES_PATTERN = re.compile(
    rf"{NUMBER} *(?:'|ft\.?|feet|foot|(?<=^\d)\")[ -]*(?:{NUMBER} *(?:\"|''?|in\.?|inch(?:es)?)?)?"
)
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d)[, ](?=\d{3} *(?:kg|lb|mm))")
ASCII_PUNCTUATION = str.maketrans(
    ",\N{PRIME}\N{RIGHT SINGLE QUOTATION MARK}\N{DOUBLE PRIME}\N{RIGHT DOUBLE QUOTATION MARK}",
    ".''\"\"",
)


def parse_limit(value: str, dimension: Dimension) -> int | None:
    """Return the lowest figure in `value` in the unit of `dimension`, or None for "no limit".

    Raises ValueError if `value` is neither.
    """
    text = THOUSANDS_SEPARATOR_PATTERN.sub("", value.lower()).translate(ASCII_PUNCTUATION)
    parts = [part.strip() for part in re.split(r"[;|/()]", text) if part.strip()]
    parse_figure = parse_weight_kg if dimension is Dimension.WEIGHT_KG else parse_length_cm
    return min((parse_figure(part) for part in parts if part not in NO_LIMIT_VALUES), default=None)


def parse_length_cm(text: str) -> int:
    if match := FEET_AND_INCHES_PATTERN.fullmatch(text):
        length_cm = (float(match[1]) * INCHES_PER_FOOT + float(match[2] or 0)) * CM_PER_INCH
    else:
        length_cm = convert_unit(text, CM_PER_UNIT)
    return round_plausible_figure(length_cm, MAX_PLAUSIBLE_LENGTH_CM)


def parse_weight_kg(text: str) -> int:
    return round_plausible_figure(convert_unit(text, KG_PER_UNIT), MAX_PLAUSIBLE_WEIGHT_KG)


def convert_unit(text: str, factor_by_unit_pattern: dict[str, float]) -> float:
    for unit_pattern, factor in factor_by_unit_pattern.items():
        if match := re.fullmatch(rf"{NUMBER} *(?:{unit_pattern})", text):
            return float(match[1]) * factor
    raise ValueError(f"text={text!r} is not a number with a known unit")


def round_plausible_figure(figure: float, maximum: int) -> int:
    """Refuse a figure whose unit must be wrong, such as a height of 210, which would be open."""
    if not 0 < figure <= maximum:
        raise ValueError(f"figure={figure} is not between 0 and maximum={maximum}")
    return round(figure)
