import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computeBounds, getBoundsCenter, getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { findScanlineCrossings } from '@services/geometry/polygons';
import { flattenOutline } from '@services/grading/outline';

/** Candidate heights for a label, as fractions of the piece's height. */
const CANDIDATE_FRACTIONS = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
const LABEL_HEIGHT_MM = 40;

interface LabelArea {
  readonly center: Position;
  readonly widthMm: number;
  readonly heightMm: number;
}

/** A wide rectangle near the middle of the piece that avoids its outline and its grainline. */
export function findLabelArea(piece: Piece, step: number): LabelArea {
  const { vertices } = flattenOutline(piece, step);
  const bounds = computeBounds(vertices);
  const center = getBoundsCenter(bounds);
  const heightMm = Math.min(LABEL_HEIGHT_MM, getHeightMm(bounds) / 3);
  const grainline = piece.grainline ? [piece.grainline.start, piece.grainline.end] : [];

  function listAreasAt(yMm: number): LabelArea[] {
    const crossingsMm = findScanlineCrossings(vertices, yMm);
    const obstaclesMm = [vertices, grainline]
      .flatMap((polygon) => [
        ...findScanlineCrossings(polygon, yMm - heightMm / 2),
        ...findScanlineCrossings(polygon, yMm + heightMm / 2),
        ...polygon
          .filter((vertex) => Math.abs(vertex.yMm - yMm) < heightMm / 2)
          .map((vertex) => vertex.xMm),
      ])
      .sort((first, second) => first - second);
    return obstaclesMm
      .slice(1)
      .map((rightMm, index) => ({
        center: { xMm: (obstaclesMm[index] + rightMm) / 2, yMm },
        widthMm: rightMm - obstaclesMm[index],
        heightMm,
      }))
      .filter((area) => crossingsMm.filter((xMm) => xMm > area.center.xMm).length % 2 === 1);
  }

  const transposedLines = [vertices, grainline].map((polygon) => polygon.map(transposePosition));

  /** A line can still run through an area from its left side to its right side. */
  function isCrossedLengthwise(area: LabelArea): boolean {
    return transposedLines.some((polygon) =>
      findScanlineCrossings(polygon, area.center.xMm).some(
        (yMm) => Math.abs(yMm - area.center.yMm) < heightMm / 2,
      ),
    );
  }

  function computeCost(area: LabelArea): number {
    return Math.abs(area.center.yMm - center.yMm) / 4 - area.widthMm;
  }

  const areas = CANDIDATE_FRACTIONS.flatMap((fraction) =>
    listAreasAt(bounds.minYMm + fraction * getHeightMm(bounds)),
  );
  const bestArea = areas
    .sort((first, second) => computeCost(first) - computeCost(second))
    .find((area) => !isCrossedLengthwise(area));
  return bestArea ?? { center, widthMm: getWidthMm(bounds), heightMm };
}

function transposePosition({ xMm, yMm }: Position): Position {
  return { xMm: yMm, yMm: xMm };
}
