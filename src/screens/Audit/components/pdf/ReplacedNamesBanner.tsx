import { type ReactElement, useState } from 'react';

import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import type { PdfOptions } from '@services/export/pdf/pdfOptions';
import type { NameReplacement } from '@services/export/pdf/printableNames';

const COLLAPSED_LINE_COUNT = 3;

interface Props {
  replacements: readonly NameReplacement[];
  options: PdfOptions;
}

/** Lists the labels in the file that have a character the font lacks. */
export default function ReplacedNamesBanner({ replacements, options }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = replacements
    .filter((replacement) => isInFile(replacement, options))
    .map(({ name, printedName }) => `“${name}” prints as “${printedName}”.`);
  if (lines.length === 0) return null;

  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenLineCount = lines.length - visibleLines.length;
  return (
    <Banner
      message={['The PDF’s font lacks some characters.', ...visibleLines].join('\n')}
      action={
        hiddenLineCount > 0 && (
          <Button
            variant="link"
            label={`${hiddenLineCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    />
  );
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
