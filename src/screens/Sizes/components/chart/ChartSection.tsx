import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StyleSummary } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import MessageCard from '@components/shared/feedback/MessageCard';
import { showError } from '@components/shared/feedback/toasts';
import SizeSheet from '@components/size/SizeSheet';
import StyleChooserSheet from '@components/style/StyleChooserSheet';
import SuggestedTabBanner from '@components/style/SuggestedTabBanner';
import { useAppContext } from '@hooks/useAppContext';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { formatStyleTitle } from '@services/records/labels';
import { LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import PerimeterBody from './PerimeterBody';
import PerimeterHeader from './PerimeterHeader';
import SizeChartCard from './SizeChartCard';
import SizeRunSheet from './SizeRunSheet';
import { usePagedPieces } from './usePagedPieces';
import { usePerimeterColumns } from './usePerimeterColumns';
import { useReplaceSizes } from './useReplaceSizes';

const PERIMETER_HEADER_INDEXES = [1];

export default function ChartSection(): ReactElement {
  const { style, sizes, pieces } = useStyleTree();
  const { readStyle } = useAppContext().styleListStore.getState();
  const openOverlay = useOpenOverlay();
  const replaceSizes = useReplaceSizes();
  const [contentSize, handleLayout] = useMeasuredSize();
  const columns = usePerimeterColumns(contentSize?.width ?? 0);
  const [matrixPieces, handleScroll] = usePagedPieces(pieces);
  const hasMatrix = pieces.length > 0;

  function copyChart(source: StyleSummary): void {
    const sourceSizes = readStyle(source.id, 0).sizes;
    if (sourceSizes.length > 0) replaceSizes(sourceSizes);
    else showError(`${formatStyleTitle(source)} has no sizes.`);
  }

  const addButtonProps = {
    label: 'Add size',
    icon: Plus,
    onPress: () => openOverlay(<SizeSheet />),
  };
  const runButtonProps = {
    label: 'Add a size run',
    icon: ListPlus,
    onPress: () => openOverlay(<SizeRunSheet />),
  };
  const copyButtonProps = {
    label: 'Copy a chart',
    icon: Copy,
    onPress: () =>
      openOverlay(
        <StyleChooserSheet
          title="Copy the chart of"
          currentStyleId={style.id}
          onChoose={copyChart}
        />,
      ),
  };

  if (sizes.length === 0) {
    return (
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <MessageCard
          icon={Ruler}
          title="No sizes yet"
          message="The size that you draw is the base, at step 0. Larger sizes count up from it and smaller ones down."
        >
          <Button {...runButtonProps} />
          <Button {...addButtonProps} variant="secondary" />
          <Button {...copyButtonProps} variant="link" />
        </MessageCard>
      </ScrollView>
    );
  }

  const isAtLimit = sizes.length >= MAX_COUNT.sizesPerStyle;
  return (
    <ScrollView
      stickyHeaderIndices={hasMatrix ? PERIMETER_HEADER_INDEXES : undefined}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      contentContainerStyle={styles.content}
    >
      <View onLayout={handleLayout} style={styles.chart}>
        <SuggestedTabBanner />
        {isAtLimit && <Banner tone="primary" message={LIMIT_MESSAGES.sizesPerStyle} />}
        <SizeChartCard action={<Button {...addButtonProps} variant="link" disabled={isAtLimit} />}>
          <Button {...runButtonProps} variant="link" />
          <Button {...copyButtonProps} variant="link" />
        </SizeChartCard>
      </View>
      {hasMatrix && <PerimeterHeader columns={columns} />}
      {hasMatrix && <PerimeterBody pieces={matrixPieces} columns={columns} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  chart: { gap: spacing.md, marginBottom: spacing.md },
});
