import { memo, type ReactElement } from 'react';

import type { Piece, Size } from '@app-types/style';
import { listNestSteps } from '@services/grading/steps';
import { layOutNest } from '@services/nest/layout';
import { selectDistinctSteps } from '@services/viewport/levelOfDetail';
import { runTaskSync } from '@utils/task';

import NestedOutlines from './NestedOutlines';
import PatternSpace from './PatternSpace';
import StaticCanvas from './StaticCanvas';

export const MAX_PREVIEW_PIECE_COUNT = 5;

interface Props {
  pieces: readonly Piece[];
  sizes: readonly Size[];
  height: number;
}

/** A small drawing of the first pieces, side by side, with their sizes nested. */
export default memo(function NestPreview({ pieces, sizes, height }: Props): ReactElement {
  const steps = selectDistinctSteps(listNestSteps(sizes), height);
  const nestLayout = runTaskSync(
    layOutNest(pieces.slice(0, MAX_PREVIEW_PIECE_COUNT), steps, 'sew'),
  );
  return (
    <StaticCanvas
      contentBounds={nestLayout.bounds}
      padding={Math.min(12, height / 9)}
      style={{ height }}
      renderContent={(viewport) =>
        nestLayout.placements.map(({ piece, translation }) => (
          <PatternSpace key={piece.id} viewport={viewport} translation={translation}>
            <NestedOutlines
              piece={piece}
              steps={steps}
              pixelsPerMm={viewport.pixelsPerMm}
              strokeWidth={0.7}
            />
          </PatternSpace>
        ))
      }
    />
  );
});
