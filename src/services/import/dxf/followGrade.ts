import type { Position } from '@app-types/geometry';
import { indexSegments } from '@services/geometry/segmentIndex';
import { createSimilarityTransform } from '@services/geometry/similarity';
import { addVectors, interpolatePositions, subtractVectors } from '@services/geometry/vectors';
import type { GradedPolyline, Polyline } from '@services/polyline/types';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';

import { EXACT_GRADE_TOLERANCE_MM } from '../piece/buildPiece';

/** A line that follows the outline is an estimate, so a finer fit would only add points. */
const FOLLOWING_TOLERANCE_MM = 0.5;

/**
 * Completes the positions that a file gives for some vertices, by size index. Each other vertex
 * follows the chord between the given ones around it, or moves with the only one beside it.
 */
export function followGradedVertices(
  line: Polyline,
  givenPositionsBySize: readonly (readonly (Position | undefined)[])[],
): GradedPolyline {
  const positionsBySize = givenPositionsBySize.map((positions) =>
    completePositions(line, positions),
  );
  return { ...line, positionsBySize, toleranceMm: EXACT_GRADE_TOLERANCE_MM };
}

function completePositions(
  { vertices, isClosed }: Polyline,
  givenPositions: readonly (Position | undefined)[],
): Position[] {
  const positions = vertices.map((vertex, index) => givenPositions[index] ?? vertex);
  const givenIndexes = [...vertices.keys()].filter((index) => givenPositions[index]);
  if (givenIndexes.length === vertices.length) return positions;

  givenIndexes.forEach((startIndex, order) => {
    const endIndex = getCyclicItem(givenIndexes, order + 1);
    const followChord = createSimilarityTransform(
      { start: vertices[startIndex], end: vertices[endIndex] },
      { start: positions[startIndex], end: positions[endIndex] },
    );
    const isPastEnd = !isClosed && endIndex <= startIndex;
    for (const index of listCyclicIndexes(
      (startIndex + 1) % vertices.length,
      endIndex,
      vertices.length,
    )) {
      const anchorIndex = index > startIndex ? startIndex : endIndex;
      positions[index] = isPastEnd
        ? addVectors(
            vertices[index],
            subtractVectors(positions[anchorIndex], vertices[anchorIndex]),
          )
        : followChord(vertices[index]);
    }
  });
  return positions;
}

/** Moves each vertex of `line` as the nearest position of `outline` moves. */
export function followOutline(line: Polyline, outline: GradedPolyline): GradedPolyline {
  const projections = line.vertices.map(indexSegments(outline.vertices, true));
  const positionsBySize = outline.positionsBySize.map((positions) =>
    projections.map((projection, index) => {
      const { segmentIndex, fraction } = projection;
      const moved = interpolatePositions(
        positions[segmentIndex],
        getCyclicItem(positions, segmentIndex + 1),
        fraction,
      );
      return addVectors(line.vertices[index], subtractVectors(moved, projection));
    }),
  );
  return { ...line, positionsBySize, toleranceMm: FOLLOWING_TOLERANCE_MM };
}
