import type { Position } from '@app-types/geometry';
import type { Piece, Point, StyleTree } from '@app-types/style';
import {
  createPiece,
  createPoint,
  createSize,
  createStyleTree,
  STRAIGHT_EDGE,
} from '@services/records/factories';
import { MAX_COUNT } from '@services/validation/limits';
import { formatLetterName } from '@services/validation/names';
import { roundToDecimals } from '@utils/numbers';

interface GeneratedStyleOptions {
  readonly name: string;
  readonly pieceCount: number;
  readonly pointCount: number;
  readonly sizeCount: number;
  readonly curvePointsPerEdge: number;
}

const GROWTH_PER_STEP = { x: 0.02, y: 0.012 };
const POINTS_PER_NOTCH = 40;

/** The app's limits: 60 pieces of 200 points in 30 sizes, under a name of 80 characters. */
export function createLimitsStyle(): StyleTree {
  return generateStyle({
    name: 'Paneled ball gown with godets, petal overskirt and detachable train for the tour',
    pieceCount: MAX_COUNT.piecesPerStyle,
    pointCount: MAX_COUNT.pointsPerPiece,
    sizeCount: MAX_COUNT.sizesPerStyle,
    curvePointsPerEdge: 0,
  });
}

/** Like a CAD import: 30 pieces of 24 points and 192 curve points, in 14 sizes. */
export function createLargeCurvedStyle(): StyleTree {
  return generateStyle({
    name: 'Large curved',
    pieceCount: 30,
    pointCount: 24,
    sizeCount: 14,
    curvePointsPerEdge: 8,
  });
}

/** A deterministic style that passes the audit. Each piece is a different lobed shape. */
export function generateStyle(options: GeneratedStyleOptions): StyleTree {
  const lowestStep = -Math.floor((options.sizeCount - 1) / 2);
  return {
    ...createStyleTree('generated', options.name, new Date().toISOString()),
    pieces: Array.from({ length: options.pieceCount }, (_, index) => generatePiece(index, options)),
    sizes: Array.from({ length: options.sizeCount }, (_, index) =>
      createSize({
        id: `size-${index}`,
        name: String(20 + 2 * index),
        step: lowestStep + index,
        bustMm: 620 + 25 * index,
        waistMm: 480 + 25 * index,
        hipMm: 680 + 25 * index,
        backLengthMm: 340 + 5 * index,
      }),
    ),
  };
}

function generatePiece(
  pieceIndex: number,
  { pointCount, curvePointsPerEdge }: GeneratedStyleOptions,
): Piece {
  function getPosition(pointIndex: number): Position {
    const angle = (2 * Math.PI * pointIndex) / pointCount;
    const radiusMm =
      200 +
      45 * Math.sin((2 + (pieceIndex % 5)) * angle + pieceIndex) +
      10 * Math.sin(9 * angle + 2 * pieceIndex);
    return {
      xMm: roundToDecimals(radiusMm * Math.cos(angle), 2),
      yMm: roundToDecimals(1.4 * radiusMm * Math.sin(angle), 2),
    };
  }

  function generatePoint(pointIndex: number): Point {
    const id = `point-${pieceIndex}-${pointIndex}`;
    const position = getPosition(pointIndex);
    const curvePoints = Array.from({ length: curvePointsPerEdge }, (_, index) =>
      getPosition(pointIndex + (index + 1) / (curvePointsPerEdge + 1)),
    );
    return createPoint({
      id,
      name: formatLetterName(pointIndex),
      ...position,
      edgeToNext: { ...STRAIGHT_EDGE, curvePoints },
      notch:
        pointIndex % POINTS_PER_NOTCH === 0
          ? { id: `${id}-notch`, type: 'single', label: null }
          : null,
      rule: {
        id: `${id}-rule`,
        name: `Growth ${pointIndex + 1}`,
        dxPerStepMm: roundToDecimals(position.xMm * GROWTH_PER_STEP.x, 2),
        dyPerStepMm: roundToDecimals(position.yMm * GROWTH_PER_STEP.y, 2),
        breaks: [],
        rationale: 'Grows in proportion from the center of the panel.',
      },
    });
  }

  return createPiece({
    id: `piece-${pieceIndex}`,
    name: `Panel ${pieceIndex + 1}`,
    seamAllowanceMm: 10,
    points: Array.from({ length: pointCount }, (_, index) => generatePoint(index)),
  });
}
