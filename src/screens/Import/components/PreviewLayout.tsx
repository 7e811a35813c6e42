import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ImportSource } from '@app-types/import';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import ConfirmBar, { type ConfirmBarProps } from './ConfirmBar';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';

interface Props<Item> extends ConfirmBarProps {
  source: ImportSource;
  /** True while going back would lose typed text. */
  isDirty?: boolean;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Lays the items out as tiles, in as many columns as fit. */
  isGrid?: boolean;
  /** The cards above the items. */
  children: ReactNode;
  /** Content that depends on the selection. Below the items, it does not move them. */
  footer?: ReactNode;
}

const MIN_GRID_COLUMN_COUNT = 2;
const TILE_WIDTH = 200;

/** The frame of every preview: the file names, a virtualized list and the confirm button. */
export default function PreviewLayout<Item>({
  source: { file, ruleTable },
  isDirty = false,
  items,
  renderItem,
  isGrid = false,
  children,
  footer,
  ...confirmProps
}: Props<Item>): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  useDiscardConfirmation(isDirty);

  const gridColumnCount = Math.max(
    MIN_GRID_COLUMN_COUNT,
    Math.floor((size?.width ?? 0) / TILE_WIDTH),
  );
  const columnCount = isGrid ? gridColumnCount : 1;
  return (
    <>
      <ScreenHeader
        title="Import"
        caption={ruleTable ? `${file.name} + ${ruleTable.name}` : file.name}
      />
      <View onLayout={handleLayout} style={layout.contentColumn}>
        <FlatList
          key={columnCount}
          numColumns={columnCount}
          data={items}
          renderItem={({ item }) => (
            <View style={[styles.item, { width: `${100 / columnCount}%` }]}>
              {renderItem(item)}
            </View>
          )}
          initialNumToRender={isGrid ? 3 : 10}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={styles.content}
          ListHeaderComponent={<View style={[styles.item, styles.cards]}>{children}</View>}
          ListFooterComponent={<View style={styles.item}>{footer}</View>}
        />
      </View>
      <ConfirmBar {...confirmProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  item: { padding: spacing.xs },
  cards: { gap: spacing.sm },
});
