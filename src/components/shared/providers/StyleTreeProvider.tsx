import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@hooks/useAppContext';
import { StyleTreeContext } from '@hooks/useStyleTree';

interface Props {
  /** While true, `children` keep the tree that they last had, so edits do not render them. */
  isFrozen: boolean;
  children: ReactNode;
}

export default function StyleTreeProvider({ isFrozen, children }: Props): ReactElement {
  const currentTree = useStore(useAppContext().openStyleStore, (state) => state.tree);
  const [providedTree, setProvidedTree] = useState(currentTree);
  if (!isFrozen && currentTree && currentTree !== providedTree) setProvidedTree(currentTree);
  return <StyleTreeContext value={providedTree}>{children}</StyleTreeContext>;
}
