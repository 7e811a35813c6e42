import { useEffect, useMemo, useState } from 'react';

import { showFailure } from '@components/shared/feedback/toasts';
import { useAppContext } from '@hooks/useAppContext';
import { useStyleTree } from '@hooks/useStyleTree';
import { loadTypeface, type Typeface } from '@services/export/pdf/file/typeface';
import { type PrintableStyle, replaceUnprintableNames } from '@services/export/pdf/printableNames';

/** The open style as the PDF will name it. The font is loaded only to check a non-ASCII name. */
export function usePrintableStyle(): PrintableStyle {
  const tree = useStyleTree();
  const { loadFontBytes } = useAppContext().dependencies;
  const [typeface, setTypeface] = useState<Typeface | null>(null);

  useEffect(() => {
    if (replaceUnprintableNames(tree, isPrintableAscii).replacements.length === 0) return;
    loadTypeface(loadFontBytes).then(setTypeface, (error) =>
      showFailure(error, 'Could not check the labels'),
    );
  }, [tree, loadFontBytes]);

  return useMemo(
    () =>
      typeface ? replaceUnprintableNames(tree, typeface.hasCharacter) : { tree, replacements: [] },
    [tree, typeface],
  );
}

function isPrintableAscii(character: string): boolean {
  return character >= ' ' && character <= '~';
}
