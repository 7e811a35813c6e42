import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';
import { FlatList, View } from 'react-native';

import NoPointsMessage from '@components/piece/NoPointsMessage';
import Button, { type ButtonProps } from '@components/shared/buttons/Button';
import FloatingButton from '@components/shared/buttons/FloatingButton';
import Banner from '@components/shared/feedback/Banner';
import MessageCard from '@components/shared/feedback/MessageCard';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useTaskResult } from '@hooks/useTaskResult';
import { useUnit } from '@hooks/useUnit';
import { listMeasurablePieces } from '@services/checks/outlineRanges';
import { layout } from '@theme/layout';
import { mapAsTask } from '@utils/task';

import CheckCard from './CheckCard';
import CheckDetailSheet from './CheckDetailSheet';
import type { CheckKind, CheckRecord } from './checkKind';
import { sortFlaggedFirst } from './checkSummary';

interface Props<Item extends CheckRecord> {
  kind: CheckKind<Item>;
}

/** The seams or the measurements of the open style, each with its result in every size. */
export default function CheckSection<Item extends CheckRecord>({
  kind,
}: Props<Item>): ReactElement {
  const navigation = useNavigation();
  const tree = useStyleTree();
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const { result: summaries, fraction } = useTaskResult(
    useCallback(
      () => mapAsTask(kind.listRecords(tree), (record) => kind.summarizeRecord(tree, record, unit)),
      [kind, tree, unit],
    ),
  );
  const hasRecords = kind.listRecords(tree).length > 0;
  const emptyMessageProps = {
    icon: kind.icon,
    title: `No ${kind.noun}s yet`,
    message: kind.introduction,
  };
  const addButtonProps: ButtonProps = {
    label: `Add ${kind.noun}`,
    icon: Plus,
    onPress: () => openOverlay(kind.renderForm()),
  };

  function showChart(): void {
    navigation.navigate('Workspace', { screen: 'Sizes', params: { section: 'chart' } });
  }

  if (listMeasurablePieces(tree).length === 0) return <NoPointsMessage {...emptyMessageProps} />;
  return (
    <View style={layout.fill}>
      <FlatList
        data={sortFlaggedFirst(summaries ?? [])}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={[layout.scrollContent, hasRecords && layout.aboveFloatingButton]}
        ListHeaderComponent={
          hasRecords && tree.sizes.length === 0 ? (
            <Banner
              message="Add sizes to see the lengths."
              action={<Button label="Open chart" variant="link" onPress={showChart} />}
            />
          ) : null
        }
        ListEmptyComponent={
          hasRecords ? (
            <ProgressCard title="Measuring every size" fraction={fraction} />
          ) : (
            <MessageCard {...emptyMessageProps}>
              <Button {...addButtonProps} />
            </MessageCard>
          )
        }
        renderItem={({ item }) => (
          <CheckCard
            summary={item}
            onPress={() => openOverlay(<CheckDetailSheet kind={kind} recordId={item.id} />)}
          />
        )}
      />
      {hasRecords && <FloatingButton {...addButtonProps} />}
    </View>
  );
}
