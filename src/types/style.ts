import type { LineSegment, Position } from './geometry';

export type AuditStatus = 'notRun' | 'pass' | 'issues';

export interface Style {
  readonly id: string;
  readonly name: string;
  /** "Rev n", with n from 1. */
  readonly revisionLabel: string;
  readonly parentStyleId: string | null;
  /** Shared by all revisions of a style, so numbering survives the deletion of a parent. */
  readonly familyId: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly lastAuditStatus: AuditStatus;
}

export interface StyleSummary extends Style {
  readonly pieceCount: number;
}

export interface Increment {
  readonly dxPerStepMm: number;
  readonly dyPerStepMm: number;
}

/** Sets the increment that reaches `fromStep` and every step further from the base. */
export interface SizeBreak extends Increment {
  readonly fromStep: number;
}

/** The part of a grade rule that determines geometry. */
export interface Movement extends Increment {
  /** Ascending by `fromStep`, which is unique and never 0. */
  readonly breaks: readonly SizeBreak[];
}

export interface GradeRule extends Movement {
  readonly id: string;
  readonly name: string;
  readonly rationale: string;
}

export type NotchType = 'single' | 'double';

export interface Notch {
  readonly id: string;
  readonly type: NotchType;
  readonly label: string | null;
}

export interface CurvePoint extends Position {
  /** Importers set this to keep a polyline exact; absent on a smooth curve point. */
  readonly isCorner?: true;
}

export type EdgeFinish = 'seam' | 'hem' | 'fold';

export interface Edge {
  readonly curvePoints: readonly CurvePoint[];
  readonly finish: EdgeFinish;
  /** Overrides the piece's seam allowance when not null. */
  readonly allowanceMm: number | null;
}

export type PointKind = 'corner' | 'smooth' | 'dartTip';

export interface Point extends Position {
  readonly id: string;
  readonly name: string;
  readonly kind: PointKind;
  readonly rule: GradeRule | null;
  readonly notch: Notch | null;
  readonly edgeToNext: Edge;
}

export type MarkingKind = 'internalLine' | 'cutout' | 'sewLine' | 'drillHole';

/** A graded path inside a piece. A drill hole has one point. */
export interface Marking {
  readonly id: string;
  readonly name: string;
  readonly kind: MarkingKind;
  readonly isClosed: boolean;
  readonly points: readonly Point[];
}

export interface Piece {
  readonly id: string;
  readonly name: string;
  readonly seamAllowanceMm: number | null;
  /** True when the outline is already the cut line. */
  readonly isAllowanceIncluded: boolean;
  readonly cutQuantity: number;
  readonly mirrored: boolean;
  readonly notes: string;
  readonly grainline: LineSegment | null;
  /** The outline, in order. It closes from the last point to the first. */
  readonly points: readonly Point[];
  readonly markings: readonly Marking[];
}

export type ChartColumn = 'bustMm' | 'waistMm' | 'hipMm' | 'backLengthMm';

export interface Size extends Readonly<Record<ChartColumn, number | null>> {
  readonly id: string;
  readonly name: string;
  readonly step: number;
}

/** The edges of one piece from one point to another, following the outline's point order. */
export interface OutlineRange {
  readonly pieceId: string;
  readonly fromPointId: string;
  readonly toPointId: string;
}

export interface SeamPair {
  readonly id: string;
  readonly name: string;
  readonly sideA: readonly OutlineRange[];
  readonly sideB: readonly OutlineRange[];
  /** The intended length of side B minus the length of side A. */
  readonly easeMm: number;
  readonly toleranceMm: number;
}

export type SpanKind = 'straight' | 'horizontal' | 'vertical' | 'outline';

export interface MeasurementSpan extends OutlineRange {
  readonly kind: SpanKind;
}

/** The sum of `spans` times `multiplier`. */
export interface Measurement {
  readonly id: string;
  readonly name: string;
  readonly spans: readonly MeasurementSpan[];
  readonly multiplier: number;
  readonly chartColumn: ChartColumn | null;
  readonly toleranceMm: number;
}

/** A style with all of its records. Immutable: an edit shares every unchanged record. */
export interface StyleTree {
  readonly style: Style;
  readonly pieces: readonly Piece[];
  /** Ascending by step. */
  readonly sizes: readonly Size[];
  readonly seamPairs: readonly SeamPair[];
  readonly measurements: readonly Measurement[];
}

export type CreateId = () => string;
