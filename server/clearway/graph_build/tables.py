"""Helpers for the build's tables."""

from collections.abc import Hashable, Iterable
from typing import Any, Generic, TypeVar

import numpy as np
from numpy.typing import NDArray

from clearway.road_rules.restrictions import Effect, Restriction
from clearway.routing.graph_format import Records

Integers = NDArray[np.integer[Any]]
Floats = NDArray[np.floating[Any]]
Mask = NDArray[np.bool_]
ValueT = TypeVar("ValueT", bound=Hashable)


class InternTable(Generic[ValueT]):
    """Numbers distinct values in the order of their first appearance."""

    def __init__(self, first_value: ValueT) -> None:
        self.values = [first_value]
        self._index_by_value = {first_value: 0}

    def intern(self, value: ValueT) -> int:
        index = self._index_by_value.setdefault(value, len(self.values))
        if index == len(self.values):
            self.values.append(value)
        return index


class RuleTable(InternTable[tuple[Restriction, ...]]):
    def __init__(self) -> None:
        super().__init__(())

    def extend_rule(self, rule: int, restrictions: Iterable[Restriction]) -> int:
        """Return the rule that has `restrictions` as well as those of `rule`."""
        return self.intern(tuple(dict.fromkeys((*self.values[rule], *restrictions))))

    def find_rules(self, effect: Effect) -> Mask:
        return np.array([any(effect in item.effect for item in rule) for rule in self.values])


def get_range_starts(counts: Integers) -> Integers:
    """Return the start of each range when ranges of `counts` items are laid end to end."""
    return np.cumsum(counts, dtype=np.int64) - counts


def expand_ranges(starts: Integers, counts: Integers) -> Integers:
    """Concatenate ranges: starts [10, 20] and counts [2, 3] give [10, 11, 20, 21, 22]."""
    indexes = np.repeat(starts - get_range_starts(counts), counts)
    indexes += np.arange(len(indexes))
    return indexes


def has_flag(records: Records, flag: int) -> Mask:
    return np.asarray(records["flags"] & int(flag), np.bool_)


def set_flag(records: Records, flag: int, where: Mask) -> None:
    records["flags"][where] |= int(flag)
