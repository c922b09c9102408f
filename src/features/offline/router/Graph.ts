import { doBoxesOverlap, type BoundingBox } from '../../../shared/utils/geo';
import { getItemAt } from '../../routing/sortedArrays';
import { BoundedCache } from '../pack/BoundedCache';
import { CELL_SIZE_DEG, listCells } from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';
import {
  EDGES_PER_BLOCK,
  MICRODEGREES_PER_DEGREE,
  PAGE_MASK,
  PAGE_SHIFT,
  readDetailPage,
  readSearchPage,
  type DetailPage,
  type GraphTables,
  type SearchPage,
} from './graphFormat';

/** A search page is about 95 kB, and a detail page 45 kB. */
const CACHED_SEARCH_PAGE_COUNT = 256;
const CACHED_DETAIL_PAGE_COUNT = 64;

/** A part of an edge. Offsets are measured in its direction of travel. */
export interface Span {
  edge: number;
  startDm: number;
  endDm: number;
}

export interface EdgeRecord {
  durationDs: number;
  lengthDm: number;
  rule: number;
  flags: number;
}

/** The pages of some packs of one `dataVersion`, read on demand. A turn may lead out of them. */
export class Graph {
  readonly tables: GraphTables;
  readonly dataVersion: string;
  readonly timeZone: string;
  readonly searchPages = new BoundedCache(CACHED_SEARCH_PAGE_COUNT, (page: number) => {
    const bytes = this.readPage(page, 'search');
    return bytes && readSearchPage(bytes);
  });
  private readonly detailPages = new BoundedCache(CACHED_DETAIL_PAGE_COUNT, (page: number) => {
    const bytes = this.readPage(page, 'detail');
    return bytes && readDetailPage(bytes);
  });

  constructor(private readonly packs: RegionPack[]) {
    const pack = getItemAt(packs, 0);
    this.tables = pack.readJson(pack.header.graphTables);
    this.dataVersion = pack.header.dataVersion;
    this.timeZone = pack.header.timeZone;
  }

  hasEdge(edge: number): boolean {
    return edge >= 0 && this.searchPages.getValue(edge >> PAGE_SHIFT) !== null;
  }

  getSearchPage(edge: number): SearchPage {
    return this.searchPages.getValue(edge >> PAGE_SHIFT) ?? throwMissingEdge(edge);
  }

  getDetailPage(edge: number): DetailPage {
    return this.detailPages.getValue(edge >> PAGE_SHIFT) ?? throwMissingEdge(edge);
  }

  getEdge(edge: number): EdgeRecord {
    const page = this.getSearchPage(edge);
    const index = edge & PAGE_MASK;
    return {
      durationDs: page.durationsDs[index]!,
      lengthDm: page.lengthsDm[index]!,
      rule: page.rules[index]!,
      flags: page.flags[index]!,
    };
  }

  /** Returns the whole of an edge. */
  getSpan(edge: number): Span {
    return { edge, startDm: 0, endDm: this.getSearchPage(edge).lengthsDm[edge & PAGE_MASK]! };
  }

  /** Returns the other direction of the same road, if the packs have one. */
  findOppositeEdge(edge: number): number | undefined {
    const oppositeEdge = this.getDetailPage(edge).oppositeEdges[edge & PAGE_MASK]!;
    return this.hasEdge(oppositeEdge) ? oppositeEdge : undefined;
  }

  /** Returns every edge that crosses `bbox`, with the others of their blocks. */
  listEdges(bbox: BoundingBox): number[] {
    const pages = listCells(bbox, CELL_SIZE_DEG)
      .flatMap(cell => this.packs.flatMap(pack => pack.findValue('pagesByCell', cell) ?? []))
      .filter(([, pageBox]) => doBoxesOverlap(pageBox, bbox))
      .map(([page]) => page);
    return [...new Set(pages)].flatMap(page => this.listPageEdges(page << PAGE_SHIFT, bbox));
  }

  private listPageEdges(firstEdge: number, bbox: BoundingBox): number[] {
    const [west, south, east, north] = bbox.map(degrees => degrees * MICRODEGREES_PER_DEGREE);
    const page = this.getDetailPage(firstEdge);
    const edges = [];
    for (let block = 0; block < page.blockMinLats.length; block++) {
      const overlapsLats =
        page.blockMinLats[block]! <= north! && page.blockMaxLats[block]! >= south!;
      if (
        overlapsLats &&
        page.blockMinLons[block]! <= east! &&
        page.blockMaxLons[block]! >= west!
      ) {
        const endIndex = Math.min((block + 1) * EDGES_PER_BLOCK, page.firstPoints.length);
        for (let index = block * EDGES_PER_BLOCK; index < endIndex; index++) {
          edges.push(firstEdge + index);
        }
      }
    }
    return edges;
  }

  private readPage(page: number, part: 'search' | 'detail'): Uint8Array | null {
    for (const pack of this.packs) {
      const extents = pack.findValue('pages', page);
      if (extents) {
        return pack.readBlock(extents[part]);
      }
    }
    return null;
  }
}

function throwMissingEdge(edge: number): never {
  throw new RangeError(`No pack holds the page of edge=${edge}`);
}
