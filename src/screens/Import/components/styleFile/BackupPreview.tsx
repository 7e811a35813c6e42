import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StyleTree } from '@app-types/style';
import NestPreview from '@components/pattern/NestPreview';
import Card from '@components/shared/content/Card';
import Banner from '@components/shared/feedback/Banner';
import CheckboxRow from '@components/shared/fields/CheckboxRow';
import { formatSizeRange, formatStyleTitle } from '@services/records/labels';
import { spacing } from '@theme/theme';
import { formatCount, joinCaption } from '@utils/text';

import { useDuplicateNotice } from '../../hooks/useDuplicateNotice';
import { useImportStyles } from '../../hooks/useImportStyles';
import { useSelection } from '../../hooks/useSelection';
import PreviewLayout from '../PreviewLayout';
import type { PreviewProps } from '../previewProps';
import SelectionHeader from '../SelectionHeader';
import WarningCard from '../WarningCard';

interface Props extends PreviewProps {
  trees: readonly StyleTree[];
}

const DRAWING_HEIGHT = 104;

/** A style file with several styles. */
export default function BackupPreview({ source, trees, destinationControl }: Props): ReactElement {
  const importStyles = useImportStyles();
  // The styles of a file need not have distinct ids.
  const items = useMemo(() => trees.map((tree, index) => ({ id: String(index), tree })), [trees]);
  const selection = useSelection(items);
  const selectedTrees = selection.selectedItems.map(({ tree }) => tree);
  const duplicateNotice = useDuplicateNotice(trees);

  function renderStyle(item: (typeof items)[number]): ReactElement {
    const { style, pieces, sizes } = item.tree;
    return (
      <Card isFlush>
        {pieces.some(({ points }) => points.length > 0) && (
          <NestPreview pieces={pieces} sizes={sizes} height={DRAWING_HEIGHT} />
        )}
        <View style={styles.row}>
          <CheckboxRow
            label={formatStyleTitle(style)}
            caption={joinCaption(formatCount(pieces.length, 'piece'), formatSizeRange(sizes))}
            value={selection.isSelected(item)}
            onChange={(isSelected) => selection.setSelected([item], isSelected)}
          />
        </View>
      </Card>
    );
  }

  return (
    <PreviewLayout
      source={source}
      items={items}
      renderItem={renderStyle}
      confirmLabel={`Import ${formatCount(selectedTrees.length, 'style')}`}
      problem={selectedTrees.length === 0 ? 'Select at least one style.' : null}
      onConfirm={() => importStyles(selectedTrees)}
    >
      {destinationControl}
      {duplicateNotice && <Banner tone="primary" message={duplicateNotice} />}
      <WarningCard warnings={source.warnings} />
      <SelectionHeader noun="style" selection={selection} />
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
