"""Placement of numbered houses along the streets."""

import random
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count

import numpy as np
import shapely
from scipy.interpolate import CubicSpline
from shapely import Polygon, STRtree
from shapely.geometry.base import BaseGeometry

from dev.sample_town.geometry import get_distances_along
from dev.sample_town.plan import Housing
from dev.sample_town.street_network import Street

MIN_GAP_BETWEEN_STREETS_M = 2.5
# Odd numbers are on the left, and even numbers on the right.
FIRST_NUMBERS_BY_SIDE = {1: 1, -1: 2}


@dataclass(frozen=True)
class HouseType:
    footprint: list[tuple[float, float]]
    """Metres along the street and back from the front wall. Neighbours are mirror images."""
    setback_m: float
    block_sizes: tuple[int, ...]
    block_gap_m: float
    setback_variation_m: float = 0

    @property
    def width_m(self) -> float:
        return max(along_m for along_m, _ in self.footprint)


HOUSE_TYPES: dict[Housing, HouseType] = {
    "terraces": HouseType(
        [(0, 0), (6.5, 0), (6.5, 14), (3, 14), (3, 9.5), (0, 9.5)], 8.5, (6, 8, 8, 10, 12), 3.5
    ),
    "semis": HouseType(
        [(0, 1), (4, 1), (4, 0), (8, 0), (8, 11), (2.5, 11), (2.5, 9), (0, 9)], 11, (2,), 5, 1.5
    ),
    "detached": HouseType([(0, 0), (8, 0), (8, 3), (13, 3), (13, 11), (0, 11)], 11, (1,), 6, 4),
    "shops": HouseType([(0, 0), (10, 0), (10, 24), (4, 24), (4, 18), (0, 18)], 9, (5, 7, 8), 3, 1),
}


@dataclass(frozen=True)
class Building:
    outline: Polygon
    tags: dict[str, str]


def generate_outlines(street: Street, house_type: HouseType, side: int) -> Iterator[Polygon]:
    """Yield an outline for every plot on one side of `street`, bent to follow its curve."""
    generator = random.Random(f"{street.plan.name} {side}")
    centre_line = CubicSpline(get_distances_along(street.vertices), street.vertices)
    along_m, back_m = np.array(house_type.footprint).T
    plot_start_m = house_type.block_gap_m
    while True:
        setback_m = house_type.setback_m + generator.random() * house_type.setback_variation_m
        for index in range(generator.choice(house_type.block_sizes)):
            if plot_start_m + house_type.width_m > street.line.length:
                return
            distances = plot_start_m + (house_type.width_m - along_m if index % 2 else along_m)
            left_normals = centre_line(distances, 1)[:, ::-1] * (-1, 1)
            offsets = left_normals * side * (setback_m + back_m)[:, np.newaxis]
            yield Polygon(centre_line(distances) + offsets)
            plot_start_m += house_type.width_m
        plot_start_m += house_type.block_gap_m


def create_houses(streets: list[Street], building_land: BaseGeometry) -> list[Building]:
    """Line `streets` with houses inside `building_land`. An earlier street takes a corner plot."""
    shapely.prepare(building_land)
    houses: list[Building] = []
    for street in streets:
        if street.plan.housing is None or street.plan.name is None:
            continue
        neighbours = STRtree([house.outline for house in houses])
        tags = {"building": "house", "addr:street": street.plan.name}
        for side, first_number in FIRST_NUMBERS_BY_SIDE.items():
            numbers = count(first_number, 2)
            houses += [
                Building(outline, {**tags, "addr:housenumber": str(next(numbers))})
                for outline in generate_outlines(street, HOUSE_TYPES[street.plan.housing], side)
                if building_land.contains(outline)
                and neighbours.query(outline, "dwithin", MIN_GAP_BETWEEN_STREETS_M).size == 0
            ]
    return houses
