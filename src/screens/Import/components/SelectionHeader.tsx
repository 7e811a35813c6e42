import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import SelectAllButton from '@components/shared/buttons/SelectAllButton';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { formatCount } from '@utils/text';

import type { Selection } from '../hooks/useSelection';

interface Props<Item> {
  /** The singular noun of an item. */
  noun: string;
  selection: Selection<Item>;
}

export default function SelectionHeader<Item>({
  noun,
  selection,
}: Props<Item>): ReactElement | null {
  const { items, selectedItems, setSelected } = selection;
  if (items.length < 2) return null;

  return (
    <View style={[layout.row, styles.header]}>
      <Text variant="label" color="mutedText" style={layout.fill}>
        {`${selectedItems.length} of ${formatCount(items.length, noun)} selected`}
      </Text>
      <SelectAllButton
        noun={`${noun}s`}
        value={selectedItems.length === items.length}
        onChange={(isAllSelected) => setSelected(items, isAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
