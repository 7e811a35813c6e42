import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import Badge from '@components/shared/feedback/Badge';

interface Props {
  isClosed: boolean;
}

export default function OutlineBadge({ isClosed }: Props): ReactElement {
  return isClosed ? (
    <Badge label="Closed" tone="success" icon={CircleCheck} />
  ) : (
    <Badge label="Not closed" tone="warning" icon={TriangleAlert} />
  );
}
