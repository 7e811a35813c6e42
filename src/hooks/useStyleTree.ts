import { createContext, useContext } from 'react';

import type { StyleTree } from '@app-types/style';

export const StyleTreeContext = createContext<StyleTree | null>(null);

/** The open style. Available in the workspace tabs, the piece editor and the overlays they open. */
export function useStyleTree(): StyleTree {
  const tree = useContext(StyleTreeContext);
  if (!tree) throw new Error('useStyleTree was called while no style is open');
  return tree;
}
