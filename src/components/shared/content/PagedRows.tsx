import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatInteger } from '@utils/text';

import Button from '../buttons/Button';

interface Props<Item> {
  items: readonly Item[];
  /** Must set the element's key. */
  renderRow(item: Item, index: number): ReactElement;
}

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

/** Rows inside a scrolling page, where a virtualized list cannot be nested. It renders on request. */
export default function PagedRows<Item>({ items, renderRow }: Props<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const remainingCount = items.length - rowCount;
  return (
    <View>
      {items.slice(0, rowCount).map(renderRow)}
      {remainingCount > 0 && (
        <Button
          label={`Show more (${formatInteger(remainingCount)})`}
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}
