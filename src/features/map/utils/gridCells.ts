import type { FeatureBox, Position } from '../../../shared/api/generated';
import type { BoundingBox } from '../../../shared/utils/geo';

// A cell is about 1.1 km square in England.
const CELL_WIDTH_DEG = 0.016;
const CELL_HEIGHT_DEG = 0.01;

/** Map features are requested by fixed cells, so that each is fetched once and can be cached. */
export interface GridCell {
  column: number;
  row: number;
}

export function getCell({ lat, lon }: Position): GridCell {
  return { column: Math.floor(lon / CELL_WIDTH_DEG), row: Math.floor(lat / CELL_HEIGHT_DEG) };
}

/** Returns the cell's box, extended on each side by `marginFraction` of its size. */
export function getCellBox({ column, row }: GridCell, marginFraction = 0): FeatureBox {
  return {
    west: (column - marginFraction) * CELL_WIDTH_DEG,
    south: (row - marginFraction) * CELL_HEIGHT_DEG,
    east: (column + 1 + marginFraction) * CELL_WIDTH_DEG,
    north: (row + 1 + marginFraction) * CELL_HEIGHT_DEG,
  };
}

export function listCells([west, south, east, north]: BoundingBox): GridCell[] {
  const firstCell = getCell({ lat: south, lon: west });
  const lastCell = getCell({ lat: north, lon: east });
  const cells = [];
  for (let row = firstCell.row; row <= lastCell.row; row++) {
    for (let column = firstCell.column; column <= lastCell.column; column++) {
      cells.push({ column, row });
    }
  }
  return cells;
}
