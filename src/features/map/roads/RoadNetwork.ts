import type CheapRuler from 'cheap-ruler';
import type { FeatureBox, NearbyRoad } from '../../../shared/api/generated';
import {
  createRuler,
  doBoxesOverlap,
  type BoundingBox,
  type LonLat,
} from '../../../shared/utils/geo';
import { decodePolyline } from '../../routing/routeLine';
import { getBounds } from '../utils/bounds';

/** A way, or any part of one. Roads connect where their polylines share a point. */
export type Road = Pick<
  NearbyRoad,
  'polyline' | 'name' | 'roadNumber' | 'isOneWay' | 'speedLimitKph'
>;

export type RoadLoader = (box: FeatureBox, signal: AbortSignal) => Promise<Road[]>;

/** The straight line between two consecutive points of a road, in one direction of travel. */
export interface RoadSegment {
  road: Road;
  start: LonLat;
  end: LonLat;
  /** Node keys are made from coordinates, so they are the same in every network. */
  startNodeKey: string;
  endNodeKey: string;
  lengthM: number;
  bearingDeg: number;
  isAgainstOneWay: boolean;
}

interface RoadNode {
  point: LonLat;
  key: string;
}

export class RoadNetwork {
  readonly ruler: CheapRuler;
  private readonly roads: { bounds: BoundingBox; segments: RoadSegment[] }[] = [];
  private readonly segmentsByStartNode = new Map<string, RoadSegment[]>();

  /** `lat` is any latitude among the roads. */
  constructor(roads: Road[], lat: number) {
    this.ruler = createRuler(lat);
    roads.forEach(road => this.addRoad(road));
  }

  /** Returns the segments that continue `segment`, without the one that turns back along it. */
  getNextSegments(segment: RoadSegment): RoadSegment[] {
    const nextSegments = this.segmentsByStartNode.get(segment.endNodeKey) ?? [];
    return nextSegments.filter(next => next.endNodeKey !== segment.startNodeKey);
  }

  /** Returns this network's copy of a segment that may come from another network. */
  findSegment({ startNodeKey, endNodeKey }: RoadSegment): RoadSegment | undefined {
    return this.segmentsByStartNode
      .get(startNodeKey)
      ?.find(segment => segment.endNodeKey === endNodeKey);
  }

  findSegmentsNear(point: LonLat, radiusM: number): RoadSegment[] {
    const searchBounds = this.ruler.bufferPoint(point, radiusM);
    return this.roads
      .filter(({ bounds }) => doBoxesOverlap(bounds, searchBounds))
      .flatMap(({ segments }) => segments)
      .filter(({ start, end }) => this.ruler.pointToSegmentDistance(point, start, end) <= radiusM);
  }

  private addRoad(road: Road): void {
    const points = decodePolyline(road.polyline);
    const nodes = points.map(point => ({ point, key: point.join() }));
    const segments = nodes.flatMap((end, index) => {
      const start = nodes[index - 1];
      if (!start || start.key === end.key) {
        return [];
      }
      // Emergency vehicles do drive against one-way traffic, so both directions exist.
      return [
        this.addSegment(road, start, end, false),
        this.addSegment(road, end, start, road.isOneWay),
      ];
    });
    this.roads.push({ bounds: getBounds(points), segments });
  }

  private addSegment(
    road: Road,
    start: RoadNode,
    end: RoadNode,
    isAgainstOneWay: boolean,
  ): RoadSegment {
    const segment = {
      road,
      start: start.point,
      end: end.point,
      startNodeKey: start.key,
      endNodeKey: end.key,
      lengthM: this.ruler.distance(start.point, end.point),
      bearingDeg: this.ruler.bearing(start.point, end.point),
      isAgainstOneWay,
    };
    const siblings = this.segmentsByStartNode.get(start.key) ?? [];
    this.segmentsByStartNode.set(start.key, [...siblings, segment]);
    return segment;
  }
}
