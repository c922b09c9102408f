import type { IntegerArray } from '../pack/blocks';
import { LANDMARK_COLUMN_COUNT, PAGE_MASK } from './graphFormat';
import type { Terminal, Traversal } from './reachability';

/** Takes a page's landmarks and an edge's index in that page. */
export type EstimateDuration = (landmarks: IntegerArray, index: number) => number;

/** Returns a function for a lower bound of the cost from an edge to the cheapest of the ends. */
export function createEstimator({ graph, starts, ends }: Traversal): EstimateDuration {
  const unitDs = graph.tables.landmark_unit_ds;
  const rowLength = LANDMARK_COLUMN_COUNT;
  const getDistance = ({ edge }: Terminal, column: number) =>
    graph.getSearchPage(edge).landmarks[(edge & PAGE_MASK) * rowLength + column]!;

  const rankedColumns = Array.from({ length: rowLength }, (_, column) => {
    const goal = Math.max(
      ...ends.map(end => getDistance(end, column) + 1 - Math.floor(end.cost / unitDs)),
    );
    const startBound = Math.min(...starts.map(start => getDistance(start, column))) - goal;
    return { column, goal, startBound };
  }).sort((first, second) => second.startBound - first.startBound);

  // The server loops over every column. An interpreter is faster with the best eight, unrolled.
  const [column0, column1, column2, column3, column4, column5, column6, column7] =
    rankedColumns.map(({ column }) => column);
  const [goal0, goal1, goal2, goal3, goal4, goal5, goal6, goal7] = rankedColumns.map(
    ({ goal }) => goal,
  );
  return (landmarks, index) => {
    const row = index * rowLength;
    const bound = Math.max(
      0,
      landmarks[row + column0!]! - goal0!,
      landmarks[row + column1!]! - goal1!,
      landmarks[row + column2!]! - goal2!,
      landmarks[row + column3!]! - goal3!,
      landmarks[row + column4!]! - goal4!,
      landmarks[row + column5!]! - goal5!,
      landmarks[row + column6!]! - goal6!,
      landmarks[row + column7!]! - goal7!,
    );
    return bound * unitDs;
  };
}
