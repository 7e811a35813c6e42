import type { Position } from '@app-types/geometry';
import { addVectors } from '@services/geometry/vectors';
import { matchSizes } from '@services/polyline/matchSizes';
import { doDirectionsAgree } from '@services/polyline/measurePolyline';
import type { GradedPolyline, Polyline, Vertex } from '@services/polyline/types';

import { followGradedVertices } from './followGrade';

/** One size of one line of a nest. */
export interface NestLine {
  /** As the file gives it, with any repeated vertices. */
  readonly fileLine: Polyline;
  readonly normalizedLine: Polyline;
  /** Aligns this size with the sample size. */
  readonly translation: Position;
}

/** Two samplings of one curve differ by about this much, so a finer fit would only add points. */
const RESAMPLED_TOLERANCE_MM = 0.15;

/** Grades `line`, the stored form of `sample`, by vertex index where all `sizes` allow it. */
export function matchNestLine(
  line: Polyline,
  sample: NestLine,
  sizes: readonly NestLine[],
): GradedPolyline {
  const hasFileIndexes = line.vertices.some(({ fileIndex }) => fileIndex !== undefined);
  const gradedLine =
    hasFileIndexes && sizes.every((size) => hasSameVertexOrder(sample, size))
      ? followGradedVertices(
          line,
          sizes.map(({ fileLine }) =>
            line.vertices.map(({ fileIndex }) =>
              fileIndex === undefined ? undefined : fileLine.vertices[fileIndex],
            ),
          ),
        )
      : matchSizes(
          line,
          sizes.map((size) => (size === sample ? line : size.normalizedLine)),
          RESAMPLED_TOLERANCE_MM,
        );
  const positionsBySize = gradedLine.positionsBySize.map((positions, sizeIndex) =>
    positions.map((position) => addVectors(position, sizes[sizeIndex].translation)),
  );
  return { ...gradedLine, positionsBySize };
}

function hasSameVertexOrder(sample: NestLine, size: NestLine): boolean {
  function hasSameIndexes(isIncluded: (vertex: Vertex) => boolean | undefined): boolean {
    const [sampleVertices, sizeVertices] = [sample, size].map(({ normalizedLine }) =>
      normalizedLine.vertices.filter(isIncluded),
    );
    return (
      sampleVertices.length === sizeVertices.length &&
      sampleVertices.every(
        ({ fileIndex }, index) =>
          fileIndex !== undefined && fileIndex === sizeVertices[index].fileIndex,
      )
    );
  }

  if (size === sample) return true;
  const sampleVertices = sample.fileLine.vertices;
  const sizeVertices = size.fileLine.vertices;
  // AccuMark writes point markers and notches in the sample size only.
  const hasMarkers = sizeVertices.some(({ isCorner }) => !isCorner);
  const hasNotches = size.normalizedLine.vertices.some(({ hasNotch }) => hasNotch);
  return (
    sampleVertices.length === sizeVertices.length &&
    hasSameIndexes(({ fileIndex }) => fileIndex !== undefined) &&
    (!hasMarkers ||
      sizeVertices.every(({ isCorner }, index) => isCorner === sampleVertices[index].isCorner)) &&
    (!hasNotches || hasSameIndexes(({ hasNotch }) => hasNotch)) &&
    doDirectionsAgree(sampleVertices, sizeVertices)
  );
}
