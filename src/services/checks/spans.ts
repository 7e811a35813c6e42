import type { LineSegment, Path, Position } from '@app-types/geometry';
import type { MeasurementSpan, OutlineRange, Piece, SpanKind } from '@app-types/style';
import { createOpenPath } from '@services/geometry/paths';
import { computeDistanceMm } from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { findPointIndex } from '@services/records/lookup';

import { computeRangeLengthMm, drawRange } from './outlineRanges';

interface SpanDrawing {
  /** The lines whose length is measured. */
  readonly paths: readonly Path[];
  /** From the end of a horizontal or vertical line to the span's second point. */
  readonly extensionPaths: readonly Path[];
  readonly endPositions: readonly Position[];
}

/** A span along the outline takes the shorter of the two directions between the ends of `range`. */
export function createSpan(piece: Piece, range: OutlineRange, kind: SpanKind): MeasurementSpan {
  const span = { ...range, kind };
  const reversedSpan = reverseSpan(span);
  const isReversedShorter =
    computeSpanLengthMm(piece, reversedSpan, BASE_STEP) <
    computeSpanLengthMm(piece, span, BASE_STEP);
  return isReversedShorter ? reversedSpan : span;
}

/** Swaps the ends, so that a span along the outline covers the rest of the outline. */
export function reverseSpan(span: MeasurementSpan): MeasurementSpan {
  return { ...span, fromPointId: span.toPointId, toPointId: span.fromPointId };
}

export function computeSpanLengthMm(piece: Piece, span: MeasurementSpan, step: number): number {
  if (span.kind === 'outline') return computeRangeLengthMm(piece, span, step);
  const chord = getSpanChord(piece, span, step);
  return computeDistanceMm(chord.start, projectChordEnd(chord, span.kind));
}

/** The span in the base size. */
export function drawSpan(piece: Piece, span: MeasurementSpan): SpanDrawing {
  const chord = getSpanChord(piece, span, BASE_STEP);
  const endPositions = [chord.start, chord.end];
  if (span.kind === 'outline') {
    return { paths: drawRange(piece, span, BASE_STEP), extensionPaths: [], endPositions };
  }
  const projectedEnd = projectChordEnd(chord, span.kind);
  return {
    paths: [createOpenPath(chord.start, projectedEnd)],
    extensionPaths: [createOpenPath(projectedEnd, chord.end)],
    endPositions,
  };
}

function getSpanChord(piece: Piece, span: MeasurementSpan, step: number): LineSegment {
  const { points } = gradePiece(piece, step).outline;
  return {
    start: points[findPointIndex(piece, span.fromPointId)],
    end: points[findPointIndex(piece, span.toPointId)],
  };
}

function projectChordEnd({ start, end }: LineSegment, kind: SpanKind): Position {
  if (kind === 'horizontal') return { xMm: end.xMm, yMm: start.yMm };
  if (kind === 'vertical') return { xMm: start.xMm, yMm: end.yMm };
  return end;
}
