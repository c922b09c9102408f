import FlatQueue from 'flatqueue';

/** A bucket spans 8 tenths of a second, which is less than most edges take. */
const BUCKET_SHIFT = 3;

/**
 * A priority queue of edges that orders them only by bucket. In an interpreter that is several
 * times cheaper than a binary heap, and a search that may reopen an edge needs no finer order.
 */
export class BucketQueue {
  private readonly edgesByBucket = new Map<number, number[]>();
  private readonly buckets = new FlatQueue<number>();

  pushEdge(edge: number, cost: number): void {
    const bucket = cost >> BUCKET_SHIFT;
    const edges = this.edgesByBucket.get(bucket);
    if (edges) {
      edges.push(edge);
    } else {
      this.edgesByBucket.set(bucket, [edge]);
      this.buckets.push(bucket, bucket);
    }
  }

  /** Removes the cheapest bucket and returns its edges, unless all cost more than `maxCost`. */
  popBucket(maxCost: number): number[] | undefined {
    const bucket = this.buckets.pop();
    if (bucket === undefined || bucket > maxCost >> BUCKET_SHIFT) {
      return undefined;
    }
    const edges = this.edgesByBucket.get(bucket);
    this.edgesByBucket.delete(bucket);
    return edges;
  }
}
