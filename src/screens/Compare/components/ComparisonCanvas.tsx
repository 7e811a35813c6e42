import { type ReactElement, type Ref, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { NameMatch, StyleChange, StyleComparison } from '@app-types/comparison';
import type { Piece } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import ZoomableCanvas, { type CanvasHandle } from '@components/pattern/ZoomableCanvas';
import {
  type ComparedSteps,
  computeComparedBounds,
  locateComparedPoint,
} from '@services/compare/comparedOutlines';
import { formatCompoundPathData, formatPathData } from '@services/geometry/pathData';
import { drawPiece } from '@services/nest/pieceDrawing';
import { selectVisibleMarkers } from '@services/viewport/levelOfDetail';
import { colors } from '@theme/theme';

import ComparisonLegend from './ComparisonLegend';
import { VERSION_STROKES, type VersionStroke } from './versionStrokes';

interface Props {
  ref: Ref<CanvasHandle>;
  comparison: StyleComparison;
  pieceMatch: NameMatch<Piece>;
  steps: ComparedSteps;
  selectedChange?: StyleChange;
}

interface VersionOutlineProps {
  piece: Piece;
  step: number;
  stroke: VersionStroke;
  pixelsPerMm: number;
}

const DOT_SPACING_PIXELS = 12;
/** Centers the fitted piece, below the legend. */
const CANVAS_INSETS = { top: 34, left: 60 };

/** One piece of both styles, overlaid in its own coordinates, with a dot on each changed point. */
export default function ComparisonCanvas({
  ref,
  comparison,
  pieceMatch,
  steps,
  selectedChange,
}: Props): ReactElement {
  const pointMatches = useMemo(
    () =>
      comparison.changes
        .filter((change) => change.pieceMatch === pieceMatch)
        .flatMap((change) => change.pointMatch ?? []),
    [comparison, pieceMatch],
  );
  const changedPositions = pointMatches.flatMap((match) =>
    locateComparedPoint(match, steps).slice(-1),
  );
  const selectedMatch = selectedChange?.pointMatch;

  function renderOutlines(viewport: Viewport): ReactElement {
    const { pixelsPerMm } = viewport;
    return (
      <PatternSpace viewport={viewport}>
        {(['after', 'before'] as const).map(
          (version) =>
            pieceMatch[version] && (
              <VersionOutline
                key={version}
                piece={pieceMatch[version]}
                step={steps[version]}
                stroke={VERSION_STROKES[version]}
                pixelsPerMm={pixelsPerMm}
              />
            ),
        )}
        <PointDots
          positions={selectedMatch ? locateComparedPoint(selectedMatch, steps) : []}
          pixelsPerMm={pixelsPerMm}
          radius={11}
          fill={colors.selectionHalo}
          stroke="none"
        />
        <PointDots
          positions={selectVisibleMarkers(changedPositions, viewport, DOT_SPACING_PIXELS)}
          pixelsPerMm={pixelsPerMm}
        />
      </PatternSpace>
    );
  }

  return (
    <ZoomableCanvas
      ref={ref}
      label={`${pieceMatch.name} in both styles`}
      contentBounds={computeComparedBounds(pieceMatch, steps)}
      insets={CANVAS_INSETS}
      hasScaleBar
      renderContent={renderOutlines}
    >
      <ComparisonLegend comparison={comparison} steps={steps} />
    </ZoomableCanvas>
  );
}

function VersionOutline({ piece, step, stroke, pixelsPerMm }: VersionOutlineProps): ReactElement {
  const { boundary, notches, markings } = drawPiece(piece, step, 'sew');
  const detailPaths = [...notches, ...markings.flatMap(({ paths }) => paths)];
  const strokeDasharray = stroke.dashPattern?.map((length) => length / pixelsPerMm);
  return (
    <>
      <Path
        testID="compared-outline"
        d={formatPathData(boundary)}
        fill={stroke.fill}
        stroke={stroke.color}
        strokeWidth={stroke.width / pixelsPerMm}
        strokeDasharray={strokeDasharray}
      />
      {detailPaths.length > 0 && (
        <Path
          d={formatCompoundPathData(detailPaths)}
          stroke={stroke.color}
          strokeWidth={1 / pixelsPerMm}
          strokeDasharray={strokeDasharray}
        />
      )}
    </>
  );
}
