import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { StyleSummary } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import MessageCard from '@components/shared/feedback/MessageCard';
import { showError } from '@components/shared/feedback/toasts';
import SizeSheet from '@components/size/SizeSheet';
import StyleChooserSheet from '@components/style/StyleChooserSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { formatStyleTitle } from '@services/records/labels';
import { findNewBaseSize, renumberSteps } from '@services/sizes/baseAlignment';
import { MAX_COUNT } from '@services/validation/limits';
import { layout } from '@theme/layout';

import ChartTables from './ChartTables';
import SizeRunSheet from './SizeRunSheet';
import { useReplaceSizes } from './useReplaceSizes';

export default function ChartSection(): ReactElement {
  const { style, sizes } = useStyleTree();
  const { readStyle } = useAppContext().styleListStore.getState();
  const openOverlay = useOpenOverlay();
  const replaceSizes = useReplaceSizes();

  function copyChart(source: StyleSummary): void {
    const sourceSizes = readStyle(source.id, 0).sizes;
    if (sourceSizes.length === 0) {
      showError(`${formatStyleTitle(source)} has no sizes.`);
      return;
    }
    // The pieces are drawn in the current base size, so that size must stay at step 0.
    const baseSize = findNewBaseSize(sourceSizes, sizes);
    replaceSizes(baseSize ? renumberSteps(sourceSizes, baseSize) : sourceSizes);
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

  return (
    <ChartTables
      action={
        <Button
          {...addButtonProps}
          variant="link"
          disabled={sizes.length >= MAX_COUNT.sizesPerStyle}
        />
      }
    >
      <Button {...runButtonProps} variant="link" />
      <Button {...copyButtonProps} variant="link" />
    </ChartTables>
  );
}
