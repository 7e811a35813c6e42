import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { colors } from '@theme/theme';

/** Shows that a row opens something. */
export default function RowChevron(): ReactElement {
  return <ChevronRight size={18} color={colors.mutedText} />;
}
