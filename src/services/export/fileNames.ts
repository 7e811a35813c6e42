import { format } from 'date-fns/format';

import type { Style } from '@app-types/style';
import { formatRevisionSuffix } from '@services/records/labels';

const MAX_STEM_BYTE_COUNT = 120;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%\p{Cc}\p{Cs}]/gu;

/** "Bodice" for the first revision and "Bodice Rev 2" for a later one, safe on any file system. */
export function formatFileStem(style: Style): string {
  const revisionSuffix = formatRevisionSuffix(style);
  const characters = Array.from(style.name.replace(RESERVED_CHARACTER_PATTERN, '-'));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + revisionSuffix).length > MAX_STEM_BYTE_COUNT) {
    characters.pop();
  }
  return characters.join('') + revisionSuffix;
}

export function formatBackupFileStem(date: Date): string {
  return `Sizerun backup ${format(date, 'yyyy-MM-dd')}`;
}
