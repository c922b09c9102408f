"""Resolution of turn restriction relations to sequences of edges."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace

import numpy as np

from clearway.graph_build.links import Network
from clearway.graph_build.osm_reader import RestrictionRelation
from clearway.graph_build.sequences import EdgeSequence, RestrictedSequence
from clearway.graph_build.turns import get_turn_range
from clearway.road_rules.restrictions import Effect
from clearway.road_rules.roads import RoadClass
from clearway.road_rules.turn_restrictions import TurnRule
from clearway.routing.graph_format import Records

ANGLE_DEG_BY_MOVEMENT = {"left_turn": -90, "straight_on": 0, "right_turn": 90, "u_turn": 180}
MAX_MOVEMENT_DEVIATION_DEG = 80


class RelationResolver:
    def __init__(self, edges: Records, turns: Records, network: Network) -> None:
        self.edges = edges
        self.turns = turns
        self.way_ids = network.ways["id"][edges["way"]]
        self.end_node_ids = network.points["node_id"][edges["end_point"]]
        self.edges_by_way_id = np.argsort(self.way_ids, kind="stable")

    def list_sequences(self, relation: RestrictionRelation) -> Iterator[RestrictedSequence]:
        """Yield what `relation` restricts, which is nothing if its members do not connect."""
        for rule in relation.rules:
            paths = self.select_movement(list(self.list_paths(relation)), rule.movement)
            for path in self.list_deviations(paths) if rule.is_mandatory else paths:
                yield self.create_sequence(path, rule)

    def list_way_edges(self, way_id: int) -> list[int]:
        start, end = np.searchsorted(
            self.way_ids, [way_id, way_id + 1], sorter=self.edges_by_way_id
        )
        return [int(edge) for edge in self.edges_by_way_id[start:end]]

    def list_successors(self, edge: int) -> list[int]:
        return [self.turns["to_edge"].item(turn) for turn in get_turn_range(self.edges, edge)]

    def list_paths(self, relation: RestrictionRelation) -> Iterator[EdgeSequence]:
        """Yield each way of driving from a `from` way, through all of `via`, onto a `to` way."""
        via_way_ids = set(relation.via_way_ids)
        paths: list[EdgeSequence] = [
            (edge,) for way_id in relation.from_way_ids for edge in self.list_way_edges(way_id)
        ]
        while paths:
            path = paths.pop()
            if via_way_ids or not relation.via_node_ids:
                has_passed_via = via_way_ids == {self.way_ids[edge] for edge in path[1:]}
            else:
                has_passed_via = self.end_node_ids[path[-1]] in relation.via_node_ids
            links = {self.edges["link"][edge] for edge in path}
            for edge in self.list_successors(path[-1]):
                if has_passed_via and self.way_ids[edge] in relation.to_way_ids:
                    yield (*path, edge)
                elif self.way_ids[edge] in via_way_ids and self.edges["link"][edge] not in links:
                    paths.append((*path, edge))

    def select_movement(self, paths: list[EdgeSequence], movement: str) -> list[EdgeSequence]:
        """Choose among the several paths of a relation whose ways are not split at its junction."""
        if movement not in ANGLE_DEG_BY_MOVEMENT:
            return paths
        expected_deg = ANGLE_DEG_BY_MOVEMENT[movement]

        def is_expected_movement(path: EdgeSequence) -> bool:
            from_bearing = self.edges["end_bearing_deg"].item(path[0])
            to_bearing = self.edges["start_bearing_deg"].item(path[-1])
            deviation_deg: int = (to_bearing - from_bearing - expected_deg + 180) % 360 - 180
            return abs(deviation_deg) <= MAX_MOVEMENT_DEVIATION_DEG

        return [path for path in paths if is_expected_movement(path)] or paths

    def list_deviations(self, paths: Sequence[EdgeSequence]) -> Iterator[EdgeSequence]:
        """Yield each way of starting along one of `paths` and then leaving them all."""
        continuations = defaultdict(set)
        for path in paths:
            for length in range(1, len(path)):
                continuations[path[:length]].add(path[length])
        for prefix, next_edges in continuations.items():
            for edge in self.list_successors(prefix[-1]):
                if edge not in next_edges:
                    yield (*prefix, edge)

    def create_sequence(self, path: EdgeSequence, rule: TurnRule) -> RestrictedSequence:
        if RoadClass.MOTORWAY not in self.edges["road_class"][list(path)]:
            return RestrictedSequence(path, rule.restrictions)
        closures = tuple(replace(item, effect=Effect.CLOSED) for item in rule.restrictions)
        return RestrictedSequence(path, closures)
