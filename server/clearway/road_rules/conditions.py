"""Parsing of `:conditional` values, such as "no @ (Mo-Fr 07:00-10:00); delivery @ Sa"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from clearway.road_rules.hours import parse_periods
from clearway.road_rules.measures import parse_limit
from clearway.road_rules.restrictions import Dimension, Effect, Period, Restriction
from clearway.road_rules.roads import split_values

PURPOSES = frozenset(
    {"destination", "delivery", "customers", "customer", "loading", "access", "residents"}
    | {"private", "agricultural", "forestry", "disabled", "permit_holder", "local", "access only"}
)
DIMENSION_BY_PROPERTY = {
    "width": Dimension.WIDTH_CM,
    "height": Dimension.HEIGHT_CM,
    "length": Dimension.LENGTH_CM,
    "weight": Dimension.WEIGHT_KG,
    "weightrating": Dimension.WEIGHT_KG,
}
COMPARISON_PATTERN = re.compile(rf"(?:max)?({'|'.join(DIMENSION_BY_PROPERTY)}) *(>=?) *(.+)")
# A condition ends at the semicolon before the next "value @", since hours hold semicolons too.
CLAUSE_PATTERN = re.compile(r"([^@]+)@([^@]+?)(?:;(?=[^@;()]+@)|$)")


@dataclass(frozen=True)
class Clause:
    """A tag value and when it holds. A plain tag is a clause with no condition."""

    value: str
    periods: tuple[Period, ...] = ()
    dimension: Dimension | None = None
    limit: int = 0
    needs_purpose: bool = False
    """Whether the condition names a purpose, as in "@ destination"."""
    is_parsed: bool = True


def parse_clauses(conditional_value: str) -> list[Clause]:
    if not conditional_value:
        return []
    if CLAUSE_PATTERN.sub("", conditional_value):
        return [Clause("", is_parsed=False)]
    return [
        parse_clause(value.strip(), condition)
        for value, condition in CLAUSE_PATTERN.findall(conditional_value)
    ]


def parse_clause(value: str, condition: str) -> Clause:
    clause = Clause(value)
    try:
        for term in re.split(r"\band\b", condition):
            clause = add_condition_term(clause, term.strip(" ();"))
    except ValueError:
        return Clause(value, is_parsed=False)
    return clause


def add_condition_term(clause: Clause, term: str) -> Clause:
    if PURPOSES.intersection(split_values(term)):
        return replace(clause, needs_purpose=True)
    if match := COMPARISON_PATTERN.fullmatch(term):
        dimension = DIMENSION_BY_PROPERTY[match[1]]
        limit = parse_limit(match[3], dimension) or 0
        return replace(clause, dimension=dimension, limit=limit - 1 if match[2] == ">=" else limit)
    if clause.periods:
        raise ValueError(f"term={term!r} is a second time condition")
    return replace(clause, periods=parse_periods(term))


def resolve_clauses(clauses: Sequence[tuple[Clause, Effect | None]]) -> Iterator[Restriction]:
    """Yield the restrictions of `clauses`, in which a later clause overrides an earlier one.

    An effect of None permits passage. A clause that could not be parsed imposes its effect at all
    times and overrides nothing.
    """
    overridden_periods: tuple[Period, ...] = ()
    for clause, effect in reversed(clauses):
        if effect is not None:
            yield Restriction(
                effect,
                dimension=clause.dimension,
                limit=clause.limit,
                during=clause.periods,
                except_during=overridden_periods,
            )
        if clause.is_parsed and clause.dimension is None:
            if not clause.periods:
                return
            overridden_periods += clause.periods
