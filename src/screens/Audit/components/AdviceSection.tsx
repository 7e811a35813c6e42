import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Advice } from '@app-types/advice';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import SectionHeading from '@components/shared/content/SectionHeading';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useTaskResult } from '@hooks/useTaskResult';
import { useUnit } from '@hooks/useUnit';
import { listAdvice } from '@services/checks/advice';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { formatCount, formatInteger } from '@utils/text';

import AdviceListSheet from './advice/AdviceListSheet';
import AdviceRow from './advice/AdviceRow';
import { useOpenAdviceTarget } from './advice/useOpenAdviceTarget';

const MAX_INLINE_ADVICE_COUNT = 5;

export default function AdviceSection(): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const { result, fraction } = useTaskResult(
    useCallback(() => listAdvice(tree, unit), [tree, unit]),
  );
  return (
    <View style={styles.section}>
      <SectionHeading title="Worth checking" note="Never blocks export" variant="title" />
      {result ? (
        <AdviceCard adviceList={result} />
      ) : (
        <ProgressCard title="Checking the grade" fraction={fraction} />
      )}
    </View>
  );
}

function AdviceCard({ adviceList }: { adviceList: readonly Advice[] }): ReactElement {
  const openOverlay = useOpenOverlay();
  const openTarget = useOpenAdviceTarget();
  if (adviceList.length === 0) return <NoAdviceCard />;
  return (
    <Card isFlush>
      {adviceList.slice(0, MAX_INLINE_ADVICE_COUNT).map((advice, index) => (
        <AdviceRow key={index} advice={advice} hasDivider={index > 0} onOpen={openTarget} />
      ))}
      {adviceList.length > MAX_INLINE_ADVICE_COUNT && (
        <View style={layout.topDivider}>
          <Button
            label={`Show all ${formatInteger(adviceList.length)}`}
            variant="link"
            onPress={() =>
              openOverlay(<AdviceListSheet adviceList={adviceList} onOpen={openTarget} />)
            }
          />
        </View>
      )}
    </Card>
  );
}

/** Says what was checked, because a style without seams or measurements has had neither check. */
function NoAdviceCard(): ReactElement {
  const { seamPairs, measurements } = useStyleTree();
  const openTarget = useOpenAdviceTarget();
  const caption =
    seamPairs.length === 0
      ? 'Add seams to walk them in every size'
      : `${formatCount(seamPairs.length, 'seam')} and ${formatCount(measurements.length, 'measurement')} checked`;
  return (
    <Card style={styles.noAdviceCard}>
      <ListRow
        label="Nothing stands out"
        caption={caption}
        icon={CircleCheck}
        tone="success"
        onPress={() => openTarget({ screen: 'seams' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  noAdviceCard: { paddingVertical: 6 },
});
