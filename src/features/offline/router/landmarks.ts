import { LANDMARK_COLUMN_COUNT } from './graphFormat';
import type { Traversal } from './reachability';

/** The server compares every column. The phone saves more by reading only the strongest. */
const ACTIVE_COLUMN_COUNT = 8;

/** Returns a lower bound of the cost to the cheapest end, from the edge at `index` of one page. */
export type EstimateDuration = (index: number) => number;

export class Estimator {
  private readonly activeColumns: { column: number; goal: number }[];

  constructor(private readonly traversal: Traversal) {
    const { graph, starts, ends } = traversal;
    const startRows = starts.map(({ edge }) => graph.readLandmarkRow(edge));
    const goalRows = ends.map(({ edge, cost }) => {
      const margin = 1 - Math.floor(cost / graph.tables.landmark_unit_ds);
      return graph.readLandmarkRow(edge).map(distance => distance + margin);
    });
    this.activeColumns = Array.from({ length: LANDMARK_COLUMN_COUNT }, (_, column) => {
      const goal = Math.max(...goalRows.map(row => row[column]!));
      const startBound = Math.min(...startRows.map(row => row[column]!)) - goal;
      return { column, goal, startBound };
    })
      .sort((first, second) => second.startBound - first.startBound)
      .slice(0, ACTIVE_COLUMN_COUNT);
  }

  /** Reads the page of `edge`. An interpreter takes twice as long with a loop over the columns. */
  loadPage(edge: number): EstimateDuration {
    const { graph } = this.traversal;
    const unitDs = graph.tables.landmark_unit_ds;
    const [column0, column1, column2, column3, column4, column5, column6, column7] =
      this.activeColumns.map(({ column }) => graph.readLandmarkColumn(edge, column));
    const [goal0, goal1, goal2, goal3, goal4, goal5, goal6, goal7] = this.activeColumns.map(
      ({ goal }) => goal,
    );
    return index =>
      unitDs *
      Math.max(
        0,
        column0![index]! - goal0!,
        column1![index]! - goal1!,
        column2![index]! - goal2!,
        column3![index]! - goal3!,
        column4![index]! - goal4!,
        column5![index]! - goal5!,
        column6![index]! - goal6!,
        column7![index]! - goal7!,
      );
  }
}
