import type { Position } from '../../../shared/api/generated';
import { createRuler, doBoxesOverlap, type BoundingBox } from '../../../shared/utils/geo';

/** Boxes drawn by hand never meet exactly, so a region extends this far beyond its box. */
export const REGION_MARGIN_M = 250;
/** A pack has every road within 2 km of its box, so it has those around a position this far out. */
export const ROAD_MARGIN_M = 1_500;

interface PackCoverage {
  bbox: BoundingBox;
  dataVersion: string;
}

function expandBox(bbox: BoundingBox, marginM: number): BoundingBox {
  const [, south] = bbox;
  return createRuler(south).bufferBBox(bbox, marginM);
}

/** Returns whether two regions route as one when their packs have the same `dataVersion`. */
export function doRegionsTouch(first: BoundingBox, second: BoundingBox): boolean {
  return doBoxesOverlap(expandBox(first, REGION_MARGIN_M), expandBox(second, REGION_MARGIN_M));
}

/** A `dataVersion` starts with the time of its import. */
function sortNewestFirst<Pack extends PackCoverage>(packs: Pack[]): Pack[] {
  return [...packs].sort((first, second) => second.dataVersion.localeCompare(first.dataVersion));
}

/** Returns the `packs` whose box is within `marginM` of a position, newest first. */
export function listCoveringPacks<Pack extends PackCoverage>(
  packs: Pack[],
  { lat, lon }: Position,
  marginM = REGION_MARGIN_M,
): Pack[] {
  return sortNewestFirst(
    packs.filter(({ bbox }) => doBoxesOverlap(expandBox(bbox, marginM), [lon, lat, lon, lat])),
  );
}

/** Edge indexes change with each import, so packs of two versions are never joined. */
export function listJoinedPacks<Pack extends PackCoverage>(firstPack: Pack, packs: Pack[]): Pack[] {
  const joinedPacks = new Set([firstPack]);
  for (const { bbox, dataVersion } of joinedPacks) {
    packs
      .filter(pack => pack.dataVersion === dataVersion && doRegionsTouch(pack.bbox, bbox))
      .forEach(pack => joinedPacks.add(pack));
  }
  return [...joinedPacks];
}

/** Returns the newest joined `packs` that cover both ends of a trip. */
export function findTripPacks<Pack extends PackCoverage>(
  packs: Pack[],
  { origin, destination }: { origin: Position; destination: Position },
  originMarginM = REGION_MARGIN_M,
): Pack[] | undefined {
  return listCoveringPacks(packs, destination)
    .map(pack => listJoinedPacks(pack, packs))
    .find(joinedPacks => listCoveringPacks(joinedPacks, origin, originMarginM).length > 0);
}
