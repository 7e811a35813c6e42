import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { StyleChange } from '@app-types/comparison';
import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import SectionHeading from '@components/shared/content/SectionHeading';
import TitleBlock from '@components/shared/content/TitleBlock';
import { spacing } from '@theme/theme';
import { formatCount } from '@utils/text';

import ChangeRow from './ChangeRow';

interface Props {
  changes: readonly StyleChange[];
  selectedChange?: StyleChange;
  onPress(change: StyleChange): void;
}

export default function ChangeList({ changes, selectedChange, onPress }: Props): ReactElement {
  if (changes.length === 0) {
    return (
      <Card style={styles.noChangesCard}>
        <IconCircle icon={CircleCheck} tone="success" />
        <TitleBlock
          title="No differences"
          caption="The pieces, points, rules and sizes are the same."
        />
      </Card>
    );
  }
  return (
    <Card isFlush style={styles.listCard}>
      <FlatList
        data={changes}
        extraData={selectedChange}
        initialNumToRender={8}
        windowSize={7}
        ListHeaderComponent={
          <SectionHeading
            title={formatCount(changes.length, 'change')}
            note="Largest movement first"
            style={styles.header}
          />
        }
        renderItem={({ item }) => (
          <ChangeRow change={item} isSelected={item === selectedChange} onPress={onPress} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  noChangesCard: { flexDirection: 'row', alignItems: 'center' },
  listCard: { maxHeight: '46%', flexShrink: 1 },
  header: { rowGap: 0, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
