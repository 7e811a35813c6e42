import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/shared/buttons/Button';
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

  const isAllSelected = selectedItems.length === items.length;
  return (
    <View style={[layout.row, styles.header]}>
      <Text variant="label" color="mutedText" style={layout.fill}>
        {`${selectedItems.length} of ${formatCount(items.length, noun)} selected`}
      </Text>
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant="link"
        onPress={() => setSelected(items, !isAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
