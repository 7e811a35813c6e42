import type { ReactElement } from 'react';

import ProgressBar from './ProgressBar';
import Card from '../content/Card';
import Text from '../content/Text';

interface Props {
  title: string;
  fraction: number;
}

/** Stands in for content that `useTaskResult` is still computing. */
export default function ProgressCard({ title, fraction }: Props): ReactElement {
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <ProgressBar label={title} fraction={fraction} />
    </Card>
  );
}
