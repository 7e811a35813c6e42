import type { ReactElement } from 'react';

import Banner from '@components/shared/Banner';
import type { PdfOptions } from '@services/export/pdf/pdfOptions';
import type { NameReplacement } from '@services/export/pdf/printableNames';

interface Props {
  replacements: readonly NameReplacement[];
  options: PdfOptions;
}

/** Lists the labels in the file that have a character the font lacks. */
export default function ReplacedNamesBanner({ replacements, options }: Props): ReactElement | null {
  const lines = replacements
    .filter((replacement) => isInFile(replacement, options))
    .map(({ name, printedName }) => `“${name}” prints as “${printedName}”.`);
  if (lines.length === 0) return null;
  return <Banner message={['The PDF’s font lacks some characters.', ...lines].join('\n')} />;
}

function isInFile({ kind, recordId }: NameReplacement, options: PdfOptions): boolean {
  switch (kind) {
    case 'style':
      return true;
    case 'size':
      return options.sizeIds.has(recordId);
    case 'piece':
      return options.pieceIds.has(recordId) || options.hasMeasurementSheet;
    case 'measurement':
      return options.hasMeasurementSheet;
  }
}
