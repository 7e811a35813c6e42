import {
  markShapeCorners,
  MAX_BACKWARD_STEP_MM,
  mergeRepeatedVertices,
  removeBackwardSteps,
  simplifyPolyline,
} from '@services/polyline/cleanPolyline';
import { fitCurves } from '@services/polyline/fitCurves';
import { insertNotches, insertValidationSamples } from '@services/polyline/insertVertices';
import { markFold } from '@services/polyline/markFolds';
import { createCorner } from '@services/polyline/samplePath';
import type { Polyline } from '@services/polyline/types';
import { MAX_COUNT } from '@services/validation/limits';
import { sumBy } from '@utils/arrays';

import { convertRetracedLines } from './retracedLines';
import type { SourcePiece } from '../types';

const SIMPLIFICATION_TOLERANCES_MM = [0.02, 0.05, 0.1, 0.2];
/** A line with fewer vertices may be a sparse spline, which straight segments would not follow. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 300;
const ON_FOLD_PATTERN = /\bon ?(the )?fold|^fold$/im;

/** Cleans the lines of `source`, and marks their corners, notches and folds on their vertices. */
export function normalizePiece(source: SourcePiece): SourcePiece {
  const piece = convertRetracedLines({ ...source, outline: mergeRepeatedVertices(source.outline) });
  const warnings = [...piece.warnings];
  const markings = [...piece.markings];

  let outline = removeBackwardSteps(piece.outline);
  if (outline.vertices.length < piece.outline.vertices.length) {
    warnings.push(`backward steps under ${MAX_BACKWARD_STEP_MM} mm were removed from the outline.`);
  }
  outline = insertNotches(normalizeLine(outline), piece.notches);

  for (const foldLine of piece.foldLines) {
    const foldedOutline = markFold(outline, foldLine);
    if (foldedOutline) {
      outline = foldedOutline;
      continue;
    }
    const vertices = [foldLine.start, foldLine.end].map(createCorner);
    markings.push({ kind: 'internalLine', vertices, isClosed: false });
    warnings.push('the mirror line is not on an edge, so it became an internal line, not a fold.');
  }
  if (piece.foldLines.length === 0 && ON_FOLD_PATTERN.test(piece.notes)) {
    warnings.push('the label says “on fold”, but the file marks no fold. Set it on that edge.');
  }

  return {
    ...piece,
    outline,
    markings: markings.map((marking) => ({
      kind: marking.kind,
      ...normalizeLine(mergeRepeatedVertices(marking)),
    })),
    warnings,
  };
}

function normalizeLine(polyline: Polyline): Polyline {
  return insertValidationSamples(markShapeCorners(polyline));
}

/** Reduces a normalized piece to the vertices that will be stored. */
export function fitPiece(piece: SourcePiece): SourcePiece {
  const fittedPiece = mapLines(piece, fitCurves);
  let result = fittedPiece;
  for (const toleranceMm of SIMPLIFICATION_TOLERANCES_MM) {
    const vertexCount = sumBy(listLines(result), (line) => line.vertices.length);
    if (vertexCount <= MAX_COUNT.curvePointsPerPiece || !listLines(fittedPiece).some(isDense))
      break;
    result = {
      ...mapLines(fittedPiece, (line) =>
        isDense(line) ? simplifyPolyline(line, toleranceMm) : line,
      ),
      warnings: [...piece.warnings, `very dense lines were thinned, within ${toleranceMm} mm.`],
    };
  }
  return result;
}

function isDense({ vertices }: Polyline): boolean {
  return vertices.length >= MIN_SIMPLIFIED_VERTEX_COUNT;
}

/** The outline, then the markings. */
export function listLines({ outline, markings }: SourcePiece): Polyline[] {
  return [outline, ...markings];
}

function mapLines(piece: SourcePiece, mapLine: (line: Polyline) => Polyline): SourcePiece {
  return {
    ...piece,
    outline: mapLine(piece.outline),
    markings: piece.markings.map((marking) => ({ ...mapLine(marking), kind: marking.kind })),
  };
}
