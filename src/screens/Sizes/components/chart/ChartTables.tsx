import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import Banner from '@components/shared/feedback/Banner';
import SuggestedTabBanner from '@components/style/SuggestedTabBanner';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { BASE_STEP } from '@services/grading/steps';
import { LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import PerimeterBody from './PerimeterBody';
import SizeChartBody, { CHART_HEADINGS, listChartCells } from './SizeChartBody';
import TableHeader from './TableHeader';
import { usePagedPieces } from './usePagedPieces';
import { useTableColumns } from './useTableColumns';

interface Props {
  /** The button beside the chart's title. */
  action: ReactNode;
  /** The buttons under the chart. */
  children: ReactNode;
}

const CHART_HEADER_INDEX = 1;
const PERIMETER_HEADER_INDEX = 3;
const CHARACTER_WIDTH = 9;
/** What a cell needs besides its text. */
const EXTRA_WIDTH = { figure: 12, sizeName: 36, baseSizeName: 88 };
const MIN_FIGURE_LENGTH = 4;
const PIECE_NAME_WIDTH = 104;
const PERIMETER_WIDTH = { min: 72, max: 100 };

/** The size chart above the perimeter matrix, each with a sticky header and a pinned first column. */
export default function ChartTables({ action, children }: Props): ReactElement {
  const { sizes, pieces } = useStyleTree();
  const unit = useUnit();
  const [viewSize, handleLayout] = useMeasuredSize();
  const [matrixPieces, handleScroll] = usePagedPieces(pieces);
  const hasMatrix = pieces.length > 0;

  const tableWidth = viewSize ? viewSize.width - 2 * spacing.lg : 0;
  const figureLength = Math.max(
    MIN_FIGURE_LENGTH,
    ...sizes.flatMap((size) => listChartCells(size, unit)).map((cell) => cell.length),
  );
  const nameWidth = Math.max(...sizes.map(({ name }) => name.length)) * CHARACTER_WIDTH;
  const chartColumns = useTableColumns(tableWidth, {
    minPinnedWidth: Math.max(
      ...sizes.map(
        ({ name, step }) =>
          name.length * CHARACTER_WIDTH +
          EXTRA_WIDTH[step === BASE_STEP ? 'baseSizeName' : 'sizeName'],
      ),
    ),
    minColumnWidth: figureLength * CHARACTER_WIDTH + EXTRA_WIDTH.figure,
    columnCount: CHART_HEADINGS.length,
  });
  const perimeterColumns = useTableColumns(tableWidth, {
    minPinnedWidth: PIECE_NAME_WIDTH,
    minColumnWidth: Math.min(
      PERIMETER_WIDTH.max,
      Math.max(PERIMETER_WIDTH.min, nameWidth + EXTRA_WIDTH.sizeName),
    ),
    columnCount: sizes.length,
  });

  return (
    <ScrollView
      stickyHeaderIndices={
        hasMatrix ? [CHART_HEADER_INDEX, PERIMETER_HEADER_INDEX] : [CHART_HEADER_INDEX]
      }
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      contentContainerStyle={layout.gutter}
    >
      <View style={layout.stack}>
        <SuggestedTabBanner />
        {sizes.length >= MAX_COUNT.sizesPerStyle && (
          <Banner tone="primary" message={LIMIT_MESSAGES.sizesPerStyle} />
        )}
        {/* An empty last child puts a gap under the banners only when there is one. */}
        <View />
      </View>
      <TableHeader
        title="Size chart"
        action={action}
        pinnedHeading="Size"
        headings={CHART_HEADINGS}
        columns={chartColumns}
      />
      <SizeChartBody columns={chartColumns}>{children}</SizeChartBody>
      {hasMatrix && (
        <TableHeader
          title="Perimeters"
          pinnedHeading="Piece"
          headings={sizes}
          columns={perimeterColumns}
        />
      )}
      {hasMatrix && <PerimeterBody pieces={matrixPieces} columns={perimeterColumns} />}
    </ScrollView>
  );
}
