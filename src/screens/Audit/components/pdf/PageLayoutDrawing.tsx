import { memo, type ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import StaticCanvas from '@components/pattern/StaticCanvas';
import { createRectanglePath } from '@services/export/pdf/graphics/rectangles';
import type { Placement } from '@services/export/pdf/layout/arrangement';
import type { PageLayout } from '@services/export/pdf/layout/pageLayout';
import type { LineRole } from '@services/export/pdf/layout/sizeArtwork';
import { formatTileName, type Tile } from '@services/export/pdf/layout/tiles';
import { getHeightMm, getTopLeft, getWidthMm } from '@services/geometry/bounds';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { BASE_STEP, sortForDrawing } from '@services/grading/steps';
import { formatScreenPathData, selectDistinctSteps } from '@services/viewport/levelOfDetail';
import { toScreenPosition } from '@services/viewport/viewport';
import { fontFamilies } from '@theme/fonts';
import { getSizeColor } from '@theme/sizePalette';
import { colors } from '@theme/theme';
import { formatCount } from '@utils/text';

const VISIBLE_ROLES: readonly LineRole[] = ['boundary', 'sewLine', 'dart'];
const MIN_NAMED_TILE_WIDTH = 22;
const TILE_NAME_FONT_SIZE = 8;

interface Props {
  layout: PageLayout;
}

/** The pages of `layout` as they lie when joined, with the pieces on them. */
export default memo(function PageLayoutDrawing({ layout }: Props): ReactElement {
  const { tiles, placements } = layout;
  return (
    <StaticCanvas
      label={`${formatCount(placements.length, 'piece')} on ${formatCount(tiles.length, 'page')}`}
      contentBounds={layout.bounds}
      renderContent={(viewport) => (
        <>
          <PatternSpace viewport={viewport}>
            <Path
              d={formatCompoundPathData(tiles.map((tile) => createRectanglePath(tile.bounds)))}
              fill={colors.card}
              stroke={colors.gridDot}
              strokeWidth={1 / viewport.pixelsPerMm}
            />
          </PatternSpace>
          {tiles.length > 1 && tiles.map((tile) => renderTileName(tile, viewport))}
          <PatternSpace viewport={viewport}>
            {placements.map((placement) => renderPlacement(placement, viewport))}
          </PatternSpace>
        </>
      )}
    />
  );
});

function renderTileName(tile: Tile, viewport: Viewport): ReactElement | null {
  if (getWidthMm(tile.bounds) * viewport.pixelsPerMm < MIN_NAMED_TILE_WIDTH) return null;
  const name = formatTileName(tile);
  const { x, y } = toScreenPosition(getTopLeft(tile.bounds), viewport);
  return (
    <SvgText
      key={name}
      x={x + 3}
      y={y + TILE_NAME_FONT_SIZE + 2}
      fill={colors.annotation}
      fontFamily={fontFamilies.medium}
      fontSize={TILE_NAME_FONT_SIZE}
    >
      {name}
    </SvgText>
  );
}

function renderPlacement(
  { artwork, matrix, bounds }: Placement,
  { pixelsPerMm }: Viewport,
): ReactElement {
  const visibleSteps = selectDistinctSteps(
    artwork.sizes.map((size) => size.step),
    (getWidthMm(bounds) + getHeightMm(bounds)) * pixelsPerMm,
  );
  const sizes = sortForDrawing(artwork.sizes.filter((size) => visibleSteps.includes(size.step)));
  return (
    <G key={artwork.piece.id} transform={`matrix(${matrix.join(' ')})`}>
      {sizes.map(({ step, lineSets }) => (
        <Path
          key={step}
          d={lineSets
            .filter(({ role }) => VISIBLE_ROLES.includes(role))
            .flatMap(({ paths }) => paths.map((path) => formatScreenPathData(path, pixelsPerMm)))
            .join(' ')}
          stroke={getSizeColor(step)}
          strokeWidth={(step === BASE_STEP ? 1 : 0.6) / pixelsPerMm}
        />
      ))}
    </G>
  );
}
