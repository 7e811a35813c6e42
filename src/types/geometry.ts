/** A location or a displacement in pattern space: x points right and y points down. */
export interface Position {
  readonly xMm: number;
  readonly yMm: number;
}

export interface LineSegment {
  readonly start: Position;
  readonly end: Position;
}

export interface Bounds {
  readonly minXMm: number;
  readonly minYMm: number;
  readonly maxXMm: number;
  readonly maxYMm: number;
}

export interface PathNode extends Position {
  /** Control points of the cubic Bezier segment to the next node; absent for a straight segment. */
  readonly controlsToNext?: readonly [Position, Position];
}

/** A closed path does not repeat its first node. A `Position[]` is a valid list of nodes. */
export interface Path {
  readonly nodes: readonly PathNode[];
  readonly isClosed: boolean;
}
