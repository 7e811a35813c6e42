import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import type { PiecePlacement } from '@services/nest/layout';
import { listPointsWithoutRule } from '@services/records/lookup';
import { selectVisibleMarkers } from '@services/viewport/levelOfDetail';
import { toScreenPosition } from '@services/viewport/viewport';
import { colors } from '@theme/theme';

import { DOT_SPACING_PIXELS, placePoint } from '../nestScene';

interface Props {
  placements: readonly PiecePlacement[];
  viewport: Viewport;
}

const TRIANGLE_SPACING_PIXELS = 22;
/** More triangles than this would hide the outlines, so they are then spread out. */
const MAX_DENSE_TRIANGLE_COUNT = 24;
const SPARSE_TRIANGLE_SPACING_PIXELS = 80;

/** A triangle with an exclamation mark, relative to its center. */
const TRIANGLE_PATH_DATA = 'm0 -9 l9 15.5 h-18 z m0 5.5 v4 m0 3 v0.1';

/** Marks each point that has no rule: with a triangle where there is room, and else with a dot. */
export default function WarningMarkers({ placements, viewport }: Props): ReactElement | null {
  const dots = placements.flatMap((placement) => {
    const points = listPointsWithoutRule(placement.piece).map((point) =>
      placePoint(placement, point),
    );
    return selectVisibleMarkers(points, viewport, DOT_SPACING_PIXELS);
  });
  if (dots.length === 0) return null;

  const spacingPixels =
    dots.length > MAX_DENSE_TRIANGLE_COUNT
      ? SPARSE_TRIANGLE_SPACING_PIXELS
      : TRIANGLE_SPACING_PIXELS;
  const trianglePathData = selectVisibleMarkers(dots, viewport, spacingPixels)
    .map((point) => toScreenPosition(point, viewport))
    .map(({ x, y }) => `M${x} ${y} ${TRIANGLE_PATH_DATA}`)
    .join(' ');
  return (
    <>
      <PatternSpace viewport={viewport}>
        <PointDots
          positions={dots}
          pixelsPerMm={viewport.pixelsPerMm}
          radius={2.5}
          fill={colors.warningTint}
          stroke={colors.warning}
        />
      </PatternSpace>
      <Path
        testID="warning-markers"
        d={trianglePathData}
        fill={colors.warningTint}
        stroke={colors.warning}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
