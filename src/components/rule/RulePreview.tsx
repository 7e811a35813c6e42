import { type ReactElement, useMemo } from 'react';

import type { Movement } from '@app-types/style';
import NestedOutlines from '@components/pattern/NestedOutlines';
import PatternSpace from '@components/pattern/PatternSpace';
import PointTrail from '@components/pattern/PointTrail';
import StaticCanvas from '@components/pattern/StaticCanvas';
import { useStyleTree } from '@hooks/useStyleTree';
import { updatePoint } from '@services/editing/treeUpdates';
import { computeBounds, expandBounds } from '@services/geometry/bounds';
import { gradePoint } from '@services/grading/gradePiece';
import { listNestSteps } from '@services/grading/steps';
import type { LocatedPoint } from '@services/records/lookup';

type Props = LocatedPoint & Movement;

const CONTEXT_MARGIN_MM = 40;
/** Shown until the style has sizes of its own. */
const SAMPLE_STEPS = [-2, -1, 0, 1, 2];

/** The nest around a point, as it would be with a movement that is not saved yet. */
export default function RulePreview({
  piece,
  point,
  dxPerStepMm,
  dyPerStepMm,
  breaks,
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const steps = sizes.length > 1 ? listNestSteps(sizes) : SAMPLE_STEPS;
  const previewPoint = useMemo(
    () => ({
      ...point,
      rule: { id: '', name: '', rationale: '', dxPerStepMm, dyPerStepMm, breaks },
    }),
    [point, dxPerStepMm, dyPerStepMm, breaks],
  );
  const previewPiece = useMemo(
    () => updatePoint(piece, previewPoint.id, () => previewPoint),
    [piece, previewPoint],
  );
  const trailBounds = computeBounds(steps.map((step) => gradePoint(previewPoint, step)));

  return (
    <StaticCanvas
      label={`${point.name} in every size`}
      hasGrid
      padding={0}
      contentBounds={expandBounds(trailBounds, CONTEXT_MARGIN_MM)}
      renderContent={(viewport) => (
        <PatternSpace viewport={viewport}>
          <NestedOutlines piece={previewPiece} steps={steps} pixelsPerMm={viewport.pixelsPerMm} />
          <PointTrail
            steps={steps}
            getPosition={(step) => gradePoint(previewPoint, step)}
            pixelsPerMm={viewport.pixelsPerMm}
          />
        </PatternSpace>
      )}
    />
  );
}
