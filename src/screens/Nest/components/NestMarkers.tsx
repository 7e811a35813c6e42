import type { ReactElement } from 'react';

import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import PointTrail from '@components/pattern/PointTrail';
import { addVectors } from '@services/geometry/vectors';
import { gradePoint } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { selectVisibleMarkers } from '@services/viewport/levelOfDetail';

import {
  DOT_SPACING_PIXELS,
  getStackOffset,
  listPlacedPoints,
  listVisiblePlacements,
  MIN_DETAILED_PIXELS_PER_MM,
  type NestScene,
} from '../nestScene';
import PieceName from './PieceName';
import WarningMarkers from './WarningMarkers';

interface Props {
  scene: NestScene;
  viewport: Viewport;
}

const MIN_LARGE_DOT_PIXELS_PER_MM = 0.5;

/** Piece names, point dots, missing-rule warnings and the selection, where there is room for them. */
export default function NestMarkers({ scene, viewport }: Props): ReactElement {
  const { selection, visibleSteps } = scene;
  const { pixelsPerMm } = viewport;
  const placements = listVisiblePlacements(scene, viewport);
  const hasDots = visibleSteps.includes(BASE_STEP) && pixelsPerMm >= MIN_DETAILED_PIXELS_PER_MM;
  const dots = hasDots
    ? placements.flatMap((placement) =>
        selectVisibleMarkers(listPlacedPoints([placement]), viewport, DOT_SPACING_PIXELS),
      )
    : [];

  return (
    <>
      {scene.placements.length > 1 &&
        placements.map((placement) => (
          <PieceName key={placement.piece.id} placement={placement} viewport={viewport} />
        ))}
      <PatternSpace viewport={viewport}>
        <PointDots
          positions={dots}
          pixelsPerMm={pixelsPerMm}
          radius={pixelsPerMm < MIN_LARGE_DOT_PIXELS_PER_MM ? 2 : 3.5}
        />
      </PatternSpace>
      <WarningMarkers placements={placements} viewport={viewport} />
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
