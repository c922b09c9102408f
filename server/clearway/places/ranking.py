"""Scoring of candidates. One point is one distinctive query word found in a place's name."""

import math
from collections.abc import Iterable
from functools import cache, partial
from typing import NamedTuple

from clearway.places.candidates import Candidate, Located, estimate_distance_m
from clearway.places.categories import (
    MINOR_CATEGORIES,
    POSTCODE,
    POSTCODE_DISTRICT,
    PROMINENT_CATEGORIES,
    SETTLEMENT_RADII_M,
    STREET,
)
from clearway.places.house_numbers import list_related_numbers
from clearway.places.keys import is_specific_word
from clearway.places.matching import (
    NameMatch,
    match_context,
    match_name,
    mentions_phrase,
    sum_word_weights,
)
from clearway.places.query import Query
from clearway.places.schemas import MatchType

# The fraction of its weight that a query word earns in a place's context, and in the name of a
# settlement or postcode that is merely near the place.
CONTEXT_FACTOR = 0.8
NEARBY_AREA_FACTOR = 0.4
AREA_RADII_M = {**SETTLEMENT_RADII_M, POSTCODE: 500, POSTCODE_DISTRICT: 3_000}

PROMINENCE_BONUS = 0.15
# For a name that is all that was typed: "uppingham" is the town, not a nearer Uppingham Road.
WHOLE_QUERY_BONUS = 0.25
# Multiplies ln(1 + kilometres from the crew).
DISTANCE_COST = 0.1
# For a street that directly follows a number, whether or not that house is mapped.
ADDRESS_FORM_BONUS = 1.5

# A house outranks its street by less than a correction costs, so a missing number is reported
# as the street rather than found in a street of a similar name, or in one 20 km further away.
EXACT_NUMBER_BONUS = 0.3
INCLUDED_NUMBER_BONUS = 0.2
RELATED_NUMBER_BONUS = 0.08
# For each further query word that tells two houses of one number apart: a unit, a postcode.
HOUSE_DETAIL_BONUS = 0.02


class Match(NamedTuple):
    score: float
    place: Candidate
    # The indexes of the query's words that the place accounts for.
    word_indexes: frozenset[int]
    # For a street or a postcode, the index of the query word that is the house number.
    number_index: int | None = None


def get_prominence(place: Candidate) -> float:
    if place.category in MINOR_CATEGORIES:
        return -PROMINENCE_BONUS
    return PROMINENCE_BONUS if place.category in PROMINENT_CATEGORIES else 0


def get_number_bonus(number: str, house: Candidate) -> float | None:
    if number == house.number_keys[0]:
        return EXACT_NUMBER_BONUS
    if number in house.number_keys:
        return INCLUDED_NUMBER_BONUS
    if set(list_related_numbers(number)).intersection(house.number_keys):
        return RELATED_NUMBER_BONUS
    return None


