import { doBoxesOverlap, type BoundingBox } from '../../../shared/utils/geo';
import { getItemAt } from '../../routing/sortedArrays';
import { BoundedCache } from '../pack/BoundedCache';
import { CELL_SIZE_DEG, listCells, type PageExtents } from '../pack/packFormat';
import type { RegionPack } from '../pack/RegionPack';
import {
  EDGES_PER_BLOCK,
  LANDMARK_COLUMN_COUNT,
  MICRODEGREES_PER_DEGREE,
  readDetailPage,
  readSearchPage,
  type DetailPage,
  type GraphTables,
  type SearchPage,
} from './graphFormat';
import * as graphFormat from './graphFormat';

// The bundler turns each use of an imported name into a call, and these are used for every edge.
const { PAGE_MASK, PAGE_SHIFT } = graphFormat;

/** A search page is about 30 kB, and a detail page 45 kB. */
const CACHED_SEARCH_PAGE_COUNT = 256;
const CACHED_DETAIL_PAGE_COUNT = 64;
/** All 64 kB of a page's landmarks are read only at the ends of a trip. */
const CACHED_LANDMARK_PAGE_COUNT = 4;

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
    const location = this.locatePage(page);
    return location && readSearchPage(location.pack.readBlock(location.extents.search));
  });
  private readonly detailPages = new BoundedCache(CACHED_DETAIL_PAGE_COUNT, (page: number) => {
    const location = this.locatePage(page);
    return location && readDetailPage(location.pack.readBlock(location.extents.detail));
  });
  private readonly landmarkPages = new BoundedCache(CACHED_LANDMARK_PAGE_COUNT, (page: number) =>
    this.readLandmarkColumns(page << PAGE_SHIFT, 0, LANDMARK_COLUMN_COUNT),
  );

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

  /** Returns one column of the landmark distances in the page of `edge`. */
  readLandmarkColumn(edge: number, column: number): Uint16Array {
    return this.readLandmarkColumns(edge, column, 1);
  }

  /** Returns every landmark distance of `edge`, by column. */
  readLandmarkRow(edge: number): number[] {
    const distances = this.landmarkPages.getValue(edge >> PAGE_SHIFT);
    const columnLength = distances.length / LANDMARK_COLUMN_COUNT;
    return Array.from(
      { length: LANDMARK_COLUMN_COUNT },
      (_, column) => distances[column * columnLength + (edge & PAGE_MASK)]!,
    );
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

  private readLandmarkColumns(edge: number, firstColumn: number, columnCount: number): Uint16Array {
    const { pack, extents } = this.locatePage(edge >> PAGE_SHIFT) ?? throwMissingEdge(edge);
    const [offset, length] = extents.landmarks;
    const columnBytes = length / LANDMARK_COLUMN_COUNT;
    const bytes = pack.readBlock([offset + firstColumn * columnBytes, columnCount * columnBytes]);
    return new Uint16Array(
      bytes.buffer,
      bytes.byteOffset,
      bytes.length / Uint16Array.BYTES_PER_ELEMENT,
    );
  }

  private locatePage(page: number): { pack: RegionPack; extents: PageExtents } | null {
    for (const pack of this.packs) {
      const extents = pack.findValue('pages', page);
      if (extents) {
        return { pack, extents };
      }
    }
    return null;
  }
}

function throwMissingEdge(edge: number): never {
  throw new RangeError(`No pack holds the page of edge=${edge}`);
}
