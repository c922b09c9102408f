/** The working memory of a search: one label per edge, allocated a page at a time. */

import { RouteError } from '../../routing/routeError';
import { EDGES_PER_PAGE, PAGE_MASK, PAGE_SHIFT } from './graphFormat';
import type { EstimateDuration } from './landmarks';

export const UNREACHED_COST = 2 ** 31 - 1;
/** 1.5 million edges, three times Greater London, in 38 MB with their landmarks. */
const MAX_PAGE_COUNT = 1_500;

export interface LabelPage {
  /** The cost of reaching the start of each edge. */
  costs: Int32Array;
  /** A negative one is a start, counted from the end of `starts`. */
  predecessors: Int32Array;
  /** 1 if the edge's turns have not been relaxed since its cost last fell. */
  isOpen: Uint8Array;
  /** Null until an edge of the page is opened. */
  estimateDuration: EstimateDuration | null;
}

export class Labels {
  private readonly pages = new Map<number, LabelPage>();

  getPage(page: number): LabelPage {
    return this.pages.get(page) ?? this.createPage(page);
  }

  getPredecessor(edge: number): number {
    return this.getPage(edge >> PAGE_SHIFT).predecessors[edge & PAGE_MASK]!;
  }

  isReached(edge: number): boolean {
    const labels = this.pages.get(edge >> PAGE_SHIFT);
    return labels !== undefined && labels.costs[edge & PAGE_MASK] !== UNREACHED_COST;
  }

  private createPage(page: number): LabelPage {
    if (this.pages.size === MAX_PAGE_COUNT) {
      throw new RouteError('noRoute');
    }
    const labels = {
      costs: new Int32Array(EDGES_PER_PAGE).fill(UNREACHED_COST),
      predecessors: new Int32Array(EDGES_PER_PAGE),
      isOpen: new Uint8Array(EDGES_PER_PAGE),
      estimateDuration: null,
    };
    this.pages.set(page, labels);
    return labels;
  }
}
