import type { ReactElement } from 'react';

import Card from './Card';
import ProgressBar from './ProgressBar';
import Text from './Text';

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
