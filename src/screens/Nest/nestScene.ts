import type { Bounds, Position } from '@app-types/geometry';
import type { Point } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import {
  doBoundsOverlap,
  expandBounds,
  getHeightMm,
  getWidthMm,
  mergeBounds,
  translateBounds,
} from '@services/geometry/bounds';
import { addVectors, ORIGIN, subtractVectors } from '@services/geometry/vectors';
import { gradePoint } from '@services/grading/gradePiece';
import type { PiecePlacement } from '@services/nest/layout';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { listPiecePoints } from '@services/records/lookup';
import { getTouchRadiusMm } from '@services/viewport/hitTesting';
import { computeVisibleBounds } from '@services/viewport/viewport';

import { getOutermostLineKind, type LineMode } from './nestViewStore';

/** Below this scale, all pieces are drawn without point dots, notches, markings and grainlines. */
export const MIN_DETAILED_PIXELS_PER_MM = 0.2;
export const DOT_SPACING_PIXELS = 9;

/** A point with its base position in nest coordinates. */
export interface PlacedPoint extends Position {
  readonly placement: PiecePlacement;
  readonly point: Point;
}

/** Everything that the nest canvas draws. */
export interface NestScene {
  readonly placements: readonly PiecePlacement[];
  readonly visibleSteps: readonly number[];
  readonly lineMode: LineMode;
  readonly selection?: PlacedPoint;
  readonly stack?: PlacedPoint;
}

export function placePoint(placement: PiecePlacement, point: Point): PlacedPoint {
  return { placement, point, ...addVectors(point, placement.translation) };
}

export function listPlacedPoints(placements: readonly PiecePlacement[]): PlacedPoint[] {
  return placements.flatMap((placement) =>
    listPiecePoints(placement.piece).map((point) => placePoint(placement, point)),
  );
}

export function findPlacedPoint(
  placements: readonly PiecePlacement[],
  pointId: string | undefined,
): PlacedPoint | undefined {
  if (pointId === undefined) return undefined;
  for (const placement of placements) {
    const point = listPiecePoints(placement.piece).find(({ id }) => id === pointId);
    if (point) return placePoint(placement, point);
  }
  return undefined;
}

/** The stacked piece is always included, because stacking moves sizes outside its bounds. */
export function listVisiblePlacements(
  { placements, stack }: NestScene,
  viewport: Viewport,
): PiecePlacement[] {
  const visibleBounds = expandBounds(computeVisibleBounds(viewport), getTouchRadiusMm(viewport));
  return placements.filter(
    (placement) =>
      placement === stack?.placement || doBoundsOverlap(placement.bounds, visibleBounds),
  );
}

/** The longer side of a piece on screen. */
export function getPlacementSizePixels({ bounds }: PiecePlacement, viewport: Viewport): number {
  return Math.max(getWidthMm(bounds), getHeightMm(bounds)) * viewport.pixelsPerMm;
}

/** The translation that brings the stack point at `step` onto its base position. */
export function getStackOffset(
  { stack }: NestScene,
  placement: PiecePlacement,
  step: number,
): Position {
  return stack?.placement === placement
    ? subtractVectors(stack.point, gradePoint(stack.point, step))
    : ORIGIN;
}

export function computeSceneBounds(scene: NestScene): Bounds {
  const { placements, visibleSteps, lineMode, stack } = scene;
  const placedBounds = placements.map((placement) => placement.bounds);
  if (!stack) return mergeBounds(placedBounds);

  const { piece, translation } = stack.placement;
  const stackedBounds = visibleSteps.map((step) =>
    translateBounds(
      computePieceBounds(piece, [step], getOutermostLineKind(lineMode)),
      addVectors(translation, getStackOffset(scene, stack.placement, step)),
    ),
  );
  return mergeBounds([...placedBounds, ...stackedBounds]);
}
