import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import PointTrail from '@components/pattern/PointTrail';
import { isInsideBounds } from '@services/geometry/bounds';
import { addVectors } from '@services/geometry/vectors';
import { gradePoint } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { listPointsWithoutRule } from '@services/records/lookup';
import { selectSpacedItems } from '@services/viewport/levelOfDetail';
import { computeVisibleBounds, toScreenPosition } from '@services/viewport/viewport';
import { colors } from '@theme/theme';

import {
  getPlacementSizePixels,
  getStackOffset,
  listPlacedPoints,
  listVisiblePlacements,
  type NestScene,
  type PlacedPoint,
  placePoint,
} from '../nestScene';
import PieceName from './PieceName';

interface Props {
  scene: NestScene;
  viewport: Viewport;
}

const MIN_MARKED_PIXELS = 90;
const MIN_LARGE_DOT_PIXELS_PER_MM = 0.5;
const DOT_SPACING_PIXELS = 9;
const WARNING_SPACING_PIXELS = 18;

/** A triangle with an exclamation mark, relative to its center. */
const WARNING_PATH_DATA = 'm0 -9 l9 15.5 h-18 z m0 5.5 v4 m0 3 v0.1';

/** Piece names, point dots, missing-rule warnings and the selection, where there is room for them. */
export default function NestMarkers({ scene, viewport }: Props): ReactElement {
  const { selection, visibleSteps } = scene;
  const { pixelsPerMm } = viewport;
  const visibleBounds = computeVisibleBounds(viewport);
  const placements = listVisiblePlacements(scene, viewport);
  const markedPlacements = placements.filter(
    (placement) => getPlacementSizePixels(placement, viewport) >= MIN_MARKED_PIXELS,
  );

  function selectMarkers(points: readonly PlacedPoint[], spacingPixels: number): PlacedPoint[] {
    return selectSpacedItems(
      points.filter((point) => isInsideBounds(point, visibleBounds)),
      spacingPixels / pixelsPerMm,
    );
  }

  const dots = visibleSteps.includes(BASE_STEP)
    ? markedPlacements.flatMap((placement) =>
        selectMarkers(listPlacedPoints([placement]), DOT_SPACING_PIXELS),
      )
    : [];
  const warningPathData = placements
    .flatMap((placement) =>
      selectMarkers(
        listPointsWithoutRule(placement.piece).map((point) => placePoint(placement, point)),
        WARNING_SPACING_PIXELS,
      ),
    )
    .map((point) => toScreenPosition(point, viewport))
    .map(({ x, y }) => `M${x} ${y} ${WARNING_PATH_DATA}`)
    .join(' ');

  return (
    <>
      {scene.placements.length > 1 &&
        markedPlacements.map((placement) => (
          <PieceName key={placement.piece.id} placement={placement} viewport={viewport} />
        ))}
      <PatternSpace viewport={viewport}>
        <PointDots
          positions={dots}
          pixelsPerMm={pixelsPerMm}
          radius={pixelsPerMm < MIN_LARGE_DOT_PIXELS_PER_MM ? 2 : 3.5}
        />
      </PatternSpace>
      {warningPathData !== '' && (
        <Path
          testID="warning-markers"
          d={warningPathData}
          fill={colors.warningTint}
          stroke={colors.warning}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {selection && (
        <PatternSpace viewport={viewport} translation={selection.placement.translation}>
          <PointTrail
            steps={visibleSteps}
            getPosition={(step) =>
              addVectors(
                gradePoint(selection.point, step),
                getStackOffset(scene, selection.placement, step),
              )
            }
            pixelsPerMm={pixelsPerMm}
          />
        </PatternSpace>
      )}
    </>
  );
}
