import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import type { StyleComparison } from '@app-types/comparison';
import type { LengthUnit } from '@app-types/settings';
import type { StyleTree } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import MessageCard from '@components/shared/feedback/MessageCard';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { useAppContext } from '@hooks/useAppContext';
import { useTaskResult } from '@hooks/useTaskResult';
import { useUnit } from '@hooks/useUnit';
import { compareStyles } from '@services/compare/compareStyles';
import { layout } from '@theme/layout';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';

import ComparisonView from './ComparisonView';

interface Props {
  beforeStyleId: string;
  afterStyleId: string;
}

/** The part of the progress bar that reading the two styles takes. */
const READ_FRACTION = 0.5;

/** Reads and compares two stored styles, with progress, and offers a retry after a failed read. */
export default function ComparisonLoader(props: Props): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ComparisonAttempt
      key={attemptCount}
      {...props}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function ComparisonAttempt({
  beforeStyleId,
  afterStyleId,
  onRetry,
}: Props & { onRetry(): void }): ReactElement {
  const { readStyle } = useAppContext().styleListStore.getState();
  const unit = useUnit();
  const { result, fraction } = useTaskResult(
    useCallback(
      () => loadComparison(readStyle, [beforeStyleId, afterStyleId], unit),
      [readStyle, beforeStyleId, afterStyleId, unit],
    ),
  );

  if (result && result !== 'failed') return <ComparisonView comparison={result} />;
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      {result === 'failed' ? (
        <MessageCard
          icon={TriangleAlert}
          tone="danger"
          title="Could not compare these styles"
          message="Neither style was changed."
        >
          <Button label="Retry" onPress={onRetry} />
        </MessageCard>
      ) : (
        <ProgressCard title="Comparing" fraction={fraction} />
      )}
    </ScrollView>
  );
}

function* loadComparison(
  readStyle: (styleId: string) => StyleTree,
  styleIds: readonly [before: string, after: string],
  unit: LengthUnit,
): Task<StyleComparison | 'failed'> {
  try {
    const readTask = mapAsTask(styleIds, (styleId) => readStyle(styleId));
    const [before, after] = yield* scaleProgress(readTask, 0, READ_FRACTION);
    return yield* scaleProgress(compareStyles(before, after, unit), READ_FRACTION, 1);
  } catch (error) {
    console.warn(`Comparison failed for styleIds ${styleIds.join(', ')}`, error);
    return 'failed';
  }
}
