import type { ReactElement } from 'react';

import type { Viewport } from '@app-types/viewport';
import NestedOutlines from '@components/pattern/NestedOutlines';
import PatternSpace from '@components/pattern/PatternSpace';
import PieceAnnotations from '@components/pattern/PieceAnnotations';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { selectDistinctSteps } from '@services/viewport/levelOfDetail';

import {
  getPlacementSizePixels,
  getStackOffset,
  listVisiblePlacements,
  MIN_DETAILED_PIXELS_PER_MM,
  type NestScene,
} from '../nestScene';
import { getOutermostLineKind } from '../nestViewStore';

interface Props {
  scene: NestScene;
  viewport: Viewport;
}

/** A piece smaller than this on screen gets thinner lines, so that its sizes stay apart. */
const MIN_FULL_STROKE_PIXELS = 260;

/** The pieces that are in view, at the detail that their size on screen can show. */
export default function NestPieces({ scene, viewport }: Props): ReactElement[] {
  const { pixelsPerMm } = viewport;
  const isDetailed = pixelsPerMm >= MIN_DETAILED_PIXELS_PER_MM;
  return listVisiblePlacements(scene, viewport).map((placement) => {
    const { piece, translation } = placement;
    const sizePixels = getPlacementSizePixels(placement, viewport);
    const outlineProps = {
      piece,
      pixelsPerMm,
      steps: selectDistinctSteps(scene.visibleSteps, sizePixels),
      strokeWidth: sizePixels >= MIN_FULL_STROKE_PIXELS ? 1.2 : 0.8,
      getTranslation: (step: number) => getStackOffset(scene, placement, step),
    };
    return (
      <PatternSpace key={piece.id} viewport={viewport} translation={translation}>
        <NestedOutlines
          {...outlineProps}
          lineKind={getOutermostLineKind(scene.lineMode)}
          isDetailed={isDetailed}
        />
        {scene.lineMode === 'both' && hasSeparateCutLine(piece) && (
          <NestedOutlines {...outlineProps} isSecondary />
        )}
        {isDetailed && <PieceAnnotations piece={piece} pixelsPerMm={pixelsPerMm} />}
      </PatternSpace>
    );
  });
}
