import type { IntegerArray } from '../pack/blocks';
import { LANDMARK_COLUMN_COUNT, PAGE_MASK } from './graphFormat';
import type { Terminal, Traversal } from './reachability';

/** The server compares every column. An interpreter saves more by skipping the weaker ones. */
const ACTIVE_COLUMN_COUNT = 10;

/** Takes a page's landmarks and an edge's index in that page. */
export type EstimateDuration = (landmarks: IntegerArray, index: number) => number;

/** Returns a function for a lower bound of the cost from an edge to the cheapest of the ends. */
export function createEstimator({ graph, starts, ends }: Traversal): EstimateDuration {
  const unitDs = graph.tables.landmark_unit_ds;
  const rowLength = LANDMARK_COLUMN_COUNT;
  const getDistance = ({ edge }: Terminal, column: number) =>
    graph.getSearchPage(edge).landmarks[(edge & PAGE_MASK) * rowLength + column]!;

  const activeColumns = Array.from({ length: rowLength }, (_, column) => {
    const goal = Math.max(
      ...ends.map(end => getDistance(end, column) + 1 - Math.floor(end.cost / unitDs)),
    );
    const startBound = Math.min(...starts.map(start => getDistance(start, column))) - goal;
    return { column, goal, startBound };
  })
    .sort((first, second) => second.startBound - first.startBound)
    .slice(0, ACTIVE_COLUMN_COUNT);
  const columns = activeColumns.map(({ column }) => column);
  const goals = activeColumns.map(({ goal }) => goal);

  return (landmarks, index) => {
    const row = index * rowLength;
    let bound = 0;
    for (let active = 0; active < ACTIVE_COLUMN_COUNT; active++) {
      const distance = landmarks[row + columns[active]!]! - goals[active]!;
      if (distance > bound) {
        bound = distance;
      }
    }
    return bound * unitDs;
  };
}
