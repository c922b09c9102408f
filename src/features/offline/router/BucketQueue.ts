import FlatQueue from 'flatqueue';

/** A bucket spans 3.2 s. A wider one reopens more edges than it saves in heap operations. */
const BUCKET_SHIFT = 5;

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

  /**
   * Visits the edges of the cheapest bucket, with any that are pushed to it meanwhile, and returns
   * their count. That is 0 once no edge costs `maxCost` or less.
   */
  drainBucket(maxCost: number, visitEdge: (edge: number) => void): number {
    const bucket = this.buckets.pop();
    if (bucket === undefined || bucket > maxCost >> BUCKET_SHIFT) {
      return 0;
    }
    const edges = this.edgesByBucket.get(bucket)!;
    let edgeCount = 0;
    while (edgeCount < edges.length) {
      visitEdge(edges[edgeCount++]!);
    }
    this.edgesByBucket.delete(bucket);
    return edgeCount;
  }
}
