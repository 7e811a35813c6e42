import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import type { Piece } from '@app-types/style';
import type { ScreenPosition, Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import { isInsideBounds } from '@services/geometry/bounds';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { createOpenPath } from '@services/geometry/paths';
import { listPiecePoints } from '@services/records/lookup';
import { selectVisibleMarkers } from '@services/viewport/levelOfDetail';
import { computeVisibleBounds, toScreenPosition } from '@services/viewport/viewport';
import { fontFamilies } from '@theme/fonts';
import { colors } from '@theme/theme';

import NotchMarkers from './NotchMarkers';
import type { ActiveDrag } from '../../hooks/usePieceDrag';

interface Props {
  piece: Piece;
  viewport: Viewport;
  selectedPointId: string | undefined;
  activeDrag: ActiveDrag | null;
}

interface PointNumberProps {
  position: ScreenPosition;
  number: number;
  isSelected: boolean;
}

const NUMBER_RADIUS = 9;
/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_OFFSET_FRACTION = 0.36;
/** When fewer of the points have room for a number, the numbers would hide the outline. */
const MIN_NUMBERED_FRACTION = 0.6;
const DOT_SPACING_PIXELS = 8;

/** The handles of the drawing. A point shows its number where there is room, and when selected. */
export default function EditorMarkers({
  piece,
  viewport,
  selectedPointId,
  activeDrag,
}: Props): ReactElement {
  const { pixelsPerMm } = viewport;
  const visibleBounds = computeVisibleBounds(viewport);

  const allPoints = listPiecePoints(piece);
  const selectedPoints = allPoints.filter(({ id }) => id === selectedPointId);
  const visiblePoints = piece.points.filter((point) => isInsideBounds(point, visibleBounds));
  const spacedPoints = selectVisibleMarkers(
    [...selectedPoints, ...piece.points],
    viewport,
    2 * NUMBER_RADIUS + 1,
  );
  const isCrowded = spacedPoints.length < MIN_NUMBERED_FRACTION * visiblePoints.length;
  const numberedPoints = (isCrowded ? selectedPoints : spacedPoints).filter((point) =>
    piece.points.includes(point),
  );
  const curvePoints = piece.points.flatMap((point) => point.edgeToNext.curvePoints);
  const guides =
    activeDrag?.alignedAnchors.map((anchor) => createOpenPath(anchor, activeDrag.position)) ?? [];

  return (
    <>
      <PatternSpace viewport={viewport}>
        <NotchMarkers piece={piece} pixelsPerMm={pixelsPerMm} />
        {guides.length > 0 && (
          <Path
            d={formatCompoundPathData(guides)}
            stroke={colors.rose}
            strokeWidth={1.2 / pixelsPerMm}
            strokeDasharray={[4 / pixelsPerMm, 4 / pixelsPerMm]}
          />
        )}
        <PointDots
          positions={activeDrag ? [activeDrag.position] : selectedPoints}
          pixelsPerMm={pixelsPerMm}
          radius={17}
          fill={colors.selectionHalo}
          stroke="none"
        />
        <PointDots
          positions={selectVisibleMarkers(curvePoints, viewport, DOT_SPACING_PIXELS)}
          pixelsPerMm={pixelsPerMm}
          radius={3}
          fill={colors.primary}
          stroke={colors.card}
        />
        <PointDots
          positions={selectVisibleMarkers(allPoints, viewport, DOT_SPACING_PIXELS)}
          pixelsPerMm={pixelsPerMm}
          radius={3}
          stroke={colors.primary}
        />
      </PatternSpace>
      {numberedPoints.map((point) => (
        <PointNumber
          key={point.id}
          position={toScreenPosition(point, viewport)}
          number={piece.points.indexOf(point) + 1}
          isSelected={point.id === selectedPointId}
        />
      ))}
    </>
  );
}

function PointNumber({ position: { x, y }, number, isSelected }: PointNumberProps): ReactElement {
  const fontSize = number < 100 ? 10 : 7.5;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={NUMBER_RADIUS}
        fill={isSelected ? colors.primary : colors.card}
        stroke={colors.primary}
        strokeWidth={1.25}
      />
      <Text
        x={x}
        y={y + BASELINE_OFFSET_FRACTION * fontSize}
        textAnchor="middle"
        fontFamily={fontFamilies.bold}
        fontSize={fontSize}
        fill={isSelected ? colors.onSolid : colors.primary}
      >
        {number}
      </Text>
    </G>
  );
}