class Ranker:
    def __init__(self, query: Query, places: Iterable[Candidate], bias: Located | None) -> None:
        self.query = query
        self.bias = bias
        # Candidates share many names and context phrases.
        self.match_name = cache(partial(match_name, query))
        self.is_mentioned = cache(partial(mentions_phrase, query))
        # The settlements and postcodes that the query names in full.
        self.areas = [
            Match(name.score - self.get_distance_cost(place), place, name.word_indexes)
            for place in places
            if place.category in AREA_RADII_M and (name := self.match_best_name(place)).is_complete
        ]

    def match_best_name(self, place: Candidate) -> NameMatch:
        return max(map(self.match_name, place.names), key=lambda name: name.score)

    def sum_weights(self, word_indexes: Iterable[int]) -> float:
        return sum_word_weights(self.query.words[index] for index in word_indexes)

    def get_distance_cost(self, place: Candidate) -> float:
        distance_m = estimate_distance_m(self.bias, place) if self.bias else 0
        return DISTANCE_COST * math.log1p(distance_m / 1000)

    def match_nearby_areas(self, place: Candidate) -> set[int]:
        return {
            index
            for area in self.areas
            if estimate_distance_m(area.place, place) <= AREA_RADII_M[area.place.category]
            for index in area.word_indexes
        }

    def find_number_index(
        self, place: Candidate, name: NameMatch, explained: frozenset[int]
    ) -> int | None:
        """Return the index of the number next to the name of a street or a postcode.

        Other numbers in a message are ages, counts and call categories. The exception is one
        that starts a query with a postcode, where the street between them may be garbled.
        """
        indexes = [index for index in self.query.number_indexes if index not in name.word_indexes]
        if not indexes or place.category not in (STREET, POSTCODE):
            return None
        start = min(name.word_indexes)
        before = [index for index in reversed(indexes) if index < start]
        after = [index for index in indexes if index > start]
        # A flat or unit is the house number only if the query has no other.
        for index in sorted(before + after, key=lambda i: not self.query.words[i][0].isdigit()):
            words_between = range(min(index, start) + 1, max(index, start))
            is_adjacent = explained.union(indexes).issuperset(words_between)
            if is_adjacent or (index == 0 and place.category == POSTCODE):
                return index
        return None

    def identifies_place(self, name: NameMatch, place: Candidate) -> bool:
        """Half a postcode does not, nor do only the generic words or the numbers of a name."""
        words = [self.query.words[index] for index in name.word_indexes]
        if name.is_complete:
            return len(words) == len(self.query.words) or not all(map(str.isdigit, words))
        return place.category != POSTCODE and any(map(is_specific_word, words))

    def match_own_context(self, name: NameMatch, place: Candidate) -> set[int]:
        """Give no credit to a place that shares only its town's name with the query.

        Otherwise "church street ryhall" would find Ryhall Library, in Church Street.
        """
        is_namesake = any(name.word_indexes <= area.word_indexes for area in self.areas)
        if is_namesake and not name.is_complete and place.category != STREET:
            return set()
        phrases = filter(self.is_mentioned, place.context)
        return match_context(self.query, phrases, name.word_indexes)

    def score_place(self, place: Candidate) -> Match | None:
        name = self.match_best_name(place)
        if not self.identifies_place(name, place):
            return None
        context_indexes = self.match_own_context(name, place)
        area_indexes = self.match_nearby_areas(place) - name.word_indexes - context_indexes
        word_indexes = name.word_indexes | context_indexes | area_indexes
        score = (
            name.score
            + CONTEXT_FACTOR * self.sum_weights(context_indexes)
            + NEARBY_AREA_FACTOR * self.sum_weights(area_indexes)
            + get_prominence(place)
            - self.get_distance_cost(place)
        )
        if name.is_complete and self.query.is_explained_by(name.word_indexes):
            score += WHOLE_QUERY_BONUS
        number_index = self.find_number_index(place, name, word_indexes)
        if place.category == STREET and number_index == min(name.word_indexes) - 1:
            score += ADDRESS_FORM_BONUS * name.completeness**2
        return Match(score, place, word_indexes, number_index)

    def score_house(self, house: Candidate, parent: Match, number_index: int) -> Match | None:
        """Score a house of the street or postcode `parent`, or return None for another number."""
        number_bonus = get_number_bonus(self.query.words[number_index], house)
        if number_bonus is None:
            return None
        name_indexes = self.match_best_name(parent.place).word_indexes | {number_index}
        details = match_context(self.query, house.context + house.number_keys, name_indexes)
        score = parent.score + number_bonus + HOUSE_DETAIL_BONUS * len(details)
        if parent.place.match_type == MatchType.POSTCODE:
            # A postcode can span several streets, and the query may name another of them.
            other_street = parent.word_indexes - name_indexes - details
            score -= CONTEXT_FACTOR * self.sum_weights(
                other_street - self.match_nearby_areas(house)
            )
        return Match(score, house, parent.word_indexes | name_indexes | details)
