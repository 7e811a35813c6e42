import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import StyleTreeProvider from '@components/shared/providers/StyleTreeProvider';

interface Props {
  children: ReactNode;
}

/** Gives a screen the open style. An unfocused screen keeps its last tree until it regains focus. */
export default function OpenStyleScene({ children }: Props): ReactElement {
  const isFocused = useIsFocused();
  return <StyleTreeProvider isFrozen={!isFocused}>{children}</StyleTreeProvider>;
}
