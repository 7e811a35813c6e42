import type { Position } from '@app-types/geometry';

export interface Vertex extends Position {
  /** False where a smooth curve passes through the vertex. */
  readonly isCorner: boolean;
  /** A corner of the shape, as opposed to a vertex of a polyline that approximates a curve. */
  readonly isShapeCorner?: boolean;
  /** A sample of a curve, which is kept only where the fitted spline needs it. */
  readonly isSample?: boolean;
  readonly hasNotch?: boolean;
  /** True when the segment to the next vertex is cut on the fold. */
  readonly isFoldStart?: boolean;
  readonly ruleNumber?: number;
  /** The index in the file's polyline; absent on a vertex that was inserted. */
  readonly fileIndex?: number;
}

export interface Polyline {
  readonly vertices: readonly Vertex[];
  readonly isClosed: boolean;
  /** A denser copy of the line that shows how the file's writer draws its curves. */
  readonly validationCurve?: readonly Position[];
}

export interface GradedPolyline extends Polyline {
  /** By size index, then by vertex index. */
  readonly positionsBySize: readonly (readonly Position[])[];
  /** The accuracy of `positionsBySize`, within which a curve point may deviate from it. */
  readonly toleranceMm: number;
}

export type SourceNotch = Pick<Vertex, 'xMm' | 'yMm' | 'ruleNumber'>;
